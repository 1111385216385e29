import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";
import { TWELVE_AREAS } from "@/testing/journals";

import { sliderStatus } from "./assessment";
import { wheelSentence } from "./wheel";

const sentence = (scores, areas = DEFAULT_AREAS) =>
  wheelSentence(scores.map((score, at) => ({ ...areas[at], score })));

test.each([
  [[3, 1, 2], "Highest: Health. Most room: Career."],
  [[9, 9, 0], "Highest: Health and Career. Most room: Finances."],
  [[9, 5, 5, 5, 5, 5], "Highest: Health. Most room: Career, Finances and 3 others."],
  [[0, 0, 0], "Every area on this wheel is at 0."],
  [[5, undefined, 5], "Every rated area on this wheel is at 5."],
  [[undefined], "The areas on your wheel now were not rated that day."],
])("the scores %j read: %s", (scores, expected) => {
  expect(sentence(scores)).toBe(expected);
});

test("long names that tie are counted, and a right-to-left name is isolated", () => {
  expect(sentence([9, 9, 5, 1], TWELVE_AREAS)).toBe(
    `Highest: Health of body, mind and sleep and 1 other. Most room: \u200e\u2068${TWELVE_AREAS[3].name}\u2069.`,
  );
});

test.each([
  [undefined, undefined, "Not touched yet"],
  [undefined, 0, "Unchanged"],
  ["slider", undefined, ""],
  ["slider", 8.3, "Was 8.3"],
  ["answers", 6, "From your answers, was 6"],
])("a score given by %s that was %s says: %s", (given, previous, status) => {
  expect(sliderStatus(given, previous)).toBe(status);
});
