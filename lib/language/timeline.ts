import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

import { ANCHOR_KINDS } from "@/lib/journal/compass/anchors";
import type { Journal } from "@/lib/journal/schema";
import { foldText } from "@/lib/journal/text/matching";
import { openingOf } from "@/lib/journal/text/opening";
import type { Entry, EntryGroup, EntryKind, Naming, Prompt } from "@/lib/journal/timeline/entry";
import { valueWithId } from "@/lib/journal/values/lookups";

import { anchorWords } from "./compass";
import { monthAndYear } from "./dates";
import { feelingWord } from "./feelings";
import { outcomeText } from "./focus";
import { areaName, asHeading } from "./names";
import { bodySpotName } from "./reflection";
import { valueWord } from "./value-words";

const KINDS: Record<EntryKind, MessageDescriptor> = {
  checkIn: msg`Check-in`,
  focus: msg`Focus`,
  focusStepDone: msg`Step done`,
  reflection: msg`Reflection`,
  note: msg`Note`,
  moment: msg`A moment`,
  meaning: msg({ message: "Value", comment: "One of the user's core values" }),
  ownWord: msg`Your own word`,
  goal: msg`Goal`,
  goalMet: msg`Goal met`,
  step: msg`Step`,
  stepDone: msg`Step done`,
  review: msg`Review`,
  frozen: msg`Kept in a review`,
  anchor: msg`Anchor`,
  affirmation: msg`Affirmation`,
  vision: msg`What a 10 looks like for me`,
  areaName: msg`Area`,
};

const PROMPTS: Record<Prompt, MessageDescriptor> = {
  line: msg`The month in a line`,
  smallStep: msg`One small step`,
  goingWell: msg`Going well`,
  toChange: msg`Want to change`,
  meaning: msg`What it means to me`,
  inDailyLife: msg`How it shows day to day`,
  keep: msg`What to keep`,
  letGo: msg`What to let go`,
  focus: msg`One focus for next year`,
};

const GROUPS: Record<EntryGroup, MessageDescriptor> = {
  checkIns: msg`Check-ins`,
  focuses: msg`Focuses`,
  reflections: msg`Reflections`,
  notes: msg`Notes`,
  moments: msg`Moments`,
  values: msg`Values`,
  goals: msg`Goals`,
  steps: msg`Steps`,
  reviews: msg`Reviews`,
  anchors: msg`Anchors`,
  affirmations: msg`Affirmations`,
  areas: msg`Life areas`,
};

export function kindName({ kind, closes: year, outcome, inDay }: Entry): string {
  if (kind === "review" && year !== undefined) return t`Closing ${year}`;
  const name = i18n._(KINDS[kind]);
  if (outcome) return `${name} · ${outcomeText(outcome)}`;
  if (!inDay) return name;
  const { place: position, count: total } = inDay;
  return [name, t`${position} of ${total}`].join(" · ");
}

export function promptName(prompt: Prompt): string {
  return i18n._(PROMPTS[prompt]);
}

export function groupName(group: EntryGroup): string {
  return i18n._(GROUPS[group]);
}

export function namingIn({ lifeAreas, values }: Pick<Journal, "lifeAreas" | "values">): Naming {
  return {
    area: (id) => {
      const area = lifeAreas.find((each) => each.id === id);
      return area ? areaName(area) : "";
    },
    value: (id) => {
      const value = valueWithId({ values }, id);
      return value ? valueWord(value) : "";
    },
    feeling: (feeling) => feelingWord(feeling),
    bodySpot: (spot) => (spot === "none" ? "" : bodySpotName(spot)),
  };
}

/** The area or the value that an entry is about, or nothing. */
export function subjectName({ areaId, valueId }: Entry, naming: Naming): string {
  return areaId ? naming.area(areaId) : valueId ? naming.value(valueId) : "";
}

/** A reflection's feeling, and then where it was felt. */
export function bodyNames({ feeling, bodySpots = [] }: Entry, naming: Naming): string[] {
  return [feeling ? naming.feeling(feeling) : "", ...bodySpots.map(naming.bodySpot)]
    .map((name) => name.trim())
    .filter(Boolean);
}

/** The goal that a step is in, or the list that an anchor is in. */
export function placeName({ kind, home, goalTitle }: Entry): string | undefined {
  const list = kind === "anchor" && ANCHOR_KINDS.find((known) => known === home);
  return list ? anchorWords(list).title : goalTitle;
}

export function monthHeading({ day }: Entry): string {
  return day ? asHeading(monthAndYear(day)) : t`No date`;
}

/** What an entry is about, and its feeling. A body spot is named only when a search asked for it. */
export function captionNames(entry: Entry, naming: Naming, terms: readonly string[]): string[] {
  const bodySpots = entry.bodySpots?.filter((spot) =>
    terms.some((term) => foldText(naming.bodySpot(spot)).includes(term)),
  );
  return [subjectName(entry, naming), ...bodyNames({ ...entry, bodySpots }, naming)]
    .filter(Boolean)
    .map(openingOf);
}
