import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MissingPage } from "@/components/kit/missing-page";
import { SummaryList, type SummaryListName } from "@/components/summary/summary-lists";
import { SUMMARY_WORDS } from "@/lib/content/summary";

export default function WholeListRoute(): ReactElement {
  const { list } = useLocalSearchParams<{ list: SummaryListName }>();
  if (Object.hasOwn(SUMMARY_WORDS, list)) return <SummaryList name={list} whole />;
  return <MissingPage what="list" home="/summary" homeLabel="Go to Summary" />;
}
