import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Row } from "@/components/kit/flow";
import { Dot } from "@/components/kit/marks";
import type { LifeArea } from "@/lib/journal/schema";
import { GAPS } from "@/lib/look/scales";

interface AreaNamesProps {
  areas: readonly LifeArea[];
  kind: "hint" | "strong";
  /** Ends the line. */
  note?: string;
}

export function AreaNames({ areas, kind, note }: AreaNamesProps): ReactElement {
  return (
    <Row gap="none" wrap style={styles.line}>
      {areas.map(({ id, color, name }) => (
        <Row key={id} gap="none" style={styles.name}>
          <Dot colour={color} />
          <AppText kind={kind}>{name}</AppText>
        </Row>
      ))}
      {note ? <AppText kind={kind}>{note}</AppText> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: GAPS.loose, rowGap: GAPS.tight },
  name: { gap: 6, maxWidth: "100%" },
});
