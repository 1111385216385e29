import { t } from "@lingui/core/macro";
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { Platform } from "react-native";

import { withSystemScreen } from "./system-screen";

export type OwnerCheck = "confirmed" | "cancelled" | "failed" | "noScreenLock";

const CANCELS = ["user_cancel", "system_cancel", "app_cancel"];
/** On iOS, "not_enrolled" is about biometrics only. */
const NO_SCREEN_LOCK = Platform.OS === "ios" ? "passcode_not_set" : "not_enrolled";

let asking = false;

/** Asks for the owner's face, fingerprint or passcode, under this title. Never rejects. */
export async function confirmOwner(title: string): Promise<OwnerCheck> {
  // A second prompt would end the first on iOS, so a double tap counts as a cancel.
  if (asking) return "cancelled";
  asking = true;
  const check = await ask(title).catch((): OwnerCheck => "failed");
  asking = false;
  return check;
}

async function ask(promptMessage: string): Promise<OwnerCheck> {
  // If this fails, the prompt's own answer tells.
  const level = await getEnrolledLevelAsync().catch(() => undefined);
  if (level === SecurityLevel.NONE) return "noScreenLock";
  const options = { promptMessage, cancelLabel: t`Cancel`, requireConfirmation: false };
  const result = await withSystemScreen(() => authenticateAsync(options), { overLock: true });
  if (result.success) return "confirmed";
  if (result.error === NO_SCREEN_LOCK) return "noScreenLock";
  return CANCELS.includes(result.error) ? "cancelled" : "failed";
}
