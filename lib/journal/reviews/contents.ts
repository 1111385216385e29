import { areasInOrder } from "../areas/lookups";
import { assessmentById, mayOpenAssessment } from "../assessment/lookups";
import { dayOf } from "../dates";
import { wheelAsRated } from "../history/assessments";
import type { Journal, Review, Value } from "../schema";
import { valueWithId } from "../values/lookups";
import type { Slice } from "../wheel/slices";

type Frozen = NonNullable<Review["frozen"]>;

export type ReviewWheel =
  | { state: "shown"; slices: readonly Slice[]; assessedOn?: string }
  /** An older assessment's, which only Pro shows. */
  | { state: "locked" }
  /** The review froze nothing, and its assessment has been deleted. */
  | { state: "gone" }
  | { state: "none" };

export interface ReviewGoal extends Partial<Frozen["goals"][number]> {
  id: string;
  title: string;
}

interface ReviewContents {
  wheel: ReviewWheel;
  goals: readonly ReviewGoal[];
  values: readonly (Pick<Value, "id" | "word" | "custom"> & { meaning: string })[];
}

/**
 * 1.0.0 froze the areas that were active, and not those that were rated. Any that it left out come
 * from the assessment, as long as that still has the scores that were frozen.
 */
function frozenSlices({ areas, covers }: Frozen, asRated: readonly Slice[]): readonly Slice[] {
  const scored = areas.filter(({ score }) => score !== undefined);
  const agrees = scored.every(({ id, score }) =>
    asRated.some((slice) => slice.id === id && slice.score === score),
  );
  if (covers || !agrees) return scored;
  return asRated.map((slice) => scored.find(({ id }) => id === slice.id) ?? slice);
}

function wheelOf(journal: Journal, { snapshot, frozen }: Review, today: string): ReviewWheel {
  const { assessmentId = "" } = snapshot;
  const assessment = assessmentById(journal, assessmentId);
  const asRated = assessment ? wheelAsRated(areasInOrder(journal.lifeAreas), assessment) : [];
  const slices = frozen ? frozenSlices(frozen, asRated) : asRated;
  if (slices.length === 0) return { state: assessmentId && !assessment ? "gone" : "none" };
  if (!mayOpenAssessment(journal, assessmentId, today)) return { state: "locked" };
  const assessedOn = frozen ? frozen.assessedOn : assessment && dayOf(assessment);
  return { state: "shown", slices, assessedOn };
}

function valuesOf(journal: Journal, { snapshot, frozen }: Review): ReviewContents["values"] {
  // Only an own word ever leaves `values`.
  if (frozen)
    return frozen.values.map((kept) => ({
      ...kept,
      custom: valueWithId(journal, kept.id)?.custom ?? true,
    }));
  return snapshot.chosenValueIds.flatMap((id) => {
    const value = valueWithId(journal, id);
    const chosen = journal.chosenValues.find(({ valueId }) => valueId === id);
    const meaning = (chosen ?? value?.pastMeanings?.at(-1))?.meaning ?? "";
    return value ? { id, word: value.word, custom: value.custom, meaning } : [];
  });
}

/** What a review shows. One that froze nothing shows what its links point at today. */
export function reviewContents(journal: Journal, review: Review, today: string): ReviewContents {
  const { snapshot, frozen } = review;
  return {
    wheel: wheelOf(journal, review, today),
    goals: frozen?.goals ?? journal.goals.filter(({ id }) => snapshot.activeGoalIds.includes(id)),
    values: valuesOf(journal, review),
  };
}
