import { NEW_JOURNAL, threeYears, withPro } from "@/testing/journals";

import { expect, test } from "./app";
import { wheel } from "./wheel-parts";

test("acceptance check 7: adding Spirit in purple gives a new assessment 9 sliders", async ({
  app,
  page,
}) => {
  await app.open({ journal: withPro(NEW_JOURNAL), path: "/more" });
  await app.press(/^Life areas/);
  await app.press("Add area");
  await app.field("Name").fill("health");
  await page.getByRole("radio", { name: "Slate" }).click();
  await app.press("Save");
  await expect(app.text("You already have an area called Health.")).toBeVisible();
  await app.expectAccessible();
  await app.field("Name").fill("Spirit");
  await page.getByRole("radio", { name: "Purple" }).click();
  await app.press("Save");
  await expect
    .poll(async () => (await app.stored("lifeAreas")).at(-1))
    .toMatchObject({ name: "Spirit", color: "#9A6BF0" });

  await app.tab("Wheel");
  await app.press("Rate my areas");
  await expect(page.getByRole("slider")).toHaveCount(9);
  await expect(page.getByRole("slider", { name: "Spirit" })).toBeVisible();
});

test("areas are renamed with a warning, deactivated, swapped and deleted", async ({ app }) => {
  await app.open({ journal: withPro(threeYears()), path: "/more/areas" });
  await app.expectAccessible();
  await app.press("Health");
  await app.field("Name").fill("Body");
  await expect(app.text(/I wake up rested/)).toBeVisible();
  await app.page.getByRole("radio", { name: "General ones" }).click();
  await app.press("Save");
  await expect(app.text(/Its history is renamed too/)).toBeVisible();
  await app.press("Rename");

  await app.press("Spirit");
  await expect(app.button("Delete")).toHaveCount(0);
  await app.press("Deactivate");
  await expect(app.text("8 of 12")).toBeVisible();
  await app.press("Body");
  await app.press("Deactivate");
  await app.expectAccessible();
  await app.page.getByRole("dialog").getByRole("button", { name: "Spirit" }).click();
  await app.press("Body");
  await app.press("Reactivate");
  await expect(app.text("9 of 12")).toBeVisible();

  await app.press("Add area");
  await app.field("Name").fill("Travel");
  await app.press("Save");
  await app.press("Travel");
  await app.press("Delete");
  await app.page
    .getByRole("dialog", { name: "Delete Travel?" })
    .getByText("Delete", { exact: true })
    .click();
  await expect(app.button("Travel")).toHaveCount(0);
  // Spirit took its place beside Body.
  const orders = [0, 2, 3, 4, 5, 6, 7, 8, 1, 9];
  const [health, ...others] = threeYears().lifeAreas.map((area, at) => ({
    ...area,
    order: orders[at],
  }));
  await expect
    .poll(() => app.stored("lifeAreas"))
    .toEqual([{ ...health, name: "Body", statementSet: "general" }, ...others]);
});

test("two quick taps move an area up two places", async ({ app, page }) => {
  await app.open({ journal: withPro(NEW_JOURNAL), path: "/more/areas" });
  await app.press("Reorder");
  await app.button("Move up: Finances").dblclick({ delay: 40 });
  await app.expectAccessible();
  await app.tab("Wheel");
  await app.press("Rate my areas");
  await expect(wheel(page)).toHaveAccessibleName(/^Wheel: Finances 5, Health 5, Career/);
});

test("without Pro, extra areas stay readable behind the paywall", async ({ app, page }) => {
  await app.open({ journal: threeYears(), path: "/more" });
  await app.press(/^Life areas/);
  await expect(page).toHaveURL("/paywall?feature=areas");
  await app.press("Back");
  await expect(app.button("Unlock with Pro")).toBeVisible();
  await expect(app.button("Add area")).toHaveCount(0);
  await app.expectAccessible();
  await app.press("Spirit");
  await expect(page.getByRole("heading", { name: "Spirit" })).toBeVisible();
  await app.press("Back");
  await expect(page).toHaveURL("/more/areas");
});
