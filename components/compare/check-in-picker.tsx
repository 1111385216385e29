import { type ReactElement, useRef } from "react";
import { FlatList, ScrollView } from "react-native";

import { CheckInLine } from "@/components/history/check-in-line";
import { Icon } from "@/components/kit/icon";
import { themedStyles, useWindowShape } from "@/components/kit/look";
import { Pill } from "@/components/kit/pills";
import { Sheet } from "@/components/kit/sheet";
import { Tap } from "@/components/kit/tap";
import { yearOf } from "@/lib/journal/dates";
import type { CheckIn } from "@/lib/journal/history/check-ins";
import { CORNERS, GAPS } from "@/lib/look/scales";

const MOST_IN_VIEW = 7;
/** About what the title, the years and the margins take. */
const FRAME_HEIGHT = 200;

interface PickerProps {
  title: string;
  checkIns: readonly CheckIn[];
  chosen: CheckIn;
  /** The other side of the comparison, which cannot be picked. */
  taken: CheckIn;
  onPick: (checkIn: CheckIn) => void;
  onClose: () => void;
}

/** Rows have one height, so the list opens at the chosen one or jumps to a year without measuring. */
export function CheckInPicker(props: PickerProps): ReactElement {
  const { title, checkIns, chosen, taken, onPick, onClose } = props;
  const styles = useStyles();
  const list = useRef<FlatList<CheckIn>>(null);
  const { textScale, height: room } = useWindowShape();
  const height = Math.round(20 + 40 * Math.max(1, Math.min(textScale, 2)));
  const inView = Math.max(1, Math.min(MOST_IN_VIEW, Math.floor((room - FRAME_HEIGHT) / height)));
  const newestFirst = checkIns.toReversed();
  const chosenAt = newestFirst.indexOf(chosen);
  const years = [...new Set(newestFirst.map(({ day }) => yearOf(day)))];
  const jumpTo = (year: number): void => {
    const index = newestFirst.findIndex(({ day }) => yearOf(day) === year);
    list.current?.scrollToIndex({ index, animated: false });
  };
  return (
    <Sheet title={title} onClose={onClose} holdsList>
      {years.length > 1 && checkIns.length > inView && (
        <ScrollView horizontal style={styles.yearBar} contentContainerStyle={styles.years}>
          {years.map((year) => (
            <Pill
              key={year}
              role="button"
              label={String(year)}
              aria-label={`Go to ${year}`}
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
        windowSize={5}
        style={[styles.list, { maxHeight: (inView + 0.5) * height }]}
        renderItem={({ item }) => (
          <Tap
            role="radio"
            aria-checked={item === chosen}
            disabled={item === taken}
            onPress={() => onPick(item)}
            style={[styles.row, item === chosen && styles.chosen, { height }]}
          >
            <CheckInLine
              checkIn={item}
              hint={item === taken ? "Already being compared" : undefined}
              oneLine
            />
            {item === chosen && <Icon name="check" ink="accent" size={18} />}
          </Tap>
        )}
      />
    </Sheet>
  );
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
