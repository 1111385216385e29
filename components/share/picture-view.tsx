import type { ReactElement, Ref } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Svg, { G, Path, Text, TSpan } from "react-native-svg";

import { useLook } from "@/components/kit/look";
import { requiredScale } from "@/lib/device/picture";
import {
  BASELINE,
  type Picture,
  PICTURE_WIDTH,
  type ShapeMark,
  type TextMark,
} from "@/lib/documents/picture/marks";
import { CORNERS } from "@/lib/look/scales";
import { FACES } from "@/lib/look/type";

interface PictureViewProps {
  picture: Picture;
  width: number;
  ref: Ref<Svg>;
}

/** Wholly SVG, names and all, since that is what a phone turns into the file. */
export function PictureView({ picture, width, ref }: PictureViewProps): ReactElement {
  const { label, height, marks } = picture;
  const { hairline } = useLook();
  const shown = width / PICTURE_WIDTH;
  const drawn = requiredScale() ?? shown;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { width, height: height * shown, borderColor: hairline }]}
    >
      <View style={[styles.sheet, { transform: [{ scale: shown / drawn }] }]}>
        <Svg
          ref={ref}
          width={PICTURE_WIDTH * drawn}
          height={height * drawn}
          viewBox={`0 0 ${PICTURE_WIDTH} ${height}`}
          aria-hidden
        >
          {marks.map((mark, at) =>
            "text" in mark ? <Line key={at} {...mark} /> : <Shape key={at} {...mark} />,
          )}
        </Svg>
      </View>
    </View>
  );
}

function Shape({ x, y, fill = "none", ...path }: ShapeMark): ReactElement {
  return <Path transform={`translate(${x} ${y})`} fill={fill} {...path} />;
}

const ANCHORS = { left: "start", center: "middle", right: "end" } as const;
const SHARE_BEFORE = { left: 0, center: 0.5, right: 1 };
const BEYOND_LATIN = /[^ -\u024f–…−]/;

/**
 * On phones react-native-svg draws text a letter at a time, which breaks every script that joins.
 * Given an `inlineSize`, it has the system set the text instead, in a box that starts at `x`.
 */
function Line({ x, y, degrees = 0, text, face, size, fill, align }: TextMark): ReactElement {
  const box = Platform.OS !== "web" && BEYOND_LATIN.test(text) ? PICTURE_WIDTH : undefined;
  return (
    <G transform={`translate(${x} ${y}) rotate(${degrees})`}>
      <Text
        x={box && -box * SHARE_BEFORE[align]}
        y={BASELINE * size}
        fill={fill}
        fontFamily={FACES[face]}
        fontSize={size}
        textAnchor={ANCHORS[align]}
      >
        <TSpan inlineSize={box}>{text}</TSpan>
      </Text>
    </G>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: CORNERS.control,
    borderWidth: 1,
    userSelect: "none",
  },
  sheet: { position: "absolute", transformOrigin: [0, 0, 0] },
});
