import { activeAreas, areasInOrder } from "../areas/lookups";
import { memoized } from "../collections";
import { type Edit, needsPro } from "../edits/edit";
import { allows } from "../pro/plans";
import type { Journal, LifeArea, MatrixCell } from "../schema";

/** A cell with no mark has not been considered, which is not the same as neutral. */
export type Mark = MatrixCell["mark"] | undefined;
export type CellPlace = Pick<MatrixCell, "valueId" | "areaId">;

const CYCLE: readonly Mark[] = [undefined, 1, 0, -1];

const marksByPlace = memoized(
  (cells: Journal["matrixCells"]) =>
    new Map(cells.map(({ valueId, areaId, mark }) => [valueId + areaId, mark])),
);

export function markAt(cells: Journal["matrixCells"], { valueId, areaId }: CellPlace): Mark {
  return marksByPlace(cells).get(valueId + areaId);
}

export const setMark: Edit<CellPlace & { mark: Mark }> = (journal, { mark, ...place }) => {
  if (!allows(journal.settings, "matrix")) return needsPro("matrix");
  const cells = journal.matrixCells;
  const old = cells.find((cell) => cell.valueId === place.valueId && cell.areaId === place.areaId);
  const others = cells.filter((cell) => cell !== old);
  const matrixCells = mark === undefined ? others : [...others, { ...old, ...place, mark }];
  return { changes: { matrixCells } };
};

export const cycleMark: Edit<CellPlace> = (journal, place, context) => {
  const mark = CYCLE[CYCLE.indexOf(markAt(journal.matrixCells, place)) + 1];
  return setMark(journal, { ...place, mark }, context);
};

/** The active areas. After losing Pro, an extra area stays for as long as it has marks to read. */
export function matrixAreas(journal: Journal): LifeArea[] {
  const active = activeAreas(journal);
  return areasInOrder(journal.lifeAreas).filter(
    (area) =>
      active.includes(area) ||
      (area.active && journal.matrixCells.some(({ areaId }) => areaId === area.id)),
  );
}

export function areasMarked(journal: Journal, valueId: string, mark: Mark): LifeArea[] {
  return matrixAreas(journal).filter(
    ({ id }) => markAt(journal.matrixCells, { valueId, areaId: id }) === mark,
  );
}
