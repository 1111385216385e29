import { type ReactElement, type ReactNode, useEffect } from "react";
import { BackHandler, Keyboard, Modal, Platform, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { announce } from "@/lib/device/announce";
import { isLocked } from "@/lib/device/lock-status";
import { CORNERS, GAPS } from "@/lib/look/scales";

import { BehindLock } from "./behind-lock";
import { useKeyboardTop } from "./keyboard";
import { themedStyles } from "./look";
import { noteTouch, TapShield, useShieldOnOpenAndClose } from "./tap-shield";
import { useDismissal } from "./use-dismissal";

interface DialogFrameProps {
  label: string;
  onClose: () => void;
  visible?: boolean;
  /** The id of the sheet that this frames. */
  sheet?: string;
  /** Rests on the bottom edge, within reach of a thumb. */
  low?: boolean;
  /** It opens from inside a sheet. */
  nested?: boolean;
  children: ReactNode;
  /** Drawn over the whole window. */
  overlay?: ReactNode;
}

/** The platform's modal: it holds focus, and Escape or Android's Back closes it. Paper's does not. */
export function DialogFrame({
  label,
  onClose,
  visible = true,
  sheet,
  low,
  nested,
  children,
  overlay,
}: DialogFrameProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardTop = useKeyboardTop();
  useDismissal(onClose, { sheet });
  useShieldOnOpenAndClose();
  const content = (
    <View style={styles.scrim}>
      {/* Not `KeyboardAvoidingView`, which ignores a keyboard that is already up. */}
      <View
        onStartShouldSetResponderCapture={noteTouch}
        style={[styles.room, low && styles.low, { maxHeight: keyboardTop }]}
      >
        <View
          style={[styles.box, { marginTop: top + GAPS.inset, marginBottom: bottom + GAPS.row }]}
          onAccessibilityEscape={onClose}
        >
          {children}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      </View>
      {overlay}
      <TapShield startsWhole />
    </View>
  );
  if (nested && Platform.OS === "ios") return <Cover label={label}>{content}</Cover>;
  return (
    <Modal
      visible={visible}
      aria-label={label}
      onRequestClose={() => (isLocked() ? BackHandler.exitApp() : onClose())}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
    >
      <BehindLock inDialog>{content}</BehindLock>
    </Modal>
  );
}

/** In place of a second modal: iOS freezes when a modal closes along with one that stands on it. */
function Cover({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  useEffect(() => {
    Keyboard.dismiss();
    announce(label);
  }, [label]);
  return (
    <View accessibilityViewIsModal style={styles.cover}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((look) => ({
  scrim: { flex: 1, backgroundColor: "#00000099" },
  room: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: GAPS.row,
  },
  low: { justifyContent: "flex-end" },
  outside: StyleSheet.absoluteFill,
  cover: { position: "absolute", inset: 0, zIndex: 3 },
  box: {
    zIndex: 1,
    flexShrink: 1,
    width: "100%",
    maxWidth: 480,
    overflow: "hidden",
    borderRadius: CORNERS.sheet,
    borderWidth: 1,
    borderColor: look.hairline,
    backgroundColor: look.raised,
  },
}));
