import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Dot } from "@/components/kit/marks";
import { Panel } from "@/components/kit/panel";
import { UserText } from "@/components/kit/user-text";
import { useWindowShape } from "@/components/kit/window-shape";
import { markedSpans } from "@/lib/journal/search/marks";
import { passagesOf } from "@/lib/journal/search/passages";
import { oneLine } from "@/lib/journal/text/one-line";
import type { Entry, Naming } from "@/lib/journal/timeline/entry";
import { dateText } from "@/lib/language/dates";
import { isolated, RIGHT_TO_LEFT } from "@/lib/language/names";
import { captionNames, kindName, placeName, promptName } from "@/lib/language/timeline";
import { CORNERS, GAPS } from "@/lib/look/scales";

import { CheckInWheel } from "./check-in-wheel";
import { Marked } from "./marked";
import { openEntry } from "./open-entry";

interface EntryCardProps {
  entry: Entry;
  terms: readonly string[];
  naming: Naming;
  /** Its area's. */
  colour?: string;
}

export function EntryCard({ entry, terms, naming, colour }: EntryCardProps): ReactElement {
  const { day } = entry;
  const { largeText } = useWindowShape();
  const passages = passagesOf(entry, terms).map(({ prompt, text }, at) => ({
    label: prompt ? promptName(prompt) : at === 0 && kindName(entry),
    // Paragraphs that may run opposite ways never share a line.
    text: RIGHT_TO_LEFT.test(text) ? text.replace(/\s*\n\s*/g, "\n") : oneLine(text),
  }));
  const title = passages[0]?.label || kindName(entry);
  const names = captionNames(entry, naming, terms);
  const place = placeName(entry);
  const mark = (text: string): ReactElement => <Marked spans={markedSpans(text, terms)} />;
  const words = passages.map(({ label, text }, at) => (
    <Fragment key={at}>
      {at > 0 && label && <AppText kind="hint">{label}</AppText>}
      <UserText draw={mark}>{text}</UserText>
    </Fragment>
  ));
  const date = day && <AppText kind="hint">{dateText(day, day)}</AppText>;
  // A lone passage leads. Of several, each follows its prompt, or one would be heard as another's.
  const spoken =
    passages.length > 1
      ? passages.flatMap(({ label, text }) => [label, text])
      : [passages[0]?.text, title];
  return (
    <Panel
      aria-label={[...spoken, ...names, place, day && dateText(day)].filter(Boolean).join(", ")}
      onPress={() => openEntry(entry)}
      style={styles.card}
    >
      <View style={styles.caption}>
        {colour && <Dot colour={colour} />}
        <AppText kind="hint" fill>
          {title}
          {names.length > 0 && mark(` · ${names.map(isolated).join(" · ")}`)}
        </AppText>
        {!largeText && date}
      </View>
      {entry.kind === "checkIn" && terms.length === 0 ? (
        <CheckInWheel id={entry.home} line={words[0]} />
      ) : (
        words
      )}
      {place && (
        <UserText kind="hint" numberOfLines={2}>
          {place}
        </UserText>
      )}
      {largeText && date}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: GAPS.tight,
    paddingVertical: GAPS.loose,
    paddingHorizontal: 14,
    borderRadius: CORNERS.control,
  },
  caption: { flexDirection: "row", alignItems: "center", gap: GAPS.row, minHeight: 20 },
});
