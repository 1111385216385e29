import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { themedStyles, useLook } from "@/components/kit/look";
import { Section } from "@/components/kit/panel";
import { Pill } from "@/components/kit/pills";
import { Path, Svg } from "@/components/kit/plain-svg";
import { useWindowShape } from "@/components/kit/window-shape";
import { haptic } from "@/lib/device/haptics";
import { toggleSpot } from "@/lib/journal/reflection/form";
import { BODY_SPOTS } from "@/lib/journal/schema";
import { bodySpotName } from "@/lib/language/reflection";
import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";

interface BodySpotsProps {
  spots: readonly string[];
  onChange: (spots: string[]) => void;
}

/** In pairs, so that a chip which gains its tick sends no other to the next row. */
const CHIP_ROWS = [0, 2, 4].map((at) => BODY_SPOTS.slice(at, at + 2));

export function BodySpots({ spots, onChange }: BodySpotsProps): ReactElement {
  const styles = useStyles();
  const { largeText } = useWindowShape();
  const toggle = (spot: string): void => {
    haptic("tick");
    onChange(toggleSpot(spots, spot));
  };
  return (
    <Section title={t`In your body`}>
      <AppText kind="hint">{t`Take a breath and think of this area. Where do you feel it?`}</AppText>
      <View style={[styles.parts, !largeText && styles.beside]}>
        <Outline spots={spots} onTouch={toggle} />
        <Column style={styles.chips}>
          {CHIP_ROWS.map((pair) => (
            <Row key={pair[0]} wrap>
              {pair.map((spot) => (
                <Pill
                  key={spot}
                  label={bodySpotName(spot)}
                  chosen={spots.includes(spot)}
                  fill
                  onPress={() => toggle(spot)}
                />
              ))}
            </Row>
          ))}
        </Column>
      </View>
    </Section>
  );
}

const FIGURE = { width: 120, height: 190 };
const TORSO =
  "M3 189C3 160 4 130 7 108C9 92 17 85 30 81C42 77 50 75 50 66V46H70V66C70 75 78 77 90 81C103 85 111 92 113 108C116 130 117 160 117 189";
const ARMS = "M26 124C27 146 30 164 27 189M94 124C93 146 90 164 93 189";
const HEAD = "M60 2C73 2 81 12 81 26C81 41 72 53 60 53C48 53 39 41 39 26C39 12 47 2 60 2Z";

const PLACES = [
  { spot: "head", x: 60, y: 24 },
  { spot: "throat", x: 60, y: 68 },
  { spot: "shoulders", x: 22, y: 98 },
  { spot: "shoulders", x: 98, y: 98 },
  { spot: "chest", x: 60, y: 116 },
  { spot: "stomach", x: 60, y: 164 },
];

/** For fingers only. A keyboard or a screen reader has the chips. */
function Outline(props: {
  spots: readonly string[];
  onTouch: (spot: string) => void;
}): ReactElement {
  const styles = useStyles();
  const look = useLook();
  const line = { stroke: look.quiet, strokeWidth: 1.5, strokeLinecap: "round" } as const;
  return (
    <View aria-hidden testID="body-outline" style={FIGURE}>
      <Svg {...FIGURE}>
        <Path d={TORSO} fill={look.well} {...line} />
        <Path d={ARMS} fill="none" {...line} />
        <Path d={HEAD} fill={look.well} {...line} />
      </Svg>
      {PLACES.map(({ spot, x, y }) => {
        const felt = props.spots.includes(spot);
        return (
          <Pressable
            key={spot + x}
            accessible={false}
            tabIndex={-1}
            onPress={() => props.onTouch(spot)}
            style={[styles.place, felt && styles.glow, { left: x, top: y }]}
          >
            <View style={[styles.mark, felt && styles.felt]} />
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((look) => ({
  parts: { alignItems: "center", gap: GAPS.loose },
  beside: { flexDirection: "row" },
  chips: { width: "100%", maxWidth: 320, flexShrink: 1 },
  place: {
    position: "absolute",
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    margin: -TOUCH_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNERS.pill,
    outlineWidth: 0,
  },
  glow: { backgroundColor: `${look.accent}33` },
  mark: { width: 6, height: 6, borderRadius: CORNERS.pill, backgroundColor: look.quiet },
  felt: { width: 20, height: 20, backgroundColor: look.accent },
}));
