import { NEW_JOURNAL } from "@/testing/journals";
import { DECEMBER, SECOND_MONTH } from "@/testing/phones/check-in-journals";
import { CROWDED_JOURNAL } from "@/testing/routes";

import { expect, test } from "./app";
import { layoutFaults } from "./layout-faults";

test("each step passes axe, the outline follows the chips, and a reload keeps the place", async ({
  app,
  page,
}) => {
  const scores = Object.fromEntries(Object.keys(DECEMBER.scores).map((id) => [id, 2]));
  const journal = { ...SECOND_MONTH, assessments: [{ ...DECEMBER, scores }] };
  await app.open({ journal, path: "/wheel/assess" });
  await app.press("Save");
  await app.field("What do you notice?").fill("A long month");
  await app.expectAccessible();
  await app.press("Next");

  await page.getByRole("checkbox", { name: "None" }).click();
  await page.getByTestId("body-outline").click({ position: { x: 60, y: 116 } });
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText(["Chest"]);
  await app.press("More words");
  await app.expectAccessible();
  await page.getByRole("radio", { name: "Wistful" }).click();
  await page.reload();
  await app.press("Save");

  await page.getByRole("radiogroup", { name: "Rest" }).getByRole("radio", { name: /^2/ }).click();
  await app.expectAccessible();
  await app.press("Next");
  await page.getByRole("slider", { name: "Hoping for" }).press("ArrowRight");
  await app.expectAccessible();
  await app.press("Done");

  await expect(page).toHaveURL("/wheel");
  await expect(app.text("Hoping for 4")).toBeVisible();
  expect(await app.stored("reflections")).toMatchObject([
    { bodySpots: ["chest"], feeling: "Wistful" },
  ]);
});

test("on a first evening, the browser's Back leaves the steps and loses nothing", async ({
  app,
  page,
}) => {
  await app.open({ journal: NEW_JOURNAL });
  for (const button of ["Rate my areas", "Save"]) await app.press(button);
  await app.field("What do you notice?").fill("A beginning");
  await app.press("Next");
  await app.field("Going well").fill("Early nights");
  await page.goBack();
  await expect(app.button("A beginning")).toBeVisible();
  await expect(app.button("Finish your check-in")).toBeVisible();
  await page.goForward();
  await expect(app.field("Going well")).toHaveValue("Early nights");
  await expect(page.getByRole("group", { name: "Step 2 of 3" })).toBeVisible();
});

test("each step fits 320 wide at 200% text", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ journal: CROWDED_JOURNAL, path: "/wheel/assess", textScale: 2 });
  for (const button of ["Save", "Next", "More words", "Close", "Next", "Next"]) {
    await app.press(button);
    await expect(page.getByTestId("tap-shield")).toHaveCount(0);
    await expect.poll(() => page.evaluate(layoutFaults), button).toEqual([]);
  }
  await expect(app.button("Done")).toBeInViewport();
});
