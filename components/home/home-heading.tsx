import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { openAssessment } from "@/components/history/assessment-actions";
import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { PageHeading } from "@/components/kit/page-frame";
import { Tap } from "@/components/kit/tap";
import { UserText } from "@/components/kit/user-text";
import { ShareWheelButton } from "@/components/share/share-wheel";
import { dayOf, monthOf } from "@/lib/journal/dates";
import type { Assessment } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import { figuresOf } from "@/lib/journal/wheel/figures";
import type { Slice } from "@/lib/journal/wheel/slices";
import { dateText, monthName } from "@/lib/language/dates";
import { averageText } from "@/lib/language/figures";
import { asHeading } from "@/lib/language/names";
import { wheelSentence } from "@/lib/language/wheel";
import { GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { useToday } from "@/lib/state/surroundings";

interface HeadingProps {
  latest?: Assessment;
  slices: readonly Slice[];
}

/** The wheel's month, and the user's line for it. A hard month is not summed up for them. */
export function HomeHeading(props: HeadingProps & { gentle: boolean }): ReactElement {
  const { latest, slices, gentle } = props;
  if (!latest) {
    return (
      <PageHeading
        title={t`No ratings yet`}
        lead={t`Say how satisfied you are with each area of life, and in a minute your wheel takes shape here.`}
      />
    );
  }
  return (
    <Column gap="none">
      <Row spread wrap gap="none">
        <PageHeading title={asHeading(monthName(monthOf(dayOf(latest))))} />
        <Row gap="none" style={styles.links}>
          <AssessmentLink latest={latest} slices={slices} />
          <ShareWheelButton assessment={latest} />
        </Row>
      </Row>
      {hasText(latest.line) ? (
        <Tap onPress={() => router.navigate(`/wheel/check-in/${latest.id}`)} style={styles.line}>
          <UserText>{latest.line}</UserText>
        </Tap>
      ) : (
        !gentle && <AppText style={styles.sentence}>{wheelSentence(slices)}</AppText>
      )}
    </Column>
  );
}

/** The wheel's date and average, which open the page where it is corrected or deleted. */
function AssessmentLink({ latest, slices }: Required<HeadingProps>): ReactElement {
  const date = dateText(dayOf(latest), useToday());
  const figures = figuresOf(slices);
  const average = figures && averageText(figures.average);
  const summary = average && t`Average ${average}`;
  return (
    <Tap
      aria-label={summary ? `${date}, ${summary}` : date}
      onPress={() => openAssessment("wheel", latest.id)}
      style={styles.link}
    >
      <Column gap="none" style={styles.facts}>
        <AppText kind="small" ink="soft">
          {date}
        </AppText>
        {summary ? <AppText kind="hint">{summary}</AppText> : null}
      </Column>
      <Icon name="right" ink="quiet" size={14} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  links: { maxWidth: "100%", marginRight: -GAPS.loose },
  link: {
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.tight,
  },
  facts: { flexShrink: 1 },
  line: { minHeight: TOUCH_SIZE, justifyContent: "center", paddingVertical: GAPS.tight },
  sentence: { paddingVertical: GAPS.row },
});
