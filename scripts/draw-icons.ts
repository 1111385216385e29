// npx tsx scripts/draw-icons.ts: draws the app's icons from the wheel's own geometry.
import { chromium } from "@playwright/test";

import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";
import { reachOf, spokesPath, wedgePath } from "@/lib/journal/wheel/geometry";

import { launchOptions } from "./browser.mjs";

const SCORES = [10, 7, 8.5, 10, 8, 6.5, 9, 7.5];

/** `radius` is out of 50. Android keeps only the middle 61% of an adaptive icon. */
const ICONS = [
  { file: "icon", size: 1024, radius: 37, ground: "#0F0A0E" },
  { file: "icon-foreground", size: 1024, radius: 27 },
  { file: "icon-monochrome", size: 1024, radius: 27, ink: "#FFFFFF" },
  { file: "notification", size: 96, radius: 46, ink: "#FFFFFF" },
  { file: "splash", size: 512, radius: 46 },
  { file: "favicon", size: 64, radius: 50 },
];

function drawing({ radius, ground = "transparent", ink }: (typeof ICONS)[number]): string {
  const wedges = DEFAULT_AREAS.map(({ color }, at) => {
    const wedge = (reach: number, opacity: number): string =>
      `<path d="${wedgePath(at, 8, reach)}" fill="${ink ?? color}" opacity="${opacity}"/>`;
    return wedge(radius, 0.22) + wedge(reachOf(SCORES[at] ?? 0, radius), 1);
  });
  return `<body style="margin:0;background:${ground}"><svg viewBox="-50 -50 100 100" style="display:block">
    <mask id="gaps"><circle r="50" fill="white"/>
    <path d="${spokesPath(8, 50)}" stroke="black" stroke-width="${radius / 18}"/></mask>
    <g mask="url(#gaps)">${wedges.join("")}</g></svg>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(drawing(icon));
    await page.screenshot({ path: `assets/${icon.file}.png`, omitBackground: !icon.ground });
  }
  await browser.close();
}

void main();
