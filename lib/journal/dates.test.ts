import { ageText, dateText, inDateOrder } from "./dates";

test("order goes by the day where the user was, then by the instant whatever its offset", () => {
  const records = [
    { id: "tokyo, next day", localDate: "2027-01-01", createdAt: "2026-12-31T15:30:00.000Z" },
    { id: "later", localDate: "2026-12-31", createdAt: "2026-12-31T09:00:00-08:00" },
    { id: "earlier", localDate: "2026-12-31", createdAt: "2026-12-31T16:00:00.000Z" },
  ];
  expect(inDateOrder(records).map(({ id }) => id)).toEqual(["earlier", "later", "tokyo, next day"]);
});

test.each([
  ["2027-03-30", "today"],
  ["2027-03-29", "today"],
  ["2027-03-28", "yesterday"],
  ["2027-03-16", "13 days ago"],
  ["2027-01-30", "8 weeks ago"],
  ["2027-01-29", "2 months ago"],
  ["2025-03-29", "2 years ago"],
])("on 29 March 2027, %s is %s", (date, age) => {
  expect(ageText(date, "2027-03-29")).toBe(age);
});

test("a date drops its year only within the present one", () => {
  expect(dateText("2027-01-06")).toBe("6 Jan 2027");
  expect(dateText("2027-01-06", "2027-12-31")).toBe("6 Jan");
  expect(dateText("2026-12-05", "2027-01-06")).toBe("5 Dec 2026");
});
