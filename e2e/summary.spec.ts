import { NEW_JOURNAL, threeYears } from "@/testing/journals";

import { expect, test } from "./app";

test("a note saves as it is typed, and one left empty leaves no record", async ({ app, page }) => {
  await app.open({ journal: NEW_JOURNAL, path: "/summary" });
  await app.expectAccessible();
  await app.press("New note");
  await app.expectAccessible();
  await app.press("Back");
  await expect(app.button("New note")).toBeVisible();
  expect(await app.stored("notes")).toEqual([]);

  await app.press("New note");
  await app.field("Note").pressSequentially("Rain all day");
  await expect.poll(() => app.stored("notes")).toMatchObject([{ text: "Rain all day" }]);
  await page.reload();
  await app.field("Note").fill("Rain, then sun");
  await app.press("Back");
  await app.press(/^Rain, then sun/);

  await app.field("Note").fill("Typed just before deleting");
  await app.press("Delete note");
  await app.press("Delete");
  await expect(app.text("A place for any thought")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Typed just");
});

test("a long list is whole on its own page, drawn as it is scrolled", async ({ app, page }) => {
  await app.open({ journal: threeYears(), path: "/summary" });
  await app.press("See all 74: Notes");
  await expect(page).toHaveURL(/\/summary\/all\/notes/);
  await app.expectAccessible();
  const oldest = app.button(/ 5 Jan 2024$/);
  await expect(oldest).toBeHidden();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await oldest.count()).toBe(1);
  }).toPass({ intervals: [100] });
  await app.press("Back");
  await expect(app.button("Save review")).toBeVisible();
});

test("a note that cannot be saved says so until it is, and can be found again", async ({
  app,
  page,
}) => {
  await app.open({ journal: NEW_JOURNAL, path: "/summary" });
  await app.press("New note");
  await expect(app.text("Saves as you type.")).toBeVisible();
  await page.evaluate(() => {
    for (let size = 1 << 22; size >= 1; size >>= 1) {
      try {
        localStorage.setItem("filler", (localStorage.getItem("filler") ?? "") + "x".repeat(size));
      } catch {
        // Too long; half of it may fit.
      }
    }
  });
  await app.field("Note").fill("Words worth keeping");
  await expect(app.text(/^Not saved. A browser has room for only about 5 MB/)).toBeVisible();
  await expect(app.text("Saves as you type.")).toHaveCount(0);

  await app.press("Back");
  await expect(app.button("Open unsaved note")).toBeVisible();
  await page.evaluate(() => localStorage.removeItem("filler"));
  await app.press("Open unsaved note");
  await expect.poll(() => app.stored("notes")).toMatchObject([{ text: "Words worth keeping" }]);
  await expect(app.text(/^Not saved/)).toHaveCount(0);
});
