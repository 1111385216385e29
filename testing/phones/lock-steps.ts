import { NEW_JOURNAL } from "@/testing/journals";
import { screenLockOf } from "@/testing/phone-host/modules/authentication";
import { secretsOf } from "@/testing/phone-host/modules/secure-store";
import type { Installation, Phone } from "@/testing/phone-host/phone";
import { expect } from "@/testing/phone-host/test";
import { labelOf, nameOf } from "@/testing/phone-host/views/accessibility";
import {
  descendants,
  drawnChildren,
  isField,
  isModal,
  isText,
  type View,
} from "@/testing/phone-host/views/view";

export const READ = "ExpoSecureStore.getValueWithKeyAsync";
export const PROMPT = "ExpoLocalAuthentication.authenticateAsync";
export const NOT_CONFIRMED = "Your phone couldn't confirm that it's you. Try again.";
const LOCK_WORDS = /^(Wheel Life|Unlock|.*our journal is locked\.|Your phone couldn't confirm.*)$/;

export const prompts = (phone: Phone): number => phone.callsTo(PROMPT).length;
export const storedDelay = (phone: Phone): string | undefined =>
  secretsOf(phone).items.get("app-lock");

export async function installLocked(
  phone: Phone,
  minutes: number,
  installation?: Installation,
): Promise<void> {
  await phone.install({ journal: NEW_JOURNAL, ...installation });
  secretsOf(phone).items.set("app-lock", String(minutes));
  screenLockOf(phone).answer = "user_cancel";
}

/** The owner opens the app. Whoever holds the phone afterwards cancels every prompt. */
export async function openAndLend(
  phone: Phone,
  minutes: number,
  { path, ...installation }: Installation & { path?: string } = {},
): Promise<void> {
  await installLocked(phone, minutes, installation);
  await asOwner(phone, () => phone.launch(path));
  expectOpen(phone);
}

export async function asOwner(phone: Phone, act: () => Promise<void>): Promise<void> {
  screenLockOf(phone).answer = "success";
  await act();
  screenLockOf(phone).answer = "user_cancel";
}

export const unlock = (phone: Phone): Promise<void> => asOwner(phone, () => phone.press("Unlock"));

export async function leaveFor(
  phone: Phone,
  milliseconds: number,
  meanwhile?: () => unknown,
): Promise<void> {
  await phone.moveTo("background", milliseconds);
  await meanwhile?.();
  await phone.moveTo("active");
}

export function windowsOf({ app }: Phone): View[] {
  return [app.tree.root, ...descendants(app.tree.root, drawnChildren).filter(isModal)];
}

/** A dialog is a window of its own, and takes no hiding from the views round it. */
function wordsIn(window: View, isHidden: (view: View) => boolean): string[] {
  const open = (view: View) => drawnChildren(view).filter((one) => !isModal(one) && !isHidden(one));
  return descendants(window, open)
    .filter((view) => isText(view) || isField(view) || labelOf(view))
    .map(nameOf);
}

/** In no window can anything but the lock screen be seen or heard. */
export function expectLocked(phone: Phone): void {
  expect(phone.button("Unlock")).toBeShown();
  expect(phone.keyboardIsUp).toBe(false);
  const unseen = ({ props }: View) => props.opacity === 0 && props.pointerEvents === "none";
  const unheard = ({ props }: View) =>
    phone.os === "ios"
      ? props.accessibilityElementsHidden === true
      : props.importantForAccessibility === "no-hide-descendants";
  const words = windowsOf(phone).flatMap((one) => [wordsIn(one, unseen), wordsIn(one, unheard)]);
  expect(words.flat().filter((text) => !LOCK_WORDS.test(text))).toEqual([]);
}

export function expectOpen(phone: Phone): void {
  expect(phone.testId("cover")).not.toBeShown();
  expect(phone.role("heading")).toBeShown();
}
