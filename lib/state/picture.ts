import { t } from "@lingui/core/macro";

import { handOverPicture } from "@/lib/device/picture";

import { dismissMessage, showMessage } from "./prompts";

export async function sharePicture(...shown: Parameters<typeof handOverPicture>): Promise<void> {
  const failure = t`Couldn't share the picture. Check that this device has free space, then try again.`;
  dismissMessage(failure);
  await handOverPicture(...shown).catch(() => showMessage(failure));
}
