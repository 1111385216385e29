import { contrast, inkOn, tinted } from "./colour";
import { lookFor } from "./look";
import { AREA_COLOURS, COLOUR_THEMES } from "./palettes";

const LOOKS = Object.keys(COLOUR_THEMES).flatMap((palette) =>
  ["light", "dark"].map((mode) => [palette, mode]),
);

test("contrast is measured as WCAG defines it", () => {
  expect(contrast("#000", "#FFFFFF")).toBeCloseTo(21);
  expect(contrast("#777777", "#FFFFFF")).toBeCloseTo(4.48);
});

test.each(LOOKS)("all text in %s, %s keeps a contrast of 4.5", (palette, mode) => {
  const look = lookFor(palette, mode);
  const pairs = [
    ...["strong", "soft", "quiet", "accent", "gain", "dip", "destructive"].flatMap((ink) =>
      ["ground", "raised", "card", "well", "tint"].map((surface) => [
        `${ink} on ${surface}`,
        look[ink],
        look[surface],
      ]),
    ),
    ["a solid button", look.onAccent, look.accent],
    ...["gain", "dip"].map((ink) => [
      `a ${ink} pill`,
      look[ink],
      tinted(look.card, look[ink], 0.12),
    ]),
    ...AREA_COLOURS.map(({ name, color }) => [`a figure on ${name}`, inkOn(color), color]),
  ];
  expect(pairs.filter(([, ink, surface]) => contrast(ink, surface) < 4.5)).toEqual([]);
});

test("a palette that this release does not know is shown as Dawn", () => {
  expect(lookFor("constructor", "dark").accent).toBe("#FF7E9D");
});
