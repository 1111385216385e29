import { defineConfig } from "@playwright/test";

import type { Os } from "../phone-host/device";

export default defineConfig<{ os: Os }>({
  outputDir: "../../.build/phone-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 300_000,
  workers: "100%",
  reporter: "list",
  projects: [
    { name: "ios", use: { os: "ios" } },
    { name: "android", use: { os: "android" } },
  ],
});
