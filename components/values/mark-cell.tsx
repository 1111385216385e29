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
import type { Ink } from "@/lib/look/look";
import { CORNERS, TOUCH_SIZE } from "@/lib/look/scales";
import { TYPE } from "@/lib/look/type";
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
  const shown = shownAs(mark);
  const cycle = async (): Promise<void> => {
    haptic("tick");
    const { saved } = await apply(cycleMark, place);
    if (saved) announce(nameOf(markAt(currentJournal().matrixCells, place)));
  };
  return (
    <Tap
      aria-label={`${value.word} in ${area.name}: ${nameOf(mark)}`}
      onPress={cycle}
      style={[styles.tile, styles[shown?.name ?? "unmarked"], styles.cell, { width }]}
    >
      {shown && <Sign {...shown} />}
    </Tap>
  );
}

/** What the symbols mean, in the order in which taps reach them. */
export function MarkKey(): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="loose" wrap>
      {MARKS.map(({ name, symbol, ink }) => (
        <Row key={name} gap="tight">
          <View aria-hidden style={[styles.tile, styles[name], styles.sample]}>
            <Sign symbol={symbol} ink={ink} />
          </View>
          <AppText kind="hint">{capitalised(name)}</AppText>
        </Row>
      ))}
    </Row>
  );
}

function Sign({ symbol, ink }: { symbol: string; ink: Ink }): ReactElement {
  return (
    <AppText kind="heading" ink={ink} maxFontSizeMultiplier={1.4}>
      {symbol}
    </AppText>
  );
}

const useStyles = themedStyles((look) => ({
  cell: { minHeight: TOUCH_SIZE },
  sample: { minWidth: (TYPE.heading.lineHeight ?? 0) + 2 },
  tile: {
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
