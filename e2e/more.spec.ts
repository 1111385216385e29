import { NEW_JOURNAL } from "@/testing/journals";

import { expect, test } from "./app";

test("the theme and palette apply at once and are kept", async ({ app, page }) => {
  await app.open({ journal: NEW_JOURNAL, path: "/more" });
  await expect(app.text(/Reminders need the phone app/)).toBeVisible();
  await expect(app.text(/not a medical device/)).toBeVisible();
  await app.expectAccessible();
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.getByRole("radio", { name: "Tide" }).click();
  const heading = page.getByRole("heading", { name: "More" });
  await expect(heading).toHaveCSS("color", "rgb(85, 200, 232)");
  await expect.poll(() => app.stored("settings")).toMatchObject({ palette: "tide" });
  await page.reload();
  await expect(heading).toHaveCSS("color", "rgb(85, 200, 232)");
});
