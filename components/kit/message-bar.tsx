import { type ReactElement, useEffect } from "react";
import { Snackbar } from "react-native-paper";

import { announce } from "@/lib/device/announce";
import { CORNERS } from "@/lib/look/scales";
import { dismissMessage, type Message } from "@/lib/state/prompts";

import { AppText } from "./app-text";
import { useKeyboardHeight } from "./keyboard";
import { themedStyles } from "./look";
import { usePaperTheme } from "./paper-theme";

const ABOVE_TABS = 68;

export function MessageBar({ text, action }: Message): ReactElement {
  const styles = useStyles();
  const theme = usePaperTheme();
  const bottom = Math.max(ABOVE_TABS, useKeyboardHeight());
  useEffect(() => announce(text), [text]);
  return (
    <Snackbar
      visible
      theme={theme}
      role="alert"
      accessibilityLiveRegion="none"
      elevation={0}
      duration={8000}
      onDismiss={dismissMessage}
      action={action ?? { label: "OK" }}
      wrapperStyle={[styles.place, { bottom }]}
      style={styles.bar}
    >
      <AppText ink="strong">{text}</AppText>
    </Snackbar>
  );
}

const useStyles = themedStyles((look) => ({
  place: { maxWidth: 560, alignSelf: "center", zIndex: 2 },
  bar: { borderRadius: CORNERS.control, borderWidth: 1, borderColor: look.tintLine },
}));
