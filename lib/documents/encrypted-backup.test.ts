import { NEW_JOURNAL } from "@/testing/journals";

import { backupText } from "./backup";
import { readBackup, readBackupFile } from "./backup-reader";
import { encryptedText } from "./encrypted-backup";

const PARTS = { keyId: "0a1b2c3d", sealed: "c2VhbGVk+/==" };
const FILE = JSON.parse(encryptedText(PARTS));

function read(text: string) {
  const bytes = Buffer.from(text);
  return readBackupFile({ size: bytes.length, bytes: async () => bytes });
}

test("an encrypted file is still read after an editor has saved it again", async () => {
  const resaved = JSON.stringify(FILE, null, 2).replaceAll("\n", "\r\n").replace("/", "\\/");
  expect(await read(`\ufeff${resaved}\r\n`)).toEqual(PARTS);
});

test.each([
  [{ version: 2 }, "newer"],
  [{ version: "1" }, "noVersion"],
  [{ keyId: "0a1b" }, "cutShort"],
  [{ sealed: null }, "cutShort"],
])("one with %j is refused as %s", async (changes, cause) => {
  expect(await read(JSON.stringify({ ...FILE, ...changes }))).toEqual({ cause });
});

test("a long one is read whole, and a stray byte far into it is noticed", async () => {
  const parts = { ...PARTS, sealed: "c2VhbGVk+/9".repeat(1000) };
  expect(await read(encryptedText(parts))).toEqual(parts);
  const bytes = Buffer.from(encryptedText(parts)).fill(0xff, 9000, 9001);
  const file = { size: bytes.length, bytes: async () => bytes };
  expect(await readBackupFile(file)).toEqual({ cause: "notText" });
});

test("the 50 MB limit is on the file inside", async () => {
  const sealed = Buffer.alloc(12 + 50_000_000 + 16).toString("base64");
  for (const text of [
    encryptedText({ ...PARTS, sealed }),
    JSON.stringify({ sealed, format: FILE.format, version: 1, keyId: PARTS.keyId }),
  ]) {
    expect(Object.keys(await read(text))).toEqual(["keyId", "sealed"]);
  }
  const tooLarge = backupText(NEW_JOURNAL, "2027-01-06T12:00:00Z").padEnd(50_000_001);
  expect(readBackup(Buffer.from(tooLarge))).toEqual({ cause: "fileTooLarge" });
  expect(await read(tooLarge)).toEqual({ cause: "fileTooLarge" });
});
