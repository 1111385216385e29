import type { ReactElement } from "react";

import { AnchorList } from "@/components/compass/anchor-list";
import { HorizonGoals } from "@/components/compass/horizon-goals";
import { BelowFold } from "@/components/kit/below-fold";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";

export default function CompassRoute(): ReactElement {
  return (
    <Page>
      <PageHeading title="Compass" lead="Your goals, and the anchors that steady you." />
      <HorizonGoals />
      <AnchorList kind="people" />
      <BelowFold>
        <AnchorList kind="places" />
        <AnchorList kind="activities" />
      </BelowFold>
    </Page>
  );
}
