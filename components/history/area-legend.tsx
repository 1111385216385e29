import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { themedStyles, useLook } from "@/components/kit/look";
import { Tap } from "@/components/kit/tap";
import { type AreaLine, isHollow, markerShape } from "@/lib/journal/history/lines";
import { scoreText } from "@/lib/language/figures";
import { areaName } from "@/lib/language/names";
import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";

import { ScoreFigure, useTwoAbreast } from "./score-list";

export interface PickProps {
  picked: readonly string[];
  onPick: (areaIds: readonly string[]) => void;
}

/** The chart's key. It gives each area's score at the date being read, and picks areas out. */
export function AreaLegend(props: PickProps & { lines: AreaLine[]; at: number }): ReactElement {
  const { lines, at, picked, onPick } = props;
  const styles = useStyles();
  return (
    <>
      <Row role="group" aria-label={t`Pick areas out`} wrap align="stretch" style={styles.grid}>
        {lines.map((line) => (
          <Entry
            key={line.area.id}
            line={line}
            score={line.scores[at]}
            picked={picked}
            onPick={onPick}
          />
        ))}
      </Row>
      {lines.some(({ area }) => picked.includes(area.id)) && (
        <ActionButton label={t`Show all areas`} tone="plain" onPress={() => onPick([])} />
      )}
    </>
  );
}

function Entry(props: PickProps & { line: AreaLine; score?: number }): ReactElement {
  const { line, score, picked, onPick } = props;
  const { area, marker } = line;
  const styles = useStyles();
  const cell = useTwoAbreast() ? styles.half : styles.whole;
  const chosen = picked.includes(area.id);
  return (
    <Tap
      role="checkbox"
      aria-checked={chosen}
      aria-label={`${areaName(area)}: ${scoreText(score)}`}
      onPress={() => onPick(chosen ? picked.filter((id) => id !== area.id) : [...picked, area.id])}
      style={[styles.entry, cell, chosen && styles.chosen]}
    >
      <Marker marker={marker} colour={area.color} />
      <AppText kind="small" ink={chosen ? "strong" : "soft"} fill>
        {areaName(area)}
      </AppText>
      <ScoreFigure score={score} />
    </Tap>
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
  grid: { gap: 6, marginTop: GAPS.row },
  entry: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.tight,
    paddingHorizontal: GAPS.row,
    paddingVertical: 2,
    borderRadius: CORNERS.control,
    borderWidth: 1,
    borderColor: look.hairline,
  },
  half: { flexGrow: 1, flexBasis: "40%", maxWidth: "49.5%" },
  whole: { width: "100%" },
  chosen: {
    borderWidth: 2,
    paddingHorizontal: GAPS.row - 1,
    paddingVertical: 1,
    borderColor: look.accent,
    backgroundColor: look.tint,
  },
}));
