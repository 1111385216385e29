/** The two things written about a value, each with questions for a blank page. */
export const MEANING_FIELDS = {
  meaning: {
    label: "What it means to me",
    placeholder: "One sentence is enough",
    prompts: [
      "How would you explain it to a child, without using the word?",
      "Think of a moment when you lived it fully. What were you doing?",
      "Who showed you what it looks like, and how?",
      "What goes missing in you when it is absent?",
      "What do people often take it to mean that you don't?",
    ],
  },
  inDailyLife: {
    label: "How it shows day to day",
    placeholder: "Something small and real",
    prompts: [
      "What would someone see you do on an ordinary Tuesday?",
      "When did it last decide something for you?",
      "What do you say no to because of it?",
      "What is the smallest way to live it on a hard day?",
    ],
  },
} as const;
