import { i18n } from "@lingui/core";
import type { Href } from "expo-router";

import { putVersion } from "./draft";
import { putSideRecord, saveAllNow, storeSideRecords } from "./saving";
import { loadUnreadRecords, useSideStore } from "./side-store";
import {
  beingSaved,
  type Draft,
  draftKeyOf,
  isUnsaved,
  offeredVersions,
  openVersion,
  storedDraftKeys,
  type Version,
  versionsOf,
} from "./versions";
import { draftAt } from "../draft-kinds";
import { currentJournal, useJournalStore } from "../journal-store";
import { incompleteCollections, mayWrite } from "../session";

export interface UnfinishedDraft {
  key: string;
  title: string;
  /** Empty if it holds only choices, as an assessment does. */
  words: string;
  href: Href;
}

/** What an export would lack and an import would clear. Await `saveAllNow` first. */
export function unfinishedDrafts(): UnfinishedDraft[] {
  const journal = currentJournal();
  return [...new Set(storedDraftKeys().map(draftKeyOf))].flatMap((key) => {
    const draft = draftAt(key);
    if (!draft || draft.exists?.(journal) === false) return [];
    const open = openVersion(draft);
    const version = open && isUnsaved(draft, open.value) ? open : offeredVersions(draft)[0];
    if (!version) return [];
    const words = draft.words(version.value).trim();
    return { key, words, ...draft.place(journal) };
  });
}

/** For when the journal has been replaced. */
export async function clearDrafts(): Promise<void> {
  await loadUnreadRecords();
  for (const key of storedDraftKeys()) putSideRecord(key, undefined);
  await storeSideRecords();
}

/** Whether a save that was cut short had added its record. No word goes that the journal lacks. */
function wasAdded(draft: Draft, { value, savingAt }: Version): boolean {
  if (!draft.addsTo || savingAt === undefined) return false;
  const added = currentJournal()[draft.addsTo][savingAt];
  const held = Object.values(added ?? {}).join();
  return (
    !!added &&
    draft
      .words(value)
      .split(/\s+/)
      .every((word) => held.includes(word))
  );
}

/** Removes the drafts of records that are gone, and versions that a save has overtaken. */
export function dropSpentDrafts(): void {
  // A record that could not be read has not been deleted.
  if (!mayWrite() || incompleteCollections().length > 0) return;
  const before = useSideStore.getState();
  for (const key of storedDraftKeys()) {
    const draft = draftAt(draftKeyOf(key));
    if (!draft || beingSaved.includes(key)) continue;
    const version = versionsOf(draft).find((each) => each.key === key);
    const isShown = [openVersion(draft), ...offeredVersions(draft)].includes(version);
    const isSpent = version && (!isShown || wasAdded(draft, version));
    if (isSpent || draft.exists?.(currentJournal()) === false) putSideRecord(key, undefined);
    else if (version?.savingAt !== undefined) putVersion(version);
  }
  if (useSideStore.getState() !== before) void storeSideRecords();
}

async function catchUp(): Promise<void> {
  await loadUnreadRecords();
  dropSpentDrafts();
  await saveAllNow();
}

/** Each time that saving becomes possible, reads what could not be read and stores what waited. */
export function watchDrafts(): () => void {
  let wasReady = false;
  const look = (): void => {
    // An area's draft is compared with its name as shown, which takes a language.
    const isReady = mayWrite() && i18n.locale !== "";
    const resumed = isReady && !wasReady;
    wasReady = isReady;
    if (resumed) void catchUp();
  };
  look();
  const stops = [useJournalStore.subscribe(look), i18n.on("change", look)];
  return () => stops.forEach((stop) => stop());
}
