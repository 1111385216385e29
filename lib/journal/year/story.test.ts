import {
  methodsCaveat,
  steadySentence,
  turnHeadline,
  turnPassages,
} from "@/lib/language/turning-points";
import {
  feelingPlaces,
  focusScores,
  hopeBesideText,
  monthLabel,
  partYearSentence,
  valueChangeText,
} from "@/lib/language/year-story";
import { assessmentOn, edited, NEW_JOURNAL, testId, withPro } from "@/testing/journals";

import { trendLayout } from "../history/trend";
import type { Journal, Reflection } from "../schema";
import { chaptersOf, pageToShow } from "./chapters";
import { closeYear } from "./close-year";
import { monthsToTell } from "./month-words";
import { yearStory } from "./story";
import { wheelFrames } from "./wheels";

const TODAY = "2027-01-06";
const [health, career, finances] = NEW_JOURNAL.lifeAreas.map(({ id }) => id);

/** One assessment a month from January, on the 5th. */
const monthly = (...wheels: (number | undefined)[][]) =>
  wheels.map((scores, at) => assessmentOn(`2026-${String(at + 1).padStart(2, "0")}-05`, scores));
const storyOf = (parts: Partial<Journal>, year = 2026) =>
  yearStory({ ...NEW_JOURNAL, ...parts }, year, TODAY);
const on = (localDate: string) => ({
  id: localDate,
  localDate,
  createdAt: `${localDate}T12:00:00Z`,
});
const reflection = (day: string, parts: Partial<Reflection>): Reflection => ({
  ...on(day),
  ...{ areaId: health, goingWell: "", toChange: "", feeling: "", bodySpots: [], intensity: 3 },
  ...parts,
});

describe("a year reads truthfully", () => {
  const read = (...wheels: (number | undefined)[][]) => {
    const story = storyOf({ assessments: monthly(...wheels) });
    const headlines = [...story.turns.values()].flat().map(({ lead }) => turnHeadline(lead));
    const sentences = [...headlines, steadySentence(story), partYearSentence(story.figures)];
    return [chaptersOf(story).flat().join(" "), ...sentences.filter(Boolean)];
  };

  test("with no assessment, one or two", () => {
    expect(read()).toEqual(["closing hopes"]);
    expect(read([5, 5])).toEqual(["wheel closing hopes"]);
    expect(read([5, 5], [7, 4])).toEqual([
      "wheel rise dip closing hopes",
      "Health rose from 5 to 7.",
      "Career went from 5 to 4.",
    ]);
  });

  test("with two in one month, whose chart has room for both scores", () => {
    const assessments = [assessmentOn("2026-03-05", [5]), assessmentOn("2026-03-25", [6])];
    const [{ trend }] = storyOf({ assessments }).turns.get("rise");
    const { badges } = trendLayout({ ...trend, width: 250, height: 104 });
    expect(badges.map(({ score }) => score)).toEqual([5, 6]);
  });

  test("when it was flat", () => {
    expect(read([5, 8.3], [5, 8.3], [5, 8.3])).toEqual([
      "wheel months closing hopes",
      "Every score held steady.",
    ]);
  });

  test("when it only got worse", () => {
    expect(read([8, 6], [3, 6])).toEqual([
      "wheel dip closing hopes",
      "Health went from 8 to 3.",
      "Held steady: Career.",
    ]);
    expect(read([8, 6], [3, 5])).toContain("The scores went down, and you kept checking in.");
  });

  test("when its areas changed", () => {
    const wheels = [
      [5, 9],
      [6, undefined, 2],
    ];
    expect(read(...wheels)).toEqual([
      "wheel rise closing hopes",
      "Health rose from 5 to 6.",
      "Rated for part of the year: Career and Finances.",
    ]);
    const [, last] = wheelFrames(storyOf({ assessments: monthly(...wheels) }).figures);
    expect(last.slices.map(({ earlier, score }) => [earlier, score])).toEqual([
      [5, 6],
      [9, undefined],
      [undefined, 2],
    ]);
  });

  test("when its scores were given in two ways", () => {
    const [first, second] = monthly([5], [7.5]);
    const { turns } = storyOf({ assessments: [first, { ...second, mode: "questions" }] });
    expect(methodsCaveat(turns.get("rise")[0])).toMatch(/sliders.*questions/);
  });
});

describe("a turning point's words", () => {
  // Career has the rise and the dip, which leaves Health its way back alone.
  const assessments = monthly([8, 0], [8, 10], [4, 0], [6, 0], [9, 0]);
  const words = (...reflections: Reflection[]) =>
    turnPassages(storyOf({ assessments, reflections }).turns.get("wayBack")[0]).map(
      ({ text }) => text,
    );
  const both = (day: string) =>
    reflection(day, { goingWell: `well ${day}`, toChange: `change ${day}` });

  test("are those nearest the low and then the return", () => {
    const days = ["2026-05-20", "2026-01-05", "2026-03-08", "2026-04-05", "2026-03-01"];
    const others = [
      reflection("2026-03-05", { goingWell: " " }),
      { ...both("2026-05-05"), areaId: career },
    ];
    expect(words(...days.map(both), ...others)).toEqual(["change 2026-03-08", "well 2026-05-20"]);
  });

  test("are the year's own, take whichever half was written, and never show twice", () => {
    expect(words(both("2025-12-31"), both("2027-01-01"))).toEqual([]);
    expect(words(reflection("2026-03-05", { goingWell: "Friends" }))).toEqual(["Friends"]);
  });

  test("are the check-in's own focus or line where no reflection is near, unless hidden", () => {
    const worded = assessments.map((each, at) => ({
      ...each,
      line: `line ${at}`,
      focus: { areaId: at === 2 ? health : career, want: `want ${at}` },
    }));
    const told = (reflections: Reflection[], hidden = false) => {
      const journal = { ...NEW_JOURNAL, assessments: worded, reflections };
      const [wayBack] = yearStory(journal, 2026, TODAY, hidden).turns.get("wayBack");
      return turnPassages(wayBack).map(({ label, text }) => `${label}: ${text}`);
    };
    const atReturn = "The month in a line · 5 May: line 4";
    expect(told([both("2026-11-20")])).toEqual(["Focus · 5 Mar: want 2", atReturn]);
    expect(told([both("2026-03-05")])).toEqual([
      "Want to change · 5 Mar: change 2026-03-05",
      atReturn,
    ]);
    expect(told([], true)).toEqual([]);
  });

  test("never repeat a month's line under a second area", () => {
    const worded = monthly([5, 5], [7, 4]).map((each) => ({ ...each, line: "Snow" }));
    const told = [...storyOf({ assessments: worded }).turns.values()].flat();
    expect(told.map(({ quotes }) => quotes.length)).toEqual([2, 0]);
  });
});

test("a month has its line, or else other words from it, and many empty months are not listed", () => {
  const [january, february, march] = monthly([5], [5], [5]);
  const { months } = storyOf({
    assessments: [
      { ...january, line: "Snow" },
      february,
      { ...march, focus: { areaId: career, want: "Rest" } },
    ],
    reflections: ["2026-01-09", "2026-02-09"].map((day) => reflection(day, { toChange: "Sleep" })),
    notes: [{ ...on("2026-07-01"), text: "The sea" }],
  });
  expect(monthsToTell(months, TODAY).map((month) => [monthLabel(month), month.words.text])).toEqual(
    [
      ["January", "Snow"],
      ["February · Health · Want to change", "Sleep"],
      ["March · Career · Focus", "Rest"],
      ["July · Note", "The sea"],
    ],
  );
  expect(monthsToTell(months, "2026-08-10")).toHaveLength(7);
});

test("a focus stands beside the next score of its area, and one whose area is gone is skipped", () => {
  const [first, second, third] = monthly([4], [undefined, 5], [5]);
  const { focuses } = storyOf({
    assessments: [
      { ...first, focus: { areaId: health, want: "Walk", hopedScore: 6 } },
      { ...second, focus: { areaId: testId(9), want: "Lost" } },
      { ...third, focus: { areaId: health, want: "Swim" } },
    ],
  });
  expect(focuses.map(focusScores)).toEqual(["Was 4 · Hoped for 6 · Next score: 5", "Was 5"]);
});

test("a value shows how it was lived, reworded, taken up and let go in that year alone", () => {
  const [rest, courage] = [testId(1), testId(2)];
  const journal = {
    values: [
      {
        ...{ id: rest, word: "Rest", custom: false },
        pastMeanings: [{ meaning: "Naps", inDailyLife: "", writtenOn: "2025-03-04" }],
        spells: [{ chosenOn: "2025-03-03", letGoOn: "2025-10-09" }, { chosenOn: "2027-01-02" }],
      },
      { id: courage, word: "Courage", custom: false },
    ],
    chosenValues: [
      { valueId: rest, rank: 1, meaning: "Stopping", inDailyLife: "", writtenOn: TODAY },
    ],
    assessments: monthly([5], [5]).map((each, at) => ({
      ...each,
      lived: { [courage]: 2 + 3 * at },
    })),
    notes: [{ ...on("2026-07-01"), text: "I asked", valueId: courage }],
  };
  const told = (year: number) =>
    storyOf(journal, year).values.map((each) => [
      valueChangeText(each),
      each.earlierMeaning,
      each.meaning,
    ]);
  expect(told(2024)).toEqual([]);
  expect(told(2025)).toEqual([["Taken up on 3 Mar · Let go on 9 Oct", undefined, "Naps"]]);
  expect(told(2027)).toEqual([["Taken up on 2 Jan · Reworded", "Naps", "Stopping"]]);
  expect(storyOf(journal).values).toMatchObject([
    { value: { id: courage }, lived: { average: 3.5 }, moments: [{ text: "I asked" }] },
  ]);
});

test("feelings are counted whatever their case, with where they were felt", () => {
  const { feelings } = storyOf({
    reflections: [
      reflection("2026-01-01", { feeling: "Calm", bodySpots: ["none"] }),
      reflection("2026-02-01", { feeling: "tense ", bodySpots: ["head", "chest"], areaId: career }),
      reflection("2026-03-01", { feeling: "Tense", bodySpots: ["chest"] }),
      reflection("2026-04-01", { checkInSkipped: true }),
      reflection("2025-04-01", { feeling: "Calm" }),
    ],
  });
  expect(feelings.map((each) => [each.feeling, each.count, ...feelingPlaces(each)])).toEqual([
    ["Tense", 2, "Chest\u00a02 · Head\u00a01", "Career and Health"],
    ["Calm", 1, "Health"],
  ]);
});

test("the next year lays the hoped-for wheel over its last scores, even as areas change", () => {
  const assessments = monthly([3, undefined, 4], [7]);
  const answers = { year: 2025, keep: "", letGo: "", focus: "" };
  const hoped = { [health]: 8, [career]: 6, [testId(9)]: 5 };
  const journal = edited(withPro({ ...NEW_JOURNAL, assessments }), closeYear, {
    ...answers,
    hoped,
  });
  const [first, second, ...rest] = storyOf(journal).hopes;
  expect([first, second].map(hopeBesideText)).toEqual([
    "Hoped for 8 · Last score: 7",
    "Hoped for 6 · Not rated",
  ]);
  expect(rest).toMatchObject([{ id: finances, score: 4, earlier: undefined }]);
  expect(storyOf(journal, 2025)).toMatchObject({ hopes: [], looksAhead: false });
});

test("a link to a chapter that is left out opens the next", () => {
  const asked = [undefined, "nonsense", "wayBack", "values"];
  expect(asked.map((page) => pageToShow(["wheel", "dip", "closing"], page))).toEqual([
    "wheel",
    "wheel",
    "dip",
    "closing",
  ]);
  expect(chaptersOf(storyOf({}, 2030))).toEqual([]);
});
