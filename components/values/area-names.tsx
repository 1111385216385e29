import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Dot } from "@/components/kit/marks";
import type { LifeArea } from "@/lib/journal/schema";
import { areaName } from "@/lib/language/names";
import { GAPS } from "@/lib/look/scales";

interface AreaNamesProps {
  areas: readonly LifeArea[];
  kind: "hint" | "strong";
  /** Ends the line. */
  note?: string;
}

export function AreaNames({ areas, kind, note }: AreaNamesProps): ReactElement {
  return (
    <View style={styles.line}>
      {areas.map((area) => (
        <View key={area.id} style={styles.name}>
          <Dot colour={area.color} />
          <AppText kind={kind}>{areaName(area)}</AppText>
        </View>
      ))}
      {note ? <AppText kind={kind}>{note}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: GAPS.loose, rowGap: GAPS.tight },
  name: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
});
