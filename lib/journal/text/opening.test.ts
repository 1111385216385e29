import { openingOf } from "./opening";

test("only a long text is cut, between words or else between characters", () => {
  expect(openingOf("a".repeat(320))).toBe("a".repeat(320));
  expect(openingOf("walking ".repeat(50))).toBe(`${"walking ".repeat(21)}walking…`);
  expect(openingOf(`a${"🧗".repeat(200)}`)).toBe(`a${"🧗".repeat(89)}…`);
});
