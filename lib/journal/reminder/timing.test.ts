import { mayStillArrive, ordinal } from "./timing";

test.each([
  ["2027-02-28T23:29", false],
  ["2027-02-28T23:30", true],
  ["2027-03-01T01:29", true],
  ["2027-03-01T01:30", false],
  ["2027-03-27T23:45", false],
])("at %s, a reminder for the 28th at 23:30 may still arrive: %s", (now, expected) => {
  expect(mayStillArrive({ day: 28, hour: 23, minute: 30 }, new Date(now))).toBe(expected);
});

test("days read as ordinals", () => {
  expect([1, 2, 3, 4, 10, 11, 12, 13, 21, 22, 23, 28].map(ordinal).join(" ")).toBe(
    "1st 2nd 3rd 4th 10th 11th 12th 13th 21st 22nd 23rd 28th",
  );
});
