import { type ReactElement, useRef } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column } from "@/components/kit/flow";
import { themedStyles, useWindowShape } from "@/components/kit/look";
import { PageFrame, usePageColumn } from "@/components/kit/page-frame";
import { Scroller } from "@/components/kit/scroller";
import { activeAreas } from "@/lib/journal/areas/lookups";
import { GAPS } from "@/lib/look/scales";
import { useAssessmentDraft } from "@/lib/state/assessment";
import { useJournal } from "@/lib/state/journal-store";

import { AnswersWheel, AreaQuestions, QuestionTurns } from "./area-questions";
import { AreaSliders } from "./area-sliders";
import { DraftAge, ModeBar, SaveAssessment } from "./assessment-controls";
import { RatingWheel } from "./rating-wheel";
import { ScoreReadout } from "./score-readout";

/** Both modes share one frame, so that the mode toggle keeps its place and its focus. */
export function AssessmentPage(): ReactElement {
  const styles = useStyles();
  const areas = useJournal(activeAreas);
  const bySliders = useAssessmentDraft((draft) => draft.mode === "slider");
  const askedId = useAssessmentDraft((draft) => draft.askedId);
  const heading = useRef<View>(null);
  const { largeText, gutter } = useWindowShape();
  const { pinned, split, width, wheelSize } = useRatingLayout();
  const column = usePageColumn(split);

  const top = (
    <Column gap="tight">
      <ModeBar />
      <DraftAge />
      {bySliders && <RatingWheel areas={areas} size={wheelSize} scrolls={!pinned} />}
      {bySliders && <ScoreReadout areas={areas} />}
      {!bySliders && split && <AnswersWheel areas={areas} size={wheelSize} named />}
    </Column>
  );
  return (
    <PageFrame
      title={largeText ? "Rate" : "New assessment"}
      action={<SaveAssessment />}
      wide={split}
    >
      <GestureHandlerRootView style={[styles.fill, split && [column, styles.split]]}>
        {pinned && (
          <View style={split ? { width } : [column, bySliders && styles.pinned]}>{top}</View>
        )}
        {/* As a second column it takes over the gutter, where a scroll bar has room. */}
        <View style={[styles.fill, split && { marginRight: -gutter }]}>
          <Scroller
            // Back to the top for each area and mode. Unpinned it holds the toggle, so a mode keeps it.
            key={`${askedId} ${pinned && bySliders}`}
            contentContainerStyle={[column, styles.content]}
          >
            {!pinned && top}
            {bySliders ? (
              <AreaSliders areas={areas} width={width} />
            ) : (
              <AreaQuestions areas={areas} heading={heading} withWheel={!split} />
            )}
          </Scroller>
          {!bySliders && (
            <View style={column}>
              <QuestionTurns areas={areas} heading={heading} />
            </View>
          )}
        </View>
      </GestureHandlerRootView>
    </PageFrame>
  );
}

interface RatingLayout {
  /** The toggle and the wheel stay in view while the rest scrolls. */
  pinned: boolean;
  /** They stand in a column of their own. */
  split: boolean;
  width: number;
  wheelSize: number;
}

/** Below this height there would be no room left to scroll the sliders in. */
const PINNED_FROM = 620;

function useRatingLayout(): RatingLayout {
  const { pageWidth, columnWidth, hasColumns, largeText, ...window } = useWindowShape();
  const { top, bottom } = useSafeAreaInsets();
  const height = window.height - top - bottom;
  const pinned = !largeText && height >= PINNED_FROM;
  const split = pinned && hasColumns;
  const width = split ? columnWidth : pageWidth;
  const room = split ? height - 220 : pinned ? height * 0.38 : Math.max(280, height * 0.5);
  return { pinned, split, width, wheelSize: Math.floor(Math.min(width, room)) };
}

const useStyles = themedStyles((look) => ({
  fill: { flex: 1, minWidth: 0 },
  split: { flexDirection: "row" },
  pinned: { paddingBottom: GAPS.row, borderBottomWidth: 1, borderColor: look.hairline },
  content: { gap: GAPS.loose, paddingVertical: GAPS.row },
}));
