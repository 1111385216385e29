import { serveSample } from "@/testing/sample";

import { test as appTest, expect } from "./app";

const TODAY = "2031-09-15";

const test = appTest.extend({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, provide) => {
      const server = await serveSample(TODAY);
      await provide(server.origin);
      server.close();
    },
    { scope: "worker" },
  ],
});

test("the sample opens Compare and this year at once, and a reload keeps what was written", async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime(`${TODAY}T12:00:00Z`);
  await page.goto("/");
  await app.press("Compare");
  await expect(app.button(/^Later: 12 Sep/)).toBeVisible();
  await expect(page.getByLabel(/^Health: [\d.]+ to [\d.]+, /)).toBeVisible();

  await page.goto("/summary/year");
  await expect(page.getByRole("heading", { name: "2031", exact: true })).toBeVisible();
  await expect(page.getByLabel(/^Health: average \d/)).toBeVisible();
  await expect(page.getByLabel(/^Steps done: [1-9]/)).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);

  await page.evaluate(() => localStorage.setItem("wheel-life:anchors", "[]"));
  await page.reload();
  await expect(page.getByRole("tab", { name: "Wheel" })).toBeVisible();
  expect(await app.stored("anchors")).toEqual([]);
});
