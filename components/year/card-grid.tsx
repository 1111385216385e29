import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";

/** Cards one under the other, or two abreast on a wide window. */
export function CardGrid({ children }: { children: ReactNode }): ReactElement {
  if (!useWindowShape().hasColumns) return <Column>{children}</Column>;
  return (
    <Row wrap gap="loose" align="stretch">
      {Children.map(children, (card) => (
        <View style={styles.half}>{card}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: "40%" } });
