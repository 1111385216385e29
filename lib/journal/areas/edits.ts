import { activeAreas, areasInOrder } from "./lookups";
import { isDeletable, isRated, isRenamed, nameProblem, needsReplacement } from "./rules";
import { firstStatementSet, statementSetOf } from "../assessment/answers";
import { type Edit, needsPro, NO_CHANGE, patchRecord, refuse, withoutRecord } from "../edits/edit";
import { allows, PLANS } from "../pro/plans";
import type { LifeArea } from "../schema";
import { oneLine } from "../text/one-line";

export interface AreaForm extends Pick<LifeArea, "name" | "color"> {
  /** Whether a default area takes the general statements. Left out, it keeps those that it has. */
  general?: boolean;
}

/** What joins the wheel: a new area, or an inactive one. */
type Newcomer = AreaForm | { id: string };

function withPro<Input>(edit: Edit<Input>): Edit<Input> {
  return (journal, input, context) =>
    allows(journal.settings, "areas") ? edit(journal, input, context) : needsPro("areas");
}

/** Adds an area after the others, or reactivates one in its old place. */
export const addToWheel = withPro<Newcomer>((journal, newcomer, { newId }) => {
  const { lifeAreas } = journal;
  if (activeAreas(journal).length >= PLANS.pro.maxAreas) return refuse("wheelFull");
  if ("id" in newcomer) {
    const { id } = newcomer;
    if (!lifeAreas.some((area) => area.id === id && !area.active)) return refuse("areaUnavailable");
    return { changes: { lifeAreas: patchRecord(lifeAreas, id, { active: true }) }, id };
  }
  if (nameProblem(lifeAreas, newcomer.name)) return refuse("nameUnusable");
  const added: LifeArea = {
    id: newId(),
    name: oneLine(newcomer.name),
    color: newcomer.color,
    order: Math.max(-1, ...lifeAreas.map(({ order }) => order)) + 1,
    active: true,
    isDefault: false,
  };
  return { changes: { lifeAreas: [...lifeAreas, added] }, id: added.id };
});

interface AreaChange extends AreaForm {
  id: string;
  /** Also brings it back onto the wheel. */
  reactivate?: boolean;
  confirmed?: boolean;
}

/** Renaming a rated area renames its history, so it needs the user's word first. */
export const changeArea = withPro<AreaChange>((journal, change, context) => {
  const { id, name, color, general, reactivate, confirmed } = change;
  const area = journal.lifeAreas.find((candidate) => candidate.id === id);
  if (!area) return NO_CHANGE;
  if (nameProblem(journal.lifeAreas, name, id)) return refuse("nameUnusable");
  const joined = reactivate ? addToWheel(journal, { id }, context) : NO_CHANGE;
  if ("refused" in joined) return joined;
  const renamed = isRenamed(area, name);
  if (renamed && !confirmed && isRated(journal, id)) return { refused: "needsAnswer" };

  const chosen = general ? "general" : firstStatementSet(id);
  const statementSet = general === undefined ? statementSetOf(area) : chosen;
  const lifeAreas = patchRecord(joined.changes.lifeAreas ?? journal.lifeAreas, id, {
    color,
    ...(renamed && { name: oneLine(name) }),
    ...(area.isDefault && (renamed || general !== undefined) && { statementSet }),
  });
  return { changes: { lifeAreas } };
});

/** Trades places with the area before or after it on the wheel. */
export const moveArea = withPro<{ id: string; by: -1 | 1 }>((journal, { id, by }) => {
  const wheel = activeAreas(journal);
  const at = wheel.findIndex((area) => area.id === id);
  const neighbour = at < 0 ? undefined : wheel[at + by];
  return neighbour
    ? { changes: { lifeAreas: swapped(journal.lifeAreas, id, neighbour.id) } }
    : NO_CHANGE;
});

export interface Removal {
  id: string;
  /** Deletes the area where that is allowed. Otherwise it is deactivated. */
  forGood?: boolean;
  replacement?: Newcomer;
}

/** The wheel never drops below its least size: a replacement takes the place in the same change. */
export const removeArea = withPro<Removal>((journal, { id, forGood, replacement }, context) => {
  const area = journal.lifeAreas.find((candidate) => candidate.id === id);
  if (!area) return NO_CHANGE;
  if (!replacement && needsReplacement(journal, area)) return { refused: "needsAnswer" };
  const joined = replacement ? addToWheel(journal, replacement, context) : NO_CHANGE;
  if ("refused" in joined) return joined;
  const { lifeAreas = journal.lifeAreas } = joined.changes;
  const areas = joined.id ? placedAfter(lifeAreas, joined.id, id) : lifeAreas;
  if (!forGood || !isDeletable(journal, area)) {
    return { changes: { lifeAreas: patchRecord(areas, id, { active: false }) } };
  }
  const matrixCells = journal.matrixCells.filter(({ areaId }) => areaId !== id);
  return { changes: { lifeAreas: withoutRecord(areas, id), matrixCells } };
});

function swapped(areas: readonly LifeArea[], one: string, other: string): LifeArea[] {
  const ids = areasInOrder(areas).map(({ id }) => (id === one ? other : id === other ? one : id));
  return numbered(areas, ids);
}

function placedAfter(areas: readonly LifeArea[], moved: string, before: string): LifeArea[] {
  const ids = areasInOrder(areas).flatMap(({ id }) =>
    id === before ? [id, moved] : id === moved ? [] : id,
  );
  return numbered(areas, ids);
}

/** Numbers them all afresh, since a backup may give two areas the same place. */
function numbered(areas: readonly LifeArea[], ids: readonly string[]): LifeArea[] {
  return areas.map((area) => {
    const order = ids.indexOf(area.id);
    return order === area.order ? area : { ...area, order };
  });
}
