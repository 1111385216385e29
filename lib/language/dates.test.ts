import { ageText, dateText, monthAndYear, monthInitial, timeText } from "./dates";
import { setRegion } from "./region";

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

test.each([
  ["en-US", false, "Mar 14, 2025", "7:05 PM"],
  ["en-US", true, "Mar 14, 2025", "19:05"],
  ["en-GB", undefined, "14 Mar 2025", "19:05"],
  ["en-GB", false, "14 Mar 2025", "7:05 pm"],
])("%s with a 24-hour setting of %s gives %s at %s", (locale, uses24Hours, date, time) => {
  setRegion({ locale, decimalSeparator: ".", uses24Hours });
  expect(dateText("2025-03-14")).toBe(date);
  expect(timeText("19:05").replace(/\s/, " ")).toBe(time);
});

test("the calendar is Gregorian wherever the phone is", () => {
  setRegion({ locale: "th-TH", decimalSeparator: "." });
  expect(monthAndYear("2025-03-14")).toContain("2025");
});

test("an axis marks a Japanese month by its number alone", () => {
  expect(monthInitial(10)).toBe("O");
  setRegion({ locale: "ja-JP", decimalSeparator: "." });
  expect(monthInitial(10)).toBe("10");
});
