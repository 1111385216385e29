import { NEW_JOURNAL, withPro } from "@/testing/journals";
import { expect, test } from "@/testing/phone-host/test";

test("double taps skip none of onboarding's cards", async ({ phone }) => {
  await phone.open();
  const next = await phone.button("Next").reach({ x: 0.9, y: 0.5 });
  for (const heading of ["Yours alone", "A place to reflect", "No ratings yet"]) {
    await phone.touch([next], { settle: 80 });
    await phone.touch([next]);
    expect(phone.text(heading)).toBeShown();
  }
});

test("Android's Back turns back a card of onboarding, and leaves from the first", async ({
  phone,
}) => {
  test.skip(phone.os === "ios", "An iPhone has no Back button.");
  const exits = (): number =>
    phone.callsTo("DeviceEventManager.invokeDefaultBackPressHandler").length;
  await phone.open();
  await phone.press("Next");
  await phone.back();
  expect(phone.text("1 of 3")).toBeShown();
  expect(exits()).toBe(0);
  await phone.back();
  expect(exits()).toBe(1);
});

test("a tab gives each phone's light tick, and never Android's buzz", async ({ phone }) => {
  await phone.open({ journal: NEW_JOURNAL });
  await phone.tab("More");
  expect(phone.calls.filter(({ name }) => name.startsWith("ExpoHaptics."))).toEqual([
    phone.os === "ios"
      ? { name: "ExpoHaptics.selectionAsync", args: [] }
      : { name: "ExpoHaptics.performHapticsAsync", args: ["clock-tick"] },
  ]);
});

test("at eight areas, one is deactivated by naming its replacement", async ({ phone }) => {
  await phone.open({ journal: withPro(NEW_JOURNAL), path: "/more" });
  await phone.press(/^Life areas/);
  await phone.press("Career");
  await phone.press("Deactivate");
  await phone.field("Name of a new area").fill("Study");
  await phone.role("radio", "Clay").tap();
  await phone.press("Replace");
  await phone.launch("/more/areas");
  expect(phone.text("8 of 12")).toBeShown();
  expect(phone.stored("lifeAreas")[1]).toMatchObject({ name: "Career", active: false });
  expect(phone.stored("lifeAreas")[8]).toMatchObject({ name: "Study", color: "#B57A62" });
});
