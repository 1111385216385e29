/** The three questions that close a year. Their answers are saved as that year's review. */
export const YEAR_PROMPTS: readonly {
  field: "keep" | "letGo" | "focus";
  label: string;
  hint: string;
}[] = [
  { field: "keep", label: "What to keep", hint: "A habit, person or place that helps" },
  { field: "letGo", label: "What to let go", hint: "Something you are done carrying" },
  {
    field: "focus",
    label: "One focus for next year",
    hint: "Where you want your care to go",
  },
];
