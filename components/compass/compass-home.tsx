import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { AppText } from "@/components/kit/app-text";
import { Column, Row, SideBySide } from "@/components/kit/flow";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { allowsHorizon } from "@/lib/journal/compass/goals";
import type { Goal } from "@/lib/journal/schema";
import { currentJournal, useJournal } from "@/lib/state/journal-store";
import { requirePro } from "@/lib/state/pro-gate";

import { AnchorSection } from "./anchor-list";
import { HorizonChoice } from "./horizon-choice";
import { HorizonGoals } from "./horizon-goals";
import { showHorizon, useShownHorizon } from "./shown-horizon";

export function CompassHome(): ReactElement {
  const horizon = useShownHorizon();
  const goals = (
    <>
      <Row spread wrap>
        <PageHeading title={t`Compass`} />
        <HorizonChoice value={horizon} onChange={chooseHorizon} />
      </Row>
      <HorizonGoals key={horizon} horizon={horizon} />
    </>
  );
  return (
    <Page wide>
      <SideBySide first={goals} second={<Anchors />} />
    </Page>
  );
}

function chooseHorizon(horizon: Goal["horizon"]): void {
  showHorizon(horizon);
  if (!allowsHorizon(currentJournal(), horizon)) void requirePro("goals");
}

function Anchors(): ReactElement {
  const isEmpty = useJournal(({ anchors }) => anchors.length === 0);
  return (
    <Column gap="inset">
      <Column gap="tight">
        <AppText kind="heading" level={2}>{t`Anchors`}</AppText>
        {isEmpty && <AppText>{t`With whom, where and doing what do you feel well?`}</AppText>}
      </Column>
      <AnchorSection kind="people" />
      <AfterFirstFrame>
        <AnchorSection kind="places" />
        <AnchorSection kind="activities" />
      </AfterFirstFrame>
    </Column>
  );
}
