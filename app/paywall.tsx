import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Paywall } from "@/components/pro/paywall";
import { PRO_FEATURES } from "@/lib/journal/pro/plans";

export default function PaywallRoute(): ReactElement {
  const { feature } = useLocalSearchParams();
  return <Paywall feature={PRO_FEATURES.find((known) => known === feature)} />;
}
