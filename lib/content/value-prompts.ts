import { msg } from "@lingui/core/macro";

/** The two things written about a value, each with questions for a blank page. */
export const MEANING_FIELDS = {
  meaning: {
    label: msg`What it means to me`,
    placeholder: msg`One sentence is enough`,
    prompts: [
      msg`How would you explain it to a child, without using the word?`,
      msg`Think of a moment when you lived it fully. What were you doing?`,
      msg`Who showed you what it looks like, and how?`,
      msg`What goes missing in you when it is absent?`,
      msg`What do people often take it to mean that you don't?`,
    ],
  },
  inDailyLife: {
    label: msg`How it shows day to day`,
    placeholder: msg`Something small and real`,
    prompts: [
      msg`What would someone see you do on an ordinary Tuesday?`,
      msg`When did it last decide something for you?`,
      msg`What do you say no to because of it?`,
      msg`What is the smallest way to live it on a hard day?`,
    ],
  },
};
