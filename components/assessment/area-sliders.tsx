import { t } from "@lingui/core/macro";
import { type ReactElement, type RefObject, useState } from "react";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { Dot } from "@/components/kit/marks";
import { Tap } from "@/components/kit/tap";
import { useWindowShape } from "@/components/kit/window-shape";
import { draftScore, givenTo } from "@/lib/journal/assessment/draft";
import type { FormArea } from "@/lib/journal/assessment/form";
import { hasText } from "@/lib/journal/schema/fields";
import { sliderStatus } from "@/lib/language/assessment";
import { figureOrDash, scoreText } from "@/lib/language/figures";
import { areaName } from "@/lib/language/names";
import { scoreBand } from "@/lib/language/statements";
import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { type OpenForm, rateArea, useFormPart } from "@/lib/state/assessment";

import { AreaWords } from "./area-words";
import { GroupedTrack } from "./score-track";
import { TrackDrags, useFinger } from "./track-drags";
import type { Finger } from "./track-parts";

interface SlidersProps {
  form: OpenForm;
  width: number;
  /** Set to the row of the area in hand. */
  inHandRef: RefObject<View | null>;
}

/** As many rows as show under the wheel on a phone. */
const FIRST_IN_VIEW = 3;

export function AreaSliders(props: SlidersProps): ReactElement {
  const { form, width } = props;
  const finger = useFinger();
  const rows = form.areas.map((area) => (
    <AreaSlider key={area.id} area={area} finger={finger} {...props} />
  ));
  const inView = useWindowShape().hasColumns ? rows.length : FIRST_IN_VIEW;
  return (
    <Column gap="none">
      <AppText kind="subheading" level={2}>
        {form.kind === "today"
          ? t`How satisfied are you with each area?`
          : t`How satisfied were you with each area?`}
      </AppText>
      <AppText kind="hint">{t`Touch the wheel or slide: 0 is not at all, 10 is fully.`}</AppText>
      <TrackDrags finger={finger} width={width} onSlide={(id, score) => rateArea(form, id, score)}>
        {rows.slice(0, inView)}
        <AfterFirstFrame>{rows.slice(inView)}</AfterFirstFrame>
      </TrackDrags>
    </Column>
  );
}

function AreaSlider({
  form,
  area,
  width,
  inHandRef,
  finger,
}: SlidersProps & { area: FormArea; finger: SharedValue<Finger> }): ReactElement {
  const styles = useStyles();
  const score = useFormPart(form, (draft) => draftScore(draft, area));
  const given = useFormPart(form, (draft) => givenTo(draft, area)?.by);
  const inHand = useFormPart(form, (draft) => draft.touchedId === area.id);
  // Its words open as it is taken in hand, and stay: closing would move a track under the finger.
  const [seen, setSeen] = useState({ inHand, open: inHand });
  if (seen.inHand !== inHand) setSeen({ inHand, open: seen.open || inHand });

  const name = areaName(area);
  const status = sliderStatus(given, area.previous);
  const band = score === undefined ? "" : scoreBand(score);
  return (
    <View
      ref={inHand ? inHandRef : undefined}
      collapsable={false}
      style={[styles.row, inHand && styles.inHand]}
    >
      <Tap
        aria-label={t`About this area: ${name}`}
        aria-expanded={seen.open}
        onPress={() => setSeen({ inHand, open: !seen.open })}
        style={styles.head}
      >
        <Dot colour={area.color} />
        <Column gap="none" fill>
          <Row gap="tight">
            <AppText kind="strong">{name}</AppText>
            <View style={[styles.arrow, seen.open && styles.arrowUp]} />
          </Row>
          <AppText kind="hint" numberOfLines={1}>
            {[given && band, status].filter(hasText).join(" · ")}
          </AppText>
        </Column>
        <AppText
          kind="figureLarge"
          ink={given ? "strong" : "quiet"}
          align="right"
          style={styles.score}
        >
          {figureOrDash(score)}
        </AppText>
      </Tap>
      <GroupedTrack
        id={area.id}
        finger={finger}
        label={name}
        inHand={inHand}
        score={score}
        spoken={`${scoreText(score)}, ${[band, status].filter(hasText).join(". ")}`}
        previous={area.previous}
        colour={area.color}
        width={width}
        onChange={(next) => rateArea(form, area.id, next)}
      />
      {seen.open && (
        <View style={styles.words}>
          <AreaWords area={area} day={form.date} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((look) => ({
  // The card reaches into the gutter, so that the tracks keep the page's width.
  row: {
    marginHorizontal: -GAPS.loose,
    paddingHorizontal: GAPS.loose - 1,
    paddingTop: GAPS.tight,
    borderRadius: CORNERS.card,
    borderWidth: 1,
    borderColor: "transparent",
  },
  inHand: { borderColor: look.hairline, backgroundColor: look.card },
  head: { minHeight: TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: GAPS.row },
  // Room for 8.3, so that a change of score does not wrap the name and move the track.
  score: { minWidth: 38, flexShrink: 0 },
  // Two borders, since a drawing in every row would slow the screen's opening.
  arrow: {
    width: 6,
    height: 6,
    marginHorizontal: GAPS.tight,
    borderRightWidth: 1.2,
    borderBottomWidth: 1.2,
    borderColor: look.quiet,
    transform: [{ translateY: -1 }, { rotate: "45deg" }],
  },
  arrowUp: { transform: [{ translateY: 2 }, { rotate: "225deg" }] },
  words: { paddingBottom: GAPS.loose },
}));
