import { t } from "@lingui/core/macro";
import type { ComponentType, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Panel } from "@/components/kit/panel";
import { useWindowShape } from "@/components/kit/window-shape";
import type { ProFeature } from "@/lib/journal/pro/plans";
import { GAPS } from "@/lib/look/scales";

import { GoalsExample, MatrixExample, ValuesExample } from "./plan-examples";
import {
  AreasExample,
  CompareExample,
  type ExampleProps,
  HistoryExample,
  PdfExample,
  YearExample,
} from "./wheel-examples";

const EXAMPLES: Record<ProFeature, ComponentType<ExampleProps>> = {
  history: HistoryExample,
  compare: CompareExample,
  year: YearExample,
  areas: AreasExample,
  values: ValuesExample,
  matrix: MatrixExample,
  goals: GoalsExample,
  pdf: PdfExample,
};

/** What a feature looks like. It reads nothing from the journal, and a screen reader skips it. */
export function ProExample({ feature }: { feature: ProFeature }): ReactElement {
  const Example = EXAMPLES[feature];
  const width = useWindowShape().columnWidth - 2 * (GAPS.inset + 1);
  return (
    <Panel>
      <AppText kind="caps">{t`An invented example`}</AppText>
      <View aria-hidden style={styles.picture}>
        <Example width={width} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ picture: { userSelect: "none" } });
