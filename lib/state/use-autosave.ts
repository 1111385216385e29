import { useEffect, useEffectEvent } from "react";
import * as v from "valibot";

import { fitsLimit, TEXT_LIMITS } from "@/lib/journal/fields";

import type { Outcome } from "./apply";
import { commitSlot, draftSlot, readSlot, useSlot } from "./drafts";
import { saveNow, saveSoon } from "./paced-saves";
import { useSideStore } from "./side-store";

interface Autosave {
  value: string;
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

  const store = async (text: string): Promise<void> => {
    const stored = fitsLimit(text, TEXT_LIMITS.prose) && (await save(text)).saved;
    if (readSlot(slot) === text) await commitSlot(slot, stored ? undefined : text);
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
    onChangeText: (text) => {
      useSideStore.setState({ [slot.key]: text });
      saveSoon(turn, () => store(text));
    },
    onBlur: saveDraft,
  };
}
