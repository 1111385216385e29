import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

/** What a user would call each stored field. A field inside another may go by the outer one's name. */
const FIELDS: readonly (readonly [MessageDescriptor, ...keys: string[]])[] = [
  [msg({ message: "theme", context: "field" }), "themeMode", "palette"],
  [msg({ message: "reminder", context: "field" }), "reminderOn"],
  [msg({ message: "reminder day", context: "field" }), "reminderDay"],
  [msg({ message: "reminder time", context: "field" }), "reminderTime"],
  [msg({ message: "welcome seen", context: "field" }), "onboarded"],
  [msg({ message: "version", context: "field" }), "schemaVersion"],
  [msg({ message: "reference code", context: "field" }), "id"],
  [msg({ message: "name", context: "field" }), "name"],
  [msg({ message: "colour", context: "field" }), "color"],
  [msg({ message: "position", context: "field" }), "order", "rank"],
  [msg({ message: "status", context: "field" }), "status", "active", "done", "hidden"],
  [msg({ message: "kind", context: "field" }), "kind", "custom", "isDefault"],
  [msg({ message: "what a 10 looks like", context: "field" }), "vision"],
  [msg({ message: "statements", context: "field" }), "statementSet"],
  [msg({ message: "date", context: "field" }), "localDate", "writtenOn"],
  [msg({ message: "time made", context: "field" }), "createdAt"],
  [msg({ message: "time changed", context: "field" }), "updatedAt", "ratedAt", "writtenAt"],
  [msg({ message: "when it was done", context: "field" }), "doneAt", "doneLocalDate", "doneBefore"],
  [msg({ message: "sliders or questions", context: "field" }), "mode"],
  [msg({ message: "score", context: "field" }), "scores", "score", "hopedScore", "hoped"],
  [msg({ message: "focus", context: "field" }), "focus"],
  [msg({ message: "values lived", context: "field" }), "lived"],
  [msg({ message: "answers", context: "field" }), "answers"],
  [msg({ message: "linked assessment", context: "field" }), "assessmentId"],
  [msg({ message: "linked area", context: "field" }), "areaId"],
  [msg({ message: "linked value", context: "field" }), "valueId", "valueIds"],
  [msg({ message: "linked goal", context: "field" }), "goalId"],
  [msg({ message: "linked reflection", context: "field" }), "reflectionId"],
  [msg({ message: "going well", context: "field" }), "goingWell"],
  [msg({ message: "want to change", context: "field" }), "toChange"],
  [msg({ message: "in your body", context: "field" }), "bodySpots", "checkInSkipped"],
  [msg({ message: "feeling", context: "field" }), "feeling"],
  [msg({ message: "intensity", context: "field" }), "intensity"],
  [msg({ message: "text", context: "field" }), "text", "line", "comment"],
  [msg({ message: "use in breathing", context: "field" }), "useInBreathing"],
  [msg({ message: "word", context: "field" }), "word"],
  [msg({ message: "shortlist", context: "field" }), "shortlisted"],
  [msg({ message: "earlier wordings", context: "field" }), "pastMeanings"],
  [msg({ message: "when it was chosen", context: "field" }), "spells"],
  [msg({ message: "meaning", context: "field" }), "meaning"],
  [msg({ message: "how it shows day to day", context: "field" }), "inDailyLife"],
  [msg({ message: "mark", context: "field" }), "mark"],
  [msg({ message: "title", context: "field" }), "title"],
  [msg({ message: "horizon", context: "field" }), "horizon"],
  [msg({ message: "target date", context: "field" }), "targetDate"],
  [msg({ message: "snapshot", context: "field" }), "snapshot", "frozen"],
  [msg({ message: "closing answers", context: "field" }), "yearEnd"],
];

/** The name of the innermost field on this path that has one. */
export function fieldName(path: readonly string[]): string | undefined {
  const named = path.flatMap((key) => FIELDS.find((field) => field.includes(key))?.[0] ?? []);
  const innermost = named.at(-1);
  return innermost && i18n._(innermost);
}
