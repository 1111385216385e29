export const ANCHOR_WORDS = {
  people: {
    title: "People",
    add: "Add a person",
    question: "With whom do you feel well?",
    empty: "The people you feel well with belong here.",
  },
  places: {
    title: "Places",
    add: "Add a place",
    question: "Where do you feel well?",
    empty: "The places where you feel well belong here.",
  },
  activities: {
    title: "Activities",
    add: "Add an activity",
    question: "What are you doing when you feel well?",
    empty: "The things you feel well doing belong here.",
  },
} as const;

export const STATUS_WORDS = { active: "Active", done: "Completed", archived: "Archived" } as const;
