import { inventJournal } from "@/testing/invent-journal";
import { assessmentOn, NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";
import { expect, test } from "@/testing/phone-host/test";

const assessments = [
  assessmentOn("2026-01-10", [3, 6]),
  assessmentOn("2026-02-10", [5, 6]),
  assessmentOn("2026-06-10", [7, 5.2]),
  assessmentOn("2099-03-05", [1, 1]),
];
const [, , latest, ahead] = assessments;
const FREE = { ...NEW_JOURNAL, assessments };

test("History reads a touched date, and its list compares, deletes and adds", async ({ phone }) => {
  await phone.open({ journal: withPro(FREE), path: "/wheel/history" });
  const chart = phone.role("img", /^Chart: /);
  expect(chart.names()).toEqual(["Chart: Health 3 points", "Chart: Career 3 points"]);
  await phone.role("radio", "One chart").tap();
  expect(chart.name()).toBe("Chart: Health 3 points, Career 3 points");
  expect(phone.button(/^5 Mar 2099.*Dated ahead$/)).toBeShown();
  await chart.drag({ x: 0.8, y: 0.5 }, { x: 0.3, y: 0.55 });
  expect(phone.role("checkbox", "Health: 5")).toBeShown();
  await chart.tap({ at: { x: 0.08, y: 0.5 } });
  await phone.role("checkbox", "Health: 3").tap();
  expect(chart.name()).toBe("Chart: Health 3 points");

  await phone.press("Compare 10 Jan 2026");
  expect(phone.button("Health: 3 to 7, up 4")).toBeShown();
  await phone.back();
  await phone.press("Delete 10 Feb 2026");
  await phone.press("Delete");
  await phone.press("Add an earlier wheel");
  await phone.press("Save");
  expect(phone.button(/^Delete /).names()).toEqual(
    ["5 Mar 2099", "15 Dec 2026", "10 Jun 2026", "10 Jan 2026"].map((date) => `Delete ${date}`),
  );
});

test("a past assessment shows its wheel and its words, and a review says when it has gone", async ({
  phone,
}) => {
  const journal = withPro(threeYears());
  const [{ id }] = journal.assessments;
  const [review] = journal.reviews;
  const reviews = [{ ...review, snapshot: { ...review.snapshot, assessmentId: id } }];
  await phone.open({ journal: { ...journal, reviews }, path: `/wheel/assessment/${id}` });
  expect(phone.role("img", /^Wheel: Health 7.5, Career 5.8/)).toBeShown();
  expect(phone.text(journal.reflections[0].toChange)).toBeShown();

  await phone.press("Delete assessment");
  expect(phone.text(/1 saved review will lose its wheel/)).toBeShown();
  await phone.press("Delete");
  await phone.goTo(`/summary/review/${review.id}`);
  expect(phone.text(/^The assessment behind this review has been deleted/)).toBeShown();
});

test("without Pro, the latest is corrected and deleted, and one dated ahead shows no score", async ({
  phone,
}) => {
  await phone.open({ journal: FREE, path: `/wheel/assessment/${latest.id}` });
  await phone.press("Correct");
  await phone.role("slider", "Health").act("increment");
  await phone.press("Save");
  expect(phone.role("img", /^Wheel: Health 8, Career 5.2/)).toBeShown();
  await phone.press("Delete assessment");
  await phone.press("Delete");

  await phone.goTo(`/wheel/assessment/${ahead.id}`);
  expect(phone.text("Dated ahead")).toBeShown();
  expect(phone.role("img").count()).toBe(0);
  await phone.press("Delete assessment");
  await phone.press("Delete");
  expect(phone.stored("assessments")).toEqual(assessments.slice(0, 2));
});

test("charts several windows tall do not make the list under them draw every row", async ({
  phone,
}) => {
  const journal = withPro(inventJournal("diligent", 10));
  await phone.open({
    journal,
    path: "/wheel/history",
    window: { width: 320, height: 440 },
    fontScale: 2,
  });
  await phone.wait(5000);
  const rows = phone.button(/^Delete /);
  expect(rows).toBeShown();
  expect(rows.count()).toBeLessThan(10);
});
