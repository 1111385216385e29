import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

const FEELINGS = new Map<string, MessageDescriptor>(
  Object.entries({
    Calm: msg({ message: "Calm", context: "feeling" }),
    Hopeful: msg({ message: "Hopeful", context: "feeling" }),
    Proud: msg({ message: "Proud", context: "feeling" }),
    Grateful: msg({ message: "Grateful", context: "feeling" }),
    Tired: msg({ message: "Tired", context: "feeling" }),
    Restless: msg({ message: "Restless", context: "feeling" }),
    Tense: msg({ message: "Tense", context: "feeling" }),
    Heavy: msg({ message: "Heavy", context: "feeling" }),
  }),
);

/** The built-in feelings, by the English words that they are stored under. */
export const BUILT_IN_FEELINGS = [...FEELINGS.keys()];

/** A built-in feeling shows in the user's language, and their own word as they wrote it. */
export function feelingWord(feeling: string): string {
  const message = FEELINGS.get(feeling);
  return message ? i18n._(message) : feeling;
}
