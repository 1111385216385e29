/** Summary's lists, by the name that each has in a link. */
export const SUMMARY_WORDS = {
  goals: {
    title: "Active goals",
    empty: "Goals that you set in Compass show here, with their steps.",
  },
  completed: { title: "Completed goals", empty: "A goal moves here when you tick its last step." },
  steps: { title: "Recent steps", empty: "Steps show here as you tick them." },
  notes: { title: "Notes", empty: "A place for any thought you'd like to keep." },
  reviews: {
    title: "Reviews",
    empty: "A review keeps your wheel, goals and values as they are today.",
  },
} as const;
