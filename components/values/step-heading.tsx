import { t } from "@lingui/core/macro";
import { type ReactElement, useEffect } from "react";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { Progress } from "@/components/kit/progress";
import { announce } from "@/lib/device/announce";

interface StepHeadingProps {
  step: 1 | 2 | 3;
  question: string;
  count: string;
  /** From 0 to 1. */
  done?: number;
  /** What a screen reader says whenever it changes, since its focus stays on the buttons. */
  spoken?: string;
}

export function StepHeading(props: StepHeadingProps): ReactElement {
  const { step, question, count, done, spoken = question } = props;
  useEffect(() => announce(spoken), [spoken]);
  return (
    <Column>
      <Row spread wrap>
        <AppText kind="caps">{t`Step ${step} of 3`}</AppText>
        <AppText kind="hint" ink="soft">
          {count}
        </AppText>
      </Row>
      {done !== undefined && <Progress label={count} done={done} />}
      <AppText kind="heading" level={2}>
        {question}
      </AppText>
    </Column>
  );
}
