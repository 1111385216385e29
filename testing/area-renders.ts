import type { Page } from "@playwright/test";

import type { LifeArea } from "@/lib/journal/schema";

/** Runs in the page. Notes, for each component that renders, the list keys that it stands under. */
const NOTE_KEYS = `window.renderedUnder = [];
window.onRender = (drawn) => {
  const keys = [];
  const link = drawn && Object.keys(drawn).find((name) => name.startsWith("__reactFiber"));
  for (let fiber = drawn?.[link]; fiber; fiber = fiber.return) if (fiber.key) keys.push(fiber.key);
  renderedUnder.push(keys);
}; 0`;

export interface AreaRenders {
  components: number;
  /** The areas whose wedge, labels or slider rendered. Each is keyed by its area's id. */
  areas: string[];
}

/** What renders during `work`. Call `watchRenders` before the app loads. */
export async function areaRenders(
  page: Page,
  areas: readonly LifeArea[],
  work: () => Promise<unknown>,
): Promise<AreaRenders> {
  await page.evaluate(NOTE_KEYS);
  await work();
  const rendered = await page.evaluate<string[][]>("renderedUnder");
  const keys = new Set(rendered.flat());
  return {
    components: rendered.length,
    areas: areas.filter(({ id }) => keys.has(id)).map(({ name }) => name),
  };
}
