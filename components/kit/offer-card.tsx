import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { GAPS } from "@/lib/look/scales";

import { AppText } from "./app-text";
import { IconAction } from "./buttons";
import { Column, Row } from "./flow";
import { Panel } from "./panel";

interface OfferCardProps {
  title: string;
  text?: string;
  onDismiss?: () => unknown;
  /** Its buttons. */
  children: ReactNode;
}

/** Suggests one thing to do. */
export function OfferCard({ title, text, onDismiss, children }: OfferCardProps): ReactElement {
  return (
    <Panel style={styles.card}>
      <Row align="top">
        <Column gap="tight" fill>
          <AppText kind="subheading" level={2}>
            {title}
          </AppText>
          {text ? <AppText>{text}</AppText> : null}
        </Column>
        {onDismiss && (
          <IconAction
            label={t`Not now`}
            icon="close"
            ink="quiet"
            doubleTap="once"
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </Row>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAPS.loose },
  dismiss: { margin: -11, marginLeft: 0 },
});
