import { compareText, dayOf, inDateOrder } from "../dates";
import type { Assessment, Focus, Journal, Reflection } from "../schema";
import { assessmentOfReflection } from "./reflections";
import { hasText } from "../schema/fields";

/** A reflection or a focus. It is both where the focus only repeats "Want to change". */
export interface AreaEntry {
  id: string;
  day: string;
  /** The one that it belongs with. */
  assessment?: Assessment;
  reflection?: Reflection;
  focus?: Focus;
}

/** What was written about an area, newest first. A focus goes under the reflections of its day. */
export function areaEntries(
  { assessments, reflections }: Pick<Journal, "assessments" | "reflections">,
  areaId: string,
): AreaEntry[] {
  const focuses = new Map<Assessment | undefined, AreaEntry>();
  for (const assessment of assessments.filter(({ focus }) => focus?.areaId === areaId)) {
    const { id, focus } = assessment;
    if (hasText(focus?.want))
      focuses.set(assessment, { id, day: dayOf(assessment), assessment, focus });
  }
  const written = inDateOrder(reflections.filter((each) => each.areaId === areaId)).map(
    (reflection): AreaEntry => {
      const assessment = assessmentOfReflection(assessments, reflection);
      const chosen = focuses.get(assessment)?.focus;
      const focus =
        chosen && chosen.want.trim() === reflection.toChange.trim() ? chosen : undefined;
      if (focus) focuses.delete(assessment);
      return { id: reflection.id, day: dayOf(reflection), assessment, reflection, focus };
    },
  );
  return [...focuses.values(), ...written].sort((a, b) => compareText(a.day, b.day)).reverse();
}

/** The days of the assessments that have words pinned to them, the area's lowest first. */
export function pinnedDays(
  shown: readonly Assessment[],
  entries: readonly AreaEntry[],
  areaId: string,
): string[] {
  const pinned = new Set(entries.map(({ assessment }) => assessment?.id));
  return shown
    .filter(({ id }) => pinned.has(id))
    .reverse()
    .sort((a, b) => (a.scores[areaId] ?? 0) - (b.scores[areaId] ?? 0))
    .map(dayOf);
}
