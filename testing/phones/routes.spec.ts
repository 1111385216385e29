import { NEW_JOURNAL, withPro } from "@/testing/journals";
import { expect, test } from "@/testing/phone-host/test";
import { CROWDED_JOURNAL, PARAMETER, pathsOf, ROUTES } from "@/testing/routes";

const JOURNALS = [
  ["full", CROWDED_JOURNAL, ROUTES],
  ["full, after a refund", withPro(CROWDED_JOURNAL, false), ROUTES],
  ["empty", withPro(NEW_JOURNAL), ROUTES.filter((route) => !PARAMETER.test(route))],
] as const;
/** A long list repeats its rows. */
const MOST_CONTROLS = 40;

for (const [kind, journal, routes] of JOURNALS) {
  for (const route of routes) {
    test(`${route} opens with its controls in reach, on a journal that is ${kind}`, async ({
      phone,
    }) => {
      for (const path of pathsOf(route)) {
        await phone.open({ journal, path });
        expect(phone.role("heading")).toBeShown();
        expect(phone.text(/^(Not found|Something went wrong|.* isn't here)$/)).not.toBeShown();

        const controls = phone.controls();
        expect(controls).toBeShown();
        for (let at = 0; at < Math.min(controls.count(), MOST_CONTROLS); at++) {
          await controls.nth(at).reach();
        }
      }
    });
  }
}

test("a purchase, every tab and a change of connection leave the app at rest", async ({
  phone,
}) => {
  await phone.open({ journal: withPro(CROWDED_JOURNAL, false), path: "/paywall" });
  await phone.press(/^Buy/);
  expect(phone.stored("settings").isPro).toBe(true);
  for (const tab of ["Values", "Compass", "Summary", "More", "Wheel"]) await phone.tab(tab);
  for (const connected of [false, true]) await phone.set({ connected });
  await phone.wait(30_000);

  const { commits } = phone.app.tree;
  phone.calls.length = 0;
  await phone.wait(10 * 60_000);
  expect(phone.calls).toEqual([]);
  expect(phone.app.tree.commits).toBe(commits);
});
