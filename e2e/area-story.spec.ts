import { withPro } from "@/testing/journals";
import { HEALTH_ID, LOW, WAY_BACK } from "@/testing/way-back";

import { expect, test } from "./app";

test("an area's story is read by touch, and written in through its 10 and Reflect", async ({
  app,
  page,
}) => {
  const path = `/summary/area/${HEALTH_ID}`;
  await app.open({ journal: withPro(WAY_BACK), path });
  const { x, y } = await page.getByRole("img", { name: /^Chart: / }).boundingBox();
  await app.drag({ x: x + 30, y: y + 80 });
  await expect(page.getByTestId("pinned-words")).toContainText("Ask for help");
  await app.press("More about the reflection of 5 Apr 2026");
  await app.press("What a 10 looks like for me");
  await page.keyboard.type("Rested");
  await app.expectAccessible();

  await app.press("Reflect");
  await app.field("Going well").fill("Early nights");
  await app.expectAccessible();
  await app.press("Save");
  await expect(page).toHaveURL(path);
  await expect(app.button("Edit the reflection of 6 Jan 2027")).toBeVisible();
  expect((await app.stored("lifeAreas"))[0].vision).toBe("Rested");
});

test("without Pro an older check-in opens on its words, with no paywall", async ({ app, page }) => {
  await app.open({ journal: WAY_BACK, path: `/summary/assessment/${LOW.id}` });
  await app.expectAccessible();
  await expect(app.text("The hardest month")).toBeVisible();
  await expect(page.getByRole("img")).toHaveCount(0);
});
