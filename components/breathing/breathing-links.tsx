import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/kit/list-row";

/** Two rows for a `Panel`. Each tab has its own routes, so that Back returns to it. */
export function BreathingLinks({ tab }: { tab: "values" | "more" }): ReactElement {
  return (
    <>
      <ListRow
        title={t`Breathing`}
        hint={t`A slow minute with your own words`}
        onPress={() => router.navigate(`/${tab}/breathe`)}
      />
      <ListRow
        title={t`Affirmations`}
        hint={t`Sentences you want to hear again`}
        onPress={() => router.navigate(`/${tab}/affirmations`)}
      />
    </>
  );
}
