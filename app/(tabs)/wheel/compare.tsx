import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ComparePage } from "@/components/compare/compare-page";
import { CheckInsGate } from "@/components/history/check-ins-lock";

export default function CompareRoute(): ReactElement {
  const { from, to } = useLocalSearchParams<{ from?: string; to?: string }>();
  return (
    <CheckInsGate feature="compare" title="Compare">
      <ComparePage request={{ from, to }} onRequest={(next) => router.setParams({ ...next })} />
    </CheckInsGate>
  );
}
