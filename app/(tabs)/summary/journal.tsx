import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { JournalPage } from "@/components/journal/journal-page";

export default function JournalRoute(): ReactElement {
  const { q = "" } = useLocalSearchParams<{ q?: string | string[] }>();
  const query = [q].flat().join(" ");
  return <JournalPage key={query} query={query} />;
}
