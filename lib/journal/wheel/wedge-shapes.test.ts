import { wedgePath } from "./geometry";
import { wedgeShapes } from "./wedge-shapes";

test("a 0 has a ghost and a speck, and an area that was not rated only an outline", () => {
  expect(wedgeShapes(0, 8, 100, 0)).toEqual({
    ghost: wedgePath(0, 8, 100),
    fill: wedgePath(0, 8, 6),
  });
  for (const count of [1, 2, 8, 12, 30]) {
    expect(wedgeShapes(0, count, 100, undefined)).toEqual({
      outline: expect.stringMatching(/^M[-\d. AL]+Z$/),
    });
  }
});
