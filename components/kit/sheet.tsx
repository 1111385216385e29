import { t } from "@lingui/core/macro";
import { type ReactElement, type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";

import { GAPS } from "@/lib/look/scales";
import { isWaitingOnScreen, usePrompts } from "@/lib/state/prompts";

import { AppText } from "./app-text";
import { IconAction } from "./buttons";
import { DialogFrame } from "./dialog-frame";
import { Row } from "./flow";
import { MessagePlace } from "./message-place";
import { PromptLayer } from "./prompt-layer";
import { Scroller } from "./scroller";
import { useWindowShape } from "./window-shape";

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in the title's line, so it can be reached with the keyboard open. */
  action?: ReactNode;
  /** The child is a `FlatList`, which scrolls by itself. */
  holdsList?: boolean;
  children: ReactNode;
}

/** A short form or a picker over the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, action, holdsList, children }: SheetProps): ReactElement {
  const id = useId();
  const { hasRail } = useWindowShape();
  const visible = !usePrompts(isWaitingOnScreen);

  return (
    <DialogFrame
      label={title}
      onClose={onClose}
      visible={visible}
      sheet={id}
      low={!hasRail}
      overlay={<PromptLayer sheet={id} />}
    >
      <MessagePlace sheet={id} />
      <Row gap="tight" style={styles.bar}>
        <IconAction label={t`Close`} icon="close" onPress={onClose} />
        <AppText kind="subheading" level={2} fill numberOfLines={2}>
          {title}
        </AppText>
        {action}
      </Row>
      {holdsList ? (
        children
      ) : (
        <Scroller hug contentContainerStyle={styles.content}>
          {children}
        </Scroller>
      )}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: 6, paddingRight: GAPS.inset, paddingTop: GAPS.loose, paddingBottom: 6 },
  content: { gap: GAPS.inset, padding: GAPS.inset, paddingTop: GAPS.tight },
});
