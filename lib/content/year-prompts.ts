/** The three questions that close a year. Their answers are saved as that year's review. */
export const YEAR_PROMPTS: readonly {
  field: "keep" | "letGo" | "focus";
  label: string;
  hint: string;
}[] = [
  { field: "keep", label: "What to keep", hint: "A habit, a person or a place that did you good." },
  { field: "letGo", label: "What to let go", hint: "Something you no longer need to carry." },
  {
    field: "focus",
    label: "One focus for next year",
    hint: "If only one thing gets your care, what is it?",
  },
];
