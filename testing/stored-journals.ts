import { randomUUID } from "node:crypto";

import type { Journal, Note } from "@/lib/journal/schema";
import { JournalStorage, type Opened } from "@/lib/storage/journal-storage";

import { storageEntries, testId } from "./journals";
import { PhoneStorage } from "./phone-storage";

const AT = "2027-01-06T12:00:00.000Z";

export function note(number: number, text: string): Note {
  return { id: testId(number), text, createdAt: AT, updatedAt: AT };
}

export function holding(journal: Journal, entries: Record<string, string> = {}): PhoneStorage {
  return new PhoneStorage({ ...storageEntries(journal), ...entries });
}

/** What storage does in one launch. `fault` stays in force afterwards. */
export async function launch(
  phone: PhoneStorage,
  fault: PhoneStorage["fault"] = () => undefined,
): Promise<Opened & { storage: JournalStorage }> {
  phone.restart().fault = fault;
  const storage = new JournalStorage(phone, randomUUID);
  const opened = await storage.open();
  await storage.finishOpening().catch(() => undefined);
  return { storage, ...opened };
}
