import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Section } from "@/components/kit/panel";
import { slicesOffTheWheel } from "@/lib/journal/assessment/latest-wheel";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { AreaRows } from "./area-rows";

/** The way to what was written about an area after it leaves the wheel, by choice or with Pro. */
export function OtherAreas(): ReactElement | null {
  const assessments = useJournal((journal) => journal.assessments);
  const lifeAreas = useJournal((journal) => journal.lifeAreas);
  const reflections = useJournal((journal) => journal.reflections);
  const settings = useJournal((journal) => journal.settings);
  const slices = slicesOffTheWheel({ assessments, lifeAreas, reflections, settings }, useToday());
  if (slices.length === 0) return null;
  return (
    <Section title={t`Not on your wheel`}>
      <AreaRows slices={slices} />
      <AppText kind="hint">{t`Kept with what you wrote, and left out of the figures above.`}</AppText>
    </Section>
  );
}
