import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Section } from "@/components/kit/panel";
import { slicesOffTheWheel } from "@/lib/journal/assessment/standing";
import { useJournal } from "@/lib/state/journal-store";

import { AreaRows } from "./area-rows";

/** The way to what was written about an area after it leaves the wheel, by choice or with Pro. */
export function OtherAreas(): ReactElement | null {
  const slices = slicesOffTheWheel({
    assessments: useJournal((journal) => journal.assessments),
    lifeAreas: useJournal((journal) => journal.lifeAreas),
    reflections: useJournal((journal) => journal.reflections),
    settings: useJournal((journal) => journal.settings),
  });
  if (slices.length === 0) return null;
  return (
    <Section title="Not on your wheel">
      <AreaRows slices={slices} />
      <AppText kind="hint">Kept with what you wrote, and left out of the average.</AppText>
    </Section>
  );
}
