import { readFileSync } from "node:fs";

import { withPro } from "@/testing/journals";
import { LATEST, WAY_BACK } from "@/testing/way-back";

import { expect, test } from "./app";

test("a browser shows the picture, and then downloads a PNG of the wheel", async ({
  app,
  page,
}) => {
  await app.open({ journal: WAY_BACK, path: `/wheel/assessment/${LATEST.id}` });
  await app.press("Share the wheel");
  await page.getByRole("switch", { name: "Add the month's line" }).click();
  await expect(page.getByRole("dialog").getByRole("img")).toContainText("Back on my feet");
  await app.expectAccessible();
  const [download] = await Promise.all([page.waitForEvent("download"), app.press("Share")]);
  expect(download.suggestedFilename()).toBe("wheel-life-2026-12-06.png");

  const colours = WAY_BACK.lifeAreas.slice(0, 2).map(({ color }) => color);
  const png = readFileSync(await download.path()).toString("base64");
  const [width, health, career] = await page.evaluate(
    async ({ png, colours }) => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${png}` });
      await image.decode();
      const pen = new OffscreenCanvas(image.width, image.height).getContext("2d");
      pen.drawImage(image, 0, 0);
      const pixels = new Uint32Array(pen.getImageData(0, 0, image.width, image.height).data.buffer);
      const counts = colours
        .map((colour) => parseInt(`ff${colour.match(/\w\w/g).reverse().join("")}`, 16))
        .map((wanted) => pixels.filter((pixel) => pixel === wanted).length);
      return [image.width, ...counts];
    },
    { png, colours },
  );
  expect(width).toBe(1080);
  expect(Math.sqrt(health / career)).toBeCloseTo(9 / 7, 1);
});

test("hidden words leave the page, and stay hidden after a reload", async ({ app, page }) => {
  await app.open({ journal: withPro(WAY_BACK), path: "/wheel/compare" });
  await expect(app.text("Sunday walks")).toBeVisible();
  await page.getByRole("switch", { name: "Hide words" }).press("Space");
  await page.reload();
  await app.press(/^Health: 3.3 to 9/);
  await expect(app.text("Your words are hidden.")).toBeVisible();
  expect(await page.content()).not.toContain("Sunday walks");
  await app.expectAccessible();
});
