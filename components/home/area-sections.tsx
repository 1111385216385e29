import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Row } from "@/components/kit/flow";
import { ChangePill } from "@/components/kit/marks";
import { Section } from "@/components/kit/panel";
import { type LatestWheel, slicesOffTheWheel } from "@/lib/journal/assessment/latest-wheel";
import { dayOf } from "@/lib/journal/dates";
import { figuresOf } from "@/lib/journal/wheel/figures";
import { dateText } from "@/lib/language/dates";
import { averageText, changeWords } from "@/lib/language/figures";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { AreaRows } from "./area-rows";

export function AreaSections({ slices, previous }: LatestWheel): ReactElement {
  const since = previous && (
    <Since day={dayOf(previous)} change={figuresOf(slices)?.averageChange} />
  );
  return (
    <>
      <Section title={t`Your areas`} aside={since}>
        <AreaRows slices={slices} />
      </Section>
      <OtherAreas />
    </>
  );
}

/** What the rows are set against, and how the average moved. */
function Since({ day, change }: { day: string; change?: number }): ReactElement {
  const date = dateText(day, useToday());
  const moved = changeWords(change ?? 0, averageText);
  return (
    <Row wrap>
      {change !== undefined && (
        <Row accessible role="group" aria-label={t`Average: ${moved}`}>
          <ChangePill change={change} show={averageText} />
        </Row>
      )}
      <AppText kind="hint" ink="soft">{t`since ${date}`}</AppText>
    </Row>
  );
}

/** The way to what was written about an area after it leaves the wheel, by choice or with Pro. */
function OtherAreas(): ReactElement | null {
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
