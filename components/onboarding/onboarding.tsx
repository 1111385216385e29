import { t } from "@lingui/core/macro";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { BackHandler, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ImportButton } from "@/components/backup/import-button";
import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { themedStyles } from "@/components/kit/look";
import { Tag } from "@/components/kit/marks";
import { PageFrame, PageHeading } from "@/components/kit/page-frame";
import { Scroller } from "@/components/kit/scroller";
import { useWindowShape } from "@/components/kit/window-shape";
import { announce } from "@/lib/device/announce";
import { finishOnboarding } from "@/lib/journal/edits/settings";
import { notMedicalNotice } from "@/lib/language/notices";
import { CORNERS, GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";

import { TrialWheel } from "./trial-wheel";

function wordedCards() {
  return [
    {
      title: t`Your life, at a glance`,
      text: t`Rate eight areas of your life in a minute, say what your values mean, and see what a month or a year changes.`,
      icon: undefined,
    },
    {
      title: t`Yours alone`,
      text: t`There is no account, server or analytics. What you write stays on this device, so export a backup now and then.`,
      icon: "lock",
    },
    { title: t`A place to reflect`, text: notMedicalNotice(), icon: "heart" },
  ] as const;
}

/** In a shorter window the first card may need scrolling. */
const FITS_FROM_HEIGHT = 700;

export function Onboarding(): ReactElement {
  const styles = useStyles();
  const { columnWidth, height, gutter, largeText } = useWindowShape();
  const paddingBottom = useSafeAreaInsets().bottom + GAPS.section;
  const [index, setIndex] = useState(0);
  const cards = wordedCards();
  const card = cards[index] ?? cards[0];
  const [position, total] = [index + 1, cards.length];
  const isLast = position === total;
  const size = Math.min(240, height * (largeText ? 0.15 : 0.3));

  const turnTo = (next: number): void => {
    setIndex(next);
    announce(`${cards[next]?.title}. ${cards[next]?.text}`);
  };
  const turnBack = useEffectEvent(() => {
    if (index > 0) turnTo(index - 1);
    return index > 0;
  });
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => turnBack());
    return () => listener.remove();
  }, []);

  const buttons = (
    <Row
      style={[styles.column, { paddingHorizontal: gutter, paddingTop: GAPS.row, paddingBottom }]}
    >
      {index > 0 && (
        <ActionButton
          label={t`Back`}
          tone="tinted"
          fill
          doubleTap="once"
          onPress={() => turnTo(index - 1)}
        />
      )}
      <ActionButton
        label={isLast ? t`Start` : t`Next`}
        fill
        doubleTap="once"
        onPress={() => (isLast ? apply(finishOnboarding, undefined) : turnTo(index + 1))}
      />
    </Row>
  );

  return (
    <PageFrame buttons={buttons}>
      <Scroller
        key={index}
        contentContainerStyle={[styles.column, styles.card, { padding: gutter }]}
      >
        <View style={styles.picture}>
          {card.icon ? (
            <View style={[styles.disc, { width: size, height: size }]}>
              <Icon name={card.icon} ink="accent" size={size * 0.42} />
            </View>
          ) : (
            <TrialWheel
              size={Math.min(columnWidth, 420, Math.max(230, height * 0.42))}
              scrolls={largeText || height < FITS_FROM_HEIGHT}
            />
          )}
        </View>
        <Column gap="loose" style={styles.words}>
          <PageHeading title={card.title} above={<Tag text={t`${position} of ${total}`} />} />
          <AppText kind="words" ink="soft">
            {card.text}
          </AppText>
          {isLast && <ImportButton />}
        </Column>
      </Scroller>
    </PageFrame>
  );
}

const useStyles = themedStyles((look) => ({
  column: { width: "100%", maxWidth: 520, alignSelf: "center" },
  card: { flexGrow: 1, gap: GAPS.section },
  picture: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNERS.pill,
    backgroundColor: look.tint,
  },
  // The longest card's height, so that the heading stays put from card to card.
  words: { minHeight: 244 },
}));
