import { NEW_JOURNAL } from "@/testing/journals";
import { expect, test } from "@/testing/phone-host/test";

test("a new note that could not be saved is offered in place of New note", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/summary" });
  await phone.press("New note");
  phone.storage.fault = (_, key) => (key === "wheel-life:notes" ? "fail" : undefined);
  await phone.field("Note").fill("Rain all day");
  await phone.wait(2000);

  await phone.launch("/summary");
  expect(phone.stored("notes")).toEqual([]);
  await phone.press("Open unsaved note");
  expect(phone.field("Note").value()).toBe("Rain all day");
  await phone.press("Back");
  expect(phone.button(/^Rain all day/)).toBeShown();
});

test("a note written late on 31 December keeps its day after flying east", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/summary", now: "2026-12-31T23:30:00Z" });
  await phone.press("New note");
  await phone.field("Note").fill("Last words of the year");
  await phone.press("Back");
  await phone.set({ timeZone: "Asia/Tokyo", now: "2027-01-02T03:00:00Z" });
  await phone.launch("/summary");
  await phone.press(/^Last words of the year.*31 Dec 2026$/);
  expect(phone.text(/^Started 31 Dec 2026/)).toBeShown();
});
