import { defineConfig } from "@playwright/test";

import { launchOptions } from "./scripts/browser.mjs";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: "100%",
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 30_000,
    launchOptions: launchOptions(),
  },
});
