import { type CSSProperties, type ReactElement, useRef, useState } from "react";

import type { Look } from "@/lib/look/look";
import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { TYPE } from "@/lib/look/type";

import { AppText } from "./app-text";
import { Column } from "./flow";
import { useLook } from "./look";
import { Pill } from "./pills";
import type { WhenFieldProps } from "./when-field";

export function WhenField({
  label,
  mode,
  value,
  onChange,
  onClear,
  min = "1000-01-01",
  max = "9999-12-31",
  chip,
}: WhenFieldProps): ReactElement {
  const look = useLook();
  // A half-typed date reads as empty, or as the year 20. It is held here, so the caller gets only whole values.
  const [typed, setTyped] = useState<string>();
  const [focused, setFocused] = useState(false);
  const input = useRef<HTMLInputElement>(null);
  const showPicker = (): void => input.current?.showPicker();
  return (
    <Column>
      {chip ? (
        <Pill
          role="button"
          label={chip}
          icon="down"
          chosen={focused}
          aria-hidden
          tabIndex={-1}
          onPress={showPicker}
        />
      ) : (
        <AppText kind="caps" aria-hidden>
          {label}
        </AppText>
      )}
      <input
        ref={input}
        type={mode}
        aria-label={label}
        {...(mode === "date" && { min, max })}
        value={typed ?? value ?? ""}
        onChange={({ target }) => {
          const whole = target.value !== "" && target.validity.valid;
          setTyped(whole ? undefined : target.value);
          if (whole) onChange(target.value);
        }}
        onClick={chip ? showPicker : undefined}
        onFocus={() => setFocused(true)}
        onBlur={({ target }) => {
          setFocused(false);
          setTyped(undefined);
          if (typed === "" && !target.validity.badInput) onClear?.();
        }}
        style={chip ? OVER_CHIP : inputStyle(look)}
      />
    </Column>
  );
}

const OVER_CHIP: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  boxSizing: "border-box",
  opacity: 0,
  cursor: "pointer",
};

function inputStyle(look: Look): CSSProperties {
  return {
    boxSizing: "border-box",
    width: "100%",
    minHeight: TOUCH_SIZE + GAPS.tight,
    paddingBlock: 0,
    paddingInline: 14,
    borderWidth: 1,
    borderStyle: "solid",
    borderColor: look.hairline,
    borderRadius: CORNERS.control,
    outlineColor: look.soft,
    backgroundColor: look.well,
    color: look.strong,
    colorScheme: look.mode,
    fontFamily: TYPE.words.fontFamily,
    fontSize: TYPE.words.fontSize,
  };
}
