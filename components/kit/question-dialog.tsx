import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { GAPS } from "@/lib/look/scales";
import type { Question } from "@/lib/state/prompts";

import { AppText } from "./app-text";
import { ActionButton } from "./buttons";
import { DialogFrame } from "./dialog-frame";
import { Row } from "./flow";
import { Scroller } from "./scroller";
import { UserText } from "./user-text";

export function QuestionDialog({
  title,
  message,
  action,
  destructive,
  answer,
  nested,
}: Question & { answer: (yes: boolean) => void; nested: boolean }): ReactElement {
  return (
    <DialogFrame label={title} nested={nested} onClose={() => answer(false)}>
      <Scroller hug contentContainerStyle={styles.content}>
        <AppText kind="heading" level={2}>
          {title}
        </AppText>
        {message ? <UserText kind="body">{message}</UserText> : null}
        <Row wrap style={styles.actions}>
          <ActionButton label={t`Cancel`} tone="outline" fill onPress={() => answer(false)} />
          <ActionButton
            label={action}
            tone={destructive ? "destructive" : "solid"}
            fill
            onPress={() => answer(true)}
          />
        </Row>
      </Scroller>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAPS.row, padding: GAPS.section },
  actions: { marginTop: GAPS.loose },
});
