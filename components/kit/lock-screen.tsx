import { t } from "@lingui/core/macro";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, BackHandler, Keyboard, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { notConfirmedText } from "@/lib/language/lock";
import { GAPS } from "@/lib/look/scales";
import { unlock, useAppLock } from "@/lib/state/app-lock";

import { AppText } from "./app-text";
import { ActionButton } from "./buttons";
import { Icon } from "./icon";
import { InLanguage } from "./in-language";
import { themedStyles } from "./look";

const APP_NAME = "Wheel Life";

interface LockScreenProps {
  /** Otherwise it is only the app switcher's cover. */
  locked: boolean;
  inDialog: boolean;
}

export function LockScreen({ locked, inDialog }: LockScreenProps): ReactElement {
  const styles = useStyles();
  const screen = (
    <View testID="cover" accessibilityViewIsModal={locked} style={styles.cover}>
      {locked ? (
        <InLanguage>
          <UnlockPage speaks={!inDialog} />
        </InLanguage>
      ) : (
        <AppName />
      )}
    </View>
  );
  // This lies over iOS's own sheets too, so an open share sheet can be neither seen nor used.
  const overAll = Platform.OS === "ios" && !inDialog;
  return overAll ? <FullWindowOverlay>{screen}</FullWindowOverlay> : screen;
}

function AppName(): ReactElement {
  return (
    <AppText kind="display" ink="accent" align="center" level={1}>
      {APP_NAME}
    </AppText>
  );
}

/** Each window has one, and only the one that `speaks` prompts and announces. */
function UnlockPage({ speaks }: { speaks: boolean }): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { setting, lastCheck, promptIsDue, covered } = useAppLock();
  const failure = lastCheck === "failed" ? notConfirmedText() : undefined;
  const reason =
    setting === "unreadable"
      ? t`The app lock's setting could not be read, so your journal is locked.`
      : t`Your journal is locked.`;
  const asks = speaks && promptIsDue && !covered;

  useEffect(() => {
    // Not `announce`, which waits for the unlock.
    if (speaks && failure) AccessibilityInfo.announceForAccessibility(failure);
  }, [speaks, failure]);
  useEffect(holdBackAndKeyboard, []);
  useEffect(() => {
    if (asks) void unlock();
  }, [asks]);

  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom + GAPS.section }]}>
      <ScrollView contentContainerStyle={styles.words}>
        <View style={styles.badge}>
          <Icon name="lock" ink="accent" size={36} />
        </View>
        <AppName />
        <AppText align="center">{failure ?? reason}</AppText>
      </ScrollView>
      <ActionButton
        label={t({ message: "Unlock", context: "App lock" })}
        overLock
        // Not awaited: a prompt that never answers must not disable the only way in.
        onPress={() => void unlock()}
      />
    </View>
  );
}

/** Neither may reach the screens underneath. */
function holdBackAndKeyboard(): () => void {
  Keyboard.dismiss();
  const watches = [
    Keyboard.addListener("keyboardDidShow", () => Keyboard.dismiss()),
    BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    }),
  ];
  return () => watches.forEach((watch) => watch.remove());
}

const useStyles = themedStyles((look) => ({
  cover: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: look.ground,
  },
  page: { flex: 1, width: "100%", maxWidth: 480, paddingHorizontal: GAPS.section },
  words: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: GAPS.row },
  badge: { padding: 22, marginBottom: GAPS.loose, borderRadius: 40, backgroundColor: look.tint },
}));
