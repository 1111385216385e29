import { NEW_JOURNAL, threeYears } from "@/testing/journals";
import { wakeLocksOf } from "@/testing/phone-host/modules/feedback";
import { announcementsOf } from "@/testing/phone-host/modules/settings";
import { expect, test } from "@/testing/phone-host/test";

test("an affirmation outlives a kill and a failed save, and a double tap saves it once", async ({
  phone,
}) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/more/affirmations" });
  await phone.press("Add an affirmation");
  await phone.field("Affirmation").fill("I can begin again.");
  await phone.wait(1000);
  await phone.launch("/more/affirmations");
  await phone.press("Add an affirmation");

  phone.storage.fault = () => "fail";
  await phone.press("Save");
  expect(phone.text(/Couldn't save that/)).toBeShown();
  expect(phone.field("Affirmation").value()).toBe("I can begin again.");

  phone.storage.fault = () => undefined;
  await phone.button("Save").doubleTap();
  expect(phone.stored("affirmations")).toMatchObject([{ text: "I can begin again." }]);
});

test("breathing hides the tabs, announces its phases, pauses in the background and ends quietly", async ({
  phone,
}) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/values/breathe" });
  await phone.press("Fewer cycles");
  await phone.press("Fewer cycles");
  expect(phone.button("Fewer cycles").isDisabled()).toBe(true);
  await phone.press("Start");
  expect(phone.role("tab").count()).toBe(0);
  expect(wakeLocksOf(phone).size).toBe(1);
  await phone.wait(3500);
  await phone.moveTo("background");
  await phone.wait(600_000);
  await phone.moveTo("active");
  expect(wakeLocksOf(phone).size).toBe(0);

  await phone.press("Resume");
  await phone.wait(29_000);
  expect(phone.label("Cycle 3 of 3")).toBeShown();
  await phone.wait(2500);
  const cycle = ["Breathe in", "Hold", "Breathe out"];
  const first = ["Breathe in", "Hold", "Paused", "Hold", "Breathe out"];
  expect(announcementsOf(phone).slice(-12)).toEqual([...first, ...cycle, ...cycle, "Finished"]);
  expect(wakeLocksOf(phone).size).toBe(0);
  expect(phone.testId("confetti")).not.toBeShown();
  await phone.press("Done");
  expect(phone.role("tab").count()).toBe(5);
});

test("a haptic marks each phase only once it is asked for, also after a restart", async ({
  phone,
}) => {
  const tick = `ExpoHaptics.${phone.os === "ios" ? "selectionAsync" : "performHapticsAsync"}`;
  const ticksInOneCycle = async (): Promise<number> => {
    const before = phone.callsTo(tick).length;
    await phone.press("Start");
    await phone.wait(8000);
    await phone.press("Stop");
    return phone.callsTo(tick).length - before;
  };
  await phone.open({ journal: NEW_JOURNAL, path: "/values/breathe" });
  expect(await ticksInOneCycle()).toBe(0);
  await phone.role("switch", "Feel each phase").tap();
  await phone.launch("/more/breathe");
  expect(await ticksInOneCycle()).toBe(3);
});

test("a session carries on from the last, and shows an affirmation added since", async ({
  phone,
}) => {
  await phone.open({ journal: threeYears(), path: "/values/breathe" });
  await phone.press("Start");
  expect(phone.text(/^Saying the true thing kindly/)).toBeShown();
  await phone.wait(12_000);
  await phone.launch("/values/affirmations");
  await phone.press("Add an affirmation");
  await phone.field("Affirmation").fill("I can rest.");
  await phone.press("Save");
  await phone.goTo("/values/breathe");
  await phone.press("Start");
  expect(phone.text("I can rest.")).toBeShown();
  await phone.wait(12_000);
  expect(phone.text("Kindness")).toBeShown();
});
