import { t } from "@lingui/core/macro";
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";

import { fitsLimit, TEXT_LIMITS } from "@/lib/journal/schema/fields";

import { readDraft, saveDraft, writeDraft } from "./draft";
import { queueAutosave, saveAllNow } from "./saving";
import { watchJournalAndDrafts } from "./side-store";
import type { Draft } from "./versions";
import type { Outcome } from "../apply";
import { currentJournal } from "../journal-store";

/** Re-renders only when what `select` returns changes, so that must keep its identity. */
export function useDraftPart<Value, Part>(
  draft: Draft<Value>,
  select: (value: Value | undefined) => Part,
): Part {
  return useSyncExternalStore(watchJournalAndDrafts, () => select(readDraft(draft)));
}

interface DraftForm<Value> {
  value: Value;
  change: (value: Value) => void;
  save: (write: (value: Value) => Promise<Outcome>) => Promise<Outcome>;
}

/** A form's state. It shows `initial` until something is changed. */
export function useDraft<Value>(draft: Draft<Value>, initial: Value): DraftForm<Value> {
  return {
    value: useDraftPart(draft, (value) => value) ?? initial,
    change: (value) => writeDraft(draft, value),
    save: (write) => saveDraft(draft, (value) => write(value ?? initial)),
  };
}

interface Autosave {
  value: string;
  /** Stays for as long as the text is unsaved, which a passing message does not. */
  error?: string;
  onChangeText: (text: string) => void;
  onBlur: () => Promise<void>;
}

/**
 * Text that saves as it is typed; spread the result onto a `TextField`. It stays a draft while it
 * is over the limit or fails to save, and is tried again ahead of the next edit.
 */
export function useAutosave(
  draft: Draft<string>,
  write: (text: string) => Promise<Outcome>,
): Autosave {
  const typed = useDraftPart(draft, (text) => text);
  const value = useDraftPart(draft, (text) => text ?? draft.saved?.(currentJournal()) ?? "");
  const [remedy, setRemedy] = useState<string>();
  const queue = (): void => queueAutosave(draft.key, () => autosave(draft, write, setRemedy));

  // Also for words that come from last time, or from the notice beside the field.
  const queueUnsaved = useEffectEvent(queue);
  useEffect(() => {
    if (typed !== undefined) queueUnsaved();
  }, [typed]);
  useEffect(() => {
    void saveAllNow();
    return () => void saveAllNow();
  }, [draft.key]);

  return {
    value,
    error: remedy && typed !== undefined ? t`Not saved. ${remedy}` : undefined,
    onChangeText: (text) => {
      writeDraft(draft, text);
      queue();
    },
    onBlur: saveAllNow,
  };
}

async function autosave(
  draft: Draft<string>,
  write: (text: string) => Promise<Outcome>,
  report: (remedy: string | undefined) => void,
): Promise<void> {
  const text = readDraft(draft);
  if (text === undefined || draft.exists?.(currentJournal()) === false) return;
  if (!fitsLimit(text, TEXT_LIMITS.prose)) return report(undefined);
  const { remedy } = await saveDraft(draft, () => write(text));
  report(remedy);
  if (remedy && readDraft(draft) === text)
    queueAutosave(draft.key, () => autosave(draft, write, report), true);
}
