import { t } from "@lingui/core/macro";
import { type ReactElement, useEffect, useState } from "react";
import { Animated, Easing, Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/window-shape";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { announce } from "@/lib/device/announce";
import type { MonthFigures } from "@/lib/journal/year/figures";
import type { YearStory } from "@/lib/journal/year/story";
import { wheelFrames } from "@/lib/journal/year/wheels";
import { monthName } from "@/lib/language/dates";
import { describeWheel } from "@/lib/language/figures";
import { asHeading } from "@/lib/language/names";
import { steadySentence } from "@/lib/language/turning-points";
import { wheelSentence } from "@/lib/language/wheel";
import { coverageSentence, monthFigureText, monthSentence } from "@/lib/language/year";
import { chapterTitle, firstMonthKey, partYearSentence } from "@/lib/language/year-story";
import { GAPS } from "@/lib/look/scales";
import { useCalmMotion, useToday } from "@/lib/state/surroundings";

import { ChapterHeading } from "./chapter-heading";
import { MovingWheel } from "./moving-wheel";

/** Twelve months stay under the five seconds past which motion would need a pause button. */
const MONTH_MS = 420;

export function WheelChapter({ story }: { story: YearStory }): ReactElement {
  const { year, figures, turns } = story;
  const frames = wheelFrames(figures);
  const sentences = [
    coverageSentence(figures, useToday()),
    turns.size === 0 && steadySentence(story),
    partYearSentence(figures),
  ];
  return (
    <>
      <Column>
        <ChapterHeading title={chapterTitle("wheel", year)} />
        <AppText kind="words" ink="soft">
          {sentences.filter(Boolean).join(" ")}
        </AppText>
      </Column>
      <WheelPlayer key={frames.length} frames={frames} />
    </>
  );
}

/** Plays once from the first month to the last, and then rests on whichever month is chosen. */
function WheelPlayer({ frames }: { frames: readonly MonthFigures[] }): ReactElement | null {
  const calm = useCalmMotion();
  const { pageWidth, height } = useWindowShape();
  const size = Math.min(pageWidth, Math.max(280, Math.min(480, height - 380)));
  const last = frames.length - 1;
  const [{ from, to }, setWay] = useState({ from: 0, to: last });
  const [place] = useState(() => new Animated.Value(0));
  const moving = from !== to && !calm;
  useEffect(() => {
    if (!moving) return;
    const motion = Animated.timing(place, {
      toValue: to,
      duration: Math.max(1, Math.abs(to - from)) * MONTH_MS,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: Platform.OS !== "web",
    });
    motion.start(({ finished }) => finished && setWay({ from: to, to }));
    return () => motion.stop();
  }, [from, moving, place, to]);

  const [first, shown] = [frames[0], frames[to]];
  if (!first || !shown) return null;
  const move = (start: number, end: number): void => {
    const frame = frames[end] ?? shown;
    place.setValue(start);
    setWay({ from: start, to: end });
    announce(`${monthSentence(frame)}. ${describeWheel(frame.slices, monthFigureText(frame))}`);
  };
  return (
    <Column style={styles.player}>
      <View>
        <LifeWheel
          slices={shown.slices}
          size={size}
          figures={!moving}
          show={monthFigureText(shown)}
        />
        {moving && <MovingWheel frames={frames} place={place} size={size} />}
      </View>
      {last > 0 && (
        <>
          <Row style={{ width: size }}>
            <IconAction
              label={t`Earlier`}
              icon="left"
              disabled={to === 0}
              onPress={() => move(to, to - 1)}
            />
            <MonthName frames={frames} at={to} place={moving ? place : undefined} />
            <IconAction
              label={t`Later`}
              icon="right"
              disabled={to === last}
              onPress={() => move(to, to + 1)}
            />
          </Row>
          <AppText kind="hint" aria-hidden style={(moving || to === 0) && styles.unseen}>
            {firstMonthKey(first.month)}
          </AppText>
          <AppText
            kind="words"
            ink="soft"
            align="center"
            style={[styles.sentence, moving && styles.unseen]}
          >
            {wheelSentence(shown.slices)}
          </AppText>
          {!calm && (
            <ActionButton
              tone="plain"
              icon="undo"
              label={t`Play again`}
              disabled={moving}
              onPress={() => move(0, last)}
            />
          )}
        </>
      )}
    </Column>
  );
}

/** While the wheel moves, every month's name is there, and the UI thread shows one at a time. */
function MonthName(props: {
  frames: readonly MonthFigures[];
  at: number;
  place?: Animated.Value;
}): ReactElement {
  const { frames, at, place } = props;
  const names = frames.map(({ month }) => (
    <AppText key={month} kind="headline" align="center" maxFontSizeMultiplier={1.3}>
      {asHeading(monthName(month))}
    </AppText>
  ));
  return (
    <Column gap="none" fill>
      <View style={place && styles.unseen}>{names[at]}</View>
      {place &&
        names.map((name, index) => {
          const opacity = place.interpolate({
            inputRange: [-0.501, -0.5, 0.499, 0.5].map((offset) => index + offset),
            outputRange: [0, 1, 1, 0],
            extrapolate: "clamp",
          });
          return (
            <Animated.View
              key={name.key}
              aria-hidden
              style={[StyleSheet.absoluteFill, { opacity }]}
            >
              {name}
            </Animated.View>
          );
        })}
    </Column>
  );
}

const styles = StyleSheet.create({
  player: { alignItems: "center" },
  sentence: { minHeight: 48, marginTop: GAPS.row },
  unseen: { opacity: 0 },
});
