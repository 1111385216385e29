export interface StatementSet {
  /** Stored with the answers. A set whose meaning changes needs a new id, and the old one stays. */
  id: string;
  covers: string;
  statements: readonly [string, string, string];
}

const GENERAL: StatementSet = {
  id: "general",
  covers: "Whatever this part of life means to you.",
  statements: [
    "I give this as much time as I want to.",
    "It gives me more energy than it takes.",
    "I like the way it is heading.",
  ],
};

const BY_AREA: readonly StatementSet[] = [
  {
    id: "health",
    covers: "Sleep, movement, food and how your body and mind feel.",
    statements: [
      "I wake up rested on most days.",
      "I move my body in ways that suit it.",
      "I have the energy for what matters to me.",
    ],
  },
  {
    id: "career",
    covers: "Your work, paid or not, your studies and where they lead.",
    statements: [
      "My work feels worth doing.",
      "I get to use what I am good at.",
      "I can put work down when the day ends.",
    ],
  },
  {
    id: "finances",
    covers: "What comes in, what goes out and how secure it feels.",
    statements: [
      "I can pay for what I need without worry.",
      "My spending matches what I care about.",
      "I could meet an unexpected bill.",
    ],
  },
  {
    id: "relationships",
    covers: "Love and closeness, with a partner or on your own.",
    statements: [
      "I have as much closeness as I want.",
      "I can say what I feel and be heard.",
      "Affection goes both ways in my life.",
    ],
  },
  {
    id: "family & friends",
    covers: "The people you belong with, by birth or by choice.",
    statements: [
      "I see the people I care about often enough.",
      "There is someone I could call on a bad day.",
      "I can be myself with family and friends.",
    ],
  },
  {
    id: "personal growth",
    covers: "Learning, self-knowledge and who you are becoming.",
    statements: [
      "I am learning something that interests me.",
      "I make time to think about my life.",
      "I try things that stretch me a little.",
    ],
  },
  {
    id: "fun & recreation",
    covers: "Play, hobbies and time that is simply yours.",
    statements: [
      "Each week has something I do just for fun.",
      "I can rest without feeling I must earn it.",
      "I have something to look forward to.",
    ],
  },
  {
    id: "environment",
    covers: "Your home, your neighbourhood and the places you spend your days.",
    statements: [
      "I can relax where I live.",
      "My surroundings make daily life easier.",
      "I get outdoors as much as I want to.",
    ],
  },
];

/** The set for an area's name or a stored set id, ignoring case. Any other name is general. */
export function statementsFor(name: string): StatementSet {
  const id = name.trim().toLowerCase();
  return BY_AREA.find((set) => set.id === id) ?? GENERAL;
}

export const ANSWER_WORDS = [
  "Not at all true",
  "A little true",
  "Partly true",
  "Mostly true",
  "Completely true",
] as const;

const SCORE_BANDS = [
  "Not at all satisfied",
  "Hard right now",
  "Hard right now",
  "Less than I'd like",
  "Less than I'd like",
  "Somewhere in between",
  "Mostly all right",
  "Good, on the whole",
  "Good, on the whole",
  "Very good",
  "Fully satisfied",
] as const;

export function scoreBand(score: number): string {
  return SCORE_BANDS[Math.round(score)] ?? "";
}
