import { t } from "@lingui/core/macro";
import { type Href, router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAPS } from "@/lib/look/scales";

import { AppText } from "./app-text";
import { IconAction } from "./buttons";
import { Column, Row } from "./flow";
import { useLook } from "./look";
import { MessagePlace } from "./message-place";
import { noteTouch, useShieldOnOpenAndClose } from "./tap-shield";
import { PAGE_WIDTHS, useWindowShape } from "./window-shape";

const BAR_HEIGHT = 66;

/** Goes back, or to `fallback` when a link opened this screen and there is nothing behind it. */
export function goBack(fallback: Href = "/wheel"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export interface FrameProps {
  /** Adds the bar with Back. A tab's first screen has none, and starts with a `PageHeading`. */
  title?: string;
  /** Stays in the bar, so it can be reached with the keyboard open. */
  action?: ReactNode;
  onBack?: () => void;
  /** Has room for `SideBySide` on a wide window. */
  wide?: boolean;
  /** Buttons that stay at the bottom. A passing message stands above them, so they never move. */
  buttons?: ReactNode;
}

/** The centred column that a page's content stands in. */
export function usePageColumn(wide: boolean | undefined): ViewStyle {
  const { gutter, hasColumns } = useWindowShape();
  const maxWidth = PAGE_WIDTHS[wide && hasColumns ? "wide" : "normal"] + 2 * gutter;
  return { width: "100%", maxWidth, alignSelf: "center", paddingHorizontal: gutter };
}

/**
 * A page without its scrolling: safe areas, the title bar and room for the keyboard. It starts at
 * the top of the window, which is what lets `KeyboardAvoidingView` work with no offset.
 */
export function PageFrame({
  title,
  action,
  onBack,
  wide,
  buttons,
  children,
}: FrameProps & { children: ReactNode }): ReactElement {
  const { top, right } = useSafeAreaInsets();
  const column = usePageColumn(wide);
  useShieldOnOpenAndClose(title !== undefined);
  const ground = { backgroundColor: useLook().ground, paddingTop: top, paddingRight: right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      onStartShouldSetResponderCapture={noteTouch}
      style={[styles.frame, ground]}
    >
      {title !== undefined && (
        <Row gap="tight" style={[column, styles.bar]}>
          <IconAction
            label={t`Back`}
            icon="left"
            ink="strong"
            onPress={onBack ?? goBack}
            style={styles.back}
          />
          <AppText kind="heading" level={1} fill numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          {action}
        </Row>
      )}
      {children}
      <MessagePlace />
      {buttons}
    </KeyboardAvoidingView>
  );
}

/** The large heading that opens a tab. */
export function PageHeading(props: {
  title: string;
  above?: ReactNode;
  lead?: string;
}): ReactElement {
  return (
    <Column gap="tight">
      {props.above}
      <AppText kind="display" ink="accent" level={1} maxFontSizeMultiplier={1.3}>
        {props.title}
      </AppText>
      {props.lead ? <AppText>{props.lead}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  bar: { paddingTop: GAPS.loose, paddingBottom: GAPS.row, minHeight: BAR_HEIGHT },
  back: { marginLeft: -14 },
});
