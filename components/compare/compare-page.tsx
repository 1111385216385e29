import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import type { CheckInTab } from "@/components/check-in/check-in-tab";
import { TooFewPage } from "@/components/history/too-few-page";
import { AppText } from "@/components/kit/app-text";
import { Column, Row, SideBySide } from "@/components/kit/flow";
import { ChangePill } from "@/components/kit/marks";
import { Page } from "@/components/kit/page";
import { useSpokenChanges } from "@/components/kit/use-spoken-changes";
import { useWindowShape } from "@/components/kit/window-shape";
import { HideWordsSwitch } from "@/components/share/hide-words-switch";
import { ShareComparisonButton } from "@/components/share/share-comparison";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { type Comparison, comparisonOf, methodsDiffer } from "@/lib/journal/compare/comparison";
import { type Pair, pairFor, type PairRequest, requestFault } from "@/lib/journal/compare/pairs";
import { upToLatest } from "@/lib/journal/history/assessments";
import { slicesOf } from "@/lib/journal/wheel/slices";
import { caveats, overallLabel, requestNotice, summarySentence } from "@/lib/language/compare";
import { averageText } from "@/lib/language/figures";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";
import { useAreas } from "@/lib/state/use-areas";

import { ChangeList } from "./change-list";
import { PairChoice } from "./pair-choice";

interface ComparePageProps {
  tab: CheckInTab;
  request: PairRequest;
  onRequest: (request: PairRequest) => void;
}

export function ComparePage({ tab, request, onRequest }: ComparePageProps): ReactElement {
  const stored = useJournal((journal) => journal.assessments);
  const assessments = upToLatest({ assessments: stored }, useToday());
  const areas = useAreas();
  const { columnWidth, hasRail } = useWindowShape();
  const pair = pairFor(assessments, request);
  if (!pair) {
    return (
      <TooFewPage
        tab={tab}
        only={assessments[0]}
        title={t`Compare`}
        message={t`Once you have two assessments, from different days, you will see what changed beside what you wrote at the time.`}
      />
    );
  }

  const comparison = comparisonOf(areas, pair.earlier, pair.later);
  const rated = comparison.rows.map(({ area }) => area);
  const fault = requestFault(pair, request);
  return (
    <Page
      title={t`Compare`}
      wide
      action={
        <Row gap="tight">
          <HideWordsSwitch />
          <ShareComparisonButton pair={pair} comparison={comparison} />
        </Row>
      }
    >
      <SideBySide
        first={
          <Column>
            <PairChoice assessments={assessments} pair={pair} onRequest={onRequest} />
            {fault && <AppText role="alert">{requestNotice(fault)}</AppText>}
            <LifeWheel
              slices={slicesOf(rated, pair.later.scores, pair.earlier.scores)}
              size={Math.min(columnWidth, hasRail ? 460 : 320)}
            />
            <OverallChange pair={pair} {...comparison} />
          </Column>
        }
        second={<ChangeList pair={pair} rows={comparison.rows} />}
      />
    </Page>
  );
}

function OverallChange({ pair, rows, overall }: Comparison & { pair: Pair }): ReactElement {
  const answers = useJournal((journal) => journal.questionAnswers);
  const notes = caveats(pair, rows, methodsDiffer(answers, pair, rows)).join(" ");
  const summary = summarySentence(pair, rows);
  useSpokenChanges(summary);
  return (
    <Column gap="tight">
      {overall && (
        <Row wrap accessible role="group" aria-label={overallLabel(overall)}>
          <AppText kind="caps">{t`Overall`}</AppText>
          <AppText kind="figure">
            {`${averageText(overall.before)} → ${averageText(overall.after)}`}
          </AppText>
          <ChangePill change={overall.change} show={averageText} />
        </Row>
      )}
      <AppText kind="subheading" level={2} aria-live="polite">
        {summary}
      </AppText>
      {notes ? <AppText kind="hint">{notes}</AppText> : null}
    </Column>
  );
}
