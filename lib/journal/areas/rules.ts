import { AREA_COLOURS } from "@/lib/look/palettes";

import { activeAreas, areasInOrder } from "./lookups";
import { PLANS } from "../pro/plans";
import { reflectionsOn } from "../reflection/lookups";
import type { Journal, LifeArea } from "../schema";
import { hasVisibleText, nameKey } from "../text/matching";
import { oneLine } from "../text/one-line";

/** Every area that is not on the wheel. Without Pro, that is all but the default eight. */
export function inactiveAreas(journal: Pick<Journal, "lifeAreas" | "settings">): LifeArea[] {
  const wheel = activeAreas(journal);
  return areasInOrder(journal.lifeAreas).filter((area) => !wheel.includes(area));
}

/** The first swatch that no area has. Once all are taken, the first that no active area has. */
export function freshColour(areas: readonly LifeArea[]): string {
  const unusedBy = (some: readonly LifeArea[]): string | undefined =>
    AREA_COLOURS.find(({ color }) => some.every((area) => area.color.toUpperCase() !== color))
      ?.color;
  return unusedBy(areas) ?? unusedBy(areas.filter(({ active }) => active)) ?? AREA_COLOURS[0].color;
}

export function isRated({ assessments }: Journal, id: string): boolean {
  return assessments.some(({ scores }) => scores[id] !== undefined);
}

/** Only a custom area that nothing was ever rated or written about. Any other is deactivated. */
export function isDeletable(journal: Journal, { id, isDefault }: LifeArea): boolean {
  return !isDefault && !isRated(journal, id) && reflectionsOn(journal.reflections, id).length === 0;
}

/** Taking this area off the wheel would leave too few. */
export function needsReplacement(journal: Journal, area: LifeArea): boolean {
  const wheel = activeAreas(journal);
  return wheel.length <= PLANS.pro.minAreas && wheel.some(({ id }) => id === area.id);
}

type NameProblem = { kind: "blank" } | { kind: "taken"; by: LifeArea };

/** Why a name cannot be used. Sliders and rows go by name, so two areas may not share one. */
export function nameProblem(
  areas: readonly LifeArea[],
  name: string,
  ownId?: string,
): NameProblem | undefined {
  // A stored name may break these rules, and its area may keep it.
  if (areas.some((area) => area.id === ownId && !isRenamed(area, name))) return undefined;
  if (!hasVisibleText(name)) return { kind: "blank" };
  const key = nameKey(name);
  const by = areas.find((area) => area.id !== ownId && nameKey(area.name) === key);
  return by && { kind: "taken", by };
}

export function isRenamed(area: Pick<LifeArea, "name">, name: string): boolean {
  return oneLine(area.name) !== oneLine(name);
}
