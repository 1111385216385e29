import { readFileSync } from "node:fs";

import { NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";
import { unsizedFilesOf } from "@/testing/phone-host/modules/file-system";
import { USERS_OWN_FILE } from "@/testing/phone-host/modules/file-transfers";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

const BACKUP = readFileSync("testing/fixtures/three-years.json");

async function pick(phone: Phone, file: Uint8Array): Promise<void> {
  phone.files.nextPick = file;
  await phone.press("Import backup");
}

function expectOnlyTheOriginalLeft({ files, os }: Phone): void {
  const left = [...files.files.keys()].filter((uri) => !uri.includes("safety-copies"));
  expect(left).toEqual(os === "android" ? [USERS_OWN_FILE] : []);
}

for (const expoGo of [false, true]) {
  test.describe(expoGo ? "in Expo Go" : "in a build of its own", () => {
    test("a backup imports and exports, and the user's own file stays", async ({ phone }) => {
      await phone.open({ journal: NEW_JOURNAL, path: "/more", expoGo });
      await pick(phone, BACKUP);
      await phone.press("Replace");
      expect(phone.stored("assessments")).toEqual(threeYears().assessments);
      expectOnlyTheOriginalLeft(phone);

      await phone.press("Export backup");
      const exported = phone.files.shared.map(({ bytes }) => JSON.parse(String(bytes)).data.notes);
      expect(exported).toEqual([threeYears().notes]);
    });

    test("a PDF is shared under its own name, and the printer's file goes", async ({ phone }) => {
      await phone.open({ journal: withPro(threeYears()), path: "/summary", expoGo });
      await phone.press("Export PDF");
      const [pdf] = phone.files.shared;
      expect(pdf).toMatchObject({
        name: "wheel-life-summary-2027-01-06.pdf",
        mimeType: "application/pdf",
      });
      expect(JSON.parse(String(pdf?.bytes)).html).toContain("Honesty");
      expect(phone.files.under("file:///cache/Print")).toEqual([]);
    });
  });
}

test("a file whose size is not given imports, and is refused unread if it is huge", async ({
  phone,
}) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/more" });
  unsizedFilesOf(phone).add(USERS_OWN_FILE);
  await pick(phone, new Uint8Array(67_000_000));
  expect(phone.text(/over 50\sMB/)).toBeShown();
  expect(phone.files.reads).toBe(0);
  expectOnlyTheOriginalLeft(phone);

  await pick(phone, BACKUP);
  await phone.press("Replace");
  expect(phone.stored("goals")).toEqual(threeYears().goals);
});

test("a plain file over 50 MB is refused by its start, or whole if no part can be had", async ({
  phone,
}) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/more" });
  for (const reads of [0, 1]) {
    await pick(phone, Buffer.alloc(50_000_001, BACKUP));
    expect(phone.text(/over 50\sMB/)).toBeShown();
    expect(phone.files.reads).toBe(reads);
    phone.fail("FileSystemFile.open");
  }
});

test("a file that cannot be read says so and stays, and a failed picker opens again", async ({
  phone,
}) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/more" });
  phone.fail("FileSystemFile.bytes", 1);
  await pick(phone, BACKUP);
  expect(phone.text("Couldn't open that file")).toBeShown();
  expectOnlyTheOriginalLeft(phone);

  phone.fail("ExpoDocumentPicker.getDocumentAsync", 1);
  await pick(phone, BACKUP);
  await pick(phone, BACKUP);
  expect(phone.button("Replace")).toBeShown();
});
