import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { Icon } from "@/components/kit/icon";
import { ListRow } from "@/components/kit/list-row";
import { Panel } from "@/components/kit/panel";

export function JournalLink(): ReactElement {
  return (
    <Panel rows>
      <ListRow
        title={t`Journal`}
        aria-label={t`Journal`}
        hint={t`Read and search all that you wrote`}
        after={<Icon name="search" ink="accent" />}
        onPress={() => router.navigate("/summary/journal")}
      />
    </Panel>
  );
}
