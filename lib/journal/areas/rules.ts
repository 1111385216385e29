import { AREA_COLOURS } from "@/lib/look/palettes";

import { activeAreas, areasInOrder } from "./lookups";
import { PLANS } from "../pro/plans";
import { reflectionsByArea } from "../reflection/lookups";
import type { Journal, LifeArea } from "../schema";
import { hasText } from "../schema/fields";
import { oneLine } from "../text/one-line";

/** Every area that is not on the wheel. Without Pro, that is all but the default eight. */
export function inactiveAreas(journal: Pick<Journal, "lifeAreas" | "settings">): LifeArea[] {
  const wheel = activeAreas(journal);
  return areasInOrder(journal.lifeAreas).filter((area) => !wheel.includes(area));
}

/** The first swatch that no active area has. */
export function freshColour(areas: readonly LifeArea[]): string {
  const taken = areas.filter(({ active }) => active).map(({ color }) => color.toUpperCase());
  return (AREA_COLOURS.find(({ color }) => !taken.includes(color)) ?? AREA_COLOURS[0]).color;
}

export function isRated({ assessments }: Journal, id: string): boolean {
  return assessments.some(({ scores }) => scores[id] !== undefined);
}

/** Only a custom area that nothing was ever rated or written about. Any other is deactivated. */
export function isDeletable(journal: Journal, { id, isDefault }: LifeArea): boolean {
  return !isDefault && !isRated(journal, id) && !reflectionsByArea(journal.reflections).has(id);
}

/** Taking this area off the wheel would leave too few. */
export function needsReplacement(journal: Journal, area: LifeArea): boolean {
  const wheel = activeAreas(journal);
  return wheel.length <= PLANS.pro.minAreas && wheel.some(({ id }) => id === area.id);
}

/** Why a name cannot be used. Sliders and rows go by name, so two areas may not share one. */
export function nameProblem(
  areas: readonly LifeArea[],
  name: string,
  ownId?: string,
): string | undefined {
  if (!hasText(name)) return "Give the area a name.";
  const folded = oneLine(name).toLowerCase();
  const namesakes = areas.filter((area) => oneLine(area.name).toLowerCase() === folded);
  const [first] = namesakes;
  // A backup may hold two of a name, and either may keep it.
  if (!first || namesakes.some(({ id }) => id === ownId)) return undefined;
  return `You already have ${first.active ? "an" : "an inactive"} area called ${first.name}.`;
}
