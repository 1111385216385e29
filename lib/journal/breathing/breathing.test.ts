import fc from "fast-check";

import { cueWords } from "@/lib/language/breathing";
import { edited, NEW_JOURNAL, threeYears } from "@/testing/journals";

import { cuesInTurn, shownAfter } from "./cues";
import { breathAt } from "./pacing";
import { writeAffirmation } from "../affirmations/edits";
import { chosenInOrder } from "../values/lookups";

const journal = threeYears();
const sessions = fc.array(fc.nat(10), { maxLength: 8 });

/** The ids shown over sessions of these lengths, and what is remembered afterwards. */
function breathe(lengths: readonly number[]): { turns: string[]; shownIds: string[] } {
  const turns: string[] = [];
  let shownIds: string[] = [];
  for (const cycles of lengths) {
    const cues = cuesInTurn(journal, shownIds);
    for (let cycle = 0; cycle < cycles; cycle++) turns.push(cues[cycle % cues.length].id);
    shownIds = shownAfter(shownIds, cues, cycles);
  }
  return { turns, shownIds };
}

test("every cycle has 4 seconds in, 2 held and 6 out", () => {
  const seconds = [
    ...Array(4).fill(["inhale", 4000]),
    ...Array(2).fill(["hold", 6000]),
    ...Array(6).fill(["exhale", 12_000]),
  ];
  fc.assert(
    fc.property(fc.nat(9), fc.nat(11_999), (cycle, into) => {
      const [phase, end] = seconds[Math.floor(into / 1000)];
      expect(breathAt(cycle * 12_000 + into)).toEqual({ cycle, phase, msLeft: end - into });
    }),
  );
});

test("values and enabled affirmations take turns, and come round across sessions", () => {
  const [first, ...rest] = chosenInOrder(journal).map(({ value }) => value.id);
  const round = [first, journal.affirmations[0].id, ...rest];
  fc.assert(
    fc.property(sessions, (lengths) => {
      const { turns } = breathe(lengths);
      expect(turns).toEqual(turns.map((_, at) => round[at % round.length]));
    }),
  );
});

test("a new affirmation comes within the first two cycles of the next session", () => {
  const added = edited(journal, writeAffirmation, { text: "I can rest." });
  fc.assert(
    fc.property(sessions, (lengths) => {
      const cues = cuesInTurn(added, breathe(lengths).shownIds);
      expect(cues.slice(0, 2).map(cueWords)).toContainEqual({ text: "I can rest." });
    }),
  );
});

test("a disabled affirmation and a value whose word is gone give no cue", () => {
  const affirmations = journal.affirmations.filter(({ useInBreathing }) => !useInBreathing);
  expect(
    cuesInTurn({ ...NEW_JOURNAL, affirmations, chosenValues: journal.chosenValues }, []),
  ).toEqual([]);
});
