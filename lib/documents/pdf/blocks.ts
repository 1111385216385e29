import { clsx } from "clsx";

import { hasText } from "@/lib/journal/schema/fields";
import { dateText } from "@/lib/language/dates";

import { type Content, type Markup, markup } from "./markup";

/** Text up to about a third of a page is kept on one page. More would leave a hole before it. */
const KEPT_WHOLE_UP_TO = 1200;
const LINE_LENGTH = 70;

function isShort({ html }: Markup): boolean {
  const lines = html.split(/<\/(?:tr|p)>|\n/).length;
  return html.replace(/<[^>]*>/g, "").length + (lines * LINE_LENGTH) / 2 < KEPT_WHOLE_UP_TO;
}

function entry(content: Markup, heading?: Markup): Markup {
  return markup`<div class="${clsx("entry", isShort(content) && "whole")}">${heading}${content}</div>`;
}

/** Nothing at all without entries. The heading goes inside the first, so it never ends a page. */
export function section(title: string, entries: readonly Markup[]): Markup {
  const heading = markup`<h2>${title}</h2>`;
  return markup`${entries.map((content, at) => entry(content, at === 0 ? heading : undefined))}`;
}

/** Entries two abreast. A page may end between any two rows. */
export function inPairs(entries: readonly Markup[]): Markup[] {
  return entries.flatMap((first, at) =>
    at % 2 === 0
      ? markup`<div class="pair"><div>${first}</div><div>${entries[at + 1]}</div></div>`
      : [],
  );
}

export function hint(text: Content): Content {
  return text && markup`<p class="hint">${text}</p>`;
}

/** Which app made the document, and when. */
export function imprint(today: string): string {
  return ["Wheel Life", dateText(today)].join(", ");
}

/** A run of empty lines prints as one, since enough of them would make an empty page. */
function closedUp(text: string): string {
  return text.trim().replace(/\n\s*\n/g, "\n\n");
}

/** The user's words under an optional label, or nothing if there are none. */
export function passage({ label, text }: { label?: string; text?: string }): Content {
  return (
    hasText(text) &&
    markup`<div class="passage">${label && hint(label)}<p class="words">${closedUp(text)}</p></div>`
  );
}

/** A goal's steps. One that is done has a tick, and the day if that is known. */
export function stepTable(
  steps: readonly { text: string; done: boolean; day?: string }[],
): Content {
  const rows = steps.map(
    ({ text, done, day }) =>
      markup`<tr><td class="mark">${done ? "✓" : "○"}</td><td class="words">${text}</td><td class="mark hint">${day}</td></tr>`,
  );
  return rows.length > 0 && markup`<table class="steps">${rows}</table>`;
}
