import type { ReactElement } from "react";

import { AnchorList } from "@/components/compass/anchor-list";
import { HorizonGoals } from "@/components/compass/horizon-goals";
import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";

export default function CompassRoute(): ReactElement {
  return (
    <Page>
      <PageHeading title="Compass" lead="Your goals, and the anchors that steady you." />
      <HorizonGoals />
      <AnchorList kind="people" />
      <AfterFirstFrame>
        <AnchorList kind="places" />
        <AnchorList kind="activities" />
      </AfterFirstFrame>
    </Page>
  );
}
