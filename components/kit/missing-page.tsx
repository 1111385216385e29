import { type Href, router } from "expo-router";
import type { ReactElement } from "react";

import { ActionButton } from "./buttons";
import { Page } from "./page";
import { EmptyState } from "./panel";

interface MissingPageProps {
  /** What the link was for, such as "goal". */
  what: string;
  home: Href;
  homeLabel: string;
}

/** Where an unknown link, or the link of a deleted record, lands. */
export function MissingPage({ what, home, homeLabel }: MissingPageProps): ReactElement {
  return (
    <Page title="Not found">
      <EmptyState
        title={`This ${what} isn't here`}
        message="It may have been deleted, or the link may be incomplete. The rest of your journal is as you left it."
      >
        <ActionButton label={homeLabel} onPress={() => router.dismissTo(home)} />
      </EmptyState>
    </Page>
  );
}
