import { NEW_JOURNAL, testId } from "@/testing/journals";
import { inPseudoLanguage, withMarkedWords, withPseudoLanguage } from "@/testing/pseudo-language";
import { CROWDED_JOURNAL, pathsOf, ROUTES } from "@/testing/routes";

import { type App, expect, test } from "./app";
import { layoutFaults } from "./layout-faults";

const TABS = ["wheel", "values", "compass", "summary", "more", "paywall"];

/** What the system writes, and the app's name. */
const NOT_OURS =
  /\b((Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(t|r?uary|ch|il|e|y|ust|t?ember|ober)?|[ap]m|Wheel Life)\b/g;

/** Runs in the page. */
function everythingSaid(): string[] {
  return [...document.querySelectorAll("body *:not(script, noscript, style)")].flatMap(
    (element) => [
      ...[...element.childNodes].map((node) => node.nodeValue ?? ""),
      ...["aria-label", "aria-valuetext", "placeholder"].map(
        (key) => element.getAttribute(key) ?? "",
      ),
    ],
  );
}

async function expectTranslated(app: App, where: string): Promise<void> {
  const { page } = app;
  await app.settled();
  const said = await page.evaluate(everythingSaid);
  const english = said.filter((text) => /[a-z]{2}/i.test(text.replace(NOT_OURS, "")));
  expect.soft([...new Set(english)], where).toEqual([]);
  expect.soft(await page.evaluate(layoutFaults), where).toEqual([]);
}

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await page.route("**/entry-*.js", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: withPseudoLanguage(await response.text()) });
  });
});

const journal = withMarkedWords(CROWDED_JOURNAL);

for (const tab of TABS) {
  test(`under /${tab}, a language 40% longer leaves no English and fits`, async ({ app }) => {
    for (const path of ROUTES.filter((route) => route.startsWith(`/${tab}`)).flatMap(pathsOf)) {
      await app.open({ journal, path });
      await expectTranslated(app, path);
    }
  });
}

test("a hard month's check-in leaves no English either, and fits", async ({ app, page }) => {
  const scores = Object.fromEntries(journal.lifeAreas.map(({ id }) => [id, 2]));
  const assessments = journal.assessments.map((assessment) => ({ ...assessment, scores }));
  await app.open({ journal: { ...journal, assessments }, now: "2027-02-10T12:00:00Z" });
  await expectTranslated(app, "home");
  const steps = ["Save", "Next", "More words", "Close", "Next", "Next", "Done"];
  for (const button of ["New assessment", ...steps]) {
    await app.press(inPseudoLanguage(button));
    await expect(page.getByTestId("tap-shield")).toHaveCount(0);
    await expectTranslated(app, `after ${button}`);
  }
  await expect(app.button(inPseudoLanguage("Breathe for a minute"))).toBeVisible();
});

test("drafts are tidied at a launch that has to fetch its language", async ({ app, page }) => {
  const spent = `wheel-life:draft:vision:${testId(1)}`;
  const areaDraft = { value: { name: "Körper", color: "#1FA172" } };
  const storage = {
    "wheel-life:device:language": '"de"',
    [`wheel-life:draft:area:${NEW_JOURNAL.lifeAreas[0]?.id}`]: JSON.stringify(areaDraft),
    [spent]: JSON.stringify({ value: "Of an area that is gone" }),
  };
  await app.open({ journal: NEW_JOURNAL, path: "/more", storage });
  await expect.poll(() => page.evaluate((key) => localStorage.getItem(key), spent)).toBeNull();
});
