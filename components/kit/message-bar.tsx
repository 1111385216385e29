import { t } from "@lingui/core/macro";
import { type ReactElement, useEffect } from "react";
import { Snackbar } from "react-native-paper";

import { announce } from "@/lib/device/announce";
import { useIsLocked } from "@/lib/device/lock-status";
import { CORNERS } from "@/lib/look/scales";
import { dismissMessage, type Message, usePrompts } from "@/lib/state/prompts";

import { AppText } from "./app-text";
import { themedStyles } from "./look";
import { usePaperTheme } from "./paper-theme";
import { usePress } from "./tap";
import { useWindowShape } from "./window-shape";

/** Time to notice it and read it, and more if there is something to decide. */
function lifetimeMs({ text, action }: Message): number {
  return (action ? 8000 : 3000) + 60 * text.length;
}

function end(id: number): void {
  if (usePrompts.getState().message?.id === id) dismissMessage();
}

export function MessageBar({
  message,
  inSheet,
}: {
  message: Message;
  inSheet: boolean;
}): ReactElement | null {
  const { id, text, action } = message;
  const styles = useStyles();
  const { gutter } = useWindowShape();
  const theme = usePaperTheme();
  const onPress = usePress(() => action?.onPress(), "once");
  useEffect(() => {
    announce(text);
    return () => end(id);
  }, [id, text]);
  // Its time starts afresh once it can be read.
  if (useIsLocked()) return null;
  return (
    <Snackbar
      visible
      theme={theme}
      role="alert"
      accessibilityLiveRegion="none"
      elevation={0}
      duration={lifetimeMs(message)}
      onDismiss={() => end(id)}
      action={{ label: action?.label ?? t`OK`, onPress, maxFontSizeMultiplier: 1.4 }}
      wrapperStyle={styles.place}
      style={[styles.bar, !inSheet && { marginHorizontal: gutter }]}
    >
      <AppText ink="strong" maxFontSizeMultiplier={1.4}>
        {text}
      </AppText>
    </Snackbar>
  );
}

const useStyles = themedStyles((look) => ({
  place: { position: "relative", maxWidth: 560, alignSelf: "center", paddingBottom: 0 },
  bar: { borderRadius: CORNERS.control, borderWidth: 1, borderColor: look.tintLine },
}));
