import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { Dot } from "@/components/kit/marks";
import { OwnWords } from "@/components/kit/own-words";
import { Panel, Section } from "@/components/kit/panel";
import { useWindowShape } from "@/components/kit/window-shape";
import { LifeWheel } from "@/components/wheel/life-wheel";
import type { YearStory } from "@/lib/journal/year/story";
import { areaName } from "@/lib/language/names";
import { answersHeading, labelledAnswers } from "@/lib/language/reviews";
import { hopeBesideText, hopesHeading, hopesKey } from "@/lib/language/year-story";

export function LastYearsAnswers({ story }: { story: YearStory }): ReactElement | null {
  const answers = labelledAnswers(story.lastReview);
  if (answers.length === 0) return null;
  return (
    <Section title={answersHeading(story.year - 1)}>
      <Panel featured>
        <Column gap="inset">
          {answers.map((answer) => (
            <OwnWords key={answer.label} {...answer} />
          ))}
        </Column>
      </Panel>
    </Section>
  );
}

/** The wheel that was hoped for as the year before closed, laid over what came. */
export function HopesBeside(props: { story: YearStory; withRows?: boolean }): ReactElement | null {
  const { year, hopes } = props.story;
  const size = Math.min(useWindowShape().pageWidth, props.withRows ? 380 : 310);
  if (hopes.length === 0) return null;
  const rows = hopes.filter(({ earlier }) => earlier !== undefined);
  return (
    <Section title={hopesHeading(year)}>
      <LifeWheel slices={hopes} size={size} figures />
      <AppText kind="hint" align="center">
        {hopesKey()}
      </AppText>
      {props.withRows &&
        rows.map((slice) => (
          <Row key={slice.id} spread wrap gap="none" accessible>
            <Row style={styles.name}>
              <Dot colour={slice.color} />
              <AppText kind="small">{areaName(slice)}</AppText>
            </Row>
            <AppText>{hopeBesideText(slice)}</AppText>
          </Row>
        ))}
    </Section>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: "100%" } });
