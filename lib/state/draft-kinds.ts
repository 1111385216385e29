import { t } from "@lingui/core/macro";
import type { Href } from "expo-router";
import * as v from "valibot";

import { assessmentDraftSchema, isUnderWay } from "@/lib/journal/assessment/draft";
import { focusFormOf, focusFormSchema } from "@/lib/journal/check-in/focus-form";
import { memoized } from "@/lib/journal/collections";
import { goalFormSchema } from "@/lib/journal/compass/goal-form";
import { formOf, isBlank, reflectionFormSchema } from "@/lib/journal/reflection/form";
import type { Journal, ListName } from "@/lib/journal/schema";
import { colour, uuid } from "@/lib/journal/schema/fields";
import { movesSchema } from "@/lib/journal/values/moves";
import { closingFormSchema, closingReview } from "@/lib/journal/year/close-year";
import { areaName } from "@/lib/language/names";

import { hasUnreadRecords } from "./drafts/side-store";
import { type Draft, openVersion } from "./drafts/versions";

// Every draft that the app keeps. The keys are stored, so they never change.

/** Asked at every keystroke, so each list is searched once for each id. */
const foundIn = memoized((_list: readonly unknown[]) => new Map<string, number>());

function byId<Item extends { id: string }>(list: readonly Item[], id: string): Item | undefined {
  const index = foundIn(list).get(id) ?? list.findLastIndex((item) => item.id === id);
  foundIn(list).set(id, index);
  return list[index];
}

type ListWithIds = Exclude<ListName, "questionAnswers" | "chosenValues" | "matrixCells">;

/** Ties a draft to the record with this id, unless it is for a new one. It replaces `part`. */
function ofRecord<Name extends ListWithIds, Value = never>(
  list: Name,
  id = "new",
  part?: (record: Journal[Name][number]) => Value | undefined,
): Pick<Draft<Value>, "exists" | "saved"> {
  const recordIn = (journal: Journal) => byId<Journal[Name][number]>(journal[list], id);
  if (id === "new") return {};
  return {
    exists: (journal) => !!recordIn(journal),
    saved: (journal) => {
      const record = part && recordIn(journal);
      return record && part?.(record);
    },
  };
}

const at = (title: string, href: Href): ReturnType<Draft["place"]> => ({ title, href });
const form = <Value>(draft: Draft<Value>): Draft<Value> => draft;
const text = (draft: Omit<Draft<string>, "schema" | "words">): Draft<string> =>
  form({ schema: v.string(), words: (typed) => typed, ...draft });

const assessment = (key: Draft["key"], href: Href, id?: string) =>
  form({
    key,
    ...ofRecord("assessments", id),
    schema: assessmentDraftSchema,
    words: () => "",
    isBegun: isUnderWay,
    addsTo: "assessments",
    place: () => at(t`Assessment`, href),
  });

/** What a new goal grows from, as its link names it. */
function goalSource(journal: Journal, id: string): string | undefined {
  const { assessments, reflections, lifeAreas, values } = journal;
  if (byId(assessments, id)?.focus) return "focus";
  if (byId(reflections, id)) return "reflection";
  return byId(lifeAreas, id) ? "area" : byId(values, id) && "value";
}

/** Each is named as its key is, in camel case, and takes the key's further parts. */
export const DRAFTS = {
  /** Today's, or a correction of the one with this id. */
  assessment: (id?: string) =>
    id
      ? assessment(`draft:assessment:${id}`, `/wheel/assess?edit=${id}`, id)
      : assessment("draft:assessment", "/wheel/assess"),
  assessmentOn: (date: string) =>
    assessment(`draft:assessment-on:${date}`, `/wheel/assess?date=${date}`),
  /** These two by their assessment's id. */
  line: (id: string) =>
    text({
      key: `draft:line:${id}`,
      ...ofRecord("assessments", id, (saved) => saved.line),
      place: () => at(t`What do you notice?`, `/wheel/check-in/${id}`),
    }),
  focus: (id: string) =>
    form({
      key: `draft:focus:${id}`,
      schema: focusFormSchema,
      words: ({ want, step }) => [want, step].join("\n"),
      ...ofRecord("assessments", id, ({ focus }) => focus && focusFormOf(focus)),
      place: () => at(t`Your focus`, `/wheel/focus/${id}`),
    }),
  area: (id = "new") =>
    form({
      key: `draft:area:${id}`,
      addsTo: "lifeAreas",
      schema: v.object({ name: v.string(), color: colour, general: v.optional(v.boolean()) }),
      words: ({ name }) => name,
      ...ofRecord("lifeAreas", id, (area) => ({ name: areaName(area), color: area.color })),
      place: () => at(t`Area`, "/more/areas"),
    }),
  vision: (id: string) =>
    text({
      key: `draft:vision:${id}`,
      ...ofRecord("lifeAreas", id, (saved) => saved.vision),
      place: () => at(t`What a 10 looks like for me`, `/wheel/area/${id}`),
    }),
  /** A new one by its area's id, or changes to a saved one by its own. */
  reflection: (id: string) =>
    form({
      key: `draft:reflection:${id}`,
      addsTo: "reflections",
      schema: reflectionFormSchema,
      words: ({ goingWell, toChange, feeling }) => [goingWell, toChange, feeling].join("\n"),
      isBegun: (fields) => !isBlank(fields),
      ...ofRecord("reflections", id, formOf),
      exists: ({ lifeAreas, reflections }) => !!(byId(lifeAreas, id) ?? byId(reflections, id)),
      place: ({ lifeAreas }) =>
        at(
          t`Reflection`,
          byId(lifeAreas, id) ? `/wheel/area/${id}?write=1` : `/wheel/reflection/${id}`,
        ),
    }),

  value: (id: string, field: "meaning" | "inDailyLife") =>
    text({
      key: `draft:value:${id}:${field}`,
      saved: ({ chosenValues }) => chosenValues.find(({ valueId }) => valueId === id)?.[field],
      exists: ({ values }) => !!byId(values, id),
      place: () => at(t`A value's meaning`, `/values/value/${id}?edit=1`),
    }),
  word: (id: string) =>
    text({
      key: `draft:word:${id}`,
      ...ofRecord("values", id, (saved) => saved.word),
      place: () => at(t`Your own word`, "/values/choose"),
    }),
  moment: (valueId: string) =>
    text({
      key: `draft:moment:${valueId}`,
      addsTo: "notes",
      ...ofRecord("values", valueId),
      place: () => at(t`A moment`, `/values/value/${valueId}`),
    }),
  helpMeChoose: () =>
    form({
      key: "draft:help-me-choose",
      schema: movesSchema,
      words: () => "",
      isBegun: (moves) => moves.length > 0,
      place: () => at(t`Help me choose`, "/values/sort"),
    }),

  /** By the id of the reflection, area or value that it grows from, if any. */
  newGoal: (id?: string) =>
    form({
      key: id ? `draft:new-goal:${id}` : "draft:new-goal",
      addsTo: "goals",
      schema: goalFormSchema,
      words: ({ title }) => title,
      exists: (journal) => !id || !!goalSource(journal, id),
      place: (journal) =>
        at(t`New goal`, `/compass/new-goal?${id ? `${goalSource(journal, id)}=${id}` : ""}`),
    }),
  goal: (id: string) =>
    form({
      key: `draft:goal:${id}`,
      schema: goalFormSchema,
      words: ({ title }) => title,
      ...ofRecord("goals", id, (goal) => v.parse(goalFormSchema, goal)),
      place: () => at(t`Goal`, `/compass/edit-goal/${id}`),
    }),
  newStep: (goalId: string) =>
    text({
      key: `draft:new-step:${goalId}`,
      addsTo: "steps",
      ...ofRecord("goals", goalId),
      place: () => at(t`New step`, `/compass/goal/${goalId}`),
    }),
  step: (id: string) =>
    text({
      key: `draft:step:${id}`,
      ...ofRecord("steps", id, (saved) => saved.text),
      place: ({ steps }) => at(t`Step`, `/compass/goal/${byId(steps, id)?.goalId}`),
    }),
  /** A new one of this kind, or changes to the one with this id. */
  anchor: (kind: string, id?: string) =>
    text({
      key: id ? `draft:anchor:${kind}:${id}` : `draft:anchor:${kind}`,
      addsTo: "anchors",
      ...ofRecord("anchors", id, (saved) => saved.text),
      place: () => at(t`Anchor`, `/compass/anchors/${kind}`),
    }),
  affirmation: (id = "new") =>
    text({
      key: `draft:affirmation:${id}`,
      addsTo: "affirmations",
      ...ofRecord("affirmations", id, (saved) => saved.text),
      place: () => at(t`Affirmation`, "/values/affirmations"),
    }),

  /** The id of the note that has no record yet, by which its words can be opened again. */
  unsavedNote: (): Draft<string> => ({
    key: "draft:unsaved-note",
    schema: uuid,
    words: () => "",
    exists: ({ notes }) => !byId(notes, unsavedNoteId()),
    place: () => at(t`Note`, "/summary"),
  }),
  note: (id: string): Draft<string> =>
    text({
      key: `draft:note:${id}`,
      saved: ({ notes }) => byId(notes, id)?.text,
      exists: ({ notes }) => !!byId(notes, id) || id === unsavedNoteId() || hasUnreadRecords(),
      place: () => at(t`Note`, `/summary/note/${id}`),
    }),
  review: () =>
    text({ key: "draft:review", addsTo: "reviews", place: () => at(t`Review`, "/summary") }),
  yearEnd: (year: number | string) =>
    form({
      key: `draft:year-end:${year}`,
      schema: closingFormSchema,
      words: ({ keep, letGo, focus }) => [keep, letGo, focus].join("\n"),
      saved: ({ reviews }) => closingReview(reviews, Number(year))?.yearEnd,
      place: () => at(t`Closing answers: ${year}`, `/summary/year?year=${year}`),
    }),
} satisfies Record<string, (...parts: never[]) => Draft>;

function unsavedNoteId(): string {
  return openVersion(DRAFTS.unsavedNote())?.value ?? "";
}

/** Nothing for a key that a later release wrote. */
export function draftAt(key: string): Draft | undefined {
  const [, kind = "", ...parts] = key.split(":");
  const name = kind.replace(/-(.)/g, (_dash, letter: string) => letter.toUpperCase());
  const make = Object.entries(DRAFTS).find(([known]) => known === name)?.[1];
  return (make as ((...parts: string[]) => Draft) | undefined)?.(...parts);
}
