import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AssessmentScreen } from "@/components/assessment/assessment-screen";
import { FullScreen } from "@/components/kit/full-screen";

export default function AssessRoute(): ReactElement {
  const { date, edit } = useLocalSearchParams<{ date?: string; edit?: string }>();
  return (
    <FullScreen>
      <AssessmentScreen occasion={edit ? { edit } : { date: date || undefined }} />
    </FullScreen>
  );
}
