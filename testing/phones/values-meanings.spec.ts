import { acceptRanking } from "@/lib/journal/values/choosing";
import { assessmentOn, edited, NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";

const MEANING = "What it means to me";
const JOURNAL = withPro(threeYears());
const [{ valueId, meaning: SAVED }] = JOURNAL.chosenValues;
const PATH = `/values/value/${valueId}`;

async function reword(phone: Phone, text: string): Promise<void> {
  await phone.press("Edit");
  await phone.field(MEANING).fill(text);
  await phone.wait(2000);
}

test("values are chosen and described, and confetti waits for leaving the last editor", async ({
  phone,
}) => {
  await phone.open({ journal: NEW_JOURNAL, path: "/values" });
  await phone.press("Choose values");
  await phone.role("checkbox", /^Honesty/).tap();
  await phone.role("checkbox", /^Kindness/).tap();
  await phone.press("Done");
  expect(phone.text("0 of 2 described")).toBeShown();

  await phone.press(/Honesty/);
  await phone.field(MEANING).fill("No white lies");
  await phone.press("Next value");
  await phone.field(MEANING).type("Patience first");
  expect(phone.testId("confetti")).not.toBeShown();
  await phone.press("Done");
  expect(phone.testId("confetti")).toBeShown();

  await phone.launch("/values");
  expect(phone.text("No white lies")).toBeShown();
  await phone.press(/Kindness/);
  expect(phone.field(MEANING)).not.toBeShown();
  await phone.press("Patience first");
  expect(phone.field(MEANING).isFocused()).toBe(true);
  await phone.field(MEANING).fill("Patience, always");
  await phone.press("Done");
  expect(phone.button("Patience, always")).toBeShown();
  expect(phone.testId("confetti")).not.toBeShown();
});

test("steady typing makes at most two writes a second", async ({ phone }) => {
  await phone.open({ journal: JOURNAL, path: PATH });
  await reword(phone, "A new sitting");
  phone.storage.restart();
  await phone.field(MEANING).type("a".repeat(60), 50);
  expect(phone.storage.writes).toBeGreaterThan(2);
  expect(phone.storage.writes).toBeLessThanOrEqual(6);
});

for (const relaunch of [false, true]) {
  test(`a meaning that failed to save is kept when its value is let go${relaunch ? " in the next launch" : ""}`, async ({
    phone,
  }) => {
    await phone.open({ journal: JOURNAL, path: PATH });
    phone.storage.fault = (_, key) => (key.includes("draft") ? undefined : "fail");
    await reword(phone, "The new wording");
    expect(phone.text(/^Not saved/)).toBeShown();
    await phone.press("Done");
    expect(phone.field(MEANING).value()).toBe("The new wording");
    await phone.press("Back");

    phone.storage.restart();
    await (relaunch ? phone.launch("/values/choose") : phone.goTo("/values/choose"));
    await phone.role("checkbox", /^Honesty/).tap();
    await phone.role("checkbox", /^Honesty/).tap();
    expect(phone.stored("chosenValues").at(-1)).toMatchObject({
      valueId,
      meaning: "The new wording",
    });
  });
}

test("a meaning that 1.0.0 left unsaved is offered beside the saved one", async ({ phone }) => {
  const storage = { [`wheel-life:draft:value:${valueId}:meaning`]: '"Left unsaved"' };
  await phone.open({ journal: JOURNAL, storage, path: PATH });
  expect(phone.field(MEANING).value()).toBe(SAVED);
  await phone.press("Use this version");
  await phone.press("Done");
  expect(phone.stored("chosenValues")[0]?.meaning).toBe("Left unsaved");
});

test("letting a value go keeps the last keystrokes, and Undo puts it back in its place", async ({
  phone,
}) => {
  await phone.open({ journal: JOURNAL, path: `${PATH}?edit=1` });
  await phone.field(MEANING).fill("Typed just now");
  await phone.press("Let this value go");
  expect(phone.text("Typed just now")).toBeShown();
  await phone.press("Undo");
  expect(phone.text("Value 1 of 7")).toBeShown();
  expect(phone.field(MEANING).value()).toBe("Typed just now");
});

test("a wording and a past value are deleted, and the question says what a review keeps", async ({
  phone,
}) => {
  const frozen = {
    areas: [],
    goals: [],
    values: [{ id: valueId, word: "Honesty", meaning: SAVED }],
  };
  const reviews = JOURNAL.reviews.slice(0, 1).map((review) => ({ ...review, frozen }));
  const everythingStored = (): string => JSON.stringify(phone.storage.entries);
  await phone.open({ journal: { ...JOURNAL, reviews }, path: PATH });
  await reword(phone, "Words I regret");
  await phone.press("Done");
  await phone.set({ now: "2027-01-06T20:00:00Z" });
  await reword(phone, "Evening words");
  await phone.press("Done");

  await phone.press("Delete wording: 6 Jan 2027");
  expect(phone.text(/saved review/)).not.toBeShown();
  await phone.press("Delete");
  expect(everythingStored()).not.toContain("Words I regret");
  expect(phone.text(SAVED)).toBeShown();

  await phone.press("Let this value go");
  await phone.press("Delete this value");
  expect(phone.text(/1 saved review keeps its own copy/)).toBeShown();
  await phone.press("Delete");
  expect(everythingStored()).not.toContain("Evening words");
  expect(phone.text("My values")).toBeShown();
});

test("a moment survives a kill as a draft, and is then saved, reworded and deleted", async ({
  phone,
}) => {
  await phone.open({ journal: { ...threeYears(), notes: [] }, path: PATH });
  await phone.press("Add a moment");
  await phone.field("How did it show?").fill("Owned the mistake");
  await phone.wait(2000);
  await phone.launch(PATH);
  await phone.press("Add a moment");
  await phone.button("Save").doubleTap();
  expect(phone.stored("notes")).toMatchObject([
    { text: "Owned the mistake", valueId, localDate: "2027-01-06" },
  ]);

  await phone.press(/6 Jan.*Owned the mistake/);
  await phone.field("Note").fill("Owned it at once");
  await phone.press("Back");
  await phone.press(/Owned it at once/);
  await phone.press(/^Delete/);
  await phone.press("Delete");
  expect(phone.stored("notes")).toEqual([]);
  expect(phone.text("Value 1 of 7")).toBeShown();
});

test("fourteen months of living a value can be read without Pro", async ({ phone }) => {
  const journal = edited(threeYears(), acceptRanking, ["Honesty"]);
  const assessments = Array.from({ length: 14 }, (_, at) => ({
    ...assessmentOn(new Date(Date.UTC(2025, 11 + at, 2)).toISOString().slice(0, 10), [5]),
    lived: { [valueId]: (at % 5) + 1 },
  }));
  await phone.open({ journal: { ...journal, assessments }, path: PATH });
  const months = phone.role("img", /^How closely I lived it/);
  expect(months.name()).toMatch(/: February 2026, 3 of 5; .*; January 2027, 4 of 5$/);
  await phone.press("Earlier months");
  expect(months.name()).toMatch(/: December 2025, 1 of 5; January 2026, 2 of 5$/);
  expect(phone.button("Earlier months").isDisabled()).toBe(true);
});

test("Back from a goal that serves a value returns to the value", async ({ phone }) => {
  await phone.open({ journal: JOURNAL, path: PATH });
  await phone.press(/Clear out the spare room/);
  expect(phone.text("Value 1 of 7")).not.toBeShown();
  await phone.press("Back");
  expect(phone.text("Value 1 of 7")).toBeShown();
});

test("a value with no meaning still shows how it was lived", async ({ phone }) => {
  const journal = edited(NEW_JOURNAL, acceptRanking, ["Joy"]);
  const lived = { [journal.values[0].id]: 4 };
  const assessments = [{ ...assessmentOn("2026-12-05", [5]), lived }];
  await phone.open({ journal: { ...journal, assessments }, path: "/values" });
  await phone.press(/Joy/);
  expect(phone.role("img", "How closely I lived it: December 2026, 4 of 5")).toBeShown();
  expect(phone.text("Moments")).not.toBeShown();
});

test("a wrong clock leaves no impossible dates on a value's page", async ({ phone }) => {
  const spells = [{ chosenOn: "2099-03-05", letGoOn: "2099-04-05" }];
  const values = JOURNAL.values.map((value) => ({ ...value, spells }));
  await phone.open({ journal: { ...JOURNAL, values, chosenValues: [] }, path: PATH });
  await phone.press("Choose again");
  expect(phone.text(/2099/)).not.toBeShown();
  await phone.press("Let this value go");
  expect(phone.text("Let go 6 Jan 2027")).toBeShown();
});
