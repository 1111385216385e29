import { mayStillArrive } from "./timing";

test.each([
  ["2027-02-28T23:29", false],
  ["2027-02-28T23:30", true],
  ["2027-03-01T01:29", true],
  ["2027-03-01T01:30", false],
  ["2027-03-27T23:45", false],
])("at %s, a reminder for the 28th at 23:30 may still arrive: %s", (now, expected) => {
  expect(mayStillArrive({ day: 28, hour: 23, minute: 30 }, new Date(now))).toBe(expected);
});
