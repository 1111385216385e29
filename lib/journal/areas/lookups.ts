import { memoized } from "../collections";
import { allows } from "../pro/plans";
import type { Journal, LifeArea } from "../schema";

export const areasInOrder = memoized((areas: Journal["lifeAreas"]) =>
  [...areas].sort((a, b) => a.order - b.order),
);

const flaggedActive = memoized((areas: Journal["lifeAreas"]) =>
  areasInOrder(areas).filter((area) => area.active),
);

const defaultsOnly = memoized((areas: Journal["lifeAreas"]) =>
  areasInOrder(areas).filter((area) => area.isDefault),
);

/** The areas to rate, in wheel order. Without Pro: the default eight, whatever their flags say. */
export function activeAreas(journal: Pick<Journal, "lifeAreas" | "settings">): readonly LifeArea[] {
  const own = allows(journal.settings, "areas") ? flaggedActive(journal.lifeAreas) : [];
  return own.length > 0 ? own : defaultsOnly(journal.lifeAreas);
}
