import { NEW_JOURNAL, testId, threeYears } from "@/testing/journals";

import { expect, test } from "./app";

test("acceptance check 12: with no values or affirmations, breathing runs 5 plain cycles of 12 s", async ({
  app,
  page,
}) => {
  await app.open({ journal: NEW_JOURNAL, path: "/values/breathe" });
  await page.clock.pauseAt("2027-01-06T13:00:00Z");
  await app.press("Start");
  for (let cycle = 1; cycle <= 5; cycle++) {
    for (const [phase, seconds] of [
      ["Breathe in", 4],
      ["Hold", 2],
      ["Breathe out", 6],
    ] as const) {
      await expect(page.locator("#announcements")).toHaveText(phase);
      await page.clock.fastForward(seconds * 1000 - 100);
      await expect(page.getByRole("img", { name: `Cycle ${cycle} of 5` })).toBeVisible();
      await expect(page.getByRole("main").last()).toContainText(`${phase}Breathe in / Breathe out`);
      await page.clock.fastForward(100);
    }
  }
  await expect(app.button("Done")).toBeVisible();
  await page.clock.resume();
  await app.expectAccessible();
});

test("with reduced motion the breath fades and does not move", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await app.open({ journal: threeYears(), path: "/more/breathe" });
  await page.clock.pauseAt("2027-01-06T13:00:00Z");
  await app.press("Start");
  await expect(app.text(/Saying the true thing kindly/)).toBeVisible();
  await page.clock.runFor(4500);
  await expect(page.getByTestId("breath")).toHaveCSS("opacity", "1");
  await page.clock.runFor(7500);
  await expect(page.getByTestId("breath")).toHaveCSS("transform", "matrix(1, 0, 0, 1, 0, 0)");
  await expect(app.text(/^I can do one small thing today/)).toBeVisible();
  await page.clock.resume();
  await app.press("Pause");
  await app.expectAccessible();
});

test("a small phone with 200% text shows the circle and the whole cue", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ journal: threeYears(), path: "/values/breathe", textScale: 2 });
  await app.press("Start");
  await expect(app.text(/^Saying the true thing kindly/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId("breath")).toBeInViewport({ ratio: 0.99 });
});

test("an affirmation is added, limited, edited, toggled and deleted", async ({ app, page }) => {
  await app.open({ journal: NEW_JOURNAL, path: "/more" });
  await app.press(/^Affirmations/);
  await app.expectAccessible();
  await app.press("Add an affirmation");
  await app.field("Affirmation").fill("x".repeat(203));
  await expect(app.text("203/200")).toBeVisible();
  await expect(app.button("Save")).toBeDisabled();
  await app.expectAccessible();
  await app.field("Affirmation").fill("I can rest.");
  await app.press("Save");

  await app.press("Edit: I can rest.");
  await app.field("Affirmation").fill("Second thoughts");
  await app.press("Close");
  await app.press("Edit: I can rest.");
  await app.press("Discard");
  await page.getByLabel("Discard your changes?").getByRole("button", { name: "Discard" }).click();
  await expect(app.field("Affirmation")).toHaveValue("I can rest.");
  await app.field("Affirmation").fill("I may rest.");
  await app.press("Save");
  await page.getByRole("switch", { name: "Use in breathing: I may rest." }).click();
  await expect
    .poll(() => app.stored("affirmations"))
    .toMatchObject([{ text: "I may rest.", useInBreathing: false }]);
  await app.text("Use in breathing").click();
  await expect(page.getByRole("switch")).toBeChecked();
  await app.expectAccessible();

  await app.press("Delete: I may rest.");
  await app.press("Delete");
  await expect(app.text("No affirmations yet")).toBeVisible();
  await app.press("Back");
  await expect(page).toHaveURL("/more");
});

test("a long list still draws only the rows near view after one is added at the top", async ({
  app,
  page,
}) => {
  const affirmations = Array.from({ length: 500 }, (_, at) => ({
    id: testId(at),
    text: `I can take this one day at a time, number ${at}.`,
    useInBreathing: true,
    createdAt: "2026-01-01T00:00:00Z",
  }));
  await app.open({ journal: { ...NEW_JOURNAL, affirmations }, path: "/more/affirmations" });
  const rows = page.locator("[role=switch]");
  await expect.poll(() => rows.count()).toBeGreaterThan(8);
  await app.press("Add an affirmation");
  await app.field("Affirmation").fill("I can");
  await app.press("Save");
  await expect(app.button("Delete: I can")).toBeVisible();
  // A list that has lost its place adds ten rows with every batch.
  await page.waitForTimeout(1500);
  expect(await rows.count()).toBeLessThan(40);
});
