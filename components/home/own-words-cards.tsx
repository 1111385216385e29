import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/kit/icon";
import { Panel } from "@/components/kit/panel";
import { Quotation } from "@/components/kit/quotation";
import { yearOf } from "@/lib/journal/dates";
import { reviewWithYearsFocus, valueOfTheDay } from "@/lib/journal/home/words";
import { openingOf } from "@/lib/journal/text/opening";
import { isolated } from "@/lib/language/names";
import { valueWord } from "@/lib/language/value-words";
import { GAPS } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

export function ValueOfTheDay(): ReactElement | null {
  const today = useToday();
  const chosen = useJournal((journal) => valueOfTheDay(journal, today));
  if (!chosen) return null;
  const word = isolated(valueWord(chosen.value));
  return (
    <WordsCard
      icon="gem"
      label={t`${word}, in your words`}
      text={chosen.meaning}
      onPress={() => router.navigate(`/wheel/value/${chosen.valueId}`)}
    />
  );
}

export function YearsFocus(): ReactElement | null {
  const today = useToday();
  const review = useJournal(({ reviews }) => reviewWithYearsFocus(reviews, today));
  if (!review?.yearEnd) return null;
  const year = String(yearOf(today));
  return (
    <WordsCard
      icon="compass"
      label={t`Your focus for ${year}`}
      text={review.yearEnd.focus}
      onPress={() => router.navigate(`/summary/review/${review.id}`, { withAnchor: true })}
    />
  );
}

interface WordsCardProps {
  icon: IconName;
  label: string;
  text: string;
  onPress: () => void;
}

function WordsCard({ icon, label, text, onPress }: WordsCardProps): ReactElement {
  return (
    <Panel onPress={onPress} style={styles.card}>
      <Quotation label={label} fill>
        {openingOf(text.trim())}
      </Quotation>
      <Icon name={icon} ink="accent" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.loose,
    paddingVertical: GAPS.loose,
  },
});
