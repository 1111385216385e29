import type { ReactElement } from "react";

import type { Ink } from "@/lib/look/look";
import { CORNERS, GAPS, TOUCH_SIZE } from "@/lib/look/scales";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { themedStyles } from "./look";
import { Tap, type TapProps } from "./tap";

const TONE_INKS = {
  solid: "onAccent",
  tinted: "accent",
  outline: "strong",
  plain: "accent",
  destructive: "destructive",
} satisfies Record<string, Ink>;

interface ButtonProps extends Omit<TapProps, "children"> {
  label: string;
  tone?: keyof typeof TONE_INKS;
  icon?: IconName;
  /** Shares a `Row` evenly with its neighbours, and wraps when the row does. */
  fill?: boolean;
}

export function ActionButton({
  label,
  tone = "solid",
  icon,
  fill,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap style={[styles.button, styles[tone], fill && styles.fill, style]} {...rest}>
      {icon && <Icon name={icon} ink={TONE_INKS[tone]} size={17} />}
      <AppText kind="strong" ink={TONE_INKS[tone]} align="center">
        {label}
      </AppText>
    </Tap>
  );
}

interface IconActionProps extends Omit<TapProps, "children"> {
  label: string;
  icon: IconName;
  ink?: Ink;
  filled?: boolean;
}

export function IconAction({
  label,
  icon,
  ink,
  filled,
  style,
  ...rest
}: IconActionProps): ReactElement {
  return (
    <Tap aria-label={label} style={[useStyles().icon, style]} {...rest}>
      <Icon name={icon} ink={ink} filled={filled} />
    </Tap>
  );
}

const useStyles = themedStyles((look) => ({
  button: {
    minHeight: TOUCH_SIZE + 2,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: GAPS.inset,
    paddingVertical: GAPS.row,
    borderRadius: CORNERS.control,
  },
  fill: { flexGrow: 1, flexBasis: "auto", minWidth: "40%" },
  solid: { backgroundColor: look.accent },
  tinted: { backgroundColor: look.tint },
  outline: { borderWidth: 1, borderColor: look.hairline },
  plain: { paddingHorizontal: GAPS.row },
  destructive: { borderWidth: 1, borderColor: look.hairline },
  icon: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNERS.pill,
  },
}));
