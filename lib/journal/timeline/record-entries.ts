import { memoized } from "../collections";
import { dayOf, doneDayOf, localDateAt } from "../dates";
import type {
  Affirmation,
  Anchor,
  Assessment,
  ChosenValue,
  Goal,
  LifeArea,
  Note,
  Reflection,
  Review,
  Step,
  Value,
} from "../schema";
import type { Entry, Prompt, Writing } from "./entry";
import { hasDefaultName } from "../schema/blank";
import { hasText } from "../schema/fields";
import type { Wording } from "../values/meanings";

// Entries live as long as their record, so after an edit only that record's text is prepared again.

function written(text: string | undefined, prompt?: Prompt): Writing[] {
  return hasText(text) ? [{ text, prompt }] : [];
}

const hasWritings = (entry: Entry): boolean => entry.writings.length > 0;

export const assessmentEntries = memoized((assessment: Assessment): Entry[] => {
  const { id: home, createdAt: at, line, focus } = assessment;
  const day = dayOf(assessment);
  const entries: Entry[] = [{ kind: "checkIn", home, day, at, writings: written(line, "line") }];
  if (!focus) return entries;

  const { areaId, want, step, outcome } = focus;
  const doneOn = step?.done ? doneDayOf(step) : undefined;
  const writings = written(want).concat(doneOn ? [] : written(step?.text, "smallStep"));
  entries.push({ kind: "focus", home, day, at, areaId, outcome, writings });
  if (step && doneOn) {
    const done = { day: doneOn, at: step.doneAt, writings: written(step.text) };
    entries.push({ kind: "focusStepDone", home, areaId, ...done });
  }
  return entries;
});

export const reflectionEntry = memoized((reflection: Reflection): Entry => ({
  kind: "reflection",
  home: reflection.id,
  day: dayOf(reflection),
  at: reflection.createdAt,
  areaId: reflection.areaId,
  feeling: reflection.feeling,
  bodySpots: reflection.bodySpots,
  writings: written(reflection.goingWell, "goingWell").concat(
    written(reflection.toChange, "toChange"),
  ),
}));

export const noteEntries = memoized((note: Note): Entry[] => {
  const { id: home, createdAt: at, valueId, text } = note;
  const kind = valueId ? "moment" : "note";
  return hasText(text) ? [{ kind, home, day: dayOf(note), at, valueId, writings: [{ text }] }] : [];
});

function meaningEntry(valueId: string, wording: Wording): Entry {
  const { meaning, inDailyLife, writtenOn, writtenAt: at } = wording;
  const writings = written(meaning, "meaning").concat(written(inDailyLife, "inDailyLife"));
  const day = writtenOn ?? (at && localDateAt(at));
  return { kind: "meaning", home: valueId, day, at, valueId, writings };
}

export const choiceEntries = memoized((choice: ChosenValue): Entry[] =>
  [meaningEntry(choice.valueId, choice)].filter(hasWritings),
);

export const valueEntries = memoized(({ id, word, custom, pastMeanings = [] }: Value): Entry[] => {
  const ownWord: Entry = { kind: "ownWord", home: id, writings: custom ? written(word) : [] };
  return [ownWord, ...pastMeanings.map((wording) => meaningEntry(id, wording))].filter(hasWritings);
});

export const goalEntry = memoized((goal: Goal): Entry => ({
  kind: "goal",
  home: goal.id,
  day: dayOf(goal),
  at: goal.createdAt,
  areaId: goal.areaId,
  writings: written(goal.title),
}));

export function stepEntry(step: Step, goal?: Goal): Entry {
  return {
    kind: step.done ? "stepDone" : "step",
    home: step.goalId,
    day: step.done ? doneDayOf(step) : undefined,
    at: step.doneAt,
    areaId: goal?.areaId,
    goalTitle: goal?.title,
    writings: written(step.text),
  };
}

export const stepEntryIn = memoized((goal: Goal) =>
  memoized((step: Step) => stepEntry(step, goal)),
);

export const reviewEntry = memoized((review: Review): Entry => ({
  kind: "review",
  home: review.id,
  day: dayOf(review),
  at: review.createdAt,
  closes: review.yearEnd?.year,
  writings: [
    ...written(review.yearEnd?.keep, "keep"),
    ...written(review.yearEnd?.letGo, "letGo"),
    ...written(review.yearEnd?.focus, "focus"),
    ...written(review.comment),
  ],
}));

export const anchorEntries = memoized(({ kind, text }: Anchor): Entry[] =>
  hasText(text) ? [{ kind: "anchor", home: kind, writings: [{ text }] }] : [],
);

export const affirmationEntries = memoized((affirmation: Affirmation): Entry[] => {
  const { id: home, createdAt: at, text } = affirmation;
  const day = dayOf(affirmation);
  return hasText(text) ? [{ kind: "affirmation", home, day, at, writings: [{ text }] }] : [];
});

export const areaEntries = memoized(({ id, name, vision }: LifeArea): Entry[] => {
  const builtIn = hasDefaultName({ id, name });
  const entries: Entry[] = [
    { kind: "areaName", home: id, writings: builtIn ? [] : written(name) },
    { kind: "vision", home: id, areaId: id, writings: written(vision) },
  ];
  return entries.filter(hasWritings);
});
