import { latestAssessment } from "../assessment/lookups";
import { type Edit, patchRecord, refuse, withoutRecord } from "../edits/edit";
import type { Reflection } from "../schema";
import { hasBody, isBlank, type ReflectionForm, USUAL_INTENSITY } from "./form";

const REFLECTION_EMPTY = refuse("reflectionEmpty");

function storedFields(
  form: ReflectionForm,
): Pick<Reflection, keyof ReflectionForm | "checkInSkipped"> {
  return {
    goingWell: form.goingWell.trim(),
    toChange: form.toChange.trim(),
    bodySpots: form.bodySpots,
    feeling: form.feeling.trim(),
    intensity: form.intensity ?? USUAL_INTENSITY,
    checkInSkipped: hasBody(form) ? undefined : true,
  };
}

export const addReflection: Edit<{ areaId: string; form: ReflectionForm }> = (
  journal,
  { areaId, form },
  { now, newId },
) => {
  if (isBlank(form)) return REFLECTION_EMPTY;
  const reflection: Reflection = {
    id: newId(),
    areaId,
    assessmentId: latestAssessment(journal, now.localDate)?.id,
    ...storedFields(form),
    createdAt: now.at,
    localDate: now.localDate,
  };
  return { changes: { reflections: [...journal.reflections, reflection] }, id: reflection.id };
};

export const reviseReflection: Edit<{ id: string; form: ReflectionForm }> = (
  { reflections },
  { id, form },
) =>
  isBlank(form)
    ? REFLECTION_EMPTY
    : { changes: { reflections: patchRecord(reflections, id, storedFields(form)) } };

export const deleteReflection: Edit<string> = ({ reflections }, id) => ({
  changes: { reflections: withoutRecord(reflections, id) },
});

/** "What a 10 looks like for me". It is free, unlike the other changes to an area. */
export const writeVision: Edit<{ areaId: string; vision: string }> = (
  { lifeAreas },
  { areaId, vision },
) => ({ changes: { lifeAreas: patchRecord(lifeAreas, areaId, { vision }) } });
