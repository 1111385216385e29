import type { ReactElement } from "react";

import { useWindowShape } from "@/components/kit/look";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { activeAreas, latestAssessment } from "@/lib/journal/lookups";
import { slicesOf } from "@/lib/journal/wheel-slices";
import { useJournal } from "@/lib/state/journal-store";

export default function WheelRoute(): ReactElement {
  const slices = slicesOf(useJournal(activeAreas), useJournal(latestAssessment)?.scores);
  return (
    <Page>
      <PageHeading title="Wheel" />
      <LifeWheel slices={slices} size={useWindowShape().columnWidth} figures />
    </Page>
  );
}
