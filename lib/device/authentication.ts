import { t } from "@lingui/core/macro";
import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";
import { Platform } from "react-native";

import { withSystemScreen } from "./system-screen";

export type OwnerCheck = "confirmed" | "cancelled" | "failed" | "noScreenLock";

const CANCELS = ["user_cancel", "system_cancel", "app_cancel"];
/** On iOS, "not_enrolled" is about biometrics only. */
const NO_SCREEN_LOCK = Platform.OS === "ios" ? "passcode_not_set" : "not_enrolled";

/** By now a prompt is up and takes every touch, if it is coming at all. */
const OPENING_MS = 2000;

let open: { since: number; check: Promise<OwnerCheck> } | undefined;

/** Asks for the owner's face, fingerprint or passcode, under this title. Never rejects. */
export async function confirmOwner(title: string): Promise<OwnerCheck> {
  // Android can drop a prompt that is asked for as the app leaves, and the library then waits for ever.
  if (open && Platform.OS === "android" && performance.now() - open.since > OPENING_MS) {
    await Promise.all([cancelAuthenticate(), open.check]).catch(() => undefined);
  }
  // The second half of a double tap.
  if (open) return "cancelled";
  const check = ask(title)
    .catch((): OwnerCheck => "failed")
    .finally(() => (open = undefined));
  open = { since: performance.now(), check };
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
