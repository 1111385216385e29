import type { Journal } from "@/lib/journal/schema";
import type { Phone } from "@/testing/phone-host/phone";
import { PhoneStorage } from "@/testing/phone-storage";
import { launch } from "@/testing/stored-journals";

/** What the next launch would find. */
export async function storedJournal(phone: Phone): Promise<Journal> {
  return (await launch(new PhoneStorage(phone.storage.entries))).journal;
}

/** The folder of the safety copies. */
export function shelf({ os }: Phone): string {
  return `file:///${os === "ios" ? "cache" : "documents"}/safety-copies`;
}

export async function importFile(phone: Phone, bytes: Uint8Array): Promise<void> {
  phone.files.nextPick = bytes;
  await phone.press("Import backup");
  await phone.wait(1000);
}

export async function exportFile(phone: Phone, button = "Export backup"): Promise<string> {
  const before = phone.files.shared.length;
  await phone.press(button);
  const file = phone.files.shared[before];
  if (!file) throw new Error(`Nothing was shared:\n${phone.outline()}`);
  return file.bytes.toString();
}

export async function launchUnableToRead(phone: Phone, name: string, path?: string): Promise<void> {
  phone.kill();
  phone.storage.fault = (call, key) =>
    call === "getItem" && key === `wheel-life:${name}` ? "fail" : undefined;
  await phone.launch(path);
}

export async function deleteNote(phone: Phone, id: string): Promise<void> {
  await phone.goTo(`/summary/note/${id}`);
  await phone.press(/^Delete/);
  await phone.press("Delete");
}
