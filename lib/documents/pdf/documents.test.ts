import fc from "fast-check";

import type { Journal } from "@/lib/journal/schema";
import { closeYear } from "@/lib/journal/year/close-year";
import { edited, NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";

import { section } from "./blocks";
import { markup } from "./markup";
import { pageHtml } from "./page";
import { summaryDocument } from "./summary-document";
import { yearDocument } from "./year-document";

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
    "What moved most",
    "Goals and steps",
    "Values taken up and let go",
    "Closing 2026, you wrote",
  ]);
  const text = textOf(body.html);
  expect(text).toContain("14 check-ins in 12 months.");
  expect(text).toContain("against 2025 Health 4.4 −0.5 Career 8.5 −0.8");
  expect(text).toContain(
    "Average 5.6 Steps done 17 Goals met 2 Best area Personal Growth Weakest area Environment",
  );
  expect(headings(yearDocument(JOURNAL, 2027, TODAY).body.html)).toEqual([
    "Closing 2026, you wrote",
  ]);
});

test("a printed wheel has its figures, so an unrated area does not read as 0", () => {
  const figures = (html: string) => [...html.matchAll(/>([^<]*)<\/text>/g)].map(([, text]) => text);
  const [health, career] = JOURNAL.lifeAreas;
  const scores = { [health.id]: 0, [career.id]: 7.5 };
  const assessments = [{ ...JOURNAL.assessments[0], scores }];
  const summary = summaryDocument({ ...JOURNAL, assessments }, TODAY);
  expect(figures(summary.body.html).slice(0, 3)).toEqual(["0", "7.5", "–"]);
  expect(figures(yearDocument(JOURNAL, 2026, TODAY).body.html).slice(0, 2)).toEqual(["4.4", "8.5"]);
});

test("an empty journal gets no empty headings", () => {
  const [summary, year] = [
    summaryDocument(NEW_JOURNAL, TODAY),
    yearDocument(NEW_JOURNAL, 2026, TODAY),
  ];
  expect(headings(summary.body.html + year.body.html)).toEqual([]);
  expect(summary.body.html).toContain("No ratings, values, goals or reviews yet.");
  expect(year.body.html).toContain("No check-ins in 2026.");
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
  /^(name|word|title|text|meaning|inDailyLife|goingWell|toChange|comment|keep|letGo|focus)$/;

function pagesSaying(words: string): string[] {
  const journal: Journal = JSON.parse(
    JSON.stringify(JOURNAL, (key, value) => (WRITTEN.test(key) ? words : value)),
  );
  return [summaryDocument(journal, TODAY), yearDocument(journal, 2026, TODAY)].map((each) =>
    pageHtml(each),
  );
}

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
