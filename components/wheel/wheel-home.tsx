import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAssessmentPreload } from "@/components/assessment/preload";
import { openAssessment } from "@/components/history/assessment-actions";
import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { SideBySide } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { Tag } from "@/components/kit/marks";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { Section } from "@/components/kit/panel";
import { Tap } from "@/components/kit/tap";
import { isAhead } from "@/lib/journal/assessment/lookups";
import { dayOf, monthOf } from "@/lib/journal/dates";
import type { Assessment } from "@/lib/journal/schema";
import { ageText, dateText, monthName } from "@/lib/language/dates";
import { asHeading } from "@/lib/language/names";
import { wheelSentence } from "@/lib/language/wheel";
import { GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { useLatestWheel } from "@/lib/state/assessment-lookups";
import { useToday } from "@/lib/state/surroundings";

import { AheadNotice } from "./ahead-notice";
import { AreaRows } from "./area-rows";
import { OtherAreas } from "./other-areas";
import { WheelActions } from "./wheel-actions";
import { WheelHero } from "./wheel-hero";

export function WheelHome(): ReactElement {
  useAssessmentPreload();
  const today = useToday();
  const { latest, previous, slices } = useLatestWheel();
  const date = previous && dateText(dayOf(previous), today);
  return (
    <Page wide topKey={latest?.scores}>
      <SideBySide
        first={
          <>
            {latest ? (
              <PageHeading
                above={<AssessmentLink assessment={latest} />}
                title={asHeading(monthName(monthOf(dayOf(latest))))}
                lead={wheelSentence(slices)}
              />
            ) : (
              <PageHeading
                title={t`No ratings yet`}
                lead={t`Say how satisfied you are with each area of life, and in a minute your wheel takes shape here.`}
              />
            )}
            <AheadNotice />
            <WheelHero slices={slices} />
            <WheelActions rated={latest !== undefined} />
          </>
        }
        second={
          <>
            <Section title={t`Your areas`} aside={date && t`since ${date}`}>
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

/** The wheel's date, which opens the page where its assessment is corrected or deleted. */
function AssessmentLink({ assessment }: { assessment: Assessment }): ReactElement {
  const today = useToday();
  const day = dayOf(assessment);
  const date = dateText(day);
  const age = isAhead(assessment, today) ? t`dated ahead` : ageText(day, today);
  return (
    <Tap onPress={() => openAssessment("wheel", assessment.id)} style={styles.link}>
      <Tag text={`${date} · ${age}`} />
      <Icon name="right" ink="quiet" size={16} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    maxWidth: "100%",
    minHeight: TOUCH_SIZE,
    paddingVertical: GAPS.row + 1,
    marginVertical: -GAPS.row,
    zIndex: 1,
  },
});
