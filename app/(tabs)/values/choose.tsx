import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ChoosePage } from "@/components/values/choose-page";

export default function ChooseRoute(): ReactElement {
  const { show } = useLocalSearchParams<{ show?: string }>();
  return <ChoosePage first={show === "chosen" ? show : "all"} />;
}
