import type { PlaceInDay } from "../history/same-day";
import type { Focus } from "../schema";

/** The kinds of entry, under the names by which the journal is narrowed. */
export const ENTRY_GROUPS = {
  checkIns: ["checkIn"],
  focuses: ["focus", "focusStepDone"],
  reflections: ["reflection"],
  notes: ["note"],
  moments: ["moment"],
  values: ["meaning", "ownWord"],
  goals: ["goal", "goalMet"],
  steps: ["step", "stepDone", "focusStepDone"],
  reviews: ["review", "frozen"],
  anchors: ["anchor"],
  affirmations: ["affirmation"],
  areas: ["vision", "areaName"],
} as const;

export type EntryGroup = keyof typeof ENTRY_GROUPS;
export type EntryKind = (typeof ENTRY_GROUPS)[EntryGroup][number];

/** What a text answers, in an entry that can hold several. */
export type Prompt =
  | "line"
  | "smallStep"
  | "goingWell"
  | "toChange"
  | "meaning"
  | "inDailyLife"
  | "keep"
  | "letGo"
  | "focus";

/** One thing that the user typed. Never blank. */
export interface Writing {
  text: string;
  prompt?: Prompt;
}

/** Something that the user wrote or did. It holds no score. */
export interface Entry {
  kind: EntryKind;
  /** Names the page where it lives: a step has its goal's id, and an anchor its list's name. */
  home: string;
  writings: readonly Writing[];
  day?: string;
  /** Orders the entries of one day. */
  at?: string;
  areaId?: string;
  valueId?: string;
  /** As stored, so in English if they are built in. */
  feeling?: string;
  bodySpots?: readonly string[];
  /** The title of a step's goal. */
  goalTitle?: string;
  /** How a focus went. */
  outcome?: Focus["outcome"];
  /** The year that a review closes. */
  closes?: number;
  /** Tells apart the reviews of one day. */
  inDay?: PlaceInDay;
}

/** How the stored things that an entry is about read in the user's language. Empty if one is gone. */
export type Naming = Record<"area" | "value" | "feeling" | "bodySpot", (stored: string) => string>;
