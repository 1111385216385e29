import fc from "fast-check";

import { contextOn, NEW_JOURNAL, testId } from "@/testing/journals";

import { runEdit } from "./edit";

const anchors = [1, 2, 3, 4, 5].map((n) => ({ id: testId(n), kind: "people", text: "Friends" }));
const BAD = { id: testId(9), kind: "pets", text: "Friends" };

test("a bad record is refused wherever it lands, whatever else was moved or removed", () => {
  const run = (next) =>
    runEdit({ ...NEW_JOURNAL, anchors }, () => ({ changes: { anchors: next } }), 0, contextOn());
  const kept = fc.oneof(fc.subarray(anchors), fc.shuffledSubarray(anchors));
  fc.assert(
    fc.property(kept, fc.nat(5), (next, at) => {
      expect(run(next)).toHaveProperty("changes");
      expect(run(next.toSpliced(at, 0, BAD))).toHaveProperty("code", "outsideLimits");
    }),
  );
});
