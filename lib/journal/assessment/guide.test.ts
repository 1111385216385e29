import { sliderStatus } from "./guide";

test.each([
  [5, false, undefined, "Not touched yet"],
  [5, true, undefined, ""],
  [0, false, 0, "Unchanged"],
  [8, false, 8.3, "Not touched · Was 8.3"],
  [6, true, 6, "Was 6"],
])("a slider at %d, touched %s, that was %s says: %s", (score, touched, previous, status) => {
  expect(sliderStatus(score, touched, previous)).toBe(status);
});
