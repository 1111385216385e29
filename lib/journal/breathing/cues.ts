import type { Affirmation, Journal, Value } from "../schema";
import { hasText } from "../schema/fields";
import { chosenInOrder } from "../values/lookups";

/** What one cycle shows. */
export type Cue =
  | { kind: "value"; id: string; value: Value; meaning: string }
  | ({ kind: "affirmation" } & Pick<Affirmation, "id" | "text">);

/** One of each list in turn, for as long as both last. */
function alternating(first: readonly Cue[], second: readonly Cue[]): Cue[] {
  const length = Math.max(first.length, second.length);
  return Array.from({ length }, (_, at) => [first[at], second[at]])
    .flat()
    .filter((cue) => cue !== undefined);
}

/**
 * The order for a session, given the ids that have had a turn, the longest ago first. What has had
 * none leads, with values by rank and the newest affirmation first. The rest come round in order.
 */
export function cuesInTurn(
  journal: Pick<Journal, "chosenValues" | "values" | "affirmations">,
  shownIds: readonly string[],
): Cue[] {
  const values = chosenInOrder(journal).map(({ value, meaning }): Cue => ({
    kind: "value",
    id: value.id,
    value,
    meaning: meaning.trim(),
  }));
  const affirmations = journal.affirmations
    .filter(({ text, useInBreathing }) => useInBreathing && hasText(text))
    .map(({ id, text }): Cue => ({ kind: "affirmation", id, text }))
    .reverse();
  const shown = new Set(shownIds);
  const isNew = ({ id }: Cue): boolean => !shown.has(id);
  const byId = new Map([...values, ...affirmations].map((cue) => [cue.id, cue]));
  const again = shownIds.flatMap((id) => byId.get(id) ?? []);
  const [first, second] =
    again.at(-1)?.kind === "value" ? [affirmations, values] : [values, affirmations];
  return [...alternating(first.filter(isNew), second.filter(isNew)), ...again];
}

/** The ids that have had a turn once `cycles` of a session are over. Any that is gone drops out. */
export function shownAfter(
  shownIds: readonly string[],
  cues: readonly Cue[],
  cycles: number,
): string[] {
  const known = new Set(cues.map(({ id }) => id));
  const turns = Array.from({ length: cycles }, (_, cycle) => cues[cycle % cues.length]?.id ?? []);
  const latestFirst = [...shownIds.filter((id) => known.has(id)), ...turns.flat()].reverse();
  return [...new Set(latestFirst)].reverse();
}
