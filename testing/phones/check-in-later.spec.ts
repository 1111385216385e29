import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";
import { assessmentOn, testId, withPro } from "@/testing/journals";
import { ownPro } from "@/testing/phone-host/modules/billing";
import { expect, test } from "@/testing/phone-host/test";

import { CAREER, DECEMBER, FINANCES, REST, SECOND_MONTH } from "./check-in-journals";

test("a focus made into a goal shows that goal's next step, until the goal is deleted", async ({
  phone,
}) => {
  await phone.open({ journal: SECOND_MONTH });
  for (const button of ["Edit focus", "Make this a goal", "Save"]) await phone.press(button);
  expect(phone.stored("goals")).toMatchObject([{ title: "Learn something new", areaId: CAREER }]);
  for (const step of ["Buy the book", "Read a page"]) {
    await phone.field("New step").fill(step);
    await phone.press("Add step");
  }
  await phone.press("Back");
  await phone.role("checkbox", /^Buy the book/).doubleTap();
  expect(phone.role("checkbox").names()).toEqual([
    "Book a class, next step",
    "Read a page, next step",
  ]);

  for (const button of ["Open its goal", /^Delete/, "Delete"]) await phone.press(button);
  expect(phone.role("checkbox").names()).toEqual(["Book a class, next step"]);
  await phone.press("Edit focus");
  expect(phone.button("Make this a goal")).toBeShown();
});

test("without Pro, an older check-in's words are changed and deleted, and no score shows", async ({
  phone,
}) => {
  const assessments = [{ ...DECEMBER, lived: { [REST]: 2 } }, assessmentOn("2027-01-05", [5])];
  const journal = { ...SECOND_MONTH, assessments, chosenValues: [] };
  await phone.open({ journal, path: `/summary/check-in/${DECEMBER.id}` });
  expect(phone.text(/Hoping/)).not.toBeShown();
  await phone.press("Edit focus");
  expect(phone.outline()).not.toMatch(/Hoping|out of 10|Wheel: /);
  await phone.field("What do you want?").fill("Learn Spanish");
  await phone.press("Save");
  expect(phone.stored("assessments")[0].focus).toEqual({
    ...DECEMBER.focus,
    want: "Learn Spanish",
  });

  await phone.press("Edit focus");
  await phone.field("What do you want?").fill("Learn Spanish well");
  await phone.press("Delete");
  await phone.press("Delete");
  await phone.role("radio", /^2/).tap();
  await phone.field("What do you notice?").fill("");
  await phone.press("Done");
  expect(JSON.stringify(phone.storage.entries)).not.toMatch(/Spanish|Dark by four|lived/);
  expect(phone.stored("assessments")[0].scores).toEqual(DECEMBER.scores);
});

for (const [cause, isPro] of [
  ["was deactivated", true],
  ["went with a refund", false],
] as const) {
  test(`a focus whose area ${cause} is looked back on, and the next is elsewhere`, async ({
    phone,
  }) => {
    const spirit = {
      ...DEFAULT_AREAS[0],
      id: testId(9),
      name: "Spirit",
      order: 8,
      isDefault: false,
      active: !isPro,
    };
    const scores = { ...DECEMBER.scores, [spirit.id]: 1 };
    const assessments = [{ ...DECEMBER, scores, focus: { ...DECEMBER.focus, areaId: spirit.id } }];
    const journal = { ...SECOND_MONTH, assessments, lifeAreas: [...DEFAULT_AREAS, spirit] };
    if (isPro) ownPro(phone);
    await phone.open({ journal: withPro(journal, isPro), path: "/wheel/assess" });
    await phone.press("Save");
    expect(phone.text("Spirit").count()).toBe(1);
    await phone.role("radio", "Not this time").tap();
    for (const button of ["Next", "Next", "Next"]) await phone.press(button);
    await phone.field("One small step").fill("Count it");
    await phone.press("Done");
    expect(phone.stored("assessments")).toMatchObject([
      { focus: { areaId: spirit.id, outcome: "notThisTime" } },
      { focus: { areaId: FINANCES } },
    ]);
  });
}
