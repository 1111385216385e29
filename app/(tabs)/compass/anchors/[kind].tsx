import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AnchorList } from "@/components/compass/anchor-list";
import { MissingPage } from "@/components/kit/missing-page";
import { ANCHOR_KINDS } from "@/lib/journal/compass/anchors";

export default function AnchorsRoute(): ReactElement {
  const params = useLocalSearchParams<{ kind: string }>();
  const kind = ANCHOR_KINDS.find((known) => known === params.kind);
  if (!kind) return <MissingPage what="list" home="/compass" homeLabel="Go to Compass" />;
  return <AnchorList kind={kind} whole />;
}
