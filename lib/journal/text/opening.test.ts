import { cutTo, openingOf } from "./opening";

test("only a long text is cut, between words or else between characters", () => {
  expect(openingOf("a".repeat(320))).toBe("a".repeat(320));
  expect(openingOf("walking ".repeat(50))).toBe(`${"walking ".repeat(21)}walking…`);
  expect(openingOf(`a${"🧗".repeat(200)}`)).toBe(`a${"🧗".repeat(89)}…`);
});

test.each(["🇵🇱", "👨‍👩‍👧", "👍🏽", "e\u0301"])("no cut goes through %s", (whole) => {
  for (let length = 0; length < 20; length++) {
    expect(cutTo(whole.repeat(20), length)).toBe(whole.repeat(Math.floor(length / whole.length)));
  }
});
