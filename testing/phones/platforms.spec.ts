// What one phone does differently from the other, or both from a browser.
import { NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";
import { announcementsOf } from "@/testing/phone-host/modules/settings";
import { expect, test } from "@/testing/phone-host/test";
import { descendants, isModal } from "@/testing/phone-host/views/view";

test("a question from a sheet is answered without a second modal on iOS", async ({ phone }) => {
  const modals = (): number => descendants(phone.app.tree.root).filter(isModal).length;
  await phone.open({ journal: withPro(threeYears()), path: "/more/areas" });
  await phone.press(/^Career/);
  await phone.field("Name").fill("Work");
  await phone.press("Save");
  expect(modals()).toBe(phone.os === "ios" ? 1 : 2);

  await phone.press("Rename");
  expect(phone.stored("lifeAreas")[1]?.name).toBe("Work");
  expect(modals()).toBe(0);
});

test("Back closes the keyboard, a sheet and a page in turn, then leaves", async ({ phone }) => {
  test.skip(phone.os === "ios", "Only Android has a Back button.");
  await phone.open({ journal: NEW_JOURNAL });
  await phone.tab("More");
  await phone.press(/^Affirmations/);
  await phone.press("Add an affirmation");

  await phone.back();
  expect([phone.keyboardIsUp, phone.field("Affirmation").count()]).toEqual([false, 1]);
  await phone.back();
  expect(phone.button("Add an affirmation")).toBeShown();
  await phone.back();
  expect(phone.button("Export backup")).toBeShown();
  await phone.back();
  expect([phone.role("tab", "Wheel").isSelected(), phone.app.state]).toEqual([true, "active"]);
  await phone.back();
  expect(phone.app.state).toBe("background");
});

test("a screen reader hears a field's error, a question score and a new comparison", async ({
  phone,
}) => {
  const lastSaid = (): string | undefined => announcementsOf(phone).at(-1);
  await phone.open({ journal: withPro(threeYears()), path: "/more/affirmations" });
  await phone.press("Add an affirmation");
  await phone.field("Affirmation").fill("a".repeat(203));
  expect(lastSaid()).toBe("3 over the limit");

  await phone.launch("/wheel/assess");
  await phone.role("radio", "Questions").tap();
  for (const five of phone.role("radio", /^5/).all()) await five.tap();
  expect(lastSaid()).toBe("Your answers make 10 out of 10.");

  await phone.launch("/wheel/compare");
  await phone.role("radio", "A year ago").tap();
  expect(lastSaid()).toMatch(/areas? rose/);
});

test("a heading that is held to a smaller size is not spaced out on Android", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL, fontScale: 2 });
  const { lineHeight } = phone.text("No ratings yet").props();
  expect(lineHeight ?? "natural").toBe(phone.os === "ios" ? 44 : "natural");
});
