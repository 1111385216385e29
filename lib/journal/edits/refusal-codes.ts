/** Why an edit was refused. lib/language/refusals.ts words each. */
export type RefusalCode =
  | "outsideLimits"
  | "nothingWritten"
  | "statementsLeft"
  | "dayOutOfRange"
  | "dayTaken"
  | "assessmentGone"
  | "reflectionEmpty"
  | "wheelFull"
  | "areaUnavailable"
  | "nameUnusable"
  | "valuesFull"
  | "wordTaken"
  | "valueLetGo"
  | "goalGone"
  | "goalArchived"
  | "noPromptAnswered";
