import { assessmentOn, NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";

import { expect, test } from "./app";

const THREE = withPro({
  ...NEW_JOURNAL,
  assessments: [
    assessmentOn("2025-01-10", [5, 7, 4, 6, 8, 4, 3, 6]),
    assessmentOn("2026-02-10", [6, 7, 4, 7, 8, 5, 2, 6]),
    assessmentOn("2026-12-10", [7, 6.2, 4, 8, 9, 7, 3, 6]),
  ],
});

test("acceptance check 8: History has 3 points per area, and Compare shows the differences", async ({
  app,
  page,
}) => {
  await app.open({ journal: THREE });
  await app.press(/^History/);
  const points = page.getByRole("img", { name: /^Chart: / }).getByTestId("points");
  await expect(points).toHaveCount(8);
  for (const path of await points.all()) {
    expect((await path.getAttribute("d")).match(/M/g)).toHaveLength(3);
  }
  await app.expectAccessible();

  await app.press("Compare 10 Jan 2025");
  await expect(app.button("Health: 5 to 7, up 2")).toContainText("+2");
  await expect(app.button("Career: 7 to 6.2, down 0.8")).toContainText("−0.8");
  await expect(app.button("Finances: 4 to 4, unchanged")).toBeVisible();
});

test("a touch, a drag or a button reads a date, and areas and ranges narrow the chart", async ({
  app,
  page,
}) => {
  await app.open({ journal: THREE, path: "/wheel/history" });
  await page.getByRole("radio", { name: "One chart" }).click();
  const chart = page.getByRole("img", { name: /^Chart: / });
  const health = page.getByRole("checkbox", { name: /^Health/ });
  const { x, y, width } = await chart.boundingBox();
  const across = (share) => ({ x: x + share * width, y: y + 100 });
  await app.drag(across(0.1));
  await expect(health).toHaveAccessibleName("Health: 5");
  // A sideways drag goes on reading when it drifts downwards.
  await app.drag(across(0.1), across(0.3), across(0.5), { ...across(0.6), y: y + 180 });
  await expect(health).toHaveAccessibleName("Health: 6");
  // One that sets off upright is a scroll.
  await app.drag(across(0.1), { ...across(0.1), y: y + 110 }, { ...across(0.1), y: y + 160 });
  await expect(health).toHaveAccessibleName("Health: 6");
  await app.press("Later date");
  await expect(health).toHaveAccessibleName("Health: 7");

  await health.click();
  await page.getByRole("radio", { name: "1 year" }).click();
  await expect(chart).toHaveAccessibleName("Chart: Health 2 points");
});

test("each area has its own chart over any range, and the same figures can be read as a list", async ({
  app,
  page,
}) => {
  await app.open({ journal: withPro(threeYears()), path: "/wheel/history" });
  await page.getByRole("radio", { name: "All" }).click();
  await expect(page.getByRole("img", { name: /^Chart: / })).toHaveCount(10);
  await expect(page.getByRole("img", { name: "Chart: Making things 11 points" })).toBeVisible();
  await expect(page.getByLabel("Making things: not rated")).toBeVisible();
  await app.expectAccessible();

  await page.getByRole("radio", { name: "List" }).click();
  await expect(page.getByRole("group", { name: /^Health: / })).toContainText([
    /^Health\s*3$/,
    /^Health\s*4$/,
  ]);
  await app.expectAccessible();
});

test("an assessment opens, and is deleted only after asking, keeping its reflections", async ({
  app,
  page,
}) => {
  const journal = withPro(threeYears());
  await app.open({ journal, path: "/wheel/history" });
  await app.press("Delete 20 Dec 2026");
  await app.expectAccessible();
  await app.press("Cancel");

  await app.press(/^20 Nov 2026/);
  await expect(page.getByRole("img", { name: /^Wheel: Health 4, Career 9/ })).toBeVisible();
  await app.expectAccessible();
  const link = page.url();
  await app.press("Delete assessment");
  await app.press("Delete");
  await expect(app.text("Assessment deleted").first()).toBeVisible();
  await expect(page).toHaveURL("/wheel/history");
  expect(await app.stored("assessments")).toEqual(
    journal.assessments.filter(({ localDate }) => localDate !== "2026-11-20"),
  );
  expect(await app.stored("reflections")).toEqual(journal.reflections);

  await page.goto(link);
  await expect(app.text("This assessment isn't here")).toBeVisible();
});

test("the second half of a double tap on a bin does not answer its question", async ({
  app,
  page,
}) => {
  await app.open({ journal: THREE, path: "/wheel/history" });
  await page.clock.pauseAt("2027-01-06T13:00:00Z");
  await app.press("Delete 10 Dec 2026");
  await app.button("Delete").click({ force: true });
  await page.clock.resume();
  await app.press("Cancel");
  expect(await app.stored("assessments")).toHaveLength(3);
});

test("without Pro, a link to the past shows the paywall over a lock, and no score", async ({
  app,
  page,
}) => {
  const journal = threeYears();
  for (const path of ["/wheel/history", "/wheel/compare", "/summary/compare"]) {
    await app.open({ journal, path });
    await expect(page).toHaveURL(/\/paywall/);
    await app.press(/^(Close|Back|Not now)$/);
    await expect(app.text("36 assessments are waiting")).toBeVisible();
    await expect(page.getByRole("img")).toHaveCount(0);
  }
  await app.expectAccessible();
});
