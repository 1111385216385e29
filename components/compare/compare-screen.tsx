import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CheckInsGate } from "@/components/history/check-ins-lock";

import { ComparePage } from "./compare-page";

/** The pair lives in the link, so that it survives a reload. */
export function CompareScreen(): ReactElement {
  const { from, to } = useLocalSearchParams<{ from?: string; to?: string }>();
  return (
    <CheckInsGate feature="compare" title="Compare">
      <ComparePage request={{ from, to }} onRequest={(next) => router.setParams({ ...next })} />
    </CheckInsGate>
  );
}
