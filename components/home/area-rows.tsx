import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ChangePill, Dot } from "@/components/kit/marks";
import { Panel } from "@/components/kit/panel";
import { useWindowShape } from "@/components/kit/window-shape";
import { changeIn } from "@/lib/journal/wheel/figures";
import type { Slice } from "@/lib/journal/wheel/slices";
import { changeWords, scoreText } from "@/lib/language/figures";
import { areaName } from "@/lib/language/names";
import { CORNERS, GAPS } from "@/lib/look/scales";

export function openArea(id: string): void {
  router.navigate({ pathname: "/wheel/area/[id]", params: { id } });
}

export function AreaRows({ slices }: { slices: readonly Slice[] }): ReactElement[] {
  const { largeText } = useWindowShape();
  const compared = slices.some((slice) => changeIn(slice) !== undefined);
  return slices.map((slice) => (
    <AreaRow key={slice.id} slice={slice} compared={compared} stacked={largeText} />
  ));
}

interface AreaRowProps {
  slice: Slice;
  /** Keeps a column for the change, so that the scores line up whatever it holds. */
  compared: boolean;
  /** Puts the figures under the name, which they would otherwise squeeze. */
  stacked: boolean;
}

function AreaRow({ slice, compared, stacked }: AreaRowProps): ReactElement {
  const { id, color, score } = slice;
  const name = areaName(slice);
  const change = changeIn(slice);
  const moved = change === undefined ? "" : `, ${changeWords(change)}`;
  return (
    <Panel
      aria-label={`${name} ${scoreText(score)}${moved}`}
      onPress={() => openArea(id)}
      style={[styles.row, stacked && styles.stacked]}
    >
      <Dot colour={color} />
      <AppText kind="strong" style={stacked ? styles.nameLine : styles.name}>
        {name}
      </AppText>
      <AppText kind={score === undefined ? "hint" : "figure"} style={styles.score}>
        {scoreText(score)}
      </AppText>
      {compared && (
        <View style={styles.change}>{change !== undefined && <ChangePill change={change} />}</View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: GAPS.loose,
    borderRadius: CORNERS.control,
  },
  stacked: { flexWrap: "wrap", rowGap: 0 },
  // Not `fill`, which would set a right-to-left name far from its dot.
  name: { marginRight: "auto" },
  nameLine: { width: "92%" },
  score: { flexShrink: 0 },
  change: { minWidth: 44, alignItems: "flex-end" },
});
