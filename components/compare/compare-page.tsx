import type { ReactElement } from "react";

import { TooFewPage } from "@/components/history/too-few-page";
import { useAreas } from "@/components/history/use-areas";
import { AppText } from "@/components/kit/app-text";
import { Column, Row, SideBySide } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { ChangePill } from "@/components/kit/marks";
import { Page } from "@/components/kit/page";
import { useSpokenChanges } from "@/components/kit/use-spoken-changes";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { type Comparison, comparisonOf } from "@/lib/journal/compare/comparison";
import { type Pair, pairFor, type PairRequest, requestNotice } from "@/lib/journal/compare/pairs";
import { checkInsOf } from "@/lib/journal/history/check-ins";
import { slicesOf } from "@/lib/journal/wheel/slices";
import { caveats, overallLabel, summarySentence } from "@/lib/language/compare";
import { averageText } from "@/lib/language/figures";
import { useJournal } from "@/lib/state/journal-store";

import { ChangeList } from "./change-list";
import { PairChoice } from "./pair-choice";

interface ComparePageProps {
  request: PairRequest;
  onRequest: (request: PairRequest) => void;
}

export function ComparePage({ request, onRequest }: ComparePageProps): ReactElement {
  const checkIns = useJournal(checkInsOf);
  const areas = useAreas();
  const { columnWidth, hasRail } = useWindowShape();
  const pair = pairFor(checkIns, request);
  if (!pair) {
    return (
      <TooFewPage
        title="Compare"
        message="Once you have two assessments, from different days, you will see what changed beside what you wrote at the time."
      />
    );
  }

  const comparison = comparisonOf(areas, pair.earlier, pair.later);
  const rated = comparison.rows.map(({ area }) => area);
  const notice = requestNotice(pair, request);
  return (
    <Page title="Compare" wide>
      <SideBySide
        first={
          <Column>
            <PairChoice checkIns={checkIns} pair={pair} onRequest={onRequest} />
            {notice && <AppText role="alert">{notice}</AppText>}
            <LifeWheel
              slices={slicesOf(rated, pair.later.scores, pair.earlier.scores)}
              size={Math.min(columnWidth, hasRail ? 460 : 320)}
            />
            <Outcome pair={pair} {...comparison} />
          </Column>
        }
        second={<ChangeList pair={pair} rows={comparison.rows} />}
      />
    </Page>
  );
}

function Outcome({ pair, rows, overall }: Comparison & { pair: Pair }): ReactElement {
  const notes = caveats(pair, rows).join(" ");
  const summary = summarySentence(pair, rows);
  useSpokenChanges(summary);
  return (
    <Column gap="tight">
      {overall && (
        <Row wrap accessible role="group" aria-label={overallLabel(overall)}>
          <AppText kind="caps">Overall</AppText>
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
