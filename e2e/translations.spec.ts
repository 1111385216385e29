import { translatorInto } from "@/testing/catalogs";
import { NEW_JOURNAL } from "@/testing/journals";
import { CROWDED_JOURNAL, pathsOf, ROUTES } from "@/testing/routes";

import { expect, test } from "./app";
import { layoutFaults } from "./layout-faults";

const TABS = ["/wheel", "/values", "/compass", "/summary", "/more", "/paywall"];

for (const locale of ["de-AT", "ja-JP"]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    for (const tab of TABS) {
      test(`every route under ${tab} fits 320 wide`, async ({ app, page }) => {
        const paths = ROUTES.filter((route) => route.startsWith(tab)).flatMap(pathsOf);
        const starts = paths.map((path) => ({ journal: CROWDED_JOURNAL, path }));
        for (const start of [{ journal: NEW_JOURNAL, path: tab }, ...starts]) {
          await app.open(start);
          await app.settled();
          await expect(page.locator("html")).toHaveAttribute("lang", locale);
          expect.soft(await page.evaluate(layoutFaults), start.path).toEqual([]);
        }
      });
    }

    test("only its own catalog is fetched", async ({ app, page }) => {
      const language = locale.slice(0, 2);
      const scripts: string[] = [];
      page.on("request", (request) =>
        scripts.push(...(request.url().match(/\w+(?=-\w+\.js$)/) ?? [])),
      );
      await app.open({ journal: NEW_JOURNAL });
      await expect(app.text(translatorInto(language)("No ratings yet"))).toBeVisible();
      expect(scripts.filter((name) => name.length === 2)).toEqual([language]);
    });
  });
}
