import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AnchorsPage } from "@/components/compass/anchor-list";
import { MissingPage } from "@/components/kit/missing-page";
import { ANCHOR_KINDS } from "@/lib/journal/compass/anchors";

export default function AnchorsRoute(): ReactElement {
  const params = useLocalSearchParams<{ kind: string }>();
  const kind = ANCHOR_KINDS.find((known) => known === params.kind);
  if (!kind) return <MissingPage title={t`This list isn't here`} />;
  return <AnchorsPage kind={kind} />;
}
