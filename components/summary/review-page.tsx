import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { ScoreList } from "@/components/history/score-list";
import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { ListRow } from "@/components/kit/list-row";
import { NamedFigure } from "@/components/kit/marks";
import { ListPage } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import { Panel, Section } from "@/components/kit/panel";
import { UserText } from "@/components/kit/user-text";
import { useWindowShape } from "@/components/kit/window-shape";
import { ProLock } from "@/components/pro/pro-page";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { reviewContents, type ReviewWheel } from "@/lib/journal/reviews/contents";
import { deleteReview } from "@/lib/journal/reviews/reviews";
import type { Review } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import { hopedWheel } from "@/lib/journal/year/wheels";
import { dateText } from "@/lib/language/dates";
import {
  closingCaveat,
  labelledAnswers,
  reviewCounts,
  reviewGoalText,
  reviewTitle,
} from "@/lib/language/reviews";
import { valueWord } from "@/lib/language/value-words";
import { hopesHeading } from "@/lib/language/year-story";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";
import { askToDelete } from "@/lib/state/prompts";
import { useToday } from "@/lib/state/surroundings";

async function offerToDeleteReview(id: string): Promise<void> {
  const message = t`Your assessments, goals and values stay as they are.`;
  if (!(await askToDelete(t`Delete this review?`, message))) return;
  goBack("/summary");
  await apply(deleteReview, id);
}

export function ReviewPage({ review }: { review: Review }): ReactElement {
  const journal = useJournal((whole) => whole);
  const { wheel, goals, values } = reviewContents(journal, review, useToday());
  const hopes = hopedWheel(journal.lifeAreas, review);
  const caveat = closingCaveat(review);
  const ofYear = review.frozen?.covers === "year";
  return (
    <ListPage
      title={reviewTitle(review, journal.reviews)}
      action={
        <IconAction
          label={t`Delete review`}
          icon="bin"
          onPress={() => offerToDeleteReview(review.id)}
        />
      }
      data={goals}
      keyExtractor={(goal) => goal.id}
      renderItem={({ item }) => (
        <Panel rows>
          <ListRow title={item.title} hint={reviewGoalText(review, item)} />
        </Panel>
      )}
    >
      <ReviewWords review={review} />
      <Column>
        <Row wrap gap="section">
          {reviewCounts(review).map((count) => (
            <NamedFigure key={count.label} {...count} />
          ))}
        </Row>
        {caveat ? <AppText kind="hint">{caveat}</AppText> : null}
        {!review.frozen && (
          <AppText kind="hint">{t`Names and meanings in this review show as they are today.`}</AppText>
        )}
      </Column>
      <KeptWheel wheel={wheel} />
      {review.yearEnd && hopes.length > 0 && (
        <Section title={hopesHeading(review.yearEnd.year + 1)}>
          <Panel rows>
            <ScoreList slices={hopes} />
          </Panel>
        </Section>
      )}
      {values.length > 0 && (
        <Section title={t`Values`}>
          <Panel>
            {values.map((value) => (
              <Column key={value.id} gap="none">
                <AppText kind="subheading">{valueWord(value)}</AppText>
                {hasText(value.meaning) && <UserText kind="body">{value.meaning}</UserText>}
              </Column>
            ))}
          </Panel>
        </Section>
      )}
      {goals.length > 0 && <Section title={ofYear ? t`That year's goals` : t`Active goals`} />}
    </ListPage>
  );
}

function ReviewWords({ review }: { review: Review }): ReactElement | null {
  const comment = hasText(review.comment)
    ? [{ label: t`In your words`, text: review.comment }]
    : [];
  const written = [...labelledAnswers(review), ...comment];
  if (written.length === 0) return null;
  return (
    <Panel featured>
      <Column gap="inset">
        {written.map(({ label, text }) => (
          <Column key={label} gap="tight">
            <AppText kind="caps">{label}</AppText>
            <UserText>{text}</UserText>
          </Column>
        ))}
      </Column>
    </Panel>
  );
}

const LARGEST_WHEEL = 380;

function KeptWheel({ wheel }: { wheel: ReviewWheel }): ReactElement | null {
  const { pageWidth } = useWindowShape();
  if (wheel.state === "none") return null;
  if (wheel.state === "locked") {
    const message = t`This review's scores are not from your latest assessment. They are kept safe.`;
    return (
      <ProLock feature="history" title={t`An earlier wheel is part of Pro`} message={message} />
    );
  }
  if (wheel.state === "gone") {
    return (
      <Section title={t`Wheel`}>
        <AppText>{t`The assessment behind this review has been deleted, so it has no wheel.`}</AppText>
      </Section>
    );
  }
  const date = wheel.assessedOn && (
    <AppText kind="small" ink="soft">
      {dateText(wheel.assessedOn)}
    </AppText>
  );
  return (
    <Section title={t`Wheel`} aside={date}>
      <LifeWheel slices={wheel.slices} size={Math.min(pageWidth, LARGEST_WHEEL)} figures />
      <Panel rows>
        <ScoreList slices={wheel.slices} />
      </Panel>
    </Section>
  );
}
