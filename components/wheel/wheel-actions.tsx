import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { isUnderWay } from "@/lib/journal/assessment/draft";
import { useAssessmentDraft, useDraftBegun } from "@/lib/state/assessment";
import { useAllows } from "@/lib/state/journal-store";

export function WheelActions({ rated }: { rated: boolean }): ReactElement {
  const underWay = useAssessmentDraft(isUnderWay);
  const begun = useDraftBegun();
  const historyLock = useAllows("history") ? undefined : "lock";
  const compareLock = useAllows("compare") ? undefined : "lock";
  return (
    <Column>
      <ActionButton
        label={rated ? "New assessment" : "Rate my areas"}
        onPress={() => router.navigate("/wheel/assess")}
      />
      {underWay && (
        <AppText kind="hint" align="center">
          {`You ${begun ? `began one on ${begun}` : "have one under way"}. It opens where you left it.`}
        </AppText>
      )}
      {rated && (
        <Row wrap>
          <ActionButton
            label="History"
            tone="tinted"
            icon={historyLock}
            fill
            onPress={() => router.navigate("/wheel/history")}
          />
          <ActionButton
            label="Compare"
            tone="tinted"
            icon={compareLock}
            fill
            onPress={() => router.navigate("/wheel/compare")}
          />
        </Row>
      )}
    </Column>
  );
}
