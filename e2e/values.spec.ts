import type { Locator, Page } from "@playwright/test";

import { NEW_JOURNAL, testId, threeYears, withPro } from "@/testing/journals";
import { rendersOutside, watchRenders } from "@/testing/renders";
import { twelveByTwelve } from "@/testing/twelve-values";

import { expect, test } from "./app";
import { layoutFaults } from "./layout-faults";

const SEARCH = "Search, or add your own word";
const MEANING = "What it means to me";

function word(page: Page, name: string): Locator {
  return page.getByRole("checkbox", { name: new RegExp(`^${name}`) });
}

test("acceptance check 4: a sixth value is refused and the paywall opens", async ({
  app,
  page,
}) => {
  await app.open({ journal: NEW_JOURNAL, path: "/values" });
  await app.expectAccessible();
  await app.press("Choose values");
  for (const name of ["Honesty", "Kindness", "Curiosity", "Courage", "Rest", "Joy"]) {
    await word(page, name).click();
  }
  await expect(page).toHaveURL("/paywall?feature=values");
  expect(await app.stored("chosenValues")).toHaveLength(5);
  await page.goBack();
  await expect(word(page, "Joy")).not.toBeChecked();
  await app.expectAccessible();

  await word(page, "Joy").click();
  await app.press(/^Buy/);
  await expect(word(page, "Joy")).toBeChecked();
});

test("an own word is added, corrected, reordered and removed", async ({ app, page }) => {
  await app.open({ journal: NEW_JOURNAL, path: "/values/choose" });
  await app.field(SEARCH).fill("AFRAÍD");
  await expect(page.getByRole("checkbox")).toHaveCount(1);
  await word(page, "Courage").click();
  await app.field(SEARCH).fill("Slownes");
  await app.press("Add “Slownes”");
  await expect(word(page, "Slownes")).toBeChecked();
  await app.press("Clear search");

  await app.press("Edit Slownes");
  await app.field("Word").fill("joy");
  await expect(app.text("Joy is already one of the words.")).toBeVisible();
  await app.expectAccessible();
  await app.field("Word").fill("Slowness");
  await app.press("Save");
  await page.getByRole("radio", { name: "Chosen · 2 of 5" }).click();
  await app.press("Move Slowness up");
  await expect(app.button("Move Courage down")).toBeDisabled();
  await app.expectAccessible();

  await page.getByRole("radio", { name: "All" }).click();
  for (const button of ["Edit Slowness", "Remove word", "Remove"]) await app.press(button);
  await expect(word(page, "Slowness")).toHaveCount(0);
  await expect.poll(() => app.stored("values")).toMatchObject([{ word: "Courage" }]);
});

test("Help me choose ranks a shortlist of ten in at most 25 choices", async ({ app, page }) => {
  const order = "Play Joy Calm Love Home Faith Trust Order Nature Rest".split(" ");
  const values = order.map((name, at) => ({
    id: testId(at),
    word: name,
    custom: false,
    shortlisted: true,
  }));
  await app.open({ journal: { ...NEW_JOURNAL, values }, path: "/values" });
  for (const button of ["Help me choose", "Finish sorting", "Rank 10 words"]) {
    await app.press(button);
    await app.expectAccessible();
  }
  const cards = page.getByRole("group", { name: "This or that" }).getByRole("button");
  const accept = app.button("Use these values");
  let made = 0;
  while (!(await accept.isVisible())) {
    await expect(app.text(`Choice ${++made} of at most 21`)).toBeVisible();
    const texts = await cards.allTextContents();
    const [first, second] = texts.map((text) => order.findIndex((name) => text.startsWith(name)));
    await cards.nth(first < second ? 0 : 1).click();
    await expect(accept.or(app.text(`Choice ${made + 1} of`))).toBeVisible();
  }
  await app.expectAccessible();
  expect(await app.stored("chosenValues")).toEqual([]);
  await accept.click();
  await expect(app.text("0 of 5 described")).toBeVisible();
  const ids = (await app.stored("chosenValues")).map(({ valueId }) => valueId);
  expect(ids).toEqual(values.slice(0, 5).map(({ id }) => id));
});

test("a meaning keeps its past, through a change and a letting go", async ({ app, page }) => {
  await app.open({ journal: threeYears(), path: "/values" });
  await app.expectAccessible();
  await app.press(/Slowness/);
  await app.field(MEANING).fill("One thing at a time.");
  await app.press("Done");
  await expect(page.getByTestId("confetti")).toBeVisible();
  await expect(app.text("7 of 7 described")).toBeVisible();

  await app.press(/Honesty/);
  await app.expectAccessible();
  await app.press("Saying the true thing kindly, and early.");
  await expect(app.field(MEANING)).toBeFocused();
  await app.field(MEANING).fill("No white lies.");
  await expect(app.text("Earlier wordings")).toBeVisible();
  await expect(app.text("Saying the true thing kindly, and early.")).toBeVisible();
  await app.expectAccessible();
  for (const button of ["Let this value go", "Let go", "Back", /^Past values/])
    await app.press(button);
  await expect(app.button(/Honesty.*No white lies.*Let go 6 Jan 2027/)).toBeVisible();
  await app.expectAccessible();
});

test("typing a meaning, and saving it, renders nothing outside its field", async ({
  app,
  page,
}) => {
  await watchRenders(page);
  await app.open({ journal: threeYears(), path: "/summary" });
  await app.tab("Values");
  await app.press(/Honesty/);
  await app.press("Edit");
  // The sitting's first change also files a version, which the page shows.
  await app.field(MEANING).fill("No");
  await expect(app.text("Earlier wordings")).toBeVisible();
  await app.button("Next value").click({ trial: true });
  const outside = await rendersOutside(page.getByTestId("meaning"), async () => {
    await app.field(MEANING).pressSequentially(" lies");
    await expect.poll(async () => (await app.stored("chosenValues"))[0]?.meaning).toBe("No lies");
  });
  expect(outside).toBe(0);
  await app.press("Back");
  await expect(app.button(/Honesty.*No lies/)).toBeVisible();
});

test("every cell of a 12 by 12 matrix is a thumb wide on a 320-wide phone", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ journal: twelveByTwelve(threeYears()), path: "/values/matrix" });
  const cells = app.button(/: (not marked|supports|neutral|conflict)$/);
  for (const name of ["Values 1–6", "Values 7–12"]) {
    await page.getByRole("radio", { name }).click();
    await expect(cells).toHaveCount(72);
    const boxes = await cells.evaluateAll((all) =>
      all.map((cell) => cell.getBoundingClientRect().toJSON()),
    );
    expect(boxes.filter((box) => box.width < 44 || box.height < 44 || box.right > 320)).toEqual([]);
  }
  await app.press("Nature in Community and neighbourhood: not marked");
  await expect(app.button("Nature in Community and neighbourhood: supports")).toBeVisible();
  await expect(
    page.getByText("Nature", { exact: true }).filter({ visible: true }),
  ).toBeInViewport();
  await app.expectAccessible();
});

test("a value's page and its areas pass axe, and fit 320 wide at 200% text", async ({
  app,
  page,
}) => {
  const full = withPro(threeYears());
  const [{ valueId }] = full.chosenValues;
  const journal = {
    ...full,
    assessments: full.assessments.map((each) => ({ ...each, lived: { [valueId]: 3 } })),
    notes: full.notes.map((note) => ({ ...note, valueId })),
  };
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ journal, path: `/values/value/${valueId}`, textScale: 2 });
  for (const button of ["Earlier months", "Mark its areas"]) {
    await app.press(button);
    await app.expectAccessible();
    expect(await page.evaluate(layoutFaults)).toEqual([]);
  }
});

test("after losing Pro, marks stay readable behind the paywall and cannot change", async ({
  app,
  page,
}) => {
  const journal = threeYears();
  await app.open({ journal, path: "/values" });
  await app.press("Matrix");
  await expect(page).toHaveURL("/paywall?feature=matrix");
  await app.press("Back");
  await app
    .button(/: supports$/)
    .first()
    .click();
  await expect(page).toHaveURL("/paywall?feature=matrix");
  expect(await app.stored("matrixCells")).toEqual(journal.matrixCells);
});
