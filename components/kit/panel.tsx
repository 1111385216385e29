import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { CORNERS, GAPS } from "@/lib/look/scales";

import { AppText } from "./app-text";
import { Column, Row } from "./flow";
import { themedStyles, useLook } from "./look";
import { Tap } from "./tap";
import { Wash } from "./wash";

interface PanelProps extends ViewProps {
  /** Washed with the accent, for the user's own words and the thing to do next. */
  featured?: boolean;
  /** Holds `ListRow`s, which bring their own height. */
  rows?: boolean;
  onPress?: () => unknown;
}

export function Panel({
  featured,
  rows,
  onPress,
  style,
  children,
  ...rest
}: PanelProps): ReactElement {
  const styles = useStyles();
  const look = useLook();
  const frame = [styles.panel, featured && styles.featured, rows && styles.rows, style];
  const content = (
    <>
      {featured && <Wash from={look.tint} to={look.card} style={styles.wash} />}
      {children}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={frame} {...rest}>
      {content}
    </Tap>
  ) : (
    <View style={frame} {...rest}>
      {content}
    </View>
  );
}

interface SectionProps {
  title: string;
  /** At the other end of the title's line. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, aside, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Row spread wrap>
        <AppText kind="caps" level={2}>
          {title}
        </AppText>
        {typeof aside === "string" ? (
          <AppText kind="hint" ink="soft">
            {aside}
          </AppText>
        ) : (
          aside
        )}
      </Row>
      {children}
    </Column>
  );
}

interface EmptyProps {
  title: string;
  message: string;
  /** The first action. */
  children?: ReactNode;
}

export function EmptyState({ title, message, children }: EmptyProps): ReactElement {
  return (
    <Panel featured>
      <AppText kind="heading" level={2}>
        {title}
      </AppText>
      <AppText>{message}</AppText>
      {children && <Column style={spacing.actions}>{children}</Column>}
    </Panel>
  );
}

const spacing = StyleSheet.create({ actions: { marginTop: GAPS.row } });

const useStyles = themedStyles((look) => ({
  panel: {
    gap: GAPS.row,
    padding: GAPS.inset,
    borderRadius: CORNERS.card,
    borderWidth: 1,
    borderColor: look.hairline,
    backgroundColor: look.card,
  },
  featured: { borderColor: look.tintLine },
  rows: { gap: 0, paddingVertical: GAPS.tight },
  wash: { position: "absolute", inset: 0, borderRadius: CORNERS.card - 1, pointerEvents: "none" },
}));
