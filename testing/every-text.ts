import type { Journal } from "@/lib/journal/schema";
import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";

import { NEW_JOURNAL, testId } from "./journals";

const [HEALTH = "", CAREER = ""] = DEFAULT_AREAS.map(({ id }) => id);
const [CHOSEN, LET_GO, GOAL] = [testId(101), testId(102), testId(103)];

const on = (id: number, localDate: string) => ({
  id: testId(id),
  createdAt: `${localDate}T12:00:00.000Z`,
  localDate,
});
const wording = (name: string, writtenOn?: string) => ({
  meaning: `«${name} meaning»`,
  inDailyLife: `«${name} habit»`,
  writtenOn,
});
const step = (id: number, text: string, goalId = GOAL) => ({
  id: testId(id),
  goalId,
  text,
  done: false,
  order: id,
});
const note = (id: number, day: string, text: string) => ({
  ...on(id, day),
  updatedAt: `${day}T12:00:00.000Z`,
  text,
});

/** Has words of its own, in «guillemets», in every place where the user can write. */
export const EVERY_TEXT: Journal = {
  ...NEW_JOURNAL,
  lifeAreas: NEW_JOURNAL.lifeAreas.map((area) =>
    area.id === CAREER ? { ...area, name: "«renamed»", vision: "«vision»" } : area,
  ),
  assessments: [
    {
      ...on(110, "2026-01-04"),
      mode: "slider",
      scores: { [HEALTH]: 3.7, [CAREER]: 0 },
      line: "«older line»",
      focus: {
        areaId: HEALTH,
        want: "«older want»",
        hopedScore: 9.4,
        step: { text: "«ticked»", done: true, doneLocalDate: "2026-01-20" },
      },
    },
    {
      ...on(111, "2026-12-06"),
      mode: "slider",
      scores: { [HEALTH]: 8.3 },
      focus: { areaId: HEALTH, want: "", step: { text: "«small»", done: false } },
    },
  ],
  reflections: [
    {
      ...on(120, "2026-03-01"),
      areaId: HEALTH,
      goingWell: "«well»",
      toChange: "«change»",
      feeling: "«wistful»",
      bodySpots: ["chest", "«knees»"],
      intensity: 4,
    },
  ],
  affirmations: [{ ...on(130, "2026-04-01"), text: "«affirmation»", useInBreathing: true }],
  values: [
    { id: CHOSEN, word: "Courage", custom: false, pastMeanings: [wording("earlier")] },
    {
      id: LET_GO,
      word: "«sisu»",
      custom: true,
      hidden: true,
      pastMeanings: [wording("former", "2025-05-01")],
    },
  ],
  chosenValues: [{ valueId: CHOSEN, rank: 1, ...wording("present", "2026-05-01") }],
  anchors: [{ id: testId(140), kind: "places", text: "«anchor»" }],
  goals: [
    { ...on(103, "2026-06-01"), title: "«goal»", horizon: 1, valueIds: [], status: "archived" },
  ],
  steps: [
    { ...step(150, "«done»"), done: true, doneLocalDate: "2026-07-01" },
    step(151, "«open»"),
    step(152, "«orphan»", testId(199)),
  ],
  notes: [
    note(160, "2026-08-01", "«note»"),
    { ...note(161, "2025-08-01", "«moment»"), valueId: CHOSEN },
  ],
  reviews: [
    {
      ...on(170, "2026-12-31"),
      comment: "«comment»",
      snapshot: { activeGoalIds: [], doneStepCount: 1, chosenValueIds: [] },
      frozen: {
        areas: [{ id: CAREER, name: "«frozen name»", color: "#123456", score: 6.1 }],
        goals: [
          { id: GOAL, title: "«goal»", doneSteps: 1, steps: 2 },
          { id: testId(198), title: "«frozen title»", doneSteps: 0, steps: 0 },
        ],
        values: [{ id: testId(197), word: "«frozen word»", meaning: "«frozen meaning»" }],
      },
      yearEnd: { year: 2026, keep: "«keep»", letGo: "«let go»", focus: "«next year»" },
    },
  ],
};

export const EVERY_WRITING = [...new Set(JSON.stringify(EVERY_TEXT).match(/«.*?»/g))];
