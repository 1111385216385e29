import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Cursor } from "@/components/history/chart-marks";
import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { FirstFew } from "@/components/kit/first-few";
import { Column, Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { Scrubber } from "@/components/kit/scrubber";
import { useWindowShape } from "@/components/kit/window-shape";
import { haptic } from "@/lib/device/haptics";
import { type AreaEntry, pinnedDays } from "@/lib/journal/history/area-story";
import { type DatedAssessment, upToLatest } from "@/lib/journal/history/assessments";
import { areaLines } from "@/lib/journal/history/lines";
import { ratedSpan, withinRange } from "@/lib/journal/history/ranges";
import { nearestIndex } from "@/lib/journal/history/time-axis";
import { monthAxis } from "@/lib/journal/history/trend";
import type { LifeArea } from "@/lib/journal/schema";
import { scoreText } from "@/lib/language/figures";
import { assessmentDate, describeChart, rangeName } from "@/lib/language/history";
import { GAPS } from "@/lib/look/scales";
import { useAllows, useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { AreaScore } from "./area-score";
import { EntryWords } from "./story-entry";
import { TrendChart } from "./trend-chart";

const A_YEAR = 12;

interface TrendProps {
  area: LifeArea;
  entries: readonly AreaEntry[];
}

/** An area's scores over time, under its latest. There is no chart without Pro, or of one score. */
export function AreaTrend({
  withScore,
  ...props
}: TrendProps & { withScore?: boolean }): ReactElement | null {
  const { area } = props;
  const [months, setMonths] = useState(A_YEAR);
  const assessments = useJournal((journal) => journal.assessments);
  const today = useToday();
  const all = useAllows("history") ? ratedSpan(upToLatest({ assessments }, today), area.id) : [];
  if (all.length < 2) return withScore ? <AreaScore area={area} /> : null;

  const lastYear = withinRange(all, A_YEAR);
  const hasChoice = lastYear.length > 1 && lastYear.length < all.length;
  const range = hasChoice && (
    <PillChoice
      label={t({ message: "Range", context: "range of time" })}
      options={[A_YEAR, Infinity].map((value) => ({ value, label: rangeName(value) }))}
      value={months}
      onChange={setMonths}
    />
  );
  return (
    <Column>
      {withScore ? <AreaScore area={area}>{range}</AreaScore> : range}
      <ReadableTrend {...props} shown={hasChoice && months === A_YEAR ? lastYear : all} />
    </Column>
  );
}

/** A touch or a drag brings up the words at a point. */
function ReadableTrend(props: TrendProps & { shown: readonly DatedAssessment[] }): ReactElement {
  const { area, entries, shown } = props;
  const { columnWidth: width, hasRail } = useWindowShape();
  const [readId, setReadId] = useState<string>();
  const points = shown.map(({ day, scores }) => ({ day, score: scores[area.id] }));
  const height = hasRail ? 240 : 168;
  const { xs } = monthAxis({ points, width });
  const pinned = pinnedDays(shown, entries, area.id);
  const at = shown.findIndex(({ id }) => id === readId);
  const reading = shown[at];
  const scrub = (x: number): void => {
    const id = shown[nearestIndex(xs, x)]?.id;
    if (id !== readId) haptic("tick");
    setReadId(id);
  };
  return (
    <>
      <Scrubber onScrub={scrub}>
        {reading && (
          <View style={[styles.behind, { height }]}>
            <Cursor x={xs[at] ?? 0} />
          </View>
        )}
        <TrendChart
          {...{ points, width, height }}
          marked={reading ? [reading.day, ...pinned] : pinned}
          colour={area.color}
          label={describeChart(areaLines([area], shown))}
        />
      </Scrubber>
      {reading && <PinnedWords {...props} reading={reading} onClose={() => setReadId(undefined)} />}
    </>
  );
}

function PinnedWords(
  props: TrendProps & { reading: DatedAssessment; onClose: () => void },
): ReactElement {
  const { area, entries, reading, onClose } = props;
  const pinned = entries.filter(({ assessment }) => assessment?.id === reading.id);
  return (
    <Panel testID="pinned-words" style={{ borderColor: area.color }}>
      <Row>
        <AppText kind="small" fill>
          {`${assessmentDate(reading)} · ${scoreText(reading.scores[area.id])}`}
        </AppText>
        <IconAction
          label={t`Close`}
          icon="close"
          ink="quiet"
          onPress={onClose}
          style={styles.close}
        />
      </Row>
      {pinned.length === 0 && <AppText>{t`Nothing written about this area.`}</AppText>}
      <FirstFew key={reading.id} items={pinned}>
        {(entry) => <EntryWords key={entry.id} entry={entry} dated={entry.day !== reading.day} />}
      </FirstFew>
    </Panel>
  );
}

const styles = StyleSheet.create({
  behind: { position: "absolute" },
  close: { margin: -GAPS.loose, marginLeft: 0 },
});
