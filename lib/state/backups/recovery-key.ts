import { t } from "@lingui/core/macro";

import { confirmOwner } from "@/lib/device/authentication";
import { keyIdOf, newKey, seal } from "@/lib/device/cipher";
import { readSecret, storeSecret } from "@/lib/device/secrets";
import { encryptedText } from "@/lib/documents/encrypted-backup";
import { localDateAt } from "@/lib/journal/dates";
import { notConfirmedText } from "@/lib/language/lock";

import { readFact, storeFact } from "../device-facts";
import { createPrompt, showMessage } from "../prompts";
import { KEY_CHECK, NO_FOLDER, noteAutomatic } from "./facts";

const SECRET = "recovery-key";

type KeyNeed =
  /** A key to show. A new one has its end typed back. */
  | { purpose: "new" | "see"; shown: string }
  /** A key to type: a file's, or this phone's own. */
  | { purpose: "open" | "mend"; fits: (key: string) => Promise<boolean> }
  /** Any key, for one export. */
  | { purpose: "export" };

export type KeyRequest = KeyNeed & {
  /** The sheet stays open if this rejects, since the key may be written down by then. */
  take: (key: string) => Promise<void>;
};

export const KEY_PROMPT = createPrompt<KeyRequest>();

/** Nothing if the user gives up. */
export async function askForKey(
  need: KeyNeed,
  keep?: KeyRequest["take"],
): Promise<string | undefined> {
  let taken: string | undefined;
  const take = async (key: string): Promise<void> => {
    await keep?.(key);
    taken = key;
    KEY_PROMPT.answer(true);
  };
  await KEY_PROMPT.open({ ...need, take });
  return taken;
}

export async function encrypted(text: string, key: string): Promise<string> {
  return encryptedText({ keyId: await keyIdOf(key), sealed: await seal(text, key) });
}

/** The key that was set up here, if it is still here. Rejects if the phone cannot tell. */
export async function workingKey(): Promise<string | undefined> {
  const check = readFact(KEY_CHECK);
  if (!check) return undefined;
  const key = await readSecret(SECRET);
  const isMissing = !key || (await keyIdOf(key)) !== check.keyId;
  const isNews = isMissing !== Boolean(check.isMissing) && check === readFact(KEY_CHECK);
  if (isNews) await storeFact(KEY_CHECK, { ...check, isMissing });
  return isMissing ? undefined : key;
}

async function keepKey(key: string): Promise<void> {
  const keyId = await keyIdOf(key);
  // A transfer brings what the old phone knew of its folder, and no key.
  await noteAutomatic(NO_FOLDER);
  await storeSecret(SECRET, key);
  await storeFact(KEY_CHECK, { keyId, checkedOn: localDateAt(new Date()) });
}

/** A phone with no key keeps the one that opened its journal, so that one key serves for years. */
export async function adoptKey(key: string): Promise<void> {
  try {
    if (!(await workingKey())) await keepKey(key);
  } catch {
    // A browser keeps none. On a phone, Keep it safe goes on saying that it has none.
  }
}

async function isOwner(): Promise<boolean> {
  const check = await confirmOwner(t`Recovery key`);
  if (check === "failed") showMessage(notConfirmedText());
  return check === "confirmed" || check === "noScreenLock";
}

/** The key in the secure store, if it fits. One left by an earlier install needs the owner. */
export async function storedKeyFor(keyId: string): Promise<string | undefined> {
  const key = await readSecret(SECRET).catch(() => undefined);
  if (!key || (await keyIdOf(key)) !== keyId) return undefined;
  return readFact(KEY_CHECK)?.keyId === keyId || (await isOwner()) ? key : undefined;
}

export function showKeyFailure(): undefined {
  showMessage(t`Couldn't use the recovery key. Try again.`);
}

async function setUpKey(): Promise<string | undefined> {
  const check = readFact(KEY_CHECK);
  if (check) {
    const fits = async (key: string): Promise<boolean> => (await keyIdOf(key)) === check.keyId;
    return askForKey({ purpose: "mend", fits }, keepKey);
  }
  // A key can outlive the app's storage, and there may be backups that only it opens.
  const earlier = await readSecret(SECRET);
  if (earlier && !(await isOwner())) return undefined;
  return askForKey({ purpose: "new", shown: earlier ?? (await newKey()) }, keepKey);
}

/** Sets a key up, or asks for a missing one. True once there is one. */
export async function ensureKey(): Promise<boolean> {
  const key = await workingKey().catch(() => undefined);
  return Boolean(key ?? (await setUpKey().catch(showKeyFailure)));
}

export async function openRecoveryKey(): Promise<void> {
  const shown = await workingKey().catch(() => undefined);
  if (!shown) await ensureKey();
  else if (await isOwner()) await askForKey({ purpose: "see", shown });
}
