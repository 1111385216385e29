import type { ReactElement, ReactNode } from "react";
import { Text, View } from "react-native";

import { themedStyles } from "@/components/kit/look";
import { WheelSquare } from "@/components/wheel/life-wheel";
import { Wedge, type WedgePlace, WheelArt } from "@/components/wheel/wheel-art";
import { RimName, WedgeFigure } from "@/components/wheel/wheel-labels";
import { draftScore, givenTo } from "@/lib/journal/assessment/draft";
import type { FormArea } from "@/lib/journal/assessment/form";
import { radiusWithNames, reachOf, wedgePoint } from "@/lib/journal/wheel/geometry";
import { describeWheel, scoreText } from "@/lib/language/figures";
import { areaName } from "@/lib/language/names";
import { CORNERS } from "@/lib/look/scales";
import { FACES } from "@/lib/look/type";
import { type OpenForm, useFormPart } from "@/lib/state/assessment";

interface DraftWheelProps {
  form: OpenForm;
  size: number;
}

type AreaProps = WedgePlace & { form: OpenForm; area: FormArea };

/** Draws the sliders' scores. Each area's parts read the draft, so a drag re-renders no other. */
export function DraftWheel({ form, size }: DraftWheelProps): ReactElement {
  const { areas } = form;
  const wheel = { form, count: areas.length, size };
  return (
    <DraftSquare form={form} size={size}>
      <WheelArt slices={areas.map(({ previous }) => ({ earlier: previous }))} size={size}>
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

function DraftSquare({ form, ...square }: DraftWheelProps & { children: ReactNode }): ReactElement {
  const label = useFormPart(form, (draft) =>
    describeWheel(form.areas.map((area) => ({ ...area, score: draftScore(draft, area) }))),
  );
  return <WheelSquare label={label} {...square} />;
}

function DraftWedge({ form, area, ...place }: AreaProps): ReactElement {
  const focused = useFormPart(form, (draft) => draft.touchedId === area.id);
  const score = useFormPart(form, (draft) => draftScore(draft, area));
  return <Wedge {...place} color={area.color} score={score} focused={focused} waiting />;
}

/** Only a wedge that the user rated has a figure, which shows at a glance the areas still to do. */
function DraftLabels({ form, area, ...place }: AreaProps): ReactElement {
  const focused = useFormPart(form, (draft) => draft.touchedId === area.id);
  const score = useFormPart(form, (draft) => givenTo(draft, area)?.score);
  const Figure = focused ? Knob : WedgeFigure;
  return (
    <>
      <RimName {...place} name={areaName(area)} focused={focused} />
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
        {scoreText(score)}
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
