import { t } from "@lingui/core/macro";
import { Platform } from "react-native";
import { create } from "zustand";

import { confirmOwner, type OwnerCheck } from "@/lib/device/authentication";
import { readClocks } from "@/lib/device/lock-clocks";
import { isLocked, useLockStatus } from "@/lib/device/lock-status";
import { type AppPlace, watchAppPlace } from "@/lib/device/presence";
import { readSecret, storeSecret } from "@/lib/device/secrets";
import { isSystemScreenOpen } from "@/lib/device/system-screen";
import { type Clocks, delayFrom, isLockDue, type LockDelay } from "@/lib/journal/lock/timing";
import { noScreenLockText, notConfirmedText } from "@/lib/language/lock";

import { dismissMessage, showMessage } from "./prompts";

const SECRET = "app-lock";
const FIRST_DELAY = 1;
/** Even with "At once", a visit to a picker or the like may take this many minutes. */
const VISIT_DELAY = 1;

type Setting = LockDelay | "off" | "unreadable";

interface AppLock {
  /** Missing until the launch has read it. */
  setting?: Setting;
  /** The app is not in front, so it may be in the app switcher. */
  covered: boolean;
  /** The lock screen is to ask without waiting for a tap. */
  promptIsDue: boolean;
  lastCheck?: OwnerCheck;
}

export const useAppLock = create<AppLock>(() => ({ covered: false, promptIsDue: true }));

let started = false;
let absence: { since: Clocks; isVisit: boolean } | undefined;

/** Missing while the lock is off. A setting that cannot be read may be on, so it counts as on. */
export function lockDelay({ setting } = useAppLock.getState()): LockDelay | undefined {
  if (setting === "off") return undefined;
  return setting === "unreadable" ? 0 : setting;
}

async function readSetting(): Promise<Setting> {
  try {
    const stored = await readSecret(SECRET);
    return stored === undefined ? "off" : delayFrom(stored);
  } catch {
    return "unreadable";
  }
}

function leave(): void {
  // iOS lays its own screens over the app, so there the background always means that the user left.
  absence ??= { since: readClocks(), isVisit: Platform.OS === "android" && isSystemScreenOpen() };
  if (lockDelay() === 0 && !absence.isVisit) useLockStatus.setState({ locked: true });
}

function comeBack(): void {
  const [ended, delay] = [absence, lockDelay()];
  absence = undefined;
  if (!ended || delay === undefined) return;
  // A locked app's visit is to the prompt itself, and to ask again would be a loop.
  const mustAsk = isLocked()
    ? !ended.isVisit
    : isLockDue(ended.isVisit ? delay || VISIT_DELAY : delay, ended.since, readClocks());
  if (!mustAsk) return;
  useLockStatus.setState({ locked: true });
  useAppLock.setState({ promptIsDue: true });
}

function follow(place: AppPlace): void {
  if (place === "background") leave();
  else comeBack();
  useAppLock.setState({ covered: place !== "active" });
}

/** Runs once and never stops, so that the lock outlasts a crash of the screens. */
export async function startLock(): Promise<void> {
  if (started) return;
  started = true;
  watchAppPlace(follow);
  const setting = await readSetting();
  useLockStatus.setState({ locked: setting !== "off" });
  useAppLock.setState({ setting });
}

async function checkOwner(title: string): Promise<OwnerCheck> {
  useAppLock.setState({ lastCheck: undefined });
  const lastCheck = await confirmOwner(title);
  // Time spent typing the passcode is not time away.
  if (lastCheck === "confirmed" && absence) absence.since = readClocks();
  useAppLock.setState({ lastCheck });
  return lastCheck;
}

export async function unlock(): Promise<void> {
  useAppLock.setState({ promptIsDue: false });
  if (useAppLock.getState().setting === "unreadable") {
    useAppLock.setState({ setting: await readSetting() });
  }
  if (lockDelay() !== undefined) {
    const check = await checkOwner(t`Unlock your journal`);
    // Removing the screen lock takes the passcode, and leaves nothing to ask for.
    if (check !== "confirmed" && check !== "noScreenLock") return;
  }
  useLockStatus.setState({ locked: false });
}

async function keepSetting(wanted: LockDelay | "off"): Promise<void> {
  const change = storeSecret(SECRET, wanted === "off" ? undefined : String(wanted));
  // A change can hold and still report a failure, and the switch must show what a launch would find.
  const setting = await change.then(() => wanted, readSetting);
  useAppLock.setState({ setting });
  const failure = t`Couldn't change the app lock. Try again.`;
  if (setting === wanted) dismissMessage(failure);
  else showMessage(failure);
}

export function chooseLockDelay(delay: LockDelay): Promise<void> {
  return keepSetting(delay);
}

export async function switchLock(on: boolean): Promise<void> {
  [notConfirmedText(), noScreenLockText()].forEach((text) => dismissMessage(text));
  const check = await checkOwner(t`App lock`);
  if (check === "cancelled") return;
  if (check === "failed") return showMessage(notConfirmedText());
  if (check === "noScreenLock" && on) return showMessage(noScreenLockText());
  await keepSetting(on ? FIRST_DELAY : "off");
}
