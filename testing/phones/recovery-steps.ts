import { createDecipheriv } from "node:crypto";

import type { Journal } from "@/lib/journal/schema";
import { assessmentOn, NEW_JOURNAL, testId } from "@/testing/journals";
import { clipboardOf } from "@/testing/phone-host/modules/clipboard";
import { secretsOf } from "@/testing/phone-host/modules/secure-store";
import type { Phone } from "@/testing/phone-host/phone";
import { note } from "@/testing/stored-journals";

export const JOURNAL: Journal = {
  ...NEW_JOURNAL,
  assessments: [assessmentOn("2026-12-20", [5, 6, 7, 8, 5, 6, 7, 8])],
  notes: [note(1, "Żółć, 静けさ and 🌱")],
};

/** From the sheet that shows a new key to its end. Returns the key as it was copied. */
export async function confirmKey(phone: Phone): Promise<string> {
  await phone.press("Copy");
  const key = clipboardOf(phone).text;
  await phone.press("Next");
  await phone.field("Last two groups").fill(key.slice(-9));
  await phone.press("Done");
  return key;
}

export async function enterKey(phone: Phone, key: string, button = "Open backup"): Promise<void> {
  await phone.field("Recovery key").fill(key);
  await phone.press(button);
}

export async function chooseFolder(phone: Phone): Promise<void> {
  if (phone.os === "android") await phone.press("Choose a folder");
}

/** Turns automatic backups on, on a new phone, and returns the key. */
export async function openBackingUp(phone: Phone, journal = JOURNAL): Promise<string> {
  secretsOf(phone).items.clear();
  await phone.open({ journal, path: "/more/safe", now: "2027-01-06T12:00Z" });
  await phone.role("switch", "Automatic backup").tap();
  const key = await confirmKey(phone);
  await chooseFolder(phone);
  return key;
}

export function folderOf({ os }: Phone): string {
  return os === "ios" ? "file:///documents" : "sdcard/Documents";
}

/** Everything in the backups' folder, oldest first. */
export function backupsOn(phone: Phone): string[] {
  return phone.files.under(folderOf(phone));
}

export function daysKept(phone: Phone): (string | undefined)[] {
  return backupsOn(phone).map((uri) => /\d{4}-\d\d-\d\d/.exec(uri)?.[0]);
}

export function lastBackup(phone: Phone): Buffer {
  return phone.files.read(backupsOn(phone).at(-1) ?? "");
}

export function journalIn(file: Buffer | string, key: string): Journal {
  const bytes = Buffer.from(JSON.parse(String(file)).sealed, "base64");
  const secret = Buffer.from(key.replace(/\s/g, ""), "hex");
  const cipher = createDecipheriv("aes-128-gcm", secret, bytes.subarray(0, 12));
  cipher.setAuthTag(bytes.subarray(-16));
  return JSON.parse(String(Buffer.concat([cipher.update(bytes.subarray(12, -16)), cipher.final()])))
    .data;
}

/** Launches on that day, and rewrites the journal's first note. */
export async function writeOn(
  phone: Phone,
  day: string,
  text = `Written on ${day}`,
): Promise<void> {
  phone.kill();
  await phone.set({ now: `${day}T12:00Z` });
  await phone.launch(`/summary/note/${testId(1)}`);
  await phone.field("Note").fill(text);
  await phone.hideKeyboard();
  await phone.wait(2000);
}

/** Writes on each of these days, and leaves the app. */
export async function liveThrough(phone: Phone, ...days: string[]): Promise<void> {
  for (const day of days) {
    await writeOn(phone, day);
    await phone.moveTo("background");
  }
}
