import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { InAreaTab } from "@/components/compass/area-goals";
import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Dot } from "@/components/kit/marks";
import { OwnWords } from "@/components/kit/own-words";
import type { AreaEntry } from "@/lib/journal/history/area-story";
import { BADGE_RADIUS } from "@/lib/journal/history/trend";
import type { LifeArea } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import { dateText } from "@/lib/language/dates";
import { scoreText } from "@/lib/language/figures";
import { outcomeText } from "@/lib/language/focus";
import { bodyText } from "@/lib/language/reflection";
import { GAPS } from "@/lib/look/scales";
import { useAllows } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { ReflectionActions } from "./reflection-actions";
import { ScoreBadge } from "./trend-chart";

interface StoryEntryProps extends InAreaTab {
  entry: AreaEntry;
  area: LifeArea;
  /** Shows a reflection's buttons without being asked. */
  startsOpen: boolean;
}

/** Words by their date. With Pro they stand beside the score of their point on the chart. */
export function StoryEntry({ entry, area, tab, startsOpen }: StoryEntryProps): ReactElement {
  const [toggled, setOpen] = useState<boolean>();
  const isOpen = toggled ?? startsOpen;
  const given = useAllows("history") ? entry.assessment?.scores[area.id] : undefined;
  const [date, score] = [dateText(entry.day), scoreText(given)];
  return (
    <Column>
      <Row gap="loose" align="top">
        {given === undefined ? (
          <View style={styles.mark}>
            <Dot colour={area.color} />
          </View>
        ) : (
          <View accessible role="group" aria-label={t`${score} out of 10`} style={styles.mark}>
            <ScoreBadge score={given} colour={area.color} />
          </View>
        )}
        <Column fill>
          <EntryWords entry={entry} dated whole={isOpen} />
        </Column>
        {entry.reflection && (
          <IconAction
            label={t`More about the reflection of ${date}`}
            aria-expanded={isOpen}
            icon={isOpen ? "up" : "down"}
            ink="quiet"
            onPress={() => setOpen(!isOpen)}
            style={styles.more}
          />
        )}
      </Row>
      {isOpen && entry.reflection && (
        <View style={styles.actions}>
          <ReflectionActions reflection={entry.reflection} tab={tab} />
        </View>
      )}
    </Column>
  );
}

interface EntryWordsProps {
  entry: AreaEntry;
  dated: boolean;
  /** Adds what was felt in the body. */
  whole?: boolean;
}

export function EntryWords({ entry, dated, whole }: EntryWordsProps): ReactElement {
  const date = dateText(entry.day, useToday());
  const { reflection, focus } = entry;
  const body = reflection && bodyText(reflection);
  const written = [
    { labels: [t`Going well`], text: reflection?.goingWell },
    focus
      ? { labels: [t`Your focus`, focus.outcome && outcomeText(focus.outcome)], text: focus.want }
      : { labels: [t`Want to change`], text: reflection?.toChange },
  ].filter(({ text }) => hasText(text));
  const passages = written.length > 0 ? written : [{ labels: [t`In your body`], text: body }];
  return (
    <>
      {passages.map(({ labels, text }, at) => (
        <OwnWords
          key={at}
          label={[dated && at === 0 && date, ...labels].filter(Boolean).join(" · ")}
          text={text}
        />
      ))}
      {whole && body && written.length > 0 ? <AppText kind="hint">{body}</AppText> : null}
    </>
  );
}

const MARK = 2 * BADGE_RADIUS;

const styles = StyleSheet.create({
  mark: { width: MARK, height: MARK, alignItems: "center", justifyContent: "center" },
  more: { marginHorizontal: -GAPS.row, marginTop: -GAPS.row },
  actions: { paddingLeft: MARK + GAPS.loose },
});
