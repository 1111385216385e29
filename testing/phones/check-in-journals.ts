import type { Journal } from "@/lib/journal/schema";
import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";
import { assessmentOn, NEW_JOURNAL, testId } from "@/testing/journals";

export const [HEALTH, CAREER = "", FINANCES] = DEFAULT_AREAS.map(({ id }) => id);
export const REST = testId(1);

export const DECEMBER = {
  ...assessmentOn("2026-12-05", [7, 6, 3, 8, 9, 7, 5, 6]),
  line: "Dark by four.",
  focus: {
    areaId: CAREER,
    want: "Learn something new",
    hopedScore: 8,
    step: { text: "Book a class", done: false },
  },
};

/** Without Pro: one check-in last month, whose lowest area is Finances, and one value. */
export const SECOND_MONTH: Journal = {
  ...NEW_JOURNAL,
  assessments: [DECEMBER],
  values: [{ id: REST, word: "Rest", custom: false }],
  chosenValues: [
    { valueId: REST, rank: 1, meaning: "Stopping before I have to.", inDailyLife: "" },
  ],
  anchors: [{ id: testId(2), kind: "people", text: "My sister" }],
};
