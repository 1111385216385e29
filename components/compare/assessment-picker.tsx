import { t } from "@lingui/core/macro";
import { type ReactElement, useRef } from "react";
import { FlatList, ScrollView } from "react-native";

import { AssessmentLine } from "@/components/history/assessment-line";
import { Icon } from "@/components/kit/icon";
import { themedStyles } from "@/components/kit/look";
import { Pill } from "@/components/kit/pills";
import { Sheet } from "@/components/kit/sheet";
import { Tap } from "@/components/kit/tap";
import { useWindowShape } from "@/components/kit/window-shape";
import { otherSide, type Pair } from "@/lib/journal/compare/pairs";
import { yearOf } from "@/lib/journal/dates";
import type { DatedAssessment } from "@/lib/journal/history/assessments";
import { CORNERS, GAPS } from "@/lib/look/scales";

const MOST_IN_VIEW = 7;
/** About what the title, the years and the margins take. */
const FRAME_HEIGHT = 200;

interface PickerProps {
  assessments: readonly DatedAssessment[];
  pair: Pair;
  side: keyof Pair;
  onPick: (assessment: DatedAssessment) => void;
  onClose: () => void;
}

/** Rows have one height, so the list opens at the chosen one or jumps to a year without measuring. */
export function AssessmentPicker(props: PickerProps): ReactElement {
  const { assessments, pair, side, onPick, onClose } = props;
  const title = side === "earlier" ? t`Earlier assessment` : t`Later assessment`;
  const chosen = pair[side];
  const styles = useStyles();
  const list = useRef<FlatList<DatedAssessment>>(null);
  const { textScale, height: room } = useWindowShape();
  const height = Math.round(20 + 40 * Math.max(1, Math.min(textScale, 2)));
  const inView = Math.max(1, Math.min(MOST_IN_VIEW, Math.floor((room - FRAME_HEIGHT) / height)));
  const newestFirst = assessments.toReversed();
  const chosenAt = newestFirst.indexOf(chosen);
  const years = [...new Set(newestFirst.map(({ day }) => yearOf(day)))];
  const jumpTo = (year: number): void => {
    const index = newestFirst.findIndex(({ day }) => yearOf(day) === year);
    // A browser's list takes an offset of 0 for one that has not yet opened, and draws no rows there.
    list.current?.scrollToOffset({ offset: Math.max(1, index * height), animated: false });
  };
  return (
    <Sheet title={title} onClose={onClose} holdsList>
      {years.length > 1 && assessments.length > inView && (
        <ScrollView horizontal style={styles.yearBar} contentContainerStyle={styles.years}>
          {years.map((year) => (
            <Pill
              key={year}
              role="button"
              label={String(year)}
              aria-label={t`Go to ${year}`}
              onPress={() => jumpTo(year)}
            />
          ))}
        </ScrollView>
      )}
      <FlatList
        ref={list}
        role="radiogroup"
        aria-label={title}
        data={newestFirst}
        getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
        initialScrollIndex={chosenAt < inView ? 0 : chosenAt - Math.floor(inView / 3)}
        initialNumToRender={inView + 1}
        windowSize={3}
        style={[styles.list, { maxHeight: (inView + 0.5) * height }]}
        renderItem={({ item }) => (
          <Tap
            role="radio"
            aria-checked={item === chosen}
            disabled={whyBarred(item, props) !== undefined}
            onPress={() => onPick(item)}
            style={[styles.row, item === chosen && styles.chosen, { height }]}
          >
            <AssessmentLine assessment={item} hint={whyBarred(item, props)} oneLine />
            {item === chosen && <Icon name="check" ink="accent" size={18} />}
          </Tap>
        )}
      />
    </Sheet>
  );
}

function whyBarred(
  item: DatedAssessment,
  { assessments, pair, side }: PickerProps,
): string | undefined {
  if (item === pair[otherSide(side)]) return t`Already being compared`;
  if (side === "earlier")
    return item === assessments.at(-1) ? t`Nothing comes after it` : undefined;
  return item === assessments[0] ? t`Nothing comes before it` : undefined;
}

const useStyles = themedStyles((look) => ({
  yearBar: { flexGrow: 0, flexShrink: 0 },
  years: { gap: GAPS.row, paddingHorizontal: GAPS.inset, paddingBottom: GAPS.row },
  list: { marginHorizontal: GAPS.row, marginBottom: GAPS.row },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.loose,
    paddingHorizontal: GAPS.loose,
    borderRadius: CORNERS.card,
  },
  chosen: { backgroundColor: look.tint },
}));
