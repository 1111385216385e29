import * as v from "valibot";

import { deviceFact, storeFact, useFact } from "./device-facts";

const WORDS_HIDDEN = deviceFact("words-hidden", v.boolean());

/** Whether the screens that are shown to someone else leave out all that the user wrote. */
export function useWordsHidden(): boolean {
  return useFact(WORDS_HIDDEN) ?? false;
}

export function setWordsHidden(hidden: boolean): void {
  void storeFact(WORDS_HIDDEN, hidden || undefined);
}
