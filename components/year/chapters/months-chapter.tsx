import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { openEarlierWheel } from "@/components/history/assessment-actions";
import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { OwnWords } from "@/components/kit/own-words";
import { useWindowShape } from "@/components/kit/window-shape";
import { SharePosterButton } from "@/components/share/share-poster";
import { MiniWheel } from "@/components/wheel/mini-wheel";
import { useDayToAdd } from "@/components/year/use-day-to-add";
import { monthsToTell, type ToldMonth } from "@/lib/journal/year/month-words";
import type { YearStory } from "@/lib/journal/year/story";
import { monthSentence } from "@/lib/language/year";
import { chapterTitle, monthLabel, wordlessMonthText } from "@/lib/language/year-story";
import { useToday } from "@/lib/state/surroundings";

import { ChapterHeading } from "./chapter-heading";

export function MonthsChapter({ story }: { story: YearStory }): ReactElement {
  const { year, months, figures } = story;
  return (
    <Column gap="loose">
      <ChapterHeading title={chapterTitle("months", year)}>
        {figures.areas.length > 0 && <SharePosterButton year={year} />}
      </ChapterHeading>
      <Row wrap gap="loose">
        {monthsToTell(months, useToday()).map((month) => (
          <MonthRow key={month.month} month={month} />
        ))}
      </Row>
    </Column>
  );
}

function MonthRow({ month }: { month: ToldMonth }): ReactElement {
  const { hasRail, largeText } = useWindowShape();
  const today = useToday();
  const day = useDayToAdd()(month);
  return (
    <Row gap="inset" style={hasRail && !largeText ? styles.half : styles.whole}>
      <MiniWheel slices={month.slices} size={largeText ? 44 : hasRail ? 80 : 68} ghosts />
      <Column gap="none" fill>
        <OwnWords label={monthLabel(month)} text={month.words?.text} />
        {!month.words && <AppText>{wordlessMonthText(month)}</AppText>}
      </Column>
      {day && day < today && !largeText ? (
        <IconAction
          label={`${monthSentence(month)}. ${t`Add an earlier wheel`}`}
          icon="plus"
          ink="accent"
          onPress={() => openEarlierWheel("summary", day)}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ whole: { width: "100%" }, half: { width: "48%" } });
