import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { ActionButton } from "@/components/kit/buttons";
import { Column, SideBySide } from "@/components/kit/flow";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { isHardMonth } from "@/lib/journal/check-in/lookups";
import type { Assessment } from "@/lib/journal/schema";
import type { Slice } from "@/lib/journal/wheel/slices";

import { useWheelSize } from "./area-wheel";
import { GentlePanel } from "./gentle-panel";
import { LastTime } from "./last-time";
import { LineField, useLineFits } from "./line-field";
import { type Course, StepPage } from "./step-page";

interface LineStepProps {
  course: Course;
  assessment: Assessment;
  slices: readonly Slice[];
}

export function LineStep({ course, assessment, slices }: LineStepProps): ReactElement {
  const size = useWheelSize(course.place.lastId ? 0.33 : 0.42);
  const fits = useLineFits(assessment.id);
  return (
    <StepPage
      course={course}
      button={
        <ActionButton label={t`Next`} disabled={!fits} doubleTap="once" onPress={course.next} />
      }
    >
      <SideBySide
        first={
          <LifeWheel
            slices={slices.map((slice) => ({ ...slice, earlier: undefined }))}
            size={size}
            figures
            onPressArea={(areaId) => course.move({ step: "reflection", areaId })}
          />
        }
        second={
          <Column gap="inset">
            <LineField id={assessment.id} />
            {isHardMonth(assessment) && <GentlePanel />}
            <AfterFirstFrame>
              <LastTime assessment={assessment} focusOf={course.place.lastId} />
            </AfterFirstFrame>
          </Column>
        }
      />
    </StepPage>
  );
}
