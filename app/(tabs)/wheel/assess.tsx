import type { ReactElement } from "react";

import { ModeBar, SaveAssessment } from "@/components/assessment/assessment-controls";
import { QuestionsMode } from "@/components/assessment/questions-mode";
import { SlidersMode } from "@/components/assessment/sliders-mode";
import { PageFrame } from "@/components/kit/page-frame";
import { useAssessmentDraft } from "@/lib/state/assessment";

export default function AssessRoute(): ReactElement {
  const bySliders = useAssessmentDraft((draft) => draft.mode === "slider");
  return (
    <PageFrame title="New assessment" action={<SaveAssessment />} wide={bySliders}>
      {bySliders ? <SlidersMode modeBar={<ModeBar />} /> : <QuestionsMode modeBar={<ModeBar />} />}
    </PageFrame>
  );
}
