import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MatrixPage } from "@/components/values/matrix-page";

export default function MatrixRoute(): ReactElement {
  const { value } = useLocalSearchParams<{ value?: string }>();
  return <MatrixPage key={value} startAt={value} />;
}
