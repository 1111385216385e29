import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { useLook } from "@/components/kit/look";
import { Path, Svg } from "@/components/kit/plain-svg";
import { UserText } from "@/components/kit/user-text";
import { useWindowShape } from "@/components/kit/window-shape";
import { BODY, spotsPath } from "@/lib/journal/year/body-geometry";
import type { NamedFeeling } from "@/lib/journal/year/feelings";
import type { YearStory } from "@/lib/journal/year/story";
import { feelingWord } from "@/lib/language/feelings";
import { chapterTitle, feelingPlaces, timesNamedText } from "@/lib/language/year-story";

import { ChapterHeading } from "./chapter-heading";

/** The feelings named most, each beside a figure that shows where it was felt. */
export function FeelingsChapter({ story: { year, feelings } }: { story: YearStory }): ReactElement {
  const { largeText } = useWindowShape();
  return (
    <>
      <ChapterHeading above={String(year)} title={chapterTitle("feelings", year)} />
      {feelings.map((named) => (
        <Row key={named.feeling} gap="inset" accessible>
          {!largeText && <BodyFigure named={named} />}
          <Column gap="none" fill>
            <Row spread wrap gap="none" align="baseline">
              <UserText kind="headline" numberOfLines={3} maxFontSizeMultiplier={1.5}>
                {feelingWord(named.feeling)}
              </UserText>
              <AppText kind="small" ink="accent">
                {timesNamedText(named)}
              </AppText>
            </Row>
            {feelingPlaces(named).map((places, at) => (
              <AppText key={places} kind={at === 0 ? "body" : "hint"}>
                {places}
              </AppText>
            ))}
          </Column>
        </Row>
      ))}
    </>
  );
}

function BodyFigure({ named }: { named: NamedFeeling }): ReactElement {
  const look = useLook();
  const { width, height, outline } = BODY;
  return (
    <Svg width={width} height={height} aria-hidden style={{ flexShrink: 0 }}>
      <Path d={outline} fill={look.tint} stroke={look.tintLine} />
      <Path d={spotsPath(named)} fill={look.accent} />
    </Svg>
  );
}
