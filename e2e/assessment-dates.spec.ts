import { assessmentOn, NEW_JOURNAL, withPro } from "@/testing/journals";

import { expect, test } from "./app";
import { scores, slider, wheel } from "./wheel-parts";

const OCTOBER = assessmentOn("2026-10-05", [2, 3, 4, 5, 6, 7, 8, 9]);
const DECEMBER = assessmentOn("2026-12-05", [8.3, 6, 6, 6, 6, 6, 6, 6]);
const FREE = { ...NEW_JOURNAL, assessments: [OCTOBER, DECEMBER] };
const chip = (page) => page.getByLabel("Date", { exact: true });

test("the date chip takes the scores to an earlier wheel, with a draft of its own", async ({
  app,
  page,
}) => {
  await app.open({ journal: withPro(FREE), path: "/wheel/assess" });
  await slider(page, "Health").press("End");
  await chip(page).fill("2024-02-29");
  await expect(page).toHaveURL("/wheel/assess?date=2024-02-29");
  await app.press("Back");
  await app.press("New assessment");
  await expect(slider(page, "Health")).toHaveAttribute("aria-valuenow", "8.3");
  await app.press("Back");

  await app.press("Finish the wheel dated 29 Feb 2024");
  await app.press("Save");
  await expect(page).toHaveURL("/wheel");
  await expect(wheel(page)).toHaveAccessibleName(/^Wheel: Health 8.3/);
  const added = (await app.stored("assessments")).at(-1);
  expect([added.localDate, Object.values(added.scores)]).toEqual([
    "2024-02-29",
    [10, 5, 5, 5, 5, 5, 5, 5],
  ]);
});

test("without Pro the latest is corrected from the wheel's date, and an older one is not", async ({
  app,
  page,
}) => {
  await app.open({ journal: FREE });
  await app.press(/^5 Dec 2026/);
  await app.press(/^Correct/);
  await slider(page, "Health").press("ArrowLeft");
  await chip(page).fill("2026-10-01");
  await expect(page).toHaveURL("/paywall?feature=history");
  await app.press("Back");
  await chip(page).fill("2026-11-30");
  await app.press("Save");
  await expect(wheel(page)).toHaveAccessibleName(/^Wheel: Health 8, Career 6/);
  await expect(page).toHaveURL(`/wheel/assessment/${DECEMBER.id}`);
  expect(await app.stored("assessments")).toMatchObject([
    OCTOBER,
    { id: DECEMBER.id, localDate: "2026-11-30" },
  ]);

  for (const query of [`edit=${OCTOBER.id}`, "date=2026-10-05"]) {
    await app.open({ journal: FREE, path: `/wheel/assess?${query}` });
    await expect(page).toHaveURL("/paywall?feature=history");
    await app.press("Back");
    await expect(app.button("Unlock with Pro")).toBeVisible();
    expect(await scores(page)).toEqual([]);
  }
});

test("an assessment dated ahead shows only its date, and can be moved or deleted", async ({
  app,
  page,
}) => {
  const assessments = [DECEMBER, assessmentOn("2098-01-01", [2]), assessmentOn("2099-03-05", [1])];
  await app.open({ journal: { ...NEW_JOURNAL, assessments } });
  await expect(app.text("2 assessments are dated ahead")).toBeVisible();
  await expect(wheel(page)).toHaveAccessibleName(/^Wheel: Health 8.3/);
  await app.expectAccessible();
  await app.press("Move to today");
  await expect(wheel(page)).toHaveAccessibleName(/^Wheel: Health 1,/);
  await app.press("Delete");
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(app.text(/dated ahead/)).toHaveCount(0);
});
