import { saveReview } from "@/lib/journal/reviews/reviews";
import { assessmentOn, edited, threeYears } from "@/testing/journals";

import { expect, test } from "./app";

test("a review says what it will keep, and is saved, opened and deleted", async ({ app, page }) => {
  await app.open({ journal: threeYears(), path: "/summary" });
  await app.expectAccessible();
  await app.button("Save review").dblclick();
  await app.field("What do you want to remember?").fill("A steady month");
  for (const line of ["Your wheel of 20 Dec 2026", "6 active goals", "7 values", "will need Pro"]) {
    await expect(page.getByRole("dialog")).toContainText(line);
  }
  await app.expectAccessible();
  await app.press("Save");
  await app.press(/^A steady month/);
  await expect(page.getByRole("img", { name: /^Wheel: Health \d/ })).toBeVisible();
  await expect(page.getByLabel("Steps done, all time: 61")).toBeVisible();
  await app.expectAccessible();

  await app.press("Delete review");
  await app.press("Delete");
  await expect(app.button("Save review")).toBeVisible();
  await expect.poll(() => app.stored("reviews")).toEqual(threeYears().reviews);
});

test("without Pro, a year's review shows its answers but not older scores", async ({
  app,
  page,
}) => {
  const saved = edited(threeYears(), saveReview, "");
  const yearEnd = { year: 2026, keep: "Sunday walks", letGo: "Late email", focus: "Sleep" };
  const review = { ...saved.reviews.at(-1), yearEnd };
  const assessments = [...saved.assessments, assessmentOn("2027-01-06", [4])];
  await app.open({
    journal: { ...saved, assessments, reviews: [review] },
    path: `/summary/review/${review.id}`,
  });
  for (const answer of ["Sunday walks", "Late email", /^Sleep$/]) {
    await expect(app.text(answer)).toBeVisible();
  }
  await expect(app.text("An earlier wheel is part of Pro")).toBeVisible();
  await expect(page.getByLabel(/Health/)).toHaveCount(0);
  await app.expectAccessible();
});
