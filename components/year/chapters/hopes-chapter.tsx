import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ScoreTrack } from "@/components/assessment/score-track";
import { TouchWheel } from "@/components/assessment/touch-wheel";
import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/window-shape";
import { activeAreas } from "@/lib/journal/areas/lookups";
import { type Slice, slicesOf } from "@/lib/journal/wheel/slices";
import type { YearStory } from "@/lib/journal/year/story";
import { lastScores } from "@/lib/journal/year/wheels";
import { figureOrDash, scoreText } from "@/lib/language/figures";
import { areaName } from "@/lib/language/names";
import { chapterTitle } from "@/lib/language/year-story";
import { GAPS } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";

import { ChapterHeading } from "./chapter-heading";
import { ClosingHint } from "../closing-prompts";
import { useClosing } from "../use-closing";

/** A wheel for the year after. Only the areas that are touched take a hope. */
export function HopesChapter({ story: { year, figures } }: { story: YearStory }): ReactElement {
  const { answers, change } = useClosing(year);
  const [sliding, setSliding] = useState(false);
  const { pageWidth } = useWindowShape();
  const slices = slicesOf(useJournal(activeAreas), answers.hoped, lastScores(figures));
  const hopeFor = (id: string, score: number): void =>
    change(({ hoped }) => ({ hoped: { ...hoped, [id]: score } }));
  return (
    <GestureHandlerRootView style={styles.parts}>
      <ChapterHeading title={chapterTitle("hopes", year)} />
      <AppText>{t`Touch any area where you hope it will be. It is a wish, not a promise.`}</AppText>
      <TouchWheel slices={slices} size={Math.min(pageWidth, 420)} scrolls onRate={hopeFor} />
      {figures.areas.length > 0 && (
        <AppText kind="hint" align="center">{t`Dashed: your last scores of ${year}`}</AppText>
      )}
      <Row wrap>
        <ActionButton
          tone="outline"
          icon="sliders"
          label={t`Sliders`}
          aria-expanded={sliding}
          fill
          onPress={() => setSliding(!sliding)}
        />
        <ActionButton
          tone="outline"
          label={t`Start again`}
          disabled={!answers.hoped}
          fill
          onPress={() => change(() => ({ hoped: undefined }))}
        />
      </Row>
      {sliding &&
        slices.map((slice) => (
          <HopeSlider key={slice.id} slice={slice} onChange={(score) => hopeFor(slice.id, score)} />
        ))}
      <ClosingHint year={year} />
    </GestureHandlerRootView>
  );
}

function HopeSlider(props: { slice: Slice; onChange: (score: number) => void }): ReactElement {
  const { slice, onChange } = props;
  return (
    <Column gap="none">
      <Row spread aria-hidden>
        <AppText kind="strong" fill>
          {areaName(slice)}
        </AppText>
        <AppText kind="figure">{figureOrDash(slice.score)}</AppText>
      </Row>
      <ScoreTrack
        label={areaName(slice)}
        inHand={false}
        score={slice.score}
        spoken={scoreText(slice.score)}
        previous={slice.earlier}
        colour={slice.color}
        width={useWindowShape().pageWidth}
        onChange={onChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ parts: { gap: GAPS.row } });
