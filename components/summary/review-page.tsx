import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { ListRow } from "@/components/kit/list-row";
import { useWindowShape } from "@/components/kit/look";
import { Dot, NamedFigure } from "@/components/kit/marks";
import { ListPage } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import { Panel, Section } from "@/components/kit/panel";
import { ProLock } from "@/components/pro/pro-page";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { YEAR_PROMPTS } from "@/lib/content/year-prompts";
import {
  deleteReview,
  type ReviewContents,
  reviewContents,
  reviewTitle,
} from "@/lib/journal/reviews/reviews";
import type { Review } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import { dateText } from "@/lib/language/dates";
import { scoreText } from "@/lib/language/figures";
import { progressText } from "@/lib/language/goals";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";
import { askToDelete } from "@/lib/state/prompts";

export function ReviewPage({ review }: { review: Review }): ReactElement {
  const journal = useJournal((whole) => whole);
  const contents = reviewContents(journal, review);
  const { goals, values } = contents;

  const remove = async (): Promise<void> => {
    const message = "Your assessments, goals and values stay as they are.";
    if (await askToDelete("this review", message)) {
      goBack("/summary");
      await apply(deleteReview, review.id);
    }
  };

  return (
    <ListPage
      title={reviewTitle(review)}
      action={<IconAction label="Delete review" icon="bin" onPress={remove} />}
      data={goals}
      keyExtractor={(goal) => goal.id}
      renderItem={({ item: { title, doneSteps = 0, steps } }) => (
        <Panel rows>
          <ListRow title={title} hint={steps ? progressText(doneSteps, steps) : undefined} />
        </Panel>
      )}
    >
      <ReviewWords review={review} />
      <Row wrap gap="section">
        <NamedFigure label="Active goals" value={review.snapshot.activeGoalIds.length} />
        <NamedFigure label="Steps done" value={review.snapshot.doneStepCount} />
      </Row>
      {!review.frozen && (
        <AppText kind="hint">Names and meanings in this review show as they are today.</AppText>
      )}
      <ReviewWheel {...contents} />
      {values.length > 0 && (
        <Section title="Values">
          <Panel>
            {values.map(({ id, word, meaning }) => (
              <Column key={id} gap="none">
                <AppText kind="subheading">{word}</AppText>
                {hasText(meaning) && <AppText>{meaning}</AppText>}
              </Column>
            ))}
          </Panel>
        </Section>
      )}
      {goals.length > 0 && <Section title="Active goals" />}
    </ListPage>
  );
}

function ReviewWords({ review: { comment, yearEnd } }: { review: Review }): ReactElement | null {
  const written = [
    ...YEAR_PROMPTS.map(({ field, label }) => ({ label, text: yearEnd?.[field] })),
    { label: "Comment", text: comment },
  ].filter(({ text }) => hasText(text));
  if (written.length === 0) return null;
  return (
    <Panel featured>
      {written.map(({ label, text }) => (
        <Column key={label} gap="tight">
          <AppText kind="caps">{label}</AppText>
          <AppText kind="words">{text}</AppText>
        </Column>
      ))}
    </Panel>
  );
}

const LARGEST_WHEEL = 380;

function ReviewWheel({ areas, assessedOn, scoresLocked }: ReviewContents): ReactElement | null {
  const { pageWidth } = useWindowShape();
  if (scoresLocked) {
    const message = "This review's scores are from an earlier assessment. They are kept safe.";
    return <ProLock feature="history" title="An earlier wheel" message={message} />;
  }
  if (areas.length === 0) return null;
  return (
    <Section title="Wheel" aside={assessedOn && dateText(assessedOn)}>
      <LifeWheel slices={areas} size={Math.min(pageWidth, LARGEST_WHEEL)} />
      <Panel>
        {areas.map(({ id, name, color, score }) => (
          <Row key={id} accessible role="group" aria-label={`${name}: ${scoreText(score)}`}>
            <Dot colour={color} />
            <AppText kind="strong" fill>
              {name}
            </AppText>
            <AppText kind="figure">{scoreText(score)}</AppText>
          </Row>
        ))}
      </Panel>
    </Section>
  );
}
