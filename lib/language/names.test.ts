import { isolated, nameList } from "./names";

test("names are listed as a sentence would", () => {
  const names = ["Health", "Career", "Finances"];
  expect([0, 1, 2, 3].map((count) => nameList(names.slice(0, count)))).toEqual([
    "",
    "Health",
    "Health and Career",
    "Health, Career and Finances",
  ]);
});

test("only a name that runs right to left needs isolating", () => {
  expect(["Santé", "בריאות", "الصحة 2"].map(isolated)).toEqual([
    "Santé",
    "\u200e\u2068בריאות\u2069",
    "\u200e\u2068الصحة 2\u2069",
  ]);
});

test("a name that looks like an escape or a placeholder reads as typed", () => {
  const shown = nameList(["C:\\x41", "{last} #"].map(isolated));
  expect(shown.replace("\u2060", "")).toBe("C:\\x41 and {last} #");
});
