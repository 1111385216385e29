import fc from "fast-check";

import type { Journal } from "@/lib/journal/schema";
import { closeYear } from "@/lib/journal/year/close-year";
import { yearStory } from "@/lib/journal/year/story";
import { currentRegion, setRegion } from "@/lib/language/region";
import { assessmentOn, edited, NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";
import { sampleJournal } from "@/testing/sample";

import { section } from "./blocks";
import { markup } from "./markup";
import { documentFrom } from "./outline";
import { pageHtml } from "./page";
import { summaryOutline } from "./summary-document";
import { yearOutline } from "./year-document";

const TODAY = "2027-01-06";
const sample = threeYears();
const JOURNAL = edited(
  withPro({
    ...sample,
    values: sample.values.map((value) => ({ ...value, spells: [{ chosenOn: "2026-03-03" }] })),
  }),
  closeYear,
  { year: 2026, keep: "Sunday walks", letGo: "", focus: "Sleep" },
);

const WRITTEN_LIFE = sampleJournal(TODAY);

const summaryDocument = (journal: Journal, today: string) =>
  documentFrom(summaryOutline(journal, today));
const yearDocument = (journal: Journal, year: number, today: string, wordsHidden = false) =>
  documentFrom(yearOutline(yearStory(journal, year, today, wordsHidden), today));

const headings = (html: string) => [...html.matchAll(/<h2>(.*?)<\/h2>/g)].map(([, text]) => text);
const textOf = (html: string) =>
  html
    .replace(/(<[^>]*>)+/g, " ")
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)));

test("the summary has the latest wheel, values, goals with steps and the latest review", () => {
  const { name, body } = summaryDocument(JOURNAL, TODAY);
  expect(name).toBe("wheel-life-summary-2027-01-06");
  expect(headings(body.html)).toEqual([
    "My wheel",
    "My values",
    "Active goals",
    "Latest review",
    "Completed goals",
  ]);
  const text = textOf(body.html);
  expect(text).toContain("Rated on 20 Dec 2026, out of 10 Health 3 Career 10 Finances 8");
  expect(text).toContain("Honesty What it means to me Saying the true thing kindly, and early.");
  expect(text).toContain("Slowness Not described yet");
  expect(text).toContain(
    "1 of 2 steps done ✓ Spend a winter week there 31 Dec 2025 ○ Ask about remote work",
  );
  expect(text).toContain("What to keep Sunday walks One focus for next year Sleep");
});

test("the year has its figures and its story", () => {
  const { name, body } = yearDocument(JOURNAL, 2026, TODAY);
  expect(name).toBe("wheel-life-2026-in-review");
  expect(headings(body.html)).toEqual([
    "Month by month",
    "Turning points",
    "Goals and steps",
    "Your values",
    "How it felt",
    "Closing 2026",
    "The year in figures",
  ]);
  const text = textOf(body.html);
  expect(text).toContain("14 assessments in 12 months.");
  expect(text).toContain("2025 2026 Health 4.9 4.4 Career 9.3 8.5");
  expect(text).toContain(
    "Average 5.6 Steps done 17 Goals met 2 Best area Personal Growth Weakest area Environment",
  );
  expect(headings(yearDocument(JOURNAL, 2027, TODAY).body.html)).toEqual([
    "Closing 2027",
    "The year in figures",
  ]);
});

test("a printed wheel has the areas that were rated, active or not, each with its figure", () => {
  const figures = (html: string) => [...html.matchAll(/>([^<]*)<\/text>/g)].map(([, text]) => text);
  const [health] = JOURNAL.lifeAreas;
  const inactive = JOURNAL.lifeAreas.find(({ active }) => !active);
  const assessments = [
    { ...JOURNAL.assessments[0], scores: { [health.id]: 0, [inactive.id]: 7.5 } },
  ];
  const { html } = summaryDocument({ ...JOURNAL, assessments }, TODAY).body;
  expect(figures(html)).toEqual(["0", "7.5"]);
  expect(textOf(html)).toContain("out of 10 Health 0 Making things 7.5 My values");
  const ofYear = figures(yearDocument(JOURNAL, 2026, TODAY).body.html);
  expect(ofYear.slice(0, 10).join(" ")).toBe("3 10 8 5 3 10 9 3 7 –");
  expect(ofYear.slice(-10, -8)).toEqual(["4.4", "8.5"]);
});

test("a section that is left out takes its words with it, and nothing else", () => {
  const outlines = [
    summaryOutline(WRITTEN_LIFE, TODAY),
    yearOutline(yearStory(WRITTEN_LIFE, 2026, TODAY), TODAY),
  ];
  expect(outlines.map(({ sections }) => sections.length)).toEqual([5, 9]);
  for (const outline of outlines) {
    const whole = documentFrom(outline).body.html;
    for (const { title, write } of outline.sections) {
      const [before, after] = whole.split(write().html);
      expect(documentFrom(outline, [title]).body.html).toBe(before + after);
    }
  }
});

test("closing an old year does not make it the summary's latest review", () => {
  const journal = edited(JOURNAL, closeYear, { year: 2024, keep: "Swims", letGo: "", focus: "" });
  const reviews = journal.reviews.filter(({ yearEnd }) => yearEnd);
  expect(textOf(summaryDocument({ ...journal, reviews }, TODAY).body.html)).toContain(
    "Latest review Closing 2026 Steps done: 17 · Goals met: 2",
  );
});

test("a page names the language that it is written in", () => {
  const region = currentRegion();
  setRegion({ ...region, locale: "ja-JP" });
  const html = pageHtml(summaryDocument(NEW_JOURNAL, TODAY));
  setRegion(region);
  expect(html).toContain('<html lang="ja-JP">');
});

test("an empty journal gets no empty headings", () => {
  const [summary, year] = [
    summaryDocument(NEW_JOURNAL, TODAY),
    yearDocument(NEW_JOURNAL, 2026, TODAY),
  ];
  expect(headings(summary.body.html + year.body.html)).toEqual(["The year in figures"]);
  expect(summary.body.html).toContain("No assessments, values, goals or reviews yet.");
  expect(year.body.html).toContain("No assessments in 2026.");
});

test("a flat year says so, and has no turning points", () => {
  const assessments = ["2026-03-05", "2026-09-05"].map((day) => assessmentOn(day, [5, 7]));
  const { html } = yearDocument({ ...NEW_JOURNAL, assessments }, 2026, TODAY).body;
  expect(html).toContain("Every score held steady.");
  expect(headings(html)).not.toContain("Turning points");
});

test("a short entry stays on one page with its heading, and a long one may run on", () => {
  const kept = (text: string) => section("Title", [markup`<p>${text}</p>`]).html.includes("whole");
  expect([kept("Short"), kept("word ".repeat(2000)), kept("a\n".repeat(80))]).toEqual([
    true,
    false,
    false,
  ]);
});

const WRITTEN =
  /^(word|title|text|meaning|inDailyLife|goingWell|toChange|feeling|line|want|comment|keep|letGo|focus)$/;

function saying(words: string, names = false): Journal {
  const isWritten = (key: string) => WRITTEN.test(key) || (names && key === "name");
  const journal = edited(WRITTEN_LIFE, closeYear, { year: 2026, keep: "x", letGo: "", focus: "" });
  return JSON.parse(
    JSON.stringify(journal, (key, value) =>
      typeof value === "string" && isWritten(key) ? words : value,
    ),
  );
}

function pagesSaying(words: string): string[] {
  const journal = saying(words, true);
  return [summaryDocument(journal, TODAY), yearDocument(journal, 2026, TODAY)].map((each) =>
    pageHtml(each),
  );
}

test("with words hidden, the year prints nothing that the user wrote", () => {
  const { html } = yearDocument(saying("private"), 2026, TODAY, true).body;
  expect(html).not.toContain("private");
  expect(html).toContain("Relationships went down to 4, and came back to 9.");
});

test("whatever the user wrote stays text, and adds no tag or attribute", () => {
  const tags = (html: string) => html.replace(/ class="entry[^"]*"/g, "").match(/<[^>]*>/g);
  const plain = pagesSaying("x").map(tags);
  const unit = fc.constantFrom(
    "<",
    ">",
    '"',
    "'",
    "&",
    "&amp;",
    "<img src=x>",
    "</style>",
    "<!--",
    "家",
    "م",
    "😀",
  );
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1, maxLength: 6 }), (words) => {
      const pages = pagesSaying(`[${words}]`);
      expect(pages.map(tags)).toEqual(plain);
      for (const page of pages) expect(textOf(page)).toContain(`[${words}]`);
    }),
    { numRuns: 30 },
  );
});
