import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

import type { BuiltInWord } from "@/lib/content/value-words";
import { builtInWord, type WordGroup } from "@/lib/journal/values/words";

import { wordText } from "./value-words";

const GROUP_TITLES: Record<WordGroup["id"], MessageDescriptor> = {
  own: msg`Your own words`,
  others: msg({ message: "With others", context: "group of values" }),
  growing: msg({ message: "Growing", context: "group of values" }),
  steady: msg({ message: "Steady ground", context: "group of values" }),
  alive: msg({ message: "Feeling alive", context: "group of values" }),
  work: msg({ message: "Work and character", context: "group of values" }),
  beyond: msg({ message: "Beyond myself", context: "group of values" }),
};

const GLOSSES: Record<BuiltInWord, MessageDescriptor> = {
  Kindness: msg`Being gentle when it costs something`,
  Honesty: msg`Saying what is true for me`,
  Love: msg`Caring deeply, and letting it show`,
  Family: msg`Making room for my own people`,
  Friendship: msg`Knowing others and being known`,
  Loyalty: msg`Staying by people over time`,
  Belonging: msg`Having people and a place`,
  Respect: msg`Treating everyone as someone`,
  Forgiveness: msg`Putting old hurts down`,
  Trust: msg`Relying on others, and they on me`,
  Curiosity: msg`Wanting to know why`,
  Courage: msg`Acting while afraid`,
  Mastery: msg`Getting good at hard things`,
  Creativity: msg`Making what wasn't there`,
  Learning: msg`Staying a beginner at something`,
  Wisdom: msg`Seeing what matters in the long run`,
  Openness: msg`Letting my mind be changed`,
  Resilience: msg`Starting again after a fall`,
  Humility: msg`Knowing I might be wrong`,
  Patience: msg`Giving things the time they take`,
  Rest: msg`Stopping without having to earn it`,
  Health: msg`Looking after body and mind`,
  Calm: msg`Keeping a quiet centre`,
  Balance: msg`Giving each part of life its turn`,
  Security: msg`Having enough, and feeling safe`,
  Simplicity: msg`Wanting less and keeping it close`,
  Home: msg`Tending a place to come back to`,
  Order: msg`Knowing where things stand`,
  Solitude: msg`Keeping my own company`,
  Acceptance: msg`Meeting myself and life as they are`,
  Freedom: msg`Choosing my own way`,
  Adventure: msg`Going where I haven't been`,
  Joy: msg`Letting good moments be good`,
  Play: msg`Doing things for the fun of it`,
  Humour: msg`Finding the funny side`,
  Beauty: msg`Noticing and making lovely things`,
  Nature: msg`Living close to the wild world`,
  Passion: msg`Giving my whole heart to something`,
  Presence: msg`Being where I am`,
  Spontaneity: msg`Leaving room for the unplanned`,
  Integrity: msg`Being the same when no one sees`,
  Authenticity: msg`Living as who I am`,
  Achievement: msg`Reaching what I set out for`,
  Independence: msg`Standing on my own feet`,
  Discipline: msg`Doing it on the dull days too`,
  Reliability: msg`Doing what I said I would`,
  Responsibility: msg`Owning my part`,
  Leadership: msg`Going first and bringing others`,
  Teamwork: msg`Building things together`,
  Recognition: msg`Being seen for what I bring`,
  Purpose: msg`Spending my days on what counts`,
  Compassion: msg`Moving towards those who hurt`,
  Generosity: msg`Sharing time, money and credit`,
  Fairness: msg`Standing up for equal treatment`,
  Community: msg`Taking part where I live`,
  Service: msg`Being of use to others`,
  Gratitude: msg`Noticing what I've been given`,
  Faith: msg`Trusting in something greater`,
  Tradition: msg`Carrying on what was handed down`,
  Sustainability: msg`Leaving enough for those to come`,
};

export function groupTitle({ id }: WordGroup): string {
  return i18n._(GROUP_TITLES[id]);
}

export function glossText(word: string): string {
  const builtIn = builtInWord(word);
  return builtIn ? i18n._(GLOSSES[builtIn]) : t`Your own word`;
}

/** What a search looks through: the word as it shows, and a built-in word's gloss. */
export function searchableText(word: string): string {
  return builtInWord(word) ? `${wordText(word)} ${glossText(word)}` : word;
}
