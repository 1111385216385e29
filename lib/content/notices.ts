export const NOT_MEDICAL =
  "Wheel Life is a tool for self-reflection. It is not a medical device and does not replace professional care. If you are struggling, please talk to a doctor or someone you trust.";

/** How each collection is named when a notice has to speak of it. */
export const COLLECTION_WORDS = {
  settings: "settings",
  lifeAreas: "life areas",
  assessments: "assessments",
  questionAnswers: "answers",
  reflections: "reflections",
  affirmations: "affirmations",
  values: "value words",
  chosenValues: "chosen values",
  matrixCells: "matrix marks",
  anchors: "anchors",
  goals: "goals",
  steps: "steps",
  notes: "notes",
  reviews: "reviews",
} as const;
