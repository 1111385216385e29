import { radiusWithNames, wedgePoint } from "@/lib/journal/wheel-geometry";
import { areaRenders } from "@/testing/area-renders";
import { assessmentOn, NEW_JOURNAL, threeYears, TWELVE_AREAS, withPro } from "@/testing/journals";
import { watchRenders } from "@/testing/renders";

import { expect, test } from "./app";

const wheel = (page) => page.getByRole("img", { name: /^Wheel: / });
const slider = (page, name) => page.getByRole("slider", { name, exact: true });
const scores = (page) =>
  page.getByRole("slider").evaluateAll((all) => all.map((one) => Number(one.ariaValueNow)));

/** Where a finger goes to give the wedge at `index` this score. */
async function onWheel(page, index, score) {
  const box = await wheel(page).boundingBox();
  const { x, y } = wedgePoint(
    index,
    8,
    (Math.max(score, 0.3) / 10) * radiusWithNames(box.width, 8),
  );
  return { x: box.x + box.width / 2 + x, y: box.y + box.height / 2 + y };
}

test("acceptance check 1: a fresh install has an empty wheel, no values and no compass entries", async ({
  app,
  page,
}) => {
  await app.open();
  for (const button of ["Next", "Next", "Start"]) await app.press(button);
  await expect(app.text("No ratings yet")).toBeVisible();
  await expect(app.button("Rate my areas")).toBeVisible();
  await app.expectAccessible();
  await app.tab("Values");
  await expect(app.button(/^Choose/).first()).toBeVisible();
  await expect(app.text(/described/)).toHaveCount(0);
  await app.tab("Compass");
  await expect(page.getByRole("heading", { name: "People" })).toBeVisible();
  await expect(app.button(/^(Delete|Remove)/)).toHaveCount(0);
});

test("acceptance check 2: eight sliders are saved with confetti, and the wheel is kept", async ({
  app,
  page,
}) => {
  await app.open({ journal: NEW_JOURNAL });
  await app.press("Rate my areas");
  await expect(page.getByRole("slider")).toHaveCount(8);
  await app.expectAccessible();
  for (const [at, score] of [7, 6, 0, 10, 9, 2, 3, 5].entries()) {
    await page.getByRole("slider").nth(at).press("Home");
    for (let step = 0; step < score; step++) await page.keyboard.press("ArrowRight");
  }
  await Promise.all([page.getByTestId("confetti").waitFor(), app.press("Save")]);
  await expect(page.getByTestId("confetti")).toHaveCount(0);
  await app.expectAccessible();
  await app.press("Skip");

  await page.reload();
  await expect(wheel(page)).toHaveAccessibleName(
    "Wheel: Health 7, Career 6, Finances 0, Relationships 10, Family & Friends 9, Personal Growth 2, Fun & Recreation 3, Environment 5",
  );
  await expect(app.text("6 Jan 2027 · today")).toBeVisible();
  await app.drag(await onWheel(page, 2, 7));
  await expect(page.getByRole("heading", { name: "Finances" })).toBeVisible();
});

test("acceptance check 3: answering 5, 5 and 3 saves Health as 8.3", async ({ app, page }) => {
  await app.open({ journal: NEW_JOURNAL, path: "/wheel/assess" });
  await page.getByRole("radio", { name: "Questions" }).click();
  await app.expectAccessible();
  for (let area = 0; area < 8; area++) {
    await expect(app.text(`${8 - area} left`)).toBeVisible();
    await expect(app.button("Save")).toBeDisabled();
    for (const [at, answer] of (area === 0 ? [5, 5, 3] : [3, 3, 3]).entries()) {
      await page
        .getByRole("radio", { name: new RegExp(`^${answer}`) })
        .nth(at)
        .click();
    }
    if (area < 7) await app.press("Next");
  }
  await app.press("Save");
  await app.press("Skip");
  await expect(wheel(page)).toHaveAccessibleName(/^Wheel: Health 8.3, Career 5,/);
  await app.press("Health 8.3");
  await expect(app.text("I wake up rested on most days.")).toBeVisible();
});

test("nine touches rate eight areas and save them", async ({ app, page }) => {
  await app.open({ journal: NEW_JOURNAL, path: "/wheel/assess" });
  const wanted = [7, 1, 0, 10, 9, 2, 3, 6];
  for (const [index, score] of wanted.entries()) await app.drag(await onWheel(page, index, score));
  await app.button("Save").tap();
  await expect
    .poll(async () => Object.values((await app.stored("assessments"))[0]?.scores ?? {}))
    .toEqual(wanted);
});

test("a drag stays with its wedge, a slider follows a finger, and scrolling moves nothing", async ({
  app,
  page,
}) => {
  await app.open({ journal: NEW_JOURNAL, path: "/wheel/assess" });
  await app.drag(await onWheel(page, 0, 3), await onWheel(page, 0, 6), await onWheel(page, 1, 9));
  const track = await slider(page, "Career").boundingBox();
  const at = (across, up = 0) => ({ x: track.x + across * track.width, y: track.y + 22 - up });
  await app.drag(at(0.5), at(0.4), at(0.3), at(0.22));
  await expect.poll(() => scores(page)).toEqual([9, 2, 5, 5, 5, 5, 5, 5]);

  const wheelBefore = await wheel(page).boundingBox();
  await app.drag(at(0.9), at(0.9, 20), at(0.88, 60), at(0.8, 110));
  await expect
    .poll(async () => (await slider(page, "Career").boundingBox()).y)
    .toBeLessThan(track.y - 40);
  expect(await scores(page)).toEqual([9, 2, 5, 5, 5, 5, 5, 5]);
  expect(await wheel(page).boundingBox()).toEqual(wheelBefore);
});

test("a drag re-renders at whole scores only, and only its own area", async ({ app, page }) => {
  await watchRenders(page);
  await app.open({ journal: NEW_JOURNAL, path: "/wheel/assess" });
  const sweep = (...through) =>
    areaRenders(page, NEW_JOURNAL.lifeAreas, async () => {
      await app.drag(...(await Promise.all(through.map((score) => onWheel(page, 1, score)))));
      await expect.poll(async () => (await scores(page))[1]).toBe(Math.round(through.at(-1)));
    });
  await sweep(2);
  expect((await sweep(1.7, 1.9, 2.1, 2.3)).components).toBe(0);
  expect((await sweep(3, 4, 5, 6)).areas).toEqual(["Career"]);
});

test("at 200% text a touch rates on the wheel, and a scroll that begins there does not", async ({
  app,
  page,
}) => {
  await app.open({ journal: NEW_JOURNAL, path: "/wheel/assess", textScale: 2 });
  await app.drag(await onWheel(page, 1, 8));
  await expect.poll(() => scores(page)).toEqual([5, 8, 5, 5, 5, 5, 5, 5]);

  const { x, y } = await onWheel(page, 4, 9);
  await app.drag(...[0, 20, 70, 140].map((up) => ({ x, y: y - up })));
  await expect.poll(async () => (await onWheel(page, 4, 9)).y).toBeLessThan(y - 60);
  expect(await scores(page)).toEqual([5, 8, 5, 5, 5, 5, 5, 5]);
});

test("the keyboard keeps its place through a change of mode, and follows Next", async ({
  app,
  page,
}) => {
  await app.open({ journal: NEW_JOURNAL, path: "/wheel/assess" });
  const questions = page.getByRole("radio", { name: "Questions" });
  await questions.press("Space");
  await expect(app.text("Area 1 of 8")).toBeVisible();
  await expect(questions).toBeFocused();

  await app.button("Next").press("Enter");
  await expect(page.locator(":focus")).toContainText("Area 2 of 8");
  await page.keyboard.press("Tab");
  await expect(
    page.getByRole("radiogroup", { name: "My work feels worth doing." }).getByRole("radio").first(),
  ).toBeFocused();
});

test("a draft resumes after leaving and after a reload, until Start again", async ({
  app,
  page,
}) => {
  await app.open({ journal: threeYears(), path: "/wheel/assess" });
  await expect(slider(page, "Health")).toHaveAttribute("aria-valuetext", /Unchanged/);
  await slider(page, "Health").press("End");
  await app.press("Back");
  await page.reload();
  await app.press("New assessment");
  await expect(slider(page, "Health")).toHaveAttribute(
    "aria-valuetext",
    "10, Fully satisfied. Was 3",
  );
  await app.press("Start again");
  await expect(slider(page, "Health")).toHaveAttribute("aria-valuenow", "3");
});

const DAYS = [
  // The clocks go back: 24 hours later is still the same day.
  {
    timezoneId: "America/Los_Angeles",
    first: "2026-11-01T07:10:00Z",
    second: "2026-11-02T07:40:00Z",
    days: ["2026-11-01"],
  },
  // The clocks go forward: 23 hours later is the next day.
  {
    timezoneId: "Europe/London",
    first: "2027-03-28T00:10:00Z",
    second: "2027-03-28T23:10:00Z",
    days: ["2027-03-28", "2027-03-29"],
  },
  {
    timezoneId: "Asia/Tokyo",
    first: "2026-12-31T14:50:00Z",
    second: "2026-12-31T15:10:00Z",
    days: ["2026-12-31", "2027-01-01"],
  },
];
for (const { timezoneId, first, second, days } of DAYS) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test("one assessment is kept for each local day", async ({ app, page }) => {
      await app.open({ journal: NEW_JOURNAL, path: "/wheel/assess", now: first });
      await app.press("Save");
      await app.press("Skip");
      await page.clock.setSystemTime(second);
      await app.press("New assessment");
      await slider(page, "Health").press("End");
      await app.press("Save");
      if (days.length === 1) {
        await expect(page.getByRole("dialog")).toContainText("Replace today's assessment?");
        await app.expectAccessible();
        await app.press("Replace");
      }
      await app.press("Skip");
      await expect(wheel(page)).toHaveAccessibleName(/Health 10/);
      expect((await app.stored("assessments")).map(({ localDate }) => localDate)).toEqual(days);
    });
  });
}

test("only Pro shows the change since last time", async ({ app }) => {
  await app.open({ journal: threeYears() });
  await expect(app.button("Health 3")).toBeVisible();
  await expect(app.text(/since |[+−]\d/)).toHaveCount(0);
  await app.open({ journal: withPro(threeYears()) });
  await expect(app.button("Health 3, down 1")).toBeVisible();
  await expect(app.text("−0.2")).toBeVisible();
  await app.expectAccessible();
});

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

test("at 1024 wide the wheel stands beside its sliders, and beside the questions", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.open({ journal: NEW_JOURNAL, path: "/wheel/assess" });
  await app.drag(await onWheel(page, 7, 9));
  await expect(slider(page, "Environment")).toHaveAttribute("aria-valuenow", "9");
  const picture = await wheel(page).boundingBox();
  expect((await slider(page, "Health").boundingBox()).x).toBeGreaterThan(picture.x + picture.width);

  await page.getByRole("radio", { name: "Questions" }).click();
  for (const at of [0, 1, 2]) await page.getByRole("radio", { name: /^5/ }).nth(at).click();
  await expect(wheel(page)).toHaveAccessibleName(/^Wheel: Health 10, Career not rated/);
  await app.expectAccessible();
});

test("twelve long names at 320 wide and 200% text stay inside the window", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const assessments = [
    assessmentOn("2027-01-01", [0, 10, 8.3, undefined, 10, 0, 1, 2, 3, 4, 5, 6], TWELVE_AREAS),
  ];
  const journal = withPro({ ...NEW_JOURNAL, lifeAreas: TWELVE_AREAS, assessments });
  for (const path of [
    "/wheel",
    "/wheel/assess",
    "/wheel/reflect",
    `/wheel/area/${TWELVE_AREAS[2].id}`,
  ]) {
    await app.open({ journal, path, textScale: 2 });
    expect(await app.overflowing(), path).toEqual([]);
  }
  await app.open({ journal, path: "/wheel/assess", textScale: 2 });
  await page.getByRole("radio", { name: "Questions" }).click();
  await expect(app.button("Next")).toBeInViewport({ ratio: 1 });
  expect(await app.overflowing()).toEqual([]);
});
