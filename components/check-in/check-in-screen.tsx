import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { goBack } from "@/components/kit/page-frame";
import { type CheckInStep, checkInSteps } from "@/lib/journal/check-in/steps";
import { useLatestAssessment } from "@/lib/state/assessment-lookups";
import {
  type CheckInPlace,
  endCheckIn,
  keepPlace,
  useUnfinishedCheckIn,
} from "@/lib/state/check-in";
import { useJournal } from "@/lib/state/journal-store";
import { endConfetti } from "@/lib/state/prompts";

import { FocusStep } from "./focus-step";
import { LineStep } from "./line-step";
import { LivedValues } from "./lived-values";
import { ReflectionStep } from "./reflection-step";
import { type Course, StepPage } from "./step-page";

/** The steps after Save. With no check-in under way, it is an area's reflection alone. */
export function CheckInScreen(): ReactElement {
  // A reminder can open the next assessment over a check-in that was left on screen.
  return <CheckIn key={useLatestAssessment()?.id} />;
}

function CheckIn(): ReactElement {
  const course = useCourse();
  const latest = useLatestAssessment();
  const { step } = course.place;
  if (!latest || step === "reflection") return <ReflectionStep course={course} />;
  if (step === "line") return <LineStep course={course} assessment={latest} />;
  if (step === "focus") return <FocusStep course={course} assessment={latest} />;
  return (
    <StepPage course={course}>
      <LivedValues assessment={latest} kind="headline" />
    </StepPage>
  );
}

const ALONE: readonly CheckInStep[] = ["reflection"];

function useCourse(): Course {
  const unfinished = useUnfinishedCheckIn();
  // A copy, so that the last step stays as it was while the screen slides away.
  const [place, setPlace] = useState<CheckInPlace>(unfinished ?? { step: "reflection" });
  const steps = useJournal((journal) => (place.assessmentId ? checkInSteps(journal) : ALONE));
  // The values may all have been let go since the check-in was broken off there.
  const step = steps.includes(place.step) ? place.step : "focus";
  const at = steps.indexOf(step);

  const move = (to: Partial<CheckInPlace>): void => {
    const moved = { ...place, ...to, ended: undefined };
    setPlace(moved);
    // It is for the finished wheel, and must not fall on the lowest score.
    endConfetti();
    if (moved.assessmentId) keepPlace(moved);
  };
  const leave = (): void => {
    void endCheckIn(place);
    router.dismissTo("/wheel");
  };
  const turn = (to: CheckInStep | undefined, atEnd: () => void, noting = {}): void => {
    Keyboard.dismiss();
    if (to) move({ ...noting, step: to });
    else atEnd();
  };
  return {
    place: { ...place, step },
    number: at + 1,
    total: steps.length,
    move,
    next: (noting) => turn(steps[at + 1], leave, noting),
    back: () => turn(steps[at - 1], goBack),
    leave,
  };
}
