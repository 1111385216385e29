import type { Locator, Page } from "@playwright/test";

import { type Point, radiusWithNames, wedgePoint } from "@/lib/journal/wheel/geometry";

export const wheel = (page: Page): Locator => page.getByRole("img", { name: /^Wheel: / });

export const slider = (page: Page, name: string): Locator =>
  page.getByRole("slider", { name, exact: true });

export const scores = (page: Page): Promise<number[]> =>
  page.getByRole("slider").evaluateAll((all) => all.map((one) => Number(one.ariaValueNow)));

/** Where a finger goes to give the wedge at `index` this score. */
export async function onWheel(page: Page, index: number, score: number): Promise<Point> {
  const box = await wheel(page).boundingBox();
  if (!box) throw new Error("No wheel");
  const { x, y } = wedgePoint(
    index,
    8,
    (Math.max(score, 0.3) / 10) * radiusWithNames(box.width, 8),
  );
  return { x: box.x + box.width / 2 + x, y: box.y + box.height / 2 + y };
}
