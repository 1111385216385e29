import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { CheckInWheel } from "@/components/history/check-in-line";
import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { Panel } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import {
  type Pair,
  type PairRequest,
  type PresetName,
  presetsFor,
  SIDES,
} from "@/lib/journal/compare/pairs";
import type { CheckIn } from "@/lib/journal/history/check-ins";
import { assessmentDate } from "@/lib/language/history";
import { GAPS } from "@/lib/look/scales";

import { CheckInPicker } from "./check-in-picker";
import { SideName, SIDE_NAMES } from "./side-name";

interface PairChoiceProps {
  checkIns: readonly CheckIn[];
  pair: Pair;
  onRequest: (request: PairRequest) => void;
}

/** The presets and the two pickers. */
export function PairChoice(props: PairChoiceProps): ReactElement {
  const { checkIns, pair, onRequest } = props;
  const { largeText, columnWidth } = useWindowShape();
  const [picking, setPicking] = useState<keyof Pair>();
  const narrow = columnWidth < 320 && !largeText;
  const Sides = largeText ? Column : Row;
  const pick = ({ earlier, later }: Pair): void => {
    setPicking(undefined);
    onRequest({ from: earlier.id, to: later.id });
  };
  return (
    <>
      <Presets {...props} />
      <Sides style={styles.sides}>
        {SIDES.map((side) => (
          <Panel
            key={side}
            aria-label={`${SIDE_NAMES[side]}: ${assessmentDate(pair[side])}`}
            accessibilityHint="Chooses another assessment"
            onPress={() => setPicking(side)}
            style={[styles.side, !largeText && styles.half]}
          >
            <Column gap="none" fill>
              <SideName side={side} />
              <AppText kind={narrow ? "small" : "strong"}>{assessmentDate(pair[side])}</AppText>
            </Column>
            <CheckInWheel checkIn={pair[side]} size={narrow ? 26 : 38} />
          </Panel>
        ))}
      </Sides>
      {picking && (
        <CheckInPicker
          title={`${SIDE_NAMES[picking]} assessment`}
          checkIns={checkIns}
          chosen={pair[picking]}
          taken={picking === "earlier" ? pair.later : pair.earlier}
          onPick={(picked) => pick({ ...pair, [picking]: picked })}
          onClose={() => setPicking(undefined)}
        />
      )}
    </>
  );
}

function Presets({ checkIns, pair, onRequest }: PairChoiceProps): ReactElement {
  // Two presets can find the same assessment, and then the one that was pressed is marked.
  const [pressed, setPressed] = useState<PresetName>("previous");
  const found = presetsFor(checkIns, pair.later);
  const ago = pair.later === checkIns.at(-1) ? "ago" : "before";
  const presets: { value: PresetName; label: string; "aria-label"?: string }[] = [
    { value: "previous", label: "Previous" },
    { value: "quarter", label: "3 months", "aria-label": `3 months ${ago}` },
    {
      value: "year",
      label: ago === "ago" ? "A year ago" : "A year",
      "aria-label": `A year ${ago}`,
    },
    { value: "first", label: "First" },
  ];
  const chosen = [pressed, ...presets.map(({ value }) => value)].find(
    (name) => found[name] === pair.earlier,
  );
  const missing = [!found.quarter && "3 months", !found.year && "a year"].filter(Boolean);
  return (
    <>
      <PillChoice
        label="Compare with"
        options={presets.map((preset) => ({ ...preset, disabled: !found[preset.value] }))}
        value={chosen}
        onChange={(name) => {
          setPressed(name);
          onRequest({ from: found[name]?.id, to: pair.later.id });
        }}
        fill
      />
      {missing.length > 0 && (
        <AppText kind="hint">{`No assessment from around ${missing.join(" or ")} ${ago}.`}</AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: "stretch" },
  side: { flexDirection: "row", alignItems: "center", gap: GAPS.tight, padding: GAPS.loose },
  half: { flex: 1 },
});
