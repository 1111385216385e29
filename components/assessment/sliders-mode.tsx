import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { usePageColumn } from "@/components/kit/page-frame";
import { Scroller } from "@/components/kit/scroller";
import { scoreBand } from "@/lib/content/statements";
import { hasText } from "@/lib/journal/fields";
import { activeAreas } from "@/lib/journal/lookups";
import type { LifeArea } from "@/lib/journal/schema";
import { GAPS } from "@/lib/look/scales";
import { useAssessmentDraft } from "@/lib/state/assessment";
import { useJournal } from "@/lib/state/journal-store";

import { areaGuide, AreaSlider } from "./area-slider";
import { RatingWheel } from "./rating-wheel";

/** Below this height there would be no room left to scroll the sliders in. */
const PINNED_FROM = 620;

export function SlidersMode({ modeBar }: { modeBar: ReactNode }): ReactElement {
  const areas = useJournal(activeAreas);
  const column = usePageColumn(true);
  const { height, columnWidth, hasColumns, largeText, gutter } = useWindowShape();
  const pinned = !largeText && height >= PINNED_FROM;
  const room =
    hasColumns && pinned ? height - 220 : pinned ? height * 0.38 : Math.max(260, height * 0.5);

  const wheel = (
    <Column gap="tight">
      {modeBar}
      <RatingWheel areas={areas} size={Math.floor(Math.min(columnWidth, room))} />
      <Readout areas={areas} lines={pinned ? 1 : undefined} />
    </Column>
  );
  const sliders = (
    <Column gap="loose" style={styles.sliders}>
      <Row spread align="top">
        <AppText kind="hint">{`0 · ${scoreBand(0)}`}</AppText>
        <AppText kind="hint" align="right">{`10 · ${scoreBand(10)}`}</AppText>
      </Row>
      {areas.map((area) => (
        <AreaSlider key={area.id} area={area} width={columnWidth} />
      ))}
    </Column>
  );

  return (
    <GestureHandlerRootView style={styles.fill}>
      {hasColumns && pinned ? (
        <Row align="stretch" style={[column, styles.fill, { gap: gutter }]}>
          <View style={styles.fill}>{wheel}</View>
          <Scroller>{sliders}</Scroller>
        </Row>
      ) : (
        <>
          {pinned && <View style={[column, styles.pinned]}>{wheel}</View>}
          <Scroller contentContainerStyle={[column, { maxWidth: columnWidth + 2 * gutter }]}>
            {!pinned && wheel}
            {sliders}
          </Scroller>
        </>
      )}
    </GestureHandlerRootView>
  );
}

/** Names the score under the finger. While pinned it keeps its height, so nothing shifts. */
function Readout({ areas, lines }: { areas: readonly LifeArea[]; lines?: number }): ReactElement {
  const touchedId = useAssessmentDraft((draft) => draft.touchedId);
  const score = useAssessmentDraft((draft) => draft.sliders[draft.touchedId ?? ""]);
  const area = areas.find(({ id }) => id === touchedId);
  const [first, second] =
    area && score !== undefined
      ? [
          `${area.name} · ${score} · ${scoreBand(score)}`,
          hasText(area.vision) ? areaGuide(area) : "How satisfied are you with it now?",
        ]
      : ["How satisfied are you with each area?", "Touch the wheel, or use the sliders."];
  return (
    <Column gap="none">
      <AppText kind="small" align="center" numberOfLines={lines} ellipsizeMode="head">
        {first}
      </AppText>
      <AppText align="center" numberOfLines={lines ?? 3}>
        {second}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pinned: { paddingBottom: GAPS.tight },
  sliders: { paddingTop: GAPS.row, paddingBottom: GAPS.section },
});
