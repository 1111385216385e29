import fc from "fast-check";

import { pack } from "./parts";

test("a list is packed as its plain JSON, whatever was packed before it", () => {
  const records = fc.array(fc.record({ text: fc.string({ unit: "grapheme" }) }));
  const splices = fc.array(fc.tuple(fc.nat(4), fc.nat(4), records), { minLength: 2 });
  fc.assert(
    fc.property(splices, (edits) => {
      let value: object[] = [];
      for (const [fromEnd, removed, added] of edits) {
        const next = value.toSpliced(value.length - fromEnd, removed, ...added);
        expect(pack(next, { value, parts: [] }, () => "key").head).toBe(JSON.stringify(next));
        value = next;
      }
    }),
  );
});
