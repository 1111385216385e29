import { assessmentOn, NEW_JOURNAL, testId, withPro } from "@/testing/journals";
import type { Phone } from "@/testing/phone-host/phone";
import { expect, test } from "@/testing/phone-host/test";
import { sampleJournal } from "@/testing/sample";

import { ownUnheard } from "./purchase-store";

const journal = sampleJournal("2027-01-06");
const YEAR = "/summary/year?year=2026";
const CHAPTERS = "/summary/chapters?year=2026";

/** Turns to the last page, and returns what `read` found on each. */
async function readThrough<Found>(phone: Phone, read: () => Found): Promise<Found[]> {
  const found = [read()];
  while (phone.button("Next").count() > 0) {
    await phone.button("Next").doubleTap();
    found.push(read());
  }
  return found;
}

test("the year plays as seven chapters, and each page takes the screen reader", async ({
  phone,
}) => {
  await phone.open({ journal, path: YEAR, screenReader: true });
  await phone.press("Play your year");
  expect(phone.role("tab", "Wheel")).not.toBeShown();
  const pages = await readThrough(phone, () => {
    const heading = phone.role("heading").nth(0);
    expect(heading.hasReaderFocus()).toBe(true);
    return `${phone.label(/^Chapter /).name()}: ${heading.name()}`;
  });
  expect(pages).toEqual([
    "Chapter 1 of 7: 2026 in review",
    "Chapter 2 of 7: Month by month",
    "Chapter 3 of 7: Relationships went down to 4, and came back to 9.",
    "Chapter 4 of 7: What you set out to do",
    "Chapter 5 of 7: Your values",
    "Chapter 6 of 7: How it felt",
    "Chapter 7 of 7: What you hoped for",
    "Chapter 7 of 7: 2026 in your own words",
    "Chapter 7 of 7: Your hopes for 2027",
  ]);
  await phone.press("Done");
  expect(phone.role("tab", "Wheel")).toBeShown();
  expect(phone.button("Play your year")).toBeShown();
});

test("areas that tie are all named, and any of them can be told", async ({ phone }) => {
  const assessments = [
    assessmentOn("2026-03-05", [4, 6, 5]),
    assessmentOn("2026-09-05", [6, 8, 4]),
  ];
  await phone.open({ journal: withPro({ ...NEW_JOURNAL, assessments }), path: CHAPTERS });
  await phone.press("Next");
  expect(phone.text("Health rose from 4 to 6.")).toBeShown();
  await phone.role("radio", /^Largest rise: Career, 6 to 8/).tap();
  expect(phone.text("Career rose from 6 to 8.")).toBeShown();
  await phone.press("Next");
  expect(phone.label(/^Largest dip: Finances, 5 to 4/)).toBeShown();
  expect(phone.label("Chapter 2 of 3")).toBeShown();
});

test("the wheel moves once and rests, and with reduced motion never moves", async ({ phone }) => {
  const moving = phone.testId("moving-wheel");
  await phone.open({ journal, path: YEAR });
  await phone.press("Play your year");
  expect(moving).toBeShown();
  await phone.wait(5000);
  expect(moving).not.toBeShown();
  expect(phone.text("December")).toBeShown();

  await phone.open({ journal, path: YEAR, reduceMotion: true });
  await phone.press("Play your year");
  expect(moving).not.toBeShown();
  await phone.button("Earlier").tap({ settle: 50 });
  expect(moving).not.toBeShown();
  expect(phone.text("November")).toBeShown();
});

test("one switch hides every word on the page and in the chapters, after a restart too", async ({
  phone,
}) => {
  const written =
    /^(word|title|text|meaning|goingWell|toChange|feeling|line|want|keep|letGo|focus)$/;
  const marked = JSON.stringify(journal, (key, value) =>
    typeof value === "string" && written.test(key) ? "private" : value,
  );
  const showsWords = () => phone.outline().includes("private");
  await phone.open({ journal: JSON.parse(marked), path: YEAR });
  expect(showsWords()).toBe(true);
  await phone.role("switch", "Hide words").tap();
  await phone.launch(YEAR);
  expect(showsWords()).toBe(false);
  expect(phone.field("What to keep")).not.toBeShown();
  await phone.press(/^April: 1 assessment/);
  expect(phone.button(/^Assessment of/).count()).toBe(0);
  await phone.press("Close");

  await phone.press("Play your year");
  expect(await readThrough(phone, showsWords)).toEqual(Array(6).fill(false));
  await phone.press("Back");
  await phone.role("switch", "Hide words").tap();
  expect(showsWords()).toBe(true);
});

test("a hoped-for wheel survives a kill, and next year lies over what came", async ({ phone }) => {
  const assessments = [assessmentOn("2026-12-05", [4, 5]), assessmentOn("2027-11-05", [7, 5])];
  await phone.open({
    journal: withPro({ ...NEW_JOURNAL, assessments }),
    path: `${CHAPTERS}&page=hopes`,
  });
  await phone.label(/^Wheel: Health not rated/).tap({ at: { x: 0.625, y: 0.197 } });
  await phone.press("Sliders");
  await phone.label("Career").act("increment");
  await phone.moveTo("background");

  await phone.launch(`${CHAPTERS}&page=hopes`);
  expect(phone.label(/^Wheel: Health 8, Career 6, Finances not rated/)).toBeShown();
  await phone.button("Save review").doubleTap();
  expect(Object.values(phone.stored("reviews")[0].yearEnd.hoped)).toEqual([8, 6]);
  expect(phone.button("Done")).toBeShown();

  await phone.launch(YEAR);
  await phone.field("What to keep").fill("Walks");
  await phone.press("Save review");
  expect(phone.keyboardIsUp).toBe(false);
  await phone.press("Open this review");
  expect(phone.label("Health: 8")).toBeShown();
  ownUnheard(phone);
  await phone.set({ now: "2028-01-06T12:00:00Z" });
  await phone.launch("/summary/chapters?page=yearBefore");
  expect(phone.text("Walks")).toBeShown();
  expect(phone.text("Hoped for 8 · Last score: 7")).toBeShown();
});

test("thousands of reflections, moments and steps in one year still draw short pages", async ({
  phone,
}) => {
  const many = <Item>(item: Item, kind: number) =>
    Array.from({ length: 1000 }, (_, at) => ({ ...item, id: testId(kind * 1000 + at) }));
  const day = "2026-04-03";
  const crowded = {
    ...journal,
    reflections: many({ ...journal.reflections[0], localDate: day }, 1),
    notes: many({ ...journal.notes.find(({ valueId }) => valueId), localDate: day }, 2),
    steps: many({ ...journal.steps[0], done: true, doneLocalDate: day }, 3),
  };
  await phone.open({ journal: crowded, path: YEAR });
  const onPage = phone.texts().length;
  await phone.press("Play your year");
  const inChapters = await readThrough(phone, () => phone.texts().length);
  expect(Math.max(onPage, ...inChapters)).toBeLessThan(300);
});
