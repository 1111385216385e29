import { NEW_JOURNAL } from "@/testing/journals";
import { clipboardOf } from "@/testing/phone-host/modules/clipboard";
import { secretsOf } from "@/testing/phone-host/modules/secure-store";
import { expect, test } from "@/testing/phone-host/test";

import { importFile, storedJournal } from "./backup-steps";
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
  rememberPhone,
  withFault,
  writeOn,
} from "./recovery-steps";

// Each test gives its fault to the first native call, then to the second, until there are no more.

test.slow();

for (const fault of ["fail", "kill"] as const) {
  test(`a ${fault} at any call of an automatic backup loses no good copy, and is made good`, async ({
    phone,
  }) => {
    const key = await openBackingUp(phone);
    await liveThrough(phone, "2027-01-07", "2027-01-08");
    await writeOn(phone, "2027-01-09");
    const putBack = rememberPhone(phone);
    const earlier = backupsOn(phone).slice(1);
    for (let nth = 0; ; nth++) {
      putBack();
      await phone.launch("/more/safe");
      const call = await withFault(phone, fault, nth, () => phone.moveTo("background"));
      if (!call) return expect(nth).toBeGreaterThan(10);
      expect(backupsOn(phone), call).toEqual(expect.arrayContaining(earlier));

      await phone.launch("/more/safe");
      // Unless the status admits to being behind, the backup must be there already.
      if (phone.text(/is not in it yet/).count() > 0) await phone.moveTo("background");
      const files = backupsOn(phone)
        .map((uri) => phone.files.read(uri))
        .filter(({ length }) => length > 0);
      const texts = files.map((file) => journalIn(file, key).notes[0].text);
      expect(texts.slice(-3), call).toEqual([7, 8, 9].map((day) => `Written on 2027-01-0${day}`));
    }
  });

  test(`a ${fault} at any call of setting up leaves it off, or working with the key that was shown`, async ({
    phone,
  }) => {
    await phone.install({ journal: JOURNAL });
    const putBack = rememberPhone(phone);
    const toggle = phone.role("switch", "Automatic backup");
    for (let nth = 0; ; nth++) {
      putBack();
      await phone.launch("/more/safe");
      const call = await withFault(phone, fault, nth, async () => {
        await toggle.tap();
        await confirmKey(phone);
        await chooseFolder(phone);
      });
      // From here on it is an automatic backup like any other.
      if (!call || call === "EncryptionKey.import") return expect(nth).toBeGreaterThan(8);
      await phone.launch("/more/safe");
      if (!toggle.isChecked()) expect(backupsOn(phone), call).toEqual([]);
      else
        expect(journalIn(lastBackup(phone), clipboardOf(phone).text).notes, call).toEqual(
          JOURNAL.notes,
        );
    }
  });

  test(`a ${fault} at any call of an encrypted export shares nothing else`, async ({ phone }) => {
    const key = await openBackingUp(phone);
    const putBack = rememberPhone(phone);
    for (let nth = 0; ; nth++) {
      putBack();
      await phone.launch("/more/safe");
      const call = await withFault(phone, fault, nth, () => phone.press("Export backup"));
      if (!call) return expect(nth).toBeGreaterThan(7);
      const [file] = phone.files.shared;
      if (file) expect(journalIn(file.bytes, key).notes, call).toEqual(JOURNAL.notes);
      else if (fault === "fail") expect(phone.text("Couldn't export"), call).toBeShown();
      expect([...phone.files.files.values()].join(), call).not.toContain(JOURNAL.notes[0].text);
    }
  });

  test(`a ${fault} at any call of opening an encrypted file changes nothing`, async ({ phone }) => {
    const key = await openBackingUp(phone);
    const file = lastBackup(phone);
    secretsOf(phone).items.clear();
    for (let nth = 0; ; nth++) {
      await phone.open({ journal: NEW_JOURNAL, path: "/more/safe" });
      const call = await withFault(phone, fault, nth, async () => {
        await importFile(phone, file);
        await enterKey(phone, key);
      });
      if (!call) return expect(nth).toBeGreaterThan(6);
      expect([await storedJournal(phone), secretsOf(phone).items.size], call).toEqual([
        NEW_JOURNAL,
        0,
      ]);
      const outcome = /^(Couldn't (open|use) |Not a valid backup|Import this backup)/;
      if (fault === "fail") expect(phone.text(outcome), call).toBeShown();
    }
  });
}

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
