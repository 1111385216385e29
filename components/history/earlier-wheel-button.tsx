import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import type { CheckInTab } from "@/components/check-in/check-in-tab";
import { ActionButton } from "@/components/kit/buttons";

import { openEarlierWheel } from "./assessment-actions";

/** Nothing, if there is no day that could take one. */
export function EarlierWheelButton({
  tab,
  day,
}: {
  tab: CheckInTab;
  day?: string;
}): ReactElement | null {
  if (!day) return null;
  return (
    <ActionButton
      label={t`Add an earlier wheel`}
      tone="outline"
      icon="plus"
      onPress={() => openEarlierWheel(tab, day)}
    />
  );
}
