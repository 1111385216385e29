import { assessmentOn, NEW_JOURNAL } from "@/testing/journals";

import { expect, test } from "./app";
import { onWheel, wheel } from "./wheel-parts";

test("onboarding's wheel follows a finger", async ({ app, page }) => {
  await app.open();
  await app.drag(await onWheel(page, 1, 3), await onWheel(page, 1, 6), await onWheel(page, 1, 10));
  await expect(wheel(page)).toHaveAccessibleName(/^Wheel: Health 8, Career 10, /);
  await app.expectAccessible();
});

for (const [heading, days, score] of [
  ["Welcome back", ["2026-09-15"], 6],
  ["There is now something to compare", ["2026-12-05", "2027-01-05"], 6],
  ["Nothing has to be solved today", ["2027-01-05"], 2],
] as const) {
  test(`home with "${heading}" suits a small phone with large text`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    const assessments = days.map((day) => assessmentOn(day, Array(8).fill(score)));
    await app.open({ journal: { ...NEW_JOURNAL, assessments }, textScale: 2 });
    await expect(page.getByRole("heading", { name: heading })).toBeVisible();
    expect(await app.overflowing()).toEqual([]);
    await app.expectAccessible();
  });
}
