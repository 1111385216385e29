import type { Href } from "expo-router";

import { putSideRecord, saveAllNow, storeSideRecords } from "./saving";
import { hasUnreadRecords, loadUnreadRecords } from "./side-store";
import {
  beingSaved,
  draftKeyOf,
  isUnsaved,
  offeredVersions,
  openVersion,
  storedDraftKeys,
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
  if (hasUnreadRecords()) await loadUnreadRecords();
  for (const key of storedDraftKeys()) putSideRecord(key, undefined);
  await storeSideRecords();
}

/** Removes the drafts of records that are gone, and versions that a save has overtaken. */
export function dropSpentDrafts(): void {
  // A record that could not be read has not been deleted.
  if (!mayWrite() || incompleteCollections().length > 0) return;
  const spent = storedDraftKeys().filter((key) => {
    const draft = draftAt(draftKeyOf(key));
    if (!draft || beingSaved.includes(key)) return false;
    if (draft.exists?.(currentJournal()) === false) return true;
    const isAt = (version?: { key: string }): boolean => version?.key === key;
    return (
      versionsOf(draft).some(isAt) && ![openVersion(draft), ...offeredVersions(draft)].some(isAt)
    );
  });
  for (const key of spent) putSideRecord(key, undefined);
  if (spent.length > 0) void storeSideRecords();
}

async function catchUp(): Promise<void> {
  if (hasUnreadRecords()) await loadUnreadRecords();
  dropSpentDrafts();
  await saveAllNow();
}

/** Each time that saving becomes possible, reads what could not be read and stores what waited. */
export function watchDrafts(): () => void {
  let couldWrite = false;
  const look = (): void => {
    const resumed = !couldWrite && mayWrite();
    couldWrite = mayWrite();
    if (resumed) void catchUp();
  };
  look();
  return useJournalStore.subscribe(look);
}
