import type { Assessment, Journal, LifeArea } from "../schema";
import { DEFAULT_AREAS } from "../schema/blank";

/** Stored with the answers. A set whose meaning changes needs a new id, and the old one stays. */
const STATEMENT_SETS = [
  "general",
  "health",
  "career",
  "finances",
  "relationships",
  "family & friends",
  "personal growth",
  "fun & recreation",
  "environment",
] as const;

export type StatementSet = (typeof STATEMENT_SETS)[number];

function setNamed(name = ""): StatementSet {
  const id = name.trim().toLowerCase();
  return STATEMENT_SETS.find((set) => set === id) ?? "general";
}

/** The statements that an area began with. */
export function firstStatementSet(areaId: string): StatementSet {
  return setNamed(DEFAULT_AREAS.find(({ id }) => id === areaId)?.name);
}

/** The statements that an area is asked now. A default area that names no set goes by its name. */
export function statementSetOf(area: LifeArea): StatementSet {
  return area.isDefault ? setNamed(area.statementSet ?? area.name) : "general";
}

interface GivenAnswers {
  set: StatementSet;
  answers: readonly number[];
}

/** The answers behind an area's score in one assessment, unless a slider gave it. */
export function answersBehind(
  questionAnswers: Journal["questionAnswers"],
  assessment: Assessment | undefined,
  areaId: string,
): GivenAnswers | undefined {
  const record = questionAnswers.findLast(
    (given) => given.assessmentId === assessment?.id && given.areaId === areaId,
  );
  if (!record) return undefined;
  const { statementSet, answers } = record;
  return { set: statementSet ? setNamed(statementSet) : firstStatementSet(areaId), answers };
}
