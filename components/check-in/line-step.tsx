import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { ActionButton } from "@/components/kit/buttons";
import { Column, SideBySide } from "@/components/kit/flow";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { activeAreas } from "@/lib/journal/areas/lookups";
import { isHardMonth } from "@/lib/journal/check-in/lookups";
import { dayOf } from "@/lib/journal/dates";
import type { Assessment } from "@/lib/journal/schema";
import { slicesOf } from "@/lib/journal/wheel/slices";
import { useJournal } from "@/lib/state/journal-store";

import { useWheelSize } from "./area-wheel";
import { GentlePanel } from "./gentle-panel";
import { LastTime } from "./last-time";
import { LineField, useLineFits } from "./line-field";
import { type Course, StepPage } from "./step-page";

interface LineStepProps {
  course: Course;
  assessment: Assessment;
}

export function LineStep({ course, assessment }: LineStepProps): ReactElement {
  const fits = useLineFits(assessment.id);
  return (
    <StepPage
      course={course}
      button={
        <ActionButton label={t`Next`} disabled={!fits} doubleTap="once" onPress={course.next} />
      }
    >
      <SideBySide
        first={<FinishedWheel course={course} scores={assessment.scores} />}
        second={
          <Column gap="inset">
            <LineField id={assessment.id} />
            <AfterFirstFrame>
              {isHardMonth(assessment) && <GentlePanel />}
              <LastTime id={assessment.id} day={dayOf(assessment)} focusOf={course.place.lastId} />
            </AfterFirstFrame>
          </Column>
        }
      />
    </StepPage>
  );
}

/** Takes only the scores, so that saving the line does not draw it again. */
function FinishedWheel({
  course,
  scores,
}: { course: Course } & Pick<Assessment, "scores">): ReactElement {
  const areas = useJournal(activeAreas);
  const size = useWheelSize(course.place.lastId ? 0.33 : 0.42);
  return (
    <LifeWheel
      slices={slicesOf(areas, scores)}
      size={size}
      figures
      onPressArea={(areaId) => course.move({ step: "reflection", areaId })}
    />
  );
}
