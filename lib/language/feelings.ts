import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

interface Family {
  name: MessageDescriptor;
  /** How many of its words a form offers before "More words". */
  upFront: number;
  /** Each is stored as its key, whatever the language. */
  words: Record<string, MessageDescriptor>;
}

const FAMILIES: Family[] = [
  {
    name: msg({ message: "Peace", context: "family of feelings" }),
    upFront: 1,
    words: {
      Calm: msg({ message: "Calm", context: "feeling" }),
      // "Content" is also what a French user may type, and their own word is never translated.
      Contented: msg({ message: "Content", context: "feeling" }),
      Safe: msg({ message: "Safe", context: "feeling" }),
      Rested: msg({ message: "Rested", context: "feeling" }),
      Relieved: msg({ message: "Relieved", context: "feeling" }),
      Steady: msg({ message: "Steady", context: "feeling" }),
    },
  },
  {
    name: msg({ message: "Joy", context: "family of feelings" }),
    upFront: 1,
    words: {
      Hopeful: msg({ message: "Hopeful", context: "feeling" }),
      Happy: msg({ message: "Happy", context: "feeling" }),
      Proud: msg({ message: "Proud", context: "feeling" }),
      Excited: msg({ message: "Excited", context: "feeling" }),
      Playful: msg({ message: "Playful", context: "feeling" }),
      Curious: msg({ message: "Curious", context: "feeling" }),
    },
  },
  {
    name: msg({ message: "Warmth", context: "family of feelings" }),
    upFront: 0,
    words: {
      Grateful: msg({ message: "Grateful", context: "feeling" }),
      Loved: msg({ message: "Loved", context: "feeling" }),
      Connected: msg({ message: "Connected", context: "feeling" }),
      Tender: msg({ message: "Tender", context: "feeling" }),
      Moved: msg({ message: "Moved", context: "feeling" }),
      Understood: msg({ message: "Understood", context: "feeling" }),
    },
  },
  {
    name: msg({ message: "Weariness", context: "family of feelings" }),
    upFront: 1,
    words: {
      Tired: msg({ message: "Tired", context: "feeling" }),
      Drained: msg({ message: "Drained", context: "feeling" }),
      Flat: msg({ message: "Flat", context: "feeling" }),
      Numb: msg({ message: "Numb", context: "feeling" }),
      Bored: msg({ message: "Bored", context: "feeling" }),
      Stuck: msg({ message: "Stuck", context: "feeling" }),
    },
  },
  {
    name: msg({ message: "Unease", context: "family of feelings" }),
    upFront: 2,
    words: {
      Restless: msg({ message: "Restless", context: "feeling" }),
      Tense: msg({ message: "Tense", context: "feeling" }),
      Worried: msg({ message: "Worried", context: "feeling" }),
      Unsure: msg({ message: "Unsure", context: "feeling" }),
      Afraid: msg({ message: "Afraid", context: "feeling" }),
      Overwhelmed: msg({ message: "Overwhelmed", context: "feeling" }),
    },
  },
  {
    name: msg({ message: "Sadness", context: "family of feelings" }),
    upFront: 1,
    words: {
      Heavy: msg({ message: "Heavy", context: "feeling" }),
      Sad: msg({ message: "Sad", context: "feeling" }),
      Wistful: msg({ message: "Wistful", context: "feeling" }),
      Lonely: msg({ message: "Lonely", context: "feeling" }),
      Disappointed: msg({ message: "Disappointed", context: "feeling" }),
      Ashamed: msg({ message: "Ashamed", context: "feeling" }),
    },
  },
  {
    name: msg({ message: "Anger", context: "family of feelings" }),
    upFront: 0,
    words: {
      Irritated: msg({ message: "Irritated", context: "feeling" }),
      Frustrated: msg({ message: "Frustrated", context: "feeling" }),
      Angry: msg({ message: "Angry", context: "feeling" }),
      Resentful: msg({ message: "Resentful", context: "feeling" }),
      Hurt: msg({ message: "Hurt", context: "feeling" }),
      Envious: msg({ message: "Envious", context: "feeling" }),
    },
  },
];

const FEELINGS = new Map(FAMILIES.flatMap(({ words }) => Object.entries(words)));

export const FIRST_FEELINGS = FAMILIES.flatMap(({ words, upFront }) =>
  Object.keys(words).slice(0, upFront),
);

/** The built-in feelings, by the English words that they are stored under. */
export function feelingFamilies(): { name: string; feelings: string[] }[] {
  return FAMILIES.map(({ name, words }) => ({ name: i18n._(name), feelings: Object.keys(words) }));
}

/** A built-in feeling shows in the user's language, and their own word as they wrote it. */
export function feelingWord(feeling: string): string {
  const message = FEELINGS.get(feeling);
  return message ? i18n._(message) : feeling;
}
