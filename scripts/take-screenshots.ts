// Takes the README's pictures from the web export, with the sample journal on a fixed day.
import { type Browser, chromium, type Page } from "@playwright/test";

import { serveSample } from "@/testing/sample";

import { launchOptions } from "./browser.mjs";

const TODAY = "2027-01-06";

interface Shot {
  name: string;
  path: string;
  prepare?: (page: Page) => Promise<void>;
}

const SHOTS: Shot[] = [
  { name: "wheel", path: "/wheel" },
  { name: "values", path: "/values" },
  {
    name: "compare",
    path: "/wheel/compare",
    prepare: (page) => page.getByRole("radio", { name: "A year ago" }).tap(),
  },
  { name: "year", path: "/summary/chapters?year=2026&page=wayBack" },
];

async function takeAll(
  browser: Browser,
  baseURL: string,
  colorScheme: "light" | "dark",
): Promise<void> {
  const viewport = { width: 390, height: 844 };
  const page = await browser.newPage({
    baseURL,
    viewport,
    colorScheme,
    isMobile: true,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "UTC",
  });
  await page.clock.setSystemTime(`${TODAY}T18:00:00Z`);
  for (const { name, path, prepare } of SHOTS) {
    await page.goto(path);
    await page.getByRole("heading").first().waitFor();
    await prepare?.(page);
    await page.evaluate("document.fonts.ready");
    // Long enough for a wheel to spring to its scores.
    await page.waitForTimeout(1500);
    const file = `docs/screenshots/${name}-${colorScheme}.png`;
    await page.screenshot({ path: file });
    console.log(file);
  }
}

async function main(): Promise<void> {
  const server = await serveSample(TODAY);
  const browser = await chromium.launch(launchOptions());
  await takeAll(browser, server.origin, "light");
  await takeAll(browser, server.origin, "dark");
  await browser.close();
  server.close();
}

void main();
