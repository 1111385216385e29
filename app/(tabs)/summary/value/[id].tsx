import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ValuePage } from "@/components/values/value-page";

export default function ValueRoute(): ReactElement {
  const { id, edit } = useLocalSearchParams<{ id: string; edit?: string }>();
  return <ValuePage key={id} id={id} tab="summary" edit={edit !== undefined} />;
}
