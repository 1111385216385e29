import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Row } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { Tap } from "@/components/kit/tap";
import { announce } from "@/lib/device/announce";
import { haptic } from "@/lib/device/haptics";
import type { LifeArea, Value } from "@/lib/journal/schema";
import { cycleMark, type Mark, markAt, setMark } from "@/lib/journal/values/matrix";
import { cellLabel, markName } from "@/lib/language/matrix";
import { areaName } from "@/lib/language/names";
import { valueWord } from "@/lib/language/value-words";
import { tinted } from "@/lib/look/colour";
import type { Ink } from "@/lib/look/look";
import { CORNERS, TOUCH_SIZE } from "@/lib/look/scales";
import { TYPE } from "@/lib/look/type";
import { apply } from "@/lib/state/apply";
import { currentJournal, useJournal } from "@/lib/state/journal-store";

const MARKS = [
  { mark: 1, tile: "supports", symbol: "+", ink: "gain" },
  { mark: 0, tile: "neutral", symbol: "=", ink: "soft" },
  { mark: -1, tile: "conflict", symbol: "−", ink: "onAccent" },
] as const;

interface CellProps {
  value: Value;
  area: LifeArea;
}

/** A cell of the grid, where each tap brings the next mark. */
export function MarkCell({ value, area, width }: CellProps & { width: number }): ReactElement {
  const styles = useStyles();
  const place = { valueId: value.id, areaId: area.id };
  const mark = useJournal(({ matrixCells }) => markAt(matrixCells, place));
  const shown = MARKS.find((each) => each.mark === mark);
  const cycle = async (): Promise<void> => {
    haptic("tick");
    const { saved } = await apply(cycleMark, place);
    if (saved) announce(markName(markAt(currentJournal().matrixCells, place)));
  };
  return (
    <Tap
      aria-label={cellLabel(valueWord(value), areaName(area), mark)}
      // Quick taps all count here, so the press does not wait for its save.
      onPress={() => void cycle()}
      style={[styles.tile, styles[shown?.tile ?? "unmarked"], styles.cell, { width }]}
    >
      {shown && <Sign {...shown} />}
    </Tap>
  );
}

/** The same cell with its three marks side by side. Touching the one that is set clears it. */
export function MarkChoice({ value, area }: CellProps): ReactElement {
  const styles = useStyles();
  const place = { valueId: value.id, areaId: area.id };
  const current = useJournal(({ matrixCells }) => markAt(matrixCells, place));
  const word = valueWord(value);
  const name = areaName(area);
  const pick = (mark: Mark): Promise<unknown> => {
    haptic("tick");
    return apply(setMark, { ...place, mark: mark === current ? undefined : mark });
  };
  return (
    <Row role="radiogroup" aria-label={t`${word} in ${{ area: name }}`} gap="tight">
      {MARKS.map(({ mark, tile, symbol, ink }) => (
        <Tap
          key={tile}
          role="radio"
          doubleTap="once"
          aria-checked={mark === current}
          aria-label={cellLabel(word, name, mark)}
          onPress={() => pick(mark)}
          style={[styles.tile, styles[mark === current ? tile : "unmarked"], styles.option]}
        >
          <Sign symbol={symbol} ink={mark === current ? ink : "quiet"} />
        </Tap>
      ))}
    </Row>
  );
}

/** What the symbols mean, in the order in which taps reach them. */
export function MarkKey(): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="loose" wrap>
      {MARKS.map(({ mark, tile, symbol, ink }) => (
        <Row key={tile} gap="tight">
          <View aria-hidden style={[styles.tile, styles[tile], styles.sample]}>
            <Sign symbol={symbol} ink={ink} />
          </View>
          <AppText kind="hint">{markName(mark)}</AppText>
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
  option: { minHeight: TOUCH_SIZE, width: TOUCH_SIZE },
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
