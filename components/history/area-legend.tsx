import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { themedStyles, useLook } from "@/components/kit/look";
import { Tap } from "@/components/kit/tap";
import { type AreaLine, isHollow, markerShape } from "@/lib/journal/history/lines";
import { scoreText } from "@/lib/journal/scores";
import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";

import { useCellWidth } from "./score-list";

export interface PickProps {
  picked: readonly string[];
  onPick: (areaIds: readonly string[]) => void;
}

/** The chart's key. It gives each area's score at the date being read, and picks areas out. */
export function AreaLegend(props: PickProps & { lines: AreaLine[]; at: number }): ReactElement {
  const { lines, at, picked, onPick } = props;
  const styles = useStyles();
  const cell = useCellWidth();
  return (
    <>
      <Row role="group" aria-label="Pick areas out" wrap spread align="stretch" style={styles.grid}>
        {lines.map(({ area, marker, scores }) => {
          const chosen = picked.includes(area.id);
          const others = picked.filter((id) => id !== area.id);
          const score = scores[at];
          return (
            <Tap
              key={area.id}
              role="checkbox"
              aria-checked={chosen}
              aria-label={`${area.name}: ${scoreText(score)}`}
              onPress={() => onPick(chosen ? others : [...others, area.id])}
              style={[styles.entry, cell, chosen && styles.chosen]}
            >
              <Marker marker={marker} colour={area.color} />
              <AppText kind="small" ink={chosen ? "strong" : "soft"} fill>
                {area.name}
              </AppText>
              <AppText kind="figureSmall" style={styles.score}>
                {score === undefined ? "–" : scoreText(score)}
              </AppText>
            </Tap>
          );
        })}
      </Row>
      {picked.length > 0 && (
        <ActionButton label="Show all areas" tone="plain" onPress={() => onPick([])} />
      )}
    </>
  );
}

function Marker({ marker, colour }: { marker: number; colour: string }): ReactElement {
  const { card } = useLook();
  return (
    <Svg width={12} height={12} aria-hidden style={{ flexShrink: 0 }}>
      <Path
        d={`M6 6${markerShape(marker, 4)}`}
        fill={isHollow(marker) ? card : colour}
        stroke={colour}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const useStyles = themedStyles((look) => ({
  grid: { columnGap: 0, rowGap: 6, marginTop: GAPS.row },
  entry: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: GAPS.row,
    paddingVertical: 2,
    borderRadius: CORNERS.control,
    borderWidth: 1,
    borderColor: look.hairline,
  },
  score: { flexShrink: 0 },
  chosen: {
    borderWidth: 2,
    paddingHorizontal: GAPS.row - 1,
    paddingVertical: 1,
    borderColor: look.accent,
    backgroundColor: look.tint,
  },
}));
