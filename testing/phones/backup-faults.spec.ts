import { NEW_JOURNAL } from "@/testing/journals";
import { clipboardOf } from "@/testing/phone-host/modules/clipboard";
import { secretsOf } from "@/testing/phone-host/modules/secure-store";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

import { exportFile, importFile, storedJournal } from "./backup-steps";
import { faultEachCall, rememberPhone } from "./fault-steps";
import {
  backupsOn,
  chooseFolder,
  confirmKey,
  enterKey,
  JOURNAL,
  journalIn,
  lastBackup,
  liveThrough,
  openBackingUp,
  writeOn,
} from "./recovery-steps";

/** Returns the way to launch the app on the phone as it is now. */
function relaunching(phone: Phone): () => Promise<void> {
  const putBack = rememberPhone(phone);
  return () => {
    putBack();
    return phone.launch("/more/safe");
  };
}

async function fileFromElsewhere(phone: Phone): Promise<{ file: Buffer; key: string }> {
  const key = await openBackingUp(phone);
  const file = lastBackup(phone);
  secretsOf(phone).items.clear();
  await phone.install({ journal: NEW_JOURNAL });
  return { file, key };
}

test("a fault at any call of an automatic backup loses no good copy, and is made good", async ({
  phone,
}) => {
  const key = await openBackingUp(phone);
  await liveThrough(phone, "2027-01-07", "2027-01-08");
  await writeOn(phone, "2027-01-09");
  const earlier = backupsOn(phone).slice(1);
  const calls = await faultEachCall(phone, {
    prepare: relaunching(phone),
    act: () => phone.moveTo("background"),
    async afterEither(fault) {
      expect(backupsOn(phone), fault).toEqual(expect.arrayContaining(earlier));
      await phone.launch("/more/safe");
      // Unless the status admits to being behind, the backup must be there already.
      if (phone.text(/is not in it yet/).count() > 0) await phone.moveTo("background");
      const texts = backupsOn(phone).map(
        (uri) => journalIn(phone.files.read(uri), key).notes[0].text,
      );
      expect(texts.slice(-3), fault).toEqual([7, 8, 9].map((day) => `Written on 2027-01-0${day}`));
    },
  });
  expect(calls).toBeGreaterThan(15);
});

test("a fault at any call of setting up leaves it off, or working with the key that was shown", async ({
  phone,
}) => {
  await phone.install({ journal: JOURNAL });
  const toggle = phone.role("switch", "Automatic backup");
  const calls = await faultEachCall(phone, {
    prepare: relaunching(phone),
    async act() {
      await toggle.tap();
      await confirmKey(phone);
      await chooseFolder(phone);
    },
    // From there on it is an automatic backup like any other.
    among: (name, earlier) => ![...earlier, name].includes("EncryptionKey.import"),
    async afterEither(fault) {
      await phone.launch("/more/safe");
      if (!toggle.isChecked()) return expect(backupsOn(phone), fault).toEqual([]);
      const { notes } = journalIn(lastBackup(phone), clipboardOf(phone).text);
      expect(notes, fault).toEqual(JOURNAL.notes);
    },
  });
  expect(calls).toBeGreaterThan(8);
});

test("a fault at any call of an encrypted export shares nothing else", async ({ phone }) => {
  const key = await openBackingUp(phone);
  const calls = await faultEachCall(phone, {
    act: () => phone.press("Export backup"),
    afterFailure(call) {
      const file = phone.files.shared.pop();
      if (file) expect(journalIn(file.bytes, key).notes, call).toEqual(JOURNAL.notes);
      else expect(phone.text("Couldn't export"), call).toBeShown();
    },
    afterEither: (fault) =>
      expect([...phone.files.files.values()].join(), fault).not.toContain(JOURNAL.notes[0].text),
  });
  expect(calls).toBeGreaterThan(7);
});

test("a fault at any call of opening an encrypted file changes nothing, and blames no good file", async ({
  phone,
}) => {
  const { file, key } = await fileFromElsewhere(phone);
  await phone.launch("/more/safe");
  const calls = await faultEachCall(phone, {
    act: () => importFile(phone, file).then(() => enterKey(phone, key)),
    async afterFailure(call) {
      expect(phone.text(/^(Couldn't (open|use) |Import this backup)/), call).toBeShown();
      if (phone.button("Close").count() > 0) await phone.press("Close");
      if (phone.button("Dismiss").count() > 0) await phone.press("Dismiss");
    },
    async afterEither(fault) {
      const left = [await storedJournal(phone), secretsOf(phone).items.size];
      expect(left, fault).toEqual([NEW_JOURNAL, 0]);
    },
  });
  expect(calls).toBeGreaterThan(7);
});

test("a phone that cannot decrypt at all does not blame the file", async ({ phone }) => {
  await openBackingUp(phone);
  phone.fail("ExpoCryptoAES.decryptAsync");
  await importFile(phone, lastBackup(phone));
  expect(phone.text("Couldn't open that file")).toBeShown();
});

test("a fault as an import stores its key leaves that key, or says that there is none", async ({
  phone,
}) => {
  const { file, key } = await fileFromElsewhere(phone);
  const relaunch = relaunching(phone);
  const calls = await faultEachCall(phone, {
    async prepare() {
      await relaunch();
      await importFile(phone, file);
      await enterKey(phone, key);
    },
    act: () => phone.press("Replace"),
    among: (name, earlier) => [...earlier, name].includes("ExpoCrypto.digestStringAsync"),
    async afterEither(fault) {
      await phone.launch("/more/safe");
      const isPlain = phone.text(/^The file is not encrypted/).count() > 0;
      const text = await exportFile(phone);
      const journal = isPlain ? JSON.parse(text).data : journalIn(text, key);
      expect(journal.notes, fault).toEqual(JOURNAL.notes);
    },
  });
  expect(calls).toBeGreaterThan(3);
});

test("a key that the phone fails to store can be stored again, unchanged", async ({ phone }) => {
  await phone.open({ journal: JOURNAL, path: "/more/safe" });
  await phone.press(/^Recovery key/);
  secretsOf(phone).dropsChanges = true;
  const key = await confirmKey(phone);
  expect(phone.text("Couldn't use the recovery key. Try again.")).toBeShown();
  secretsOf(phone).dropsChanges = false;
  await phone.press("Done");
  await phone.press("Export backup");
  expect(journalIn(phone.files.shared[0].bytes, key).notes).toEqual(JOURNAL.notes);
});
