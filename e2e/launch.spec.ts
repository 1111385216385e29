import { threeYears, withPro } from "@/testing/journals";

import { expect, test } from "./app";
import { slider } from "./wheel-parts";

test("the first screen runs none of Reanimated, the gesture handler or Paper", async ({
  app,
  page,
}) => {
  const LIBRARIES = ["[Reanimated]", "onGestureHandlerEvent", "useInternalTheme"];
  /** The libraries of which a module ran, each known by a text that only it holds. */
  const librariesRun = async (work) => {
    await page.coverage.startJSCoverage();
    await work();
    const modules = (await page.coverage.stopJSCoverage()).flatMap(({ source, functions }) =>
      functions
        .map(({ ranges }) => ranges[0])
        .filter(({ count, startOffset }) => count > 0 && source.endsWith("__d(", startOffset))
        .map(({ startOffset, endOffset }) => source.slice(startOffset, endOffset)),
    );
    return LIBRARIES.filter((text) => modules.some((module) => module.includes(text)));
  };
  // They are loaded when the browser is next idle, which here is never.
  await page.addInitScript(() => {
    Object.defineProperty(window, "requestIdleCallback", { get: () => () => 0, set() {} });
  });
  const journal = withPro(threeYears());
  const launch = async () => {
    await app.open({ journal });
    await expect(app.button(/^Spirit/)).toBeAttached();
  };
  expect(await librariesRun(launch)).toEqual([]);

  const startAgain = async () => {
    await app.open({ journal, path: "/wheel/assess" });
    await slider(page, "Health").press("End");
    await app.press("Start again");
    await app.press("Undo");
    await expect(slider(page, "Health")).toHaveAttribute("aria-valuenow", "10");
  };
  expect(await librariesRun(startAgain)).toEqual(LIBRARIES);
});
