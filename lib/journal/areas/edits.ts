import { activeAreas } from "./lookups";
import { isDeletable, isRated, nameProblem, needsReplacement } from "./rules";
import { type Edit, needsPro, NO_CHANGE, patchRecord, refuse, withoutRecord } from "../edits/edit";
import { allows, PLANS } from "../pro/plans";
import type { LifeArea } from "../schema";
import { oneLine } from "../text/one-line";

export type AreaLook = Pick<LifeArea, "name" | "color">;

/** What joins the wheel: a new area, or an inactive one. */
export type Newcomer = AreaLook | { id: string };

export const WHEEL_FULL = `The wheel holds up to ${PLANS.pro.maxAreas} areas. Deactivate one to make room.`;

function withPro<Input>(edit: Edit<Input>): Edit<Input> {
  return (journal, input, context) =>
    allows(journal.settings, "areas") ? edit(journal, input, context) : needsPro("areas");
}

/** Adds an area after the others, or reactivates one in its old place. */
export const addToWheel = withPro<Newcomer>((journal, newcomer, { newId }) => {
  const { lifeAreas } = journal;
  if (activeAreas(journal).length >= PLANS.pro.maxAreas) return refuse("wheelFull");
  if ("id" in newcomer) {
    if (!lifeAreas.some(({ id, active }) => id === newcomer.id && !active)) {
      return refuse("areaUnavailable");
    }
    return { changes: { lifeAreas: patchRecord(lifeAreas, newcomer.id, { active: true }) } };
  }
  const problem = nameProblem(lifeAreas, newcomer.name);
  if (problem) return refuse("nameUnusable");
  const added: LifeArea = {
    id: newId(),
    name: oneLine(newcomer.name),
    color: newcomer.color,
    order: Math.max(-1, ...lifeAreas.map(({ order }) => order)) + 1,
    active: true,
    isDefault: false,
  };
  return { changes: { lifeAreas: [...lifeAreas, added] } };
});

/** Renaming a rated area renames its history, so it needs the user's word first. */
export const restyleArea = withPro<AreaLook & { id: string; confirmed?: boolean }>(
  (journal, { id, color, confirmed, ...input }) => {
    const area = journal.lifeAreas.find((candidate) => candidate.id === id);
    if (!area) return NO_CHANGE;
    const name = oneLine(input.name);
    const problem = nameProblem(journal.lifeAreas, name, id);
    if (problem) return refuse("nameUnusable");
    const renamed = name !== oneLine(area.name);
    if (renamed && !confirmed && isRated(journal, id)) return { refused: "needsAnswer" };
    return { changes: { lifeAreas: patchRecord(journal.lifeAreas, id, { name, color }) } };
  },
);

export interface Removal {
  id: string;
  /** Deletes the area where that is allowed. Otherwise it is deactivated. */
  forGood?: boolean;
  replacement?: Newcomer;
}

/** The wheel never drops below its least size: the replacement joins in the same change. */
export const removeArea = withPro<Removal>((journal, { id, forGood, replacement }, context) => {
  const area = journal.lifeAreas.find((candidate) => candidate.id === id);
  if (!area) return NO_CHANGE;
  if (!replacement && needsReplacement(journal, area)) return { refused: "needsAnswer" };
  const joined = replacement ? addToWheel(journal, replacement, context) : NO_CHANGE;
  if ("refused" in joined) return joined;
  const areas = joined.changes.lifeAreas ?? journal.lifeAreas;
  if (!forGood || !isDeletable(journal, area)) {
    return { changes: { lifeAreas: patchRecord(areas, id, { active: false }) } };
  }
  const matrixCells = journal.matrixCells.filter(({ areaId }) => areaId !== id);
  return { changes: { lifeAreas: withoutRecord(areas, id), matrixCells } };
});
