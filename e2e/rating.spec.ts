import { areaRenders } from "@/testing/area-renders";
import { assessmentOn, NEW_JOURNAL, threeYears, TWELVE_AREAS, withPro } from "@/testing/journals";
import { watchRenders } from "@/testing/renders";

import { expect, test } from "./app";
import { onWheel, scores, slider, wheel } from "./wheel-parts";

test("nine touches rate eight areas and save them", async ({ app, page }) => {
  await app.open({ journal: NEW_JOURNAL, path: "/wheel/assess" });
  const wanted = [7, 1, 0, 10, 9, 2, 3, 6];
  for (const [index, score] of wanted.entries()) await app.drag(await onWheel(page, index, score));
  await app.button("Save").tap();
  await expect
    .poll(async () => Object.values((await app.stored("assessments"))[0]?.scores ?? {}))
    .toEqual(wanted);
});

test("a touch on a name rates nothing, and brings that area's words into view", async ({
  app,
  page,
}) => {
  const journal = threeYears();
  const lifeAreas = journal.lifeAreas.map((area) => ({
    ...area,
    vision: `${area.name} at its best`,
  }));
  const wrote = {
    ...journal.reflections[0],
    areaId: lifeAreas[6].id,
    goingWell: "",
    toChange: "The cello",
  };
  await app.open({
    journal: { ...journal, lifeAreas, reflections: [wrote] },
    path: "/wheel/assess",
  });
  await expect(page.getByRole("slider")).toHaveCount(8);
  const before = await scores(page);
  await app.drag(await onWheel(page, 6, 10.4));
  await expect(app.text("Fun & Recreation at its best")).toBeInViewport({ ratio: 1 });
  await expect(app.text("The cello")).toBeInViewport({ ratio: 1 });
  expect(await scores(page)).toEqual(before);
  await page.getByRole("radio", { name: "Questions" }).click();
  await expect(app.text("Health at its best")).toBeVisible();
});

test("last time's scores stay hidden until they are asked for", async ({ app, page }) => {
  await app.open({ journal: threeYears(), path: "/wheel/assess" });
  await app.press("Hide last scores");
  await page.reload();
  await app.drag(await onWheel(page, 1, 8));
  await expect(wheel(page)).toHaveAccessibleName(/^Wheel: Health not rated, Career 8,/);
  await expect(app.text(/Was |Unchanged/)).toHaveCount(0);
  await expect(app.button("Save")).toBeDisabled();
  await app.press("Show last scores");
  await expect(wheel(page)).toHaveAccessibleName(/^Wheel: Health 3, Career 8,/);
});

test("on a short phone an outward drag rates, and home then shows the new wheel", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ journal: threeYears() });
  await app.button("New assessment").evaluate((button) => button.scrollIntoView());
  await app.press("New assessment");
  await expect(slider(page, "Health")).toBeVisible();
  await app.drag(...(await Promise.all([2, 4, 7, 9].map((score) => onWheel(page, 0, score)))));
  await expect(slider(page, "Health")).toHaveAttribute("aria-valuenow", "9");
  await app.press("Save");
  await app.press("Skip");
  await expect(page.getByRole("heading", { name: "January" })).toBeInViewport();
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
