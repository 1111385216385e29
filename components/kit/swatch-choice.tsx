import type { ReactElement } from "react";
import { View } from "react-native";

import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";

import { AppText } from "./app-text";
import { Row } from "./flow";
import { themedStyles } from "./look";
import { Tap } from "./tap";
import { useWindowShape } from "./window-shape";

interface SwatchChoiceProps {
  label: string;
  options: readonly { value: string; name: string; colour: string }[];
  /** How many stand in a row, unless the text is large. */
  across: number;
  value: string;
  onChange: (value: string) => unknown;
}

/** One of a few named colours. A ring marks the chosen one. */
export function SwatchChoice({
  label,
  options,
  across,
  value,
  onChange,
}: SwatchChoiceProps): ReactElement {
  const styles = useStyles();
  const share = {
    width: `${Math.floor(100 / (useWindowShape().largeText ? 2 : across))}%`,
  } as const;
  return (
    <Row role="radiogroup" aria-label={label} gap="none" wrap>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.swatch, share]}
          >
            <View style={[styles.ring, chosen && styles.chosen]}>
              <View style={[styles.disc, { backgroundColor: option.colour }]} />
            </View>
            <AppText kind="hint" ink={chosen ? "strong" : "quiet"}>
              {option.name}
            </AppText>
          </Tap>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((look) => ({
  swatch: { alignItems: "center", gap: 2, paddingVertical: GAPS.tight },
  ring: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    padding: 3,
    borderRadius: CORNERS.pill,
    borderWidth: 2,
    borderColor: "transparent",
  },
  chosen: { borderColor: look.strong },
  disc: { flex: 1, borderRadius: CORNERS.pill },
}));
