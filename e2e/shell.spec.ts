import { NEW_JOURNAL, testId, threeYears } from "@/testing/journals";

import { expect, test } from "./app";

test("each onboarding card is accessible, and Start leads to the wheel", async ({ app, page }) => {
  await app.open();
  for (const button of ["Next", "Next", "Start"]) {
    await app.expectAccessible();
    await app.press(button);
  }
  await expect(page).toHaveURL("/wheel");
  expect(await app.stored("lifeAreas")).toHaveLength(8);
});

test("an announcement does not stay for a screen reader to find later", async ({ app, page }) => {
  await app.open();
  await app.press("Next");
  await expect(page.locator("#announcements")).not.toBeEmpty();
  await page.clock.fastForward("00:10");
  await expect(page.locator("#announcements")).toBeEmpty();
});

test("the tabs become a rail on a wide window", async ({ app, page }) => {
  await app.open({ journal: threeYears() });
  const more = page.getByRole("tab", { name: "More" });
  expect((await more.boundingBox()).y).toBeGreaterThan(700);
  await app.expectAccessible();
  await page.setViewportSize({ width: 1024, height: 768 });
  await expect.poll(async () => (await more.boundingBox()).x).toBe(0);
});

test("a tab keeps its place, and a second press goes to its first screen", async ({
  app,
  page,
}) => {
  await app.open({ journal: threeYears() });
  await app.press(/^Health/);
  await app.tab("More");
  await expect(app.button("Back")).toHaveCount(0);
  await app.tab("Wheel");
  await expect(page.getByRole("heading", { name: "Health", level: 1 })).toBeVisible();
  await app.tab("Wheel");
  await expect(page).toHaveURL("/wheel");
});

test("an unknown link has a way back", async ({ app, page }) => {
  await app.open({ journal: NEW_JOURNAL, path: "/nowhere/at/all" });
  await app.expectAccessible();
  await app.press("Go to the wheel");
  await expect(page).toHaveURL("/wheel");
});

test("each paragraph of the user's text takes its own direction", async ({ app }) => {
  const areaId = NEW_JOURNAL.lifeAreas[0].id;
  const reflection = {
    id: testId(1),
    areaId,
    createdAt: "2026-12-01T12:00:00.000Z",
    goingWell: "יום טוב!\nToday was good!",
    toChange: "",
    bodySpots: [],
    feeling: "",
    intensity: 3,
  };
  await app.open({
    journal: { ...NEW_JOURNAL, reflections: [reflection] },
    path: `/wheel/area/${areaId}`,
  });
  const endsOf = (text: string): Promise<number[]> =>
    app.text(text).evaluate(({ firstChild, textContent }) =>
      [0, textContent.length - 1].map((at) => {
        const range = new Range();
        range.setStart(firstChild, at);
        range.setEnd(firstChild, at + 1);
        return range.getBoundingClientRect().x;
      }),
    );
  const [hebrewStart, hebrewEnd] = await endsOf("יום טוב!");
  const [englishStart, englishEnd] = await endsOf("Today was good!");
  expect(englishStart).toBeLessThan(englishEnd);
  expect(englishEnd).toBeLessThan(hebrewEnd);
  expect(hebrewEnd).toBeLessThan(hebrewStart);
});

test("only one tab at a time has the journal", async ({ app, page, context }) => {
  await app.open({ journal: NEW_JOURNAL });
  const second = await context.newPage();
  await second.goto("/");
  await expect(app.text("Open in another tab")).toBeVisible();
  await expect(second.getByRole("tab", { name: "Wheel" })).toBeVisible();

  await app.press("Use it here");
  await expect(page.getByRole("tab", { name: "Wheel" })).toBeVisible();
  await expect(second.getByText("Open in another tab")).toBeVisible();
});

test("damaged text gets a notice, is set aside and never restarts onboarding", async ({
  app,
  page,
}) => {
  const storage = { "wheel-life:notes": '[{"text": "half a no', "wheel-life:settings": "{" };
  await app.open({ journal: threeYears(), storage });
  await expect(page.getByRole("alert")).toContainText("could not be read: Settings and Notes");
  await app.expectAccessible();
  await app.press("OK");
  await expect.poll(() => page.evaluate(() => localStorage.getItem("wheel-life:notes"))).toBe("[]");

  await page.reload();
  await expect(page.getByRole("tab", { name: "Wheel" })).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
  expect(await page.evaluate(() => Object.values(localStorage))).toContain('[{"text": "half a no');
});
