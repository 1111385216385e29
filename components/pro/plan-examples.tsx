import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { SegmentBar } from "@/components/kit/segment-bar";
import { RankBadge } from "@/components/values/rank-badge";
import { EXAMPLE_VALUES } from "@/lib/content/pro-examples";
import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";
import { horizonText } from "@/lib/language/goals";
import { areaName } from "@/lib/language/names";
import { wordText } from "@/lib/language/value-words";
import { tinted } from "@/lib/look/colour";
import { CORNERS, GAPS } from "@/lib/look/scales";

export function ValuesExample(): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap gap="tight">
      {EXAMPLE_VALUES.map((word, at) => (
        <Row key={word} gap="tight" style={styles.ranked}>
          <RankBadge rank={at + 1} />
          <AppText kind="small" maxFontSizeMultiplier={1.3}>
            {wordText(word)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const SUPPORTS = { sign: "+", tile: "supports", ink: "gain" } as const;
const NEUTRAL = { sign: "=", tile: "neutral", ink: "soft" } as const;
const CONFLICT = { sign: "−", tile: "conflict", ink: "onAccent" } as const;
const MATRIX = [
  [SUPPORTS, NEUTRAL, SUPPORTS],
  [SUPPORTS, CONFLICT, NEUTRAL],
  [NEUTRAL, SUPPORTS, CONFLICT],
];

export function MatrixExample(): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="tight">
      <Row gap="tight">
        <View style={styles.value} />
        {DEFAULT_AREAS.slice(0, 3).map((area) => (
          <AppText key={area.id} kind="hint" align="center" fill maxFontSizeMultiplier={1}>
            {areaName(area)}
          </AppText>
        ))}
      </Row>
      {EXAMPLE_VALUES.slice(0, 3).map((word, row) => (
        <Row key={word} gap="tight">
          <AppText kind="small" maxFontSizeMultiplier={1} style={styles.value}>
            {wordText(word)}
          </AppText>
          {MATRIX[row]?.map(({ sign, tile, ink }, at) => (
            <AppText
              key={at}
              kind="figure"
              ink={ink}
              align="center"
              fill
              style={[styles.tile, styles[tile]]}
            >
              {sign}
            </AppText>
          ))}
        </Row>
      ))}
    </Column>
  );
}

export function GoalsExample(): ReactElement {
  const goals = [
    { horizon: 3, title: t`Play in a quartet`, done: 3, total: 5 },
    { horizon: 5, title: t`Live by the sea`, done: 2, total: 8 },
  ] as const;
  return (
    <Column gap="inset">
      {goals.map(({ horizon, title, done, total }) => (
        <Column key={horizon}>
          <Row spread wrap>
            <AppText kind="subheading">{title}</AppText>
            <AppText kind="hint">{horizonText(horizon)}</AppText>
          </Row>
          <Row>
            <SegmentBar done={done} total={total} />
          </Row>
        </Column>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((look) => ({
  ranked: { minWidth: "48%" },
  value: { width: "28%" },
  tile: { overflow: "hidden", paddingVertical: GAPS.row, borderRadius: CORNERS.small },
  supports: { backgroundColor: tinted(look.card, look.gain, 0.12) },
  neutral: { backgroundColor: look.well },
  conflict: { backgroundColor: look.dip },
}));
