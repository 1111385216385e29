import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Dot } from "@/components/kit/marks";
import { Pill, PillChoice } from "@/components/kit/pills";
import { Sheet } from "@/components/kit/sheet";
import { useWindowShape } from "@/components/kit/window-shape";
import { announce } from "@/lib/device/announce";
import { suggestedAreas, type Suggestion } from "@/lib/journal/assessment/suggestions";
import type { Slice } from "@/lib/journal/wheel/slices";
import { scoreText } from "@/lib/language/figures";
import { areaName, isolated } from "@/lib/language/names";
import { GAPS } from "@/lib/look/scales";

interface AreaHeadingProps {
  area: Slice;
  slices: readonly Slice[];
  kind: "headline" | "subheading";
  onChange: (areaId: string) => void;
}

/** The area in hand with its score, and the way to any other. */
export function AreaHeading({ area, slices, kind, onChange }: AreaHeadingProps): ReactElement {
  const { largeText } = useWindowShape();
  const [picking, setPicking] = useState(false);
  const pick = (id: string): void => {
    setPicking(false);
    announce(areaName(slices.find((slice) => slice.id === id) ?? area));
    onChange(id);
  };
  const score = scoreText(area.score);
  return (
    <Row spread wrap gap="none">
      <Column gap="none" style={styles.area}>
        <AppText kind={largeText ? "subheading" : kind} level={2} maxFontSizeMultiplier={1.4}>
          {areaName(area)}
        </AppText>
        {area.score !== undefined && (
          <Row>
            <Dot colour={area.color} />
            <AppText>{t`${score} out of 10`}</AppText>
          </Row>
        )}
      </Column>
      <ActionButton
        label={t`Another area`}
        tone="plain"
        onPress={() => setPicking(true)}
        style={styles.change}
      />
      {picking && (
        <Sheet title={t`Another area`} onClose={() => setPicking(false)}>
          <PillChoice
            label={t`Area`}
            options={slices.map((slice) => ({
              value: slice.id,
              label: optionText(slice),
              dot: slice.color,
            }))}
            value={area.id}
            onChange={pick}
          />
          <Row wrap>
            {suggestedAreas(slices).map((each) => (
              <Pill
                key={each.id}
                role="button"
                label={suggestionText(each)}
                onPress={() => pick(each.id)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </Row>
  );
}

function optionText(slice: Slice): string {
  const name = isolated(areaName(slice));
  return slice.score === undefined ? name : `${name} · ${scoreText(slice.score)}`;
}

function suggestionText(suggestion: Suggestion): string {
  const name = isolated(areaName(suggestion));
  return suggestion.reason === "lowest" ? t`Lowest: ${name}` : t`Moved most: ${name}`;
}

const styles = StyleSheet.create({
  area: { maxWidth: "100%", paddingRight: GAPS.row },
  change: { marginHorizontal: -GAPS.row },
});
