import { groupedBy, memoized } from "../collections";
import type { Assessment, Journal } from "../schema";

type Answers = Journal["questionAnswers"];

/** How an assessment was rated. Its `mode` is only the one that showed when it was saved. */
export type Method = Assessment["mode"] | "both";

const byAssessment = memoized((answers: Answers) =>
  groupedBy(answers, ({ assessmentId }) => assessmentId),
);

/** An imported assessment may come without its answers, and then its mode is all there is. */
export function methodForArea(
  answers: Answers,
  { id, mode }: Assessment,
  areaId: string,
): Assessment["mode"] {
  const own = byAssessment(answers).get(id);
  if (!own) return mode;
  return own.some((answer) => answer.areaId === areaId) ? "questions" : "slider";
}

export function methodOf(answers: Answers, assessment: Assessment): Method {
  const [first = assessment.mode, second] = new Set(
    Object.keys(assessment.scores).map((areaId) => methodForArea(answers, assessment, areaId)),
  );
  return second ? "both" : first;
}
