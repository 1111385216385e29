import { type ReactElement, useEffect } from "react";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { announce } from "@/lib/device/announce";
import { CORNERS } from "@/lib/look/scales";
import { dismissMessage, type Message } from "@/lib/state/prompts";

import { AppText } from "./app-text";
import { useKeyboardHeight } from "./keyboard";
import { themedStyles } from "./look";
import { BAR_HEIGHT } from "./page-frame";
import { usePaperTheme } from "./paper-theme";

export function MessageBar({ text, action }: Message): ReactElement {
  const styles = useStyles();
  const theme = usePaperTheme();
  // While typing, the bottom is the keyboard's and the caret's, and the title bar holds Save.
  const typing = useKeyboardHeight() > 0;
  const top = useSafeAreaInsets().top + BAR_HEIGHT;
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
      wrapperStyle={[styles.place, typing && { top, bottom: "auto" }]}
      style={styles.bar}
    >
      <AppText ink="strong">{text}</AppText>
    </Snackbar>
  );
}

const useStyles = themedStyles((look) => ({
  place: { bottom: 68, maxWidth: 560, alignSelf: "center", zIndex: 2 },
  bar: { borderRadius: CORNERS.control, borderWidth: 1, borderColor: look.tintLine },
}));
