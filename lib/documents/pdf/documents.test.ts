import fc from "fast-check";

import type { Journal } from "@/lib/journal/schema";
import { closeYear } from "@/lib/journal/year/close-year";
import { currentRegion, setRegion } from "@/lib/language/region";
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
  expect(text).toContain("14 assessments in 12 months.");
  expect(text).toContain("against 2025 Health 4.4 −0.5 Career 8.5 −0.8");
  expect(text).toContain(
    "Average 5.6 Steps done 17 Goals met 2 Best area Personal Growth Weakest area Environment",
  );
  expect(headings(yearDocument(JOURNAL, 2027, TODAY).body.html)).toEqual([
    "Closing 2026, you wrote",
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
  expect(figures(yearDocument(JOURNAL, 2026, TODAY).body.html).slice(0, 2)).toEqual(["4.4", "8.5"]);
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
  expect(headings(summary.body.html + year.body.html)).toEqual([]);
  expect(summary.body.html).toContain("No assessments, values, goals or reviews yet.");
  expect(year.body.html).toContain("No assessments in 2026.");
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
