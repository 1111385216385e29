import { bodyText } from "@/lib/language/reflection";
import { contextOn, edited, NEW_JOURNAL, threeYears } from "@/testing/journals";

import { addReflection, reviseReflection } from "./edits";
import { BLANK_REFLECTION, formOf, toggleSpot } from "./form";
import { latestAssessment } from "../assessment/lookups";
import { DEFAULT_AREAS } from "../schema/blank";

const areaId = DEFAULT_AREAS[0].id;
const add = (journal, form) =>
  edited(journal, addReflection, { areaId, form: { ...BLANK_REFLECTION, ...form } });

test("a reflection links to the latest assessment, and needs none", () => {
  const journal = threeYears();
  expect(add(journal, { toChange: "Sleep" }).reflections.at(-1).assessmentId).toBe(
    latestAssessment(journal, "2027-01-06").id,
  );
  expect(add(NEW_JOURNAL, { toChange: "Sleep" }).reflections[0].assessmentId).toBeUndefined();
});

test("In your body that was left alone is skipped, until it is filled in later", () => {
  const journal = add(NEW_JOURNAL, { goingWell: "Walks" });
  const [skipped] = journal.reflections;
  expect(skipped).toMatchObject({ intensity: 3, checkInSkipped: true });
  expect(bodyText(skipped)).toBe("In your body: skipped");

  const form = { ...formOf(skipped), bodySpots: ["chest", "head"], feeling: "Calm" };
  const [revised] = edited(
    journal,
    reviseReflection,
    { id: skipped.id, form },
    "2027-03-01",
  ).reflections;
  expect(bodyText(revised)).toBe("Calm · Chest, Head · Intensity 3 of 5");
  expect(revised.localDate).toBe("2027-01-06");
});

test("a blank reflection is refused", () => {
  const form = { ...BLANK_REFLECTION, goingWell: " \n" };
  expect(addReflection(NEW_JOURNAL, { areaId, form }, contextOn())).toMatchObject({
    refused: "rule",
  });
});

test("None excludes the other places", () => {
  expect(toggleSpot(["head", "chest"], "none")).toEqual(["none"]);
  expect(toggleSpot(["none"], "chest")).toEqual(["chest"]);
  expect(toggleSpot(["head", "chest"], "head")).toEqual(["chest"]);
});
