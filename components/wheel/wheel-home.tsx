import type { ReactElement } from "react";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { SideBySide } from "@/components/kit/flow";
import { Tag } from "@/components/kit/marks";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { Section } from "@/components/kit/panel";
import { dayOf, monthOf } from "@/lib/journal/dates";
import { standingSentence } from "@/lib/language/assessment";
import { ageText, dateText, monthName } from "@/lib/language/dates";
import { useStanding } from "@/lib/state/assessment";
import { useToday } from "@/lib/state/surroundings";

import { AreaRows } from "./area-rows";
import { OtherAreas } from "./other-areas";
import { WheelActions } from "./wheel-actions";
import { WheelHero } from "./wheel-hero";

export function WheelHome(): ReactElement {
  const today = useToday();
  const { latest, previous, slices } = useStanding();
  const day = latest && dayOf(latest);
  return (
    <Page wide>
      <SideBySide
        first={
          <>
            {day ? (
              <PageHeading
                above={<Tag text={`${dateText(day)} · ${ageText(day, today)}`} />}
                title={monthName(monthOf(day))}
                lead={standingSentence(slices)}
              />
            ) : (
              <PageHeading
                title="No ratings yet"
                lead="Say how satisfied you are with each area of life, and in a minute your wheel takes shape here."
              />
            )}
            <WheelHero slices={slices} />
            <WheelActions rated={latest !== undefined} />
          </>
        }
        second={
          <>
            <Section
              title="Your areas"
              aside={previous && `since ${dateText(dayOf(previous), today)}`}
            >
              <AreaRows slices={slices} />
            </Section>
            <AfterFirstFrame>
              <OtherAreas />
            </AfterFirstFrame>
          </>
        }
      />
    </Page>
  );
}
