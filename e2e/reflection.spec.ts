import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";
import { NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";

import { expect, test } from "./app";

const HEALTH = `/wheel/area/${DEFAULT_AREAS[0].id}`;

test("reflection starts with the lowest area, and words begun for another are not left behind", async ({
  app,
  page,
}) => {
  await app.open({ journal: withPro(threeYears()), path: "/wheel/assess" });
  await page.getByRole("slider", { name: "Career" }).press("ArrowLeft");
  await app.press("Save");
  await app.press("Next");
  await expect(page.getByRole("heading", { name: "Health" })).toBeVisible();
  await expect(app.text("I keep skipping lunch.")).toBeVisible();
  await app.field("Going well").fill("Early nights");

  await app.press("Another area");
  await expect(app.button("Moved most: Career")).toBeVisible();
  await app.expectAccessible();
  await page.getByRole("radio", { name: /^Finances/ }).click();
  await page.getByRole("checkbox", { name: "Chest" }).click();
  await page.getByRole("radio", { name: "Tense" }).click();
  await page.getByRole("radio", { name: /^4/ }).click();
  await app.press("Save");

  await expect(app.field("Going well")).toHaveValue("Early nights");
  await app.press("Save");
  await expect(page.getByRole("group", { name: "Step 3 of 4" })).toBeFocused();
  expect((await app.stored("reflections")).slice(-2)).toMatchObject([
    { areaId: DEFAULT_AREAS[2].id, bodySpots: ["chest"], feeling: "Tense", intensity: 4 },
    { areaId: DEFAULT_AREAS[0].id, goingWell: "Early nights", checkInSkipped: true },
  ]);
});

test("a reflection survives a reload unsaved, and is then saved, edited and deleted", async ({
  app,
  page,
}) => {
  await app.open({ journal: NEW_JOURNAL, path: HEALTH });
  await app.field("Want to change").fill("Walk at lunch");
  await page.reload();
  // An intensity that is pressed again is taken back.
  await page.getByRole("radio", { name: /^2/ }).click({ clickCount: 2 });
  await app.press("Save");
  await expect(app.text("In your body: skipped")).toBeVisible();
  await app.expectAccessible();

  await app.press("Edit the reflection of 6 Jan 2027");
  await app.field("Want to change").fill("Walk after lunch");
  await app.press("Discard changes");
  await app.press("Cancel");
  await app.expectAccessible();
  await app.press("Save");
  await expect
    .poll(() => app.stored("reflections"))
    .toMatchObject([{ toChange: "Walk after lunch" }]);

  await app.press("Delete the reflection of 6 Jan 2027");
  await app.press("Delete");
  await expect.poll(() => app.stored("reflections")).toEqual([]);
});

test("what a 10 looks like is shown again while rating", async ({ app }) => {
  await app.open({ journal: NEW_JOURNAL, path: HEALTH });
  await app.field("What a 10 looks like for me").fill("Waking before the alarm");
  await app.press("Back");
  await app.press("Rate my areas");
  await app.press("About this area: Health");
  await expect(app.text(/^Your 10$/).locator("..")).toContainText("Waking before the alarm");
});

test("with 30 lines typed at 360x640, the caret and Save stay in view", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open({ journal: threeYears(), path: "/wheel/reflect" });
  const field = app.field("Want to change");
  await field.pressSequentially("a\n".repeat(29) + "end");
  const caret = await field.evaluate(
    (input) => input.getBoundingClientRect().top + input.scrollHeight - input.scrollTop - 16,
  );
  expect(caret).toBeLessThan((await app.button("Save").boundingBox()).y);
  await expect(app.button("Save")).toBeInViewport({ ratio: 1 });
});

test("text past the limit is not cut, and Save waits", async ({ app }) => {
  await app.open({ journal: NEW_JOURNAL, path: HEALTH });
  await app.field("Going well").fill("🌱 ".repeat(25_002));
  await expect(app.text("3 over the limit")).toBeVisible();
  await expect(app.button("Save")).toBeDisabled();
});
