import type { ReactElement } from "react";

import { AnchorList } from "@/components/compass/anchor-list";
import { HorizonGoals } from "@/components/compass/horizon-goals";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { ANCHOR_KINDS } from "@/lib/journal/compass/anchors";

export default function CompassRoute(): ReactElement {
  return (
    <Page>
      <PageHeading title="Compass" lead="Your goals, and the anchors that steady you." />
      <HorizonGoals />
      {ANCHOR_KINDS.map((kind) => (
        <AnchorList key={kind} kind={kind} />
      ))}
    </Page>
  );
}
