import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { FirstFew } from "@/components/kit/first-few";
import { Column } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { OwnWords } from "@/components/kit/own-words";
import { UserText } from "@/components/kit/user-text";
import { LivedRings } from "@/components/values/lived-months";
import type { YearStory } from "@/lib/journal/year/story";
import type { ValueYear } from "@/lib/journal/year/value-years";
import { valueWord } from "@/lib/language/value-words";
import { describeLived } from "@/lib/language/values";
import {
  chapterTitle,
  livedText,
  momentLabel,
  valueChangeText,
  valueMeanings,
} from "@/lib/language/year-story";
import { GAPS } from "@/lib/look/scales";

import { ChapterHeading } from "./chapter-heading";

export function ValuesChapter({ story: { year, values } }: { story: YearStory }): ReactElement {
  return (
    <>
      <ChapterHeading above={String(year)} title={chapterTitle("values", year)} />
      <FirstFew items={values} few={12}>
        {(told) => <ValueEntry key={told.value.id} told={told} />}
      </FirstFew>
    </>
  );
}

function ValueEntry({ told }: { told: ValueYear }): ReactElement {
  const { value, lived, moments } = told;
  const changes = valueChangeText(told);
  return (
    <Column gap="loose" style={useStyles().entry}>
      <Column gap="none">
        <UserText kind="headline" level={2} maxFontSizeMultiplier={1.5}>
          {valueWord(value)}
        </UserText>
        {changes ? (
          <AppText kind="small" ink="accent">
            {changes}
          </AppText>
        ) : null}
      </Column>
      {valueMeanings(told).map((meaning) => (
        <OwnWords key={meaning.label} {...meaning} />
      ))}
      {lived && (
        <Column>
          <AppText kind="hint">{livedText(lived.average)}</AppText>
          <Column accessible role="img" aria-label={describeLived(lived.months)}>
            <LivedRings months={lived.months} />
          </Column>
        </Column>
      )}
      <FirstFew items={moments}>
        {(moment) => <OwnWords key={moment.id} label={momentLabel(moment)} text={moment.text} />}
      </FirstFew>
    </Column>
  );
}

const useStyles = themedStyles((look) => ({
  entry: { paddingTop: GAPS.inset, borderTopWidth: 1, borderColor: look.hairline },
}));
