export const ANCHOR_WORDS = {
  people: { title: "People", add: "Add a person", question: "With whom do you feel well?" },
  places: { title: "Places", add: "Add a place", question: "Where do you feel well?" },
  activities: {
    title: "Activities",
    add: "Add an activity",
    question: "What are you doing when you feel well?",
  },
} as const;

export const STATUS_WORDS = { active: "Active", done: "Completed", archived: "Archived" } as const;
