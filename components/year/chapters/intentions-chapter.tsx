import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { FirstFew } from "@/components/kit/first-few";
import { Column, Row } from "@/components/kit/flow";
import { NamedFigure } from "@/components/kit/marks";
import { OwnWords } from "@/components/kit/own-words";
import type { FocusYear, YearStory } from "@/lib/journal/year/story";
import { outcomeText } from "@/lib/language/focus";
import { chapterTitle, focusLabel, focusScores, focusStepText } from "@/lib/language/year-story";
import { GAPS } from "@/lib/look/scales";

import { ChapterHeading } from "./chapter-heading";
import { YearGoals } from "../year-goals";

/** Each focus and how it went, and then the goals met and the steps done. */
export function IntentionsChapter({ story }: { story: YearStory }): ReactElement {
  const { year, figures, focuses, goals } = story;
  const counts = [
    { label: t`Focuses`, value: focuses.length },
    { label: t`Goals met`, value: figures.goalsMet },
    { label: t`Steps done`, value: figures.stepsDone },
  ].filter(({ value }) => value > 0);
  return (
    <>
      <ChapterHeading above={String(year)} title={chapterTitle("intentions", year)} />
      <Row wrap gap="section">
        {counts.map((count) => (
          <NamedFigure key={count.label} {...count} />
        ))}
      </Row>
      <FirstFew items={focuses} few={12}>
        {(focus) => <FocusEntry key={focus.id} focus={focus} />}
      </FirstFew>
      <YearGoals goals={goals} />
    </>
  );
}

function FocusEntry({ focus }: { focus: FocusYear }): ReactElement {
  const { area, want, outcome } = focus;
  const step = focusStepText(focus);
  return (
    <Column gap="tight" style={[styles.entry, { borderColor: area.color }]}>
      <OwnWords label={focusLabel(focus)} text={want} />
      {step ? <AppText>{step}</AppText> : null}
      <Row wrap style={styles.outcome}>
        {outcome && (
          <AppText kind="small" ink={outcome === "happened" ? "gain" : "soft"}>
            {outcomeText(outcome)}
          </AppText>
        )}
        <AppText kind="hint">{focusScores(focus)}</AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { borderLeftWidth: 3, paddingLeft: GAPS.loose },
  outcome: { rowGap: 0 },
});
