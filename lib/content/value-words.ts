interface WordSet {
  title: string;
  /** Each word with its gloss. Journals find a gloss by its word, so a word is never respelt. */
  glosses: Record<string, string>;
}

export const VALUE_WORD_SETS: readonly WordSet[] = [
  {
    title: "With others",
    glosses: {
      Kindness: "Being gentle when it costs something",
      Honesty: "Saying what is true for me",
      Love: "Caring deeply, and letting it show",
      Family: "Making room for my own people",
      Friendship: "Knowing others and being known",
      Loyalty: "Staying by people over time",
      Belonging: "Having people and a place",
      Respect: "Treating everyone as someone",
      Forgiveness: "Putting old hurts down",
      Trust: "Relying on others, and they on me",
    },
  },
  {
    title: "Growing",
    glosses: {
      Curiosity: "Wanting to know why",
      Courage: "Acting while afraid",
      Mastery: "Getting good at hard things",
      Creativity: "Making what wasn't there",
      Learning: "Staying a beginner at something",
      Wisdom: "Seeing what matters in the long run",
      Openness: "Letting my mind be changed",
      Resilience: "Starting again after a fall",
      Humility: "Knowing I might be wrong",
      Patience: "Giving things the time they take",
    },
  },
  {
    title: "Steady ground",
    glosses: {
      Rest: "Stopping without having to earn it",
      Health: "Looking after body and mind",
      Calm: "Keeping a quiet centre",
      Balance: "Giving each part of life its turn",
      Security: "Having enough, and feeling safe",
      Simplicity: "Wanting less and keeping it close",
      Home: "Tending a place to come back to",
      Order: "Knowing where things stand",
      Solitude: "Keeping my own company",
      Acceptance: "Meeting myself and life as they are",
    },
  },
  {
    title: "Feeling alive",
    glosses: {
      Freedom: "Choosing my own way",
      Adventure: "Going where I haven't been",
      Joy: "Letting good moments be good",
      Play: "Doing things for the fun of it",
      Humour: "Finding the funny side",
      Beauty: "Noticing and making lovely things",
      Nature: "Living close to the wild world",
      Passion: "Giving my whole heart to something",
      Presence: "Being where I am",
      Spontaneity: "Leaving room for the unplanned",
    },
  },
  {
    title: "Work and character",
    glosses: {
      Integrity: "Being the same when no one sees",
      Authenticity: "Living as who I am",
      Achievement: "Reaching what I set out for",
      Independence: "Standing on my own feet",
      Discipline: "Doing it on the dull days too",
      Reliability: "Doing what I said I would",
      Responsibility: "Owning my part",
      Leadership: "Going first and bringing others",
      Teamwork: "Building things together",
      Recognition: "Being seen for what I bring",
    },
  },
  {
    title: "Beyond myself",
    glosses: {
      Purpose: "Spending my days on what counts",
      Compassion: "Moving towards those who hurt",
      Generosity: "Sharing time, money and credit",
      Fairness: "Standing up for equal treatment",
      Community: "Taking part where I live",
      Service: "Being of use to others",
      Gratitude: "Noticing what I've been given",
      Faith: "Trusting in something greater",
      Tradition: "Carrying on what was handed down",
      Sustainability: "Leaving enough for those to come",
    },
  },
];
