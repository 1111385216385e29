import { useEffect, useEffectEvent, useState } from "react";
import * as v from "valibot";

import { fitsLimit, TEXT_LIMITS } from "@/lib/journal/schema/fields";

import type { Outcome } from "./apply";
import { commitSlot, draftSlot, readSlot, useSlot } from "./drafts";
import { saveNow, saveSoon } from "./paced-saves";
import { useSideStore } from "./side-store";

interface Autosave {
  value: string;
  /** Stays for as long as the text is unsaved, which a passing message does not. */
  error?: string;
  onChangeText: (text: string) => void;
  /** Saves what is waiting. Also runs when the field goes away. */
  onBlur: () => Promise<void>;
}

/**
 * Text that saves as it is typed; spread the result onto a `TextField`. Text that is over the
 * limit, or that failed to save, is kept as the draft `name` and shown in place of `saved`.
 */
export function useAutosave(
  name: string,
  saved: string,
  save: (text: string) => Promise<Outcome>,
): Autosave {
  const slot = draftSlot(name, v.string());
  const turn = `autosave:${name}`;
  const typed = useSlot(slot);
  const [remedy, setRemedy] = useState<string>();

  const store = async (text: string): Promise<void> => {
    const outcome: Outcome = fitsLimit(text, TEXT_LIMITS.prose)
      ? await save(text)
      : { saved: false };
    setRemedy(outcome.remedy);
    if (readSlot(slot) === text) await commitSlot(slot, outcome.saved ? undefined : text);
  };

  const saveDraft = (): Promise<void> => {
    const unsaved = readSlot(slot);
    if (unsaved !== undefined) saveSoon(turn, () => store(unsaved));
    return saveNow(turn);
  };

  // Words that could not be saved last time get another try.
  const retry = useEffectEvent(saveDraft);
  useEffect(() => {
    void retry();
    return () => void saveNow(turn);
  }, [turn]);

  return {
    value: typed ?? saved,
    error: remedy && `Not saved. ${remedy}`,
    onChangeText: (text) => {
      useSideStore.setState({ [slot.key]: text });
      saveSoon(turn, () => store(text));
    },
    onBlur: saveDraft,
  };
}
