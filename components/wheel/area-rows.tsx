import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ChangePill, Dot } from "@/components/kit/marks";
import { Panel } from "@/components/kit/panel";
import { changeIn } from "@/lib/journal/assessment/standing";
import { changeWords, scoreText } from "@/lib/journal/scores";
import type { Slice } from "@/lib/journal/wheel-slices";
import { CORNERS, GAPS } from "@/lib/look/scales";

export function openArea(id: string): void {
  router.navigate({ pathname: "/wheel/area/[id]", params: { id } });
}

export function AreaRows({ slices }: { slices: readonly Slice[] }): ReactElement[] {
  return slices.map((slice) => <AreaRow key={slice.id} slice={slice} />);
}

function AreaRow({ slice }: { slice: Slice }): ReactElement {
  const { id, name, color, score } = slice;
  const change = changeIn(slice);
  const moved = change === undefined ? "" : `, ${changeWords(change)}`;
  return (
    <Panel
      aria-label={`${name} ${scoreText(score)}${moved}`}
      onPress={() => openArea(id)}
      style={styles.row}
    >
      <Dot colour={color} />
      <AppText kind="strong" fill>
        {name}
      </AppText>
      <AppText kind={score === undefined ? "hint" : "figure"}>{scoreText(score)}</AppText>
      {change !== undefined && <ChangePill change={change} />}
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
});
