import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Row } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { Tap } from "@/components/kit/tap";
import { announce } from "@/lib/device/announce";
import { haptic } from "@/lib/device/haptics";
import type { LifeArea, Value } from "@/lib/journal/schema";
import { cycleMark, type Mark, markAt } from "@/lib/journal/values/matrix";
import { capitalised } from "@/lib/journal/wording";
import { tinted } from "@/lib/look/colour";
import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { currentJournal, useJournal } from "@/lib/state/journal-store";

const MARKS = [
  { mark: 1, name: "supports", symbol: "+", ink: "gain" },
  { mark: 0, name: "neutral", symbol: "=", ink: "soft" },
  { mark: -1, name: "conflict", symbol: "−", ink: "onAccent" },
] as const;

function shownAs(mark: Mark): (typeof MARKS)[number] | undefined {
  return MARKS.find((each) => each.mark === mark);
}

function nameOf(mark: Mark): string {
  return shownAs(mark)?.name ?? "not marked";
}

interface MarkCellProps {
  value: Value;
  area: LifeArea;
  width: number;
}

export function MarkCell({ value, area, width }: MarkCellProps): ReactElement {
  const styles = useStyles();
  const place = { valueId: value.id, areaId: area.id };
  const mark = useJournal(({ matrixCells }) => markAt(matrixCells, place));
  const cycle = async (): Promise<void> => {
    haptic("tick");
    const { saved } = await apply(cycleMark, place);
    if (saved) announce(nameOf(markAt(currentJournal().matrixCells, place)));
  };
  return (
    <Tap
      aria-label={`${value.word} in ${area.name}: ${nameOf(mark)}`}
      onPress={cycle}
      style={[styles.cell, { width }]}
    >
      <Tile mark={mark} />
    </Tap>
  );
}

/** What the symbols mean, in the order in which taps reach them. */
export function MarkKey(): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="loose" wrap>
      {MARKS.map(({ mark, name }) => (
        <Row key={name} gap="tight">
          <View aria-hidden style={styles.sample}>
            <Tile mark={mark} />
          </View>
          <AppText kind="hint">{capitalised(name)}</AppText>
        </Row>
      ))}
    </Row>
  );
}

function Tile({ mark }: { mark: Mark }): ReactElement {
  const styles = useStyles();
  const shown = shownAs(mark);
  return (
    <View style={[styles.tile, styles[shown?.name ?? "unmarked"]]}>
      {shown && (
        <AppText kind="heading" ink={shown.ink} maxFontSizeMultiplier={1.4}>
          {shown.symbol}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((look) => ({
  cell: { minHeight: TOUCH_SIZE + GAPS.tight, padding: 2 },
  sample: { minWidth: 28 },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNERS.small,
    borderWidth: 1,
  },
  unmarked: { borderStyle: "dashed", borderColor: tinted(look.ground, look.quiet, 0.6) },
  supports: { borderColor: look.gain, backgroundColor: tinted(look.card, look.gain, 0.12) },
  neutral: { borderColor: look.quiet, backgroundColor: look.well },
  conflict: { borderColor: look.dip, backgroundColor: look.dip },
}));
