import { i18n } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import { router, usePathname } from "expo-router";
import type { ReactElement } from "react";

import { ActionButton } from "./buttons";
import { Page } from "./page";
import { EmptyState } from "./panel";

const HOMES = {
  "/wheel": msg`Go to the wheel`,
  "/values": msg`Go to my values`,
  "/compass": msg`Go to Compass`,
  "/summary": msg`Go to Summary`,
  "/more": msg`Go to More`,
};
const TAB_PATHS = Object.keys(HOMES) as (keyof typeof HOMES)[];

interface MissingPageProps {
  /** Such as "This goal isn't here". */
  title: string;
}

/** Where an unknown link, or the link of a deleted record, lands. */
export function MissingPage({ title }: MissingPageProps): ReactElement {
  // Only the tab that it is in can be dismissed to.
  const path = usePathname();
  const home = TAB_PATHS.find((tab) => path.startsWith(tab)) ?? "/wheel";
  return (
    <Page title={t`Not found`}>
      <EmptyState
        title={title}
        message={t`It may have been deleted, or the link may be incomplete. The rest of your journal is as you left it.`}
      >
        <ActionButton label={i18n._(HOMES[home])} onPress={() => router.dismissTo(home)} />
      </EmptyState>
    </Page>
  );
}
