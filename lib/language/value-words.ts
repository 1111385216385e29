import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

import type { BuiltInWord } from "@/lib/content/value-words";
import type { Value } from "@/lib/journal/schema";
import { builtInWord } from "@/lib/journal/values/words";

const WORDS: Record<BuiltInWord, MessageDescriptor> = {
  Kindness: msg({ message: "Kindness", context: "value" }),
  Honesty: msg({ message: "Honesty", context: "value" }),
  Love: msg({ message: "Love", context: "value" }),
  Family: msg({ message: "Family", context: "value" }),
  Friendship: msg({ message: "Friendship", context: "value" }),
  Loyalty: msg({ message: "Loyalty", context: "value" }),
  Belonging: msg({ message: "Belonging", context: "value" }),
  Respect: msg({ message: "Respect", context: "value" }),
  Forgiveness: msg({ message: "Forgiveness", context: "value" }),
  Trust: msg({ message: "Trust", context: "value" }),
  Curiosity: msg({ message: "Curiosity", context: "value" }),
  Courage: msg({ message: "Courage", context: "value" }),
  Mastery: msg({ message: "Mastery", context: "value" }),
  Creativity: msg({ message: "Creativity", context: "value" }),
  Learning: msg({ message: "Learning", context: "value" }),
  Wisdom: msg({ message: "Wisdom", context: "value" }),
  Openness: msg({ message: "Openness", context: "value" }),
  Resilience: msg({ message: "Resilience", context: "value" }),
  Humility: msg({ message: "Humility", context: "value" }),
  Patience: msg({ message: "Patience", context: "value" }),
  Rest: msg({ message: "Rest", context: "value" }),
  Health: msg({ message: "Health", context: "value" }),
  Calm: msg({ message: "Calm", context: "value" }),
  Balance: msg({ message: "Balance", context: "value" }),
  Security: msg({ message: "Security", context: "value" }),
  Simplicity: msg({ message: "Simplicity", context: "value" }),
  Home: msg({ message: "Home", context: "value" }),
  Order: msg({ message: "Order", context: "value" }),
  Solitude: msg({ message: "Solitude", context: "value" }),
  Acceptance: msg({ message: "Acceptance", context: "value" }),
  Freedom: msg({ message: "Freedom", context: "value" }),
  Adventure: msg({ message: "Adventure", context: "value" }),
  Joy: msg({ message: "Joy", context: "value" }),
  Play: msg({ message: "Play", context: "value" }),
  Humour: msg({ message: "Humour", context: "value" }),
  Beauty: msg({ message: "Beauty", context: "value" }),
  Nature: msg({ message: "Nature", context: "value" }),
  Passion: msg({ message: "Passion", context: "value" }),
  Presence: msg({ message: "Presence", context: "value" }),
  Spontaneity: msg({ message: "Spontaneity", context: "value" }),
  Integrity: msg({ message: "Integrity", context: "value" }),
  Authenticity: msg({ message: "Authenticity", context: "value" }),
  Achievement: msg({ message: "Achievement", context: "value" }),
  Independence: msg({ message: "Independence", context: "value" }),
  Discipline: msg({ message: "Discipline", context: "value" }),
  Reliability: msg({ message: "Reliability", context: "value" }),
  Responsibility: msg({ message: "Responsibility", context: "value" }),
  Leadership: msg({ message: "Leadership", context: "value" }),
  Teamwork: msg({ message: "Teamwork", context: "value" }),
  Recognition: msg({ message: "Recognition", context: "value" }),
  Purpose: msg({ message: "Purpose", context: "value" }),
  Compassion: msg({ message: "Compassion", context: "value" }),
  Generosity: msg({ message: "Generosity", context: "value" }),
  Fairness: msg({ message: "Fairness", context: "value" }),
  Community: msg({ message: "Community", context: "value" }),
  Service: msg({ message: "Service", context: "value" }),
  Gratitude: msg({ message: "Gratitude", context: "value" }),
  Faith: msg({ message: "Faith", context: "value" }),
  Tradition: msg({ message: "Tradition", context: "value" }),
  Sustainability: msg({ message: "Sustainability", context: "value" }),
};

/** A built-in word in the user's language, and the user's own word as it was typed. */
export function wordText(word: string): string {
  const builtIn = builtInWord(word);
  return builtIn ? i18n._(WORDS[builtIn]) : word;
}

export function valueWord({ word }: Pick<Value, "word">): string {
  return wordText(word);
}
