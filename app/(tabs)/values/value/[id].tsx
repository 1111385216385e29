import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ValuePage } from "@/components/values/value-page";

export default function ValueRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ValuePage id={id} />;
}
