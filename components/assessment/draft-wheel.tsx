import type { ReactElement, ReactNode } from "react";
import { Text, View } from "react-native";

import { themedStyles } from "@/components/kit/look";
import { WheelSquare } from "@/components/wheel/life-wheel";
import { Wedge, type WedgePlace, WheelArt } from "@/components/wheel/wheel-art";
import { RimName, WedgeFigure } from "@/components/wheel/wheel-labels";
import { sliderScore } from "@/lib/journal/assessment/draft";
import type { LifeArea } from "@/lib/journal/schema";
import { radiusWithNames, reachOf, wedgePoint } from "@/lib/journal/wheel/geometry";
import { slicesOf } from "@/lib/journal/wheel/slices";
import { describeWheel } from "@/lib/language/figures";
import { CORNERS } from "@/lib/look/scales";
import { FACES } from "@/lib/look/type";
import {
  useAssessmentDraft,
  useDraftScore,
  usePreviousScores,
  useRecentScores,
} from "@/lib/state/assessment";

interface DraftWheelProps {
  areas: readonly LifeArea[];
  size: number;
}

type AreaProps = WedgePlace & { area: LifeArea };

/** Draws the sliders' scores. Each area's parts read the draft, so a drag re-renders no other. */
export function DraftWheel({ areas, size }: DraftWheelProps): ReactElement {
  const wheel = { count: areas.length, size };
  return (
    <DraftSquare areas={areas} size={size}>
      <WheelArt slices={slicesOf(areas, {}, usePreviousScores())} size={size}>
        {areas.map((area, index) => (
          <DraftWedge key={area.id} {...wheel} {...{ area, index }} />
        ))}
      </WheelArt>
      {areas.map((area, index) => (
        <DraftLabels key={area.id} {...wheel} {...{ area, index }} />
      ))}
    </DraftSquare>
  );
}

function DraftSquare({
  areas,
  ...square
}: DraftWheelProps & { children: ReactNode }): ReactElement {
  const recent = useRecentScores();
  const label = useAssessmentDraft((draft) =>
    describeWheel(areas.map((area) => ({ ...area, score: sliderScore(draft, area.id, recent) }))),
  );
  return <WheelSquare label={label} {...square} />;
}

function DraftWedge({ area, ...place }: AreaProps): ReactElement {
  const focused = useAssessmentDraft((draft) => draft.touchedId === area.id);
  return <Wedge {...place} color={area.color} score={useDraftScore(area.id)} focused={focused} />;
}

/** Only a touched wedge has a figure, which shows at a glance the areas still to rate. */
function DraftLabels({ area, ...place }: AreaProps): ReactElement {
  const focused = useAssessmentDraft((draft) => draft.touchedId === area.id);
  const score = useAssessmentDraft((draft) => draft.sliders[area.id]);
  const Figure = focused ? Knob : WedgeFigure;
  return (
    <>
      <RimName {...place} name={area.name} focused={focused} />
      {score !== undefined && <Figure {...place} color={area.color} score={score} />}
    </>
  );
}

const KNOB = 32;

function Knob({ index, count, size, score }: WedgePlace & { score: number }): ReactElement {
  const styles = useStyles();
  const radius = radiusWithNames(size, count);
  const { x, y } = wedgePoint(index, count, Math.min(radius - KNOB / 2, reachOf(score, radius)));
  const corner = (size - KNOB) / 2;
  return (
    <View style={[styles.knob, { left: corner + x, top: corner + y }]}>
      <Text allowFontScaling={false} style={styles.knobText}>
        {score}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((look) => ({
  knob: {
    position: "absolute",
    zIndex: 1,
    width: KNOB,
    height: KNOB,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNERS.pill,
    backgroundColor: look.strong,
  },
  knobText: { fontFamily: FACES.figure, fontSize: 15, color: look.ground },
}));
