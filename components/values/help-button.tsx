import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";

import { useSortUnderWay } from "./use-moves";

export function HelpButton({ tone }: { tone: "tinted" | "outline" }): ReactElement {
  return (
    <ActionButton
      label={useSortUnderWay() ? t`Help me choose: carry on` : t`Help me choose`}
      tone={tone}
      onPress={() => router.navigate("/values/sort")}
    />
  );
}
