import type { ReactElement } from "react";

import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";

import { AppText } from "./app-text";
import { Row } from "./flow";
import { Icon, type IconName } from "./icon";
import { themedStyles } from "./look";
import { Dot } from "./marks";
import { Tap, type TapProps } from "./tap";

interface PillProps extends Omit<TapProps, "children" | "role"> {
  label: string;
  chosen?: boolean;
  /** A checkbox is one of several that may be chosen; a button only acts. */
  role?: "radio" | "checkbox" | "button";
  icon?: IconName;
  /** An area's colour, shown before the label. */
  dot?: string;
  /** Grows to share its row, and gives up its padding before the row wraps. */
  fill?: boolean;
}

export function Pill({
  label,
  chosen = false,
  role = "checkbox",
  icon,
  dot,
  fill,
  ...rest
}: PillProps): ReactElement {
  const styles = useStyles();
  const ink = chosen ? "accent" : "soft";
  const mark = icon ?? (chosen && role === "checkbox" ? "check" : undefined);
  return (
    <Tap
      role={role}
      aria-checked={role === "button" ? undefined : chosen}
      style={[styles.pill, chosen && styles.chosen, fill && styles.fill]}
      {...rest}
    >
      {dot && <Dot colour={dot} />}
      {mark && <Icon name={mark} ink={ink} size={14} />}
      <AppText kind="small" ink={ink}>
        {label}
      </AppText>
    </Tap>
  );
}

interface ChoiceProps<Value> {
  label: string;
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}

/** One of a few options, as separate pills. */
export function PillChoice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  fill,
}: ChoiceProps<Value> & {
  options: readonly ({ value: Value } & Omit<PillProps, "onPress">)[];
  fill?: boolean;
}): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {options.map(({ value: option, ...pill }) => (
        <Pill
          key={option}
          role="radio"
          chosen={option === value}
          fill={fill}
          onPress={() => onChange(option)}
          {...pill}
        />
      ))}
    </Row>
  );
}

/** A scale from 1, with a word for each point and the two ends shown beneath. */
export function ScaleChoice({
  label,
  words,
  value,
  onChange,
}: ChoiceProps<number> & { words: readonly string[] }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Row role="radiogroup" aria-label={label}>
        {words.map((word, index) => (
          <Tap
            key={word}
            role="radio"
            aria-label={`${index + 1}, ${word}`}
            aria-checked={value === index + 1}
            onPress={() => onChange(index + 1)}
            style={[styles.pill, value === index + 1 && styles.chosen, styles.point]}
          >
            <AppText kind="figure" ink={value === index + 1 ? "accent" : "soft"}>
              {index + 1}
            </AppText>
          </Tap>
        ))}
      </Row>
      <Row spread align="top" aria-hidden>
        <AppText kind="hint">{words[0]}</AppText>
        <AppText kind="hint" align="right">
          {words.at(-1)}
        </AppText>
      </Row>
    </>
  );
}

const useStyles = themedStyles((look) => ({
  pill: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: GAPS.tight,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: look.hairline,
    backgroundColor: look.card,
  },
  fill: { flexGrow: 1, paddingHorizontal: 2 },
  point: {
    width: "20%",
    flexShrink: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    borderRadius: CORNERS.control,
  },
  // The heavier line says "chosen" to someone who cannot see the colour.
  chosen: {
    borderWidth: 2,
    paddingHorizontal: 13,
    borderColor: look.accent,
    backgroundColor: look.tint,
  },
}));
