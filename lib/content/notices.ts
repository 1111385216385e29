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
