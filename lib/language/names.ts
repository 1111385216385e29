import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

import type { LifeArea } from "@/lib/journal/schema";
import { hasDefaultName } from "@/lib/journal/schema/blank";

const AREA_NAMES: Record<string, MessageDescriptor> = {
  Health: msg({ message: "Health", context: "life area" }),
  Career: msg({ message: "Career", context: "life area" }),
  Finances: msg({ message: "Finances", context: "life area" }),
  Relationships: msg({ message: "Relationships", context: "life area" }),
  "Family & Friends": msg({ message: "Family & Friends", context: "life area" }),
  "Personal Growth": msg({ message: "Personal Growth", context: "life area" }),
  "Fun & Recreation": msg({ message: "Fun & Recreation", context: "life area" }),
  Environment: msg({ message: "Environment", context: "life area" }),
};

/** A default area that was never renamed shows in the user's language. */
export function areaName({ id, name }: Pick<LifeArea, "id" | "name">): string {
  const builtIn = hasDefaultName({ id, name });
  const message = builtIn ? AREA_NAMES[name] : undefined;
  return message ? i18n._(message) : name;
}

export const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202b\u202e\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The user's text, ready to be set inside a sentence that shows. A label takes it bare. */
export function isolated(text: string): string {
  // Lingui would read a typed "\x41" as an escape; the joiner is invisible.
  const literal = text.replace(/\\(?=[ux])/g, "\\\u2060");
  // The first mark keeps a sentence that starts with the name running left to right.
  return RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${literal}\u2069` : literal;
}

/** "Health", "Health and Career", "Health, Career and Finances". Hermes has no ListFormat. */
export function nameList(names: readonly string[]): string {
  const last = names.at(-1) ?? "";
  if (names.length < 2) return last;
  const others = names
    .slice(0, -1)
    .reduce((earlier, next) => t({ message: `${earlier}, ${next}`, context: "middle of a list" }));
  return t({ message: `${others} and ${last}`, context: "end of a list" });
}

/** For a word that stands alone as a heading. Several languages write months in lower case. */
export function asHeading(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "March · Health", without the parts that are empty. */
export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
