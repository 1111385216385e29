import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { SideBySide } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/window-shape";
import { LastWantedChange } from "@/components/reflection/last-wanted-change";
import { ReflectionFields } from "@/components/reflection/reflection-fields";
import { SaveReflection } from "@/components/reflection/save-reflection";
import { announce } from "@/lib/device/announce";
import { lowestArea } from "@/lib/journal/assessment/suggestions";
import { addReflection, reviseReflection } from "@/lib/journal/reflection/edits";
import { formOf } from "@/lib/journal/reflection/form";
import { areaName, isolated } from "@/lib/language/names";
import { apply } from "@/lib/state/apply";
import { useLatestWheel } from "@/lib/state/assessment-lookups";
import { holdsUnsaved, reflectionDraft } from "@/lib/state/check-in";
import { useJournal } from "@/lib/state/journal-store";
import { showMessage } from "@/lib/state/prompts";

import { AreaHeading } from "./area-heading";
import { AreaWheel } from "./area-wheel";
import { type Course, StepPage } from "./step-page";

/** One area, never a run of forms. Coming back to one that was saved shows it, to be changed. */
export function ReflectionStep({ course }: { course: Course }): ReactElement | null {
  const { place, move } = course;
  const { slices } = useLatestWheel();
  const { hasColumns } = useWindowShape();
  const { begunIds = [], savedIds } = place;
  const area = slices.find(({ id }) => id === place.areaId) ?? lowestArea(slices);
  const savedId = area && savedIds?.[area.id];
  const saved = useJournal(({ reflections }) =>
    savedId ? reflections.findLast(({ id }) => id === savedId) : undefined,
  );
  if (!area) return null;
  const areaId = area.id;
  const draftId = saved?.id ?? areaId;

  const open = (id: string): void => move({ areaId: id });
  const goOn = (id = draftId): void => {
    const reflected = { reflectedId: areaId, savedIds: { ...savedIds, [areaId]: id } };
    const savedArea = isolated(areaName(area));
    const unsaved = slices.find(
      (other) =>
        other !== area &&
        begunIds.includes(other.id) &&
        holdsUnsaved(reflectionDraft(place, other.id)),
    );
    if (!unsaved) {
      course.next(reflected);
      // On the next step a message would take the room that its fields need over the keyboard.
      return (course.total > 1 ? announce : showMessage)(t`Reflection saved: ${savedArea}`);
    }
    const begunArea = isolated(areaName(unsaved));
    move({ ...reflected, areaId: unsaved.id });
    showMessage(t`Reflection saved: ${savedArea}. You also began this one: ${begunArea}`);
  };

  return (
    <StepPage
      course={course}
      button={
        <SaveReflection
          draftId={draftId}
          save={(form) =>
            saved
              ? apply(reviseReflection, { id: saved.id, form })
              : apply(addReflection, { areaId, form })
          }
          onSaved={({ id }) => goOn(id)}
          onNext={course.total > 1 ? course.next : undefined}
        />
      }
    >
      <SideBySide
        first={
          <>
            <AreaHeading area={area} slices={slices} kind="headline" onChange={open} />
            {!saved && <LastWantedChange areaId={areaId} />}
            {hasColumns && <AreaWheel slices={slices} areaId={areaId} onChoose={open} />}
          </>
        }
        second={
          <ReflectionFields
            key={draftId}
            draftId={draftId}
            initial={saved && formOf(saved)}
            score={area.score}
            onChange={() => begunIds.includes(areaId) || move({ begunIds: [...begunIds, areaId] })}
          />
        }
      />
    </StepPage>
  );
}
