import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditReflectionPage } from "@/components/reflection/edit-reflection-page";

export default function EditReflectionRoute(): ReactElement {
  return <EditReflectionPage id={useLocalSearchParams<{ id: string }>().id} />;
}
