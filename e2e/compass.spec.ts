import type { Locator } from "@playwright/test";

import { GOAL_ID, withGoal } from "@/testing/goals";
import { NEW_JOURNAL, testId, threeYears } from "@/testing/journals";

import { expect, test } from "./app";

test("acceptance check 5: ticking both steps completes a goal in Summary", async ({
  app,
  page,
}) => {
  await app.open({ journal: NEW_JOURNAL, path: "/compass" });
  await app.expectAccessible();
  await app.press("Add a goal");
  await app.field("Title").fill("Run 5 km");
  await app.press("Save");
  for (const step of ["Buy shoes", "Jog twice"]) {
    await app.field("New step").fill(step);
    await app.field("New step").press("Enter");
    await expect(app.field("New step")).toBeEmpty();
  }
  await page.getByRole("checkbox", { name: "Buy shoes" }).click();
  await app.expectAccessible();
  expect(await app.stored("goals")).toMatchObject([{ status: "active" }]);
  await page.getByRole("checkbox", { name: "Jog twice" }).click();
  await expect.poll(() => app.stored("goals")).toMatchObject([{ status: "done" }]);

  await app.tab("Summary");
  const completed = page.getByRole("heading", { name: "Completed goals" }).locator("../..");
  await completed.getByRole("button", { name: "Run 5 km, 2 of 2 steps done" }).click();
  await app.press("Edit goal");
  await app.press("Save");
  await expect(app.button("Reopen")).toBeVisible();
  await app.press("Back");
  await expect(page).toHaveURL("/summary");
});

test("acceptance check 6: without Pro the 3y tab shows a lock and the paywall", async ({
  app,
  page,
}) => {
  await app.open({ journal: withGoal([], { horizon: 3 }), path: "/compass" });
  await page.getByRole("radio", { name: "3y, locked" }).click();
  await expect(app.button(/^Buy Pro/)).toBeVisible();
  await app.press("Back");
  await expect(app.text("Looking 3 years ahead is part of Pro")).toBeVisible();
  await expect(app.button("Add a goal")).toBeHidden();
  await app.expectAccessible();

  // A goal made with Pro stays readable, and a new step waits for the purchase.
  await app.press(/^Run 5 km/);
  await app.field("New step").fill("Find a club");
  await app.press("Add step");
  await app.press(/^Buy Pro/);
  await expect(page.getByRole("checkbox", { name: "Find a club" })).toBeVisible();
});

test("a reflection becomes a goal that fits, with links that can be changed", async ({
  app,
  page,
}) => {
  const journal = { ...threeYears(), goals: [], steps: [] };
  const reflection = { ...journal.reflections[0], id: testId(5), toChange: "z".repeat(130) };
  await app.open({
    journal: { ...journal, reflections: [reflection] },
    path: `/wheel/new-goal?reflection=${reflection.id}`,
  });
  await expect(app.field("Title")).toHaveValue(`${"z".repeat(119)}…`);
  await expect(app.text(reflection.toChange)).toBeVisible();
  await expect(app.button("Save")).toBeEnabled();
  await app.field("Title").fill(reflection.toChange);
  await expect(app.text("10 over the limit")).toBeVisible();
  await expect(app.button("Save")).toBeDisabled();
  await app.field("Title").fill("Sleep\nmore");
  await page.getByRole("checkbox", { name: "Rest" }).click();
  await page.getByLabel("Target date").pressSequentially("063020");
  await expect(app.button("Clear the date")).toBeHidden();
  await page.keyboard.type("27");
  await app.expectAccessible();
  await app.press("Save");
  await expect(app.text("Values: Rest")).toBeVisible();
  expect(await app.stored("goals")).toMatchObject([
    { title: "Sleep more", areaId: reflection.areaId, targetDate: "2027-06-30" },
  ]);

  await app.press("Edit goal");
  await app.press("Clear the date");
  await page.getByRole("radio", { name: "No area" }).click();
  await app.press("Save");
  await expect(app.button("Edit goal")).toBeVisible();
  const [goal] = await app.stored("goals");
  expect([goal.areaId, goal.targetDate]).toEqual([undefined, undefined]);
});

test("steps are edited and deleted, and a goal archived, restored and deleted", async ({
  app,
  page,
}) => {
  await app.open({ journal: withGoal(["Buy shoes", "Jog"]), path: `/compass/goal/${GOAL_ID}` });
  await app.press("Edit Buy shoes");
  await app.field("Step").fill("Borrow shoes");
  await app.expectAccessible();
  await app.press("Save");
  await app.press("Edit Borrow shoes");
  await app.press("Delete step");
  await app.press("Undo");
  await expect(page.getByRole("checkbox")).toHaveText(["Borrow shoes", "Jog"]);

  await app.press("Reorder");
  await app.expectAccessible();
  await app.button("Archive").dblclick();
  await app.press("Back");
  await app.press("Archived · 1");
  await expect(page.getByRole("radio", { name: "Archived" })).toBeChecked();
  await app.expectAccessible();
  await app.press(/^Run 5 km/);
  await app.press("Restore");
  await expect(app.text("1-year goal · Active")).toBeVisible();

  await app.field("New step").fill("Never added");
  await app.press("Delete goal");
  await expect(app.text("Its 2 steps will be deleted too.")).toBeVisible();
  await app.press("Delete");
  await expect.poll(() => app.stored("steps")).toEqual([]);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Never");
  await page.goto(`/compass/goal/${GOAL_ID}`);
  await app.press("Go to Compass");
  await expect(app.text("No goals here yet")).toBeVisible();
});

test("an area's goals open inside the Wheel tab", async ({ app, page }) => {
  const journal = threeYears();
  const areaId = journal.lifeAreas[0].id;
  const goals = journal.goals.map((goal) => ({ ...goal, areaId }));
  await app.open({ journal: { ...journal, goals }, path: `/wheel/area/${areaId}` });
  await app.press(/^See all \d+: Goals/);
  await app
    .button(/steps? done/)
    .first()
    .click();
  await expect(page).toHaveURL(/\/wheel\/goal\//);
  await app.press("Back");
  await app.press("Back");
  await expect(page).toHaveURL(`/wheel/area/${areaId}`);

  await app.press("Add a goal");
  await expect(page).toHaveURL(`/wheel/new-goal?area=${areaId}`);
  await expect(page.getByRole("radio", { name: "Health" })).toBeChecked();
});

test("an anchor's draft is kept, it can be edited, and deleting it asks first", async ({
  app,
  page,
}) => {
  await app.open({ journal: NEW_JOURNAL });
  await app.tab("Compass");
  await app.press("Add a place");
  await app.field("Where do you feel well?").fill("The lake");
  await page.goBack();
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.tab("Compass");
  await app.press("Add a place");
  await expect(app.text("8/120")).toBeVisible();
  await app.expectAccessible();
  await app.field("Where do you feel well?").press("Enter");

  await app.press("Edit The lake");
  await app.field("Where do you feel well?").fill("The sea");
  await app.press("Save");
  await app.press("Edit The sea");
  await app.press("Delete anchor");
  await app.press("Cancel");
  expect(await app.stored("anchors")).toMatchObject([{ kind: "places", text: "The sea" }]);
  await app.press("Delete anchor");
  await app.press("Delete");
  await expect.poll(() => app.stored("anchors")).toEqual([]);

  await page.goto("/compass/anchors/places");
  await expect(app.button("Add a place")).toBeVisible();
  await app.expectAccessible();
});

test("the second half of a double tap lands on nothing new", async ({ app, page }) => {
  const journal = threeYears();
  await app.open({ journal, path: "/compass" });
  // The clock stands still, so that both taps fall within one moment on any machine.
  const tapTwice = async (target: Locator, shown: Locator): Promise<void> => {
    await target.click({ trial: true });
    const { x, y, width, height } = await target.boundingBox();
    const [across, down] = [x + width / 2, y + height / 2];
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    await page.touchscreen.tap(across, down);
    await expect(shown).toBeVisible();
    await page.touchscreen.tap(across, down);
    await page.clock.resume();
  };

  await tapTwice(app.button(/^Host a dinner every month/), app.button("Edit goal"));
  expect(await app.stored("steps")).toEqual(journal.steps);

  const step = page.getByRole("checkbox", { name: /^Put the first hour/ });
  await tapTwice(step, step.and(page.getByRole("checkbox", { checked: false })));
  await expect(step).not.toBeChecked();

  await app.press("Edit goal");
  await tapTwice(app.button("Save"), app.button("Edit goal"));
  await expect(app.button("Edit goal")).toBeVisible();

  await app.press("Back");
  await app.press("Add a person");
  await page.getByRole("textbox").fill("Ann");
  await tapTwice(app.button("Save"), app.button("Edit Ann"));
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("the field for a new step stays in view as steps are added", async ({ app }) => {
  await app.open({ journal: withGoal([]), path: `/compass/goal/${GOAL_ID}` });
  for (let step = 1; step <= 10; step++) {
    await app.field("New step").fill(`Step ${step}`);
    await app.field("New step").press("Enter");
    await expect(app.field("New step")).toBeEmpty();
    await expect(app.field("New step")).toBeInViewport({ ratio: 0.9 });
  }
});

test("a goal's form says when it opens on unsaved changes, and its date can be emptied", async ({
  app,
  page,
}) => {
  const journal = withGoal([], { targetDate: "2027-06-30" });
  await app.open({ journal, path: `/compass/goal/${GOAL_ID}` });
  await app.press("Edit goal");
  await page.getByLabel("Target date").press("Backspace");
  await app.field("Title").click();
  await expect(page.getByLabel("Target date")).toHaveValue("2027-06-30");
  await page.getByLabel("Target date").fill("");
  await expect(app.text("not saved yet")).toHaveCount(0);
  await app.press("Back");
  await app.press("Edit goal");
  await expect(app.text("Begun earlier, and not saved yet.")).toBeVisible();
  await app.press("Save");
  await expect.poll(async () => (await app.stored("goals"))[0].targetDate).toBeUndefined();
});
