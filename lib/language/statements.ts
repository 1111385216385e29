import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

import type { StatementSet } from "@/lib/journal/assessment/answers";

const SETS: Record<StatementSet, { covers: MessageDescriptor; statements: MessageDescriptor[] }> = {
  general: {
    covers: msg`Whatever this part of life means to you.`,
    statements: [
      msg`I give this as much time as I want to.`,
      msg`It gives me more energy than it takes.`,
      msg`I like the way it is heading.`,
    ],
  },
  health: {
    covers: msg`Sleep, movement, food and how your body and mind feel.`,
    statements: [
      msg`I wake up rested on most days.`,
      msg`I move my body in ways that suit it.`,
      msg`I have the energy for what matters to me.`,
    ],
  },
  career: {
    covers: msg`Your work, paid or not, your studies and where they lead.`,
    statements: [
      msg`My work feels worth doing.`,
      msg`I get to use what I am good at.`,
      msg`I can put work down when the day ends.`,
    ],
  },
  finances: {
    covers: msg`What comes in, what goes out and how secure it feels.`,
    statements: [
      msg`I can pay for what I need without worry.`,
      msg`My spending matches what I care about.`,
      msg`I could meet an unexpected bill.`,
    ],
  },
  relationships: {
    covers: msg`Love and closeness, with a partner or on your own.`,
    statements: [
      msg`I have as much closeness as I want.`,
      msg`I can say what I feel and be heard.`,
      msg`Affection goes both ways in my life.`,
    ],
  },
  "family & friends": {
    covers: msg`The people you belong with, by birth or by choice.`,
    statements: [
      msg`I see the people I care about often enough.`,
      msg`There is someone I could call on a bad day.`,
      msg`I can be myself with family and friends.`,
    ],
  },
  "personal growth": {
    covers: msg`Learning, self-knowledge and who you are becoming.`,
    statements: [
      msg`I am learning something that interests me.`,
      msg`I make time to think about my life.`,
      msg`I try things that stretch me a little.`,
    ],
  },
  "fun & recreation": {
    covers: msg`Play, hobbies and time that is simply yours.`,
    statements: [
      msg`Each week has something I do just for fun.`,
      msg`I can rest without feeling I must earn it.`,
      msg`I have something to look forward to.`,
    ],
  },
  environment: {
    covers: msg`Your home, your neighbourhood and the places you spend your days.`,
    statements: [
      msg`I can relax where I live.`,
      msg`My surroundings make daily life easier.`,
      msg`I get outdoors as much as I want to.`,
    ],
  },
};

export function statementsIn(set: StatementSet): string[] {
  return SETS[set].statements.map((statement) => i18n._(statement));
}

/** What belongs to the area that a set asks about. */
export function areaCovers(set: StatementSet): string {
  return i18n._(SETS[set].covers);
}

/** For the answers 1 to 5. */
export function answerWords(): string[] {
  return [t`Not at all true`, t`A little true`, t`Partly true`, t`Mostly true`, t`Completely true`];
}

/** A score in words. */
export function scoreBand(score: number): string {
  const whole = Math.round(score);
  if (whole === 0) return t`Not at all satisfied`;
  if (whole <= 2) return t`Hard right now`;
  if (whole <= 4) return t`Less than I'd like`;
  if (whole === 5) return t`Somewhere in between`;
  if (whole === 6) return t`Mostly all right`;
  if (whole <= 8) return t`Good, on the whole`;
  return whole === 9 ? t`Very good` : t`Fully satisfied`;
}
