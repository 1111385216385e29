import { t } from "@lingui/core/macro";

import type { Journal } from "@/lib/journal/schema";
import { finished, gatherEntries } from "@/lib/journal/timeline/entries";
import type { Entry, Naming } from "@/lib/journal/timeline/entry";
import { dateText } from "@/lib/language/dates";
import { dotted, isolated } from "@/lib/language/names";
import {
  bodyNames,
  kindName,
  monthHeading,
  namingIn,
  placeName,
  promptName,
  subjectName,
} from "@/lib/language/timeline";

import { markdownHeading, markdownText } from "./markdown";

const labelled = (label: string, text: string): string => `**${label}**\n\n${markdownText(text)}`;

function paragraphsOf(entry: Entry, naming: Naming): string[] {
  const paragraphs = entry.writings.map(({ prompt, text }) =>
    prompt ? labelled(promptName(prompt), text) : markdownText(text),
  );
  const body = bodyNames(entry, naming).join(" · ");
  return body ? [...paragraphs, labelled(t`In your body`, body)] : paragraphs;
}

function titleOf(entry: Entry, naming: Naming): string {
  const about = placeName(entry) ?? subjectName(entry, naming);
  return dotted(entry.day && dateText(entry.day), kindName(entry), isolated(about));
}

/** All that the user wrote as Markdown, oldest first, and last what has no date. No scores. */
export function everythingAsText(journal: Journal, today: string): string {
  const entries = finished(gatherEntries(journal));
  const naming = namingIn(journal);
  const blocks = [markdownHeading(1, t`Journal`), ["Wheel Life", dateText(today)].join(" · ")];
  let [lastMonth, lastTitle] = ["", ""];
  for (const entry of [...entries.filter(({ day }) => day), ...entries.filter(({ day }) => !day)]) {
    const paragraphs = paragraphsOf(entry, naming);
    if (paragraphs.length === 0) continue;
    const [month, title] = [monthHeading(entry), titleOf(entry, naming)];
    if (month !== lastMonth) blocks.push(markdownHeading(2, month));
    // A goal's open steps, or the anchors of one kind, read as one list.
    if (entry.day || title !== lastTitle) blocks.push(markdownHeading(3, title));
    blocks.push(...paragraphs);
    [lastMonth, lastTitle] = [month, title];
  }
  return `${blocks.join("\n\n")}\n`;
}
