import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { ActionButton } from "@/components/kit/buttons";
import { Column, SideBySide } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { isHardMonth } from "@/lib/journal/check-in/lookups";
import type { Assessment } from "@/lib/journal/schema";
import type { Slice } from "@/lib/journal/wheel/slices";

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
  const { columnWidth, hasColumns, height } = useWindowShape();
  const fits = useLineFits(assessment.id);
  return (
    <StepPage
      course={course}
      wide
      button={
        <ActionButton label={t`Next`} disabled={!fits} doubleTap="once" onPress={course.next} />
      }
    >
      <SideBySide
        first={
          <LifeWheel
            slices={slices.map((slice) => ({ ...slice, earlier: undefined }))}
            size={Math.min(
              columnWidth,
              Math.max(260, Math.round(height * (hasColumns ? 0.7 : 0.38))),
            )}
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
