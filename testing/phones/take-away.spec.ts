import { EVERY_TEXT } from "@/testing/every-text";
import { expect, test } from "@/testing/phone-host/test";

import { exportFile, launchUnableToRead } from "./backup-steps";

const SAFE = "/more/safe";

test("one press gives everything as text, free, with the last keystroke in", async ({ phone }) => {
  await phone.open({ journal: EVERY_TEXT, path: "/summary/journal" });
  await phone.press("New note");
  phone.storage.fault = (_, key) => (key === "wheel-life:notes" ? "fail" : undefined);
  await phone.field("Note").fill("Just typed: *żółć*");
  await phone.goTo(SAFE);
  phone.storage.fault = () => undefined;

  const text = await exportFile(phone, "Everything as text");
  expect(text).toContain("### 6 Jan 2027 · Note\n\nJust typed: \\*żółć\\*");
  expect(text).toContain("«older line»");
  expect(phone.files.shared).toMatchObject([
    { name: "wheel-life-journal-2027-01-06.md", mimeType: "text/markdown" },
  ]);
  expect(phone.text("File exported")).toBeShown();
});

test("the table needs Pro, and follows the purchase", async ({ phone }) => {
  await phone.open({ journal: EVERY_TEXT, path: SAFE });
  await phone.press("Scores as a table");
  expect(phone.files.shared).toEqual([]);
  await phone.press(/^Buy/);
  await phone.wait(3000);
  const [file] = phone.files.shared;
  expect(file).toMatchObject({ name: "wheel-life-scores-2027-01-06.csv", mimeType: "text/csv" });
  expect(file?.bytes.toString("hex", 0, 3)).toBe("efbbbf");
  expect(file?.bytes.toString()).toContain("\r\n2026-01-04,3.7,0,,,,,,,1.9,«older line»\r\n");
});

test("a file that could not be handed over, or that lacks something, says so", async ({
  phone,
}) => {
  await phone.open({ journal: EVERY_TEXT, path: SAFE });
  phone.fail("ExpoSharing.shareAsync", 1);
  await phone.press("Everything as text");
  expect(phone.text("Couldn't export").obstacle()).toBeUndefined();

  await launchUnableToRead(phone, "notes", SAFE);
  await phone.press("Everything as text");
  expect(phone.text("Exported, but incomplete").obstacle()).toBeUndefined();
});
