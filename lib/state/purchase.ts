import { create } from "zustand";

import { ALREADY_OWNED, PRO_WITHDRAWN, STORE_REPLIES } from "@/lib/content/pro";
import { proStore } from "@/lib/device/billing/choose-store";
import { isConnected } from "@/lib/device/connection";
import { watchPresence } from "@/lib/device/presence";
import { localDateAt } from "@/lib/journal/dates";
import { recordEntitlement } from "@/lib/journal/edits/settings";
import {
  type Occasion,
  type PurchaseNotes,
  PurchaseNotesSchema,
  standingAfter,
  type StoreAnswer,
} from "@/lib/journal/pro/entitlement";

import { apply } from "./apply";
import { commitSlot, deviceSlot, readSlot } from "./drafts";
import { currentJournal } from "./journal-store";
import { showMessage } from "./prompts";
import { mayWrite } from "./session";

/** Long enough for the first screen to be drawn before the store is woken. */
export const LAUNCH_CHECK_DELAY_MS = 400;

const NOTES = deviceSlot("purchase", PurchaseNotesSchema);

/** `asking` is the button whose answer is awaited. */
export const usePurchase = create<{ asking?: "buy" | "restore" }>(() => ({}));

let lastRequest: Promise<unknown> = Promise.resolve();

function readNotes(): PurchaseNotes {
  return readSlot(NOTES) ?? {};
}

async function keepNotes(notes: PurchaseNotes): Promise<void> {
  if (JSON.stringify(notes) === JSON.stringify(readNotes())) return;
  await commitSlot(NOTES, Object.keys(notes).length > 0 ? notes : undefined);
}

const unreachable = (): "unreachable" => "unreachable";

async function heed(occasion: Occasion, answer: StoreAnswer, notes: PurchaseNotes): Promise<void> {
  const { isPro } = currentJournal().settings;
  const after = standingAfter({ isPro, notes }, occasion, answer, localDateAt(new Date()));
  if (after.isPro !== isPro) {
    // If this fails the notes stay as they are, so a purchase is granted at the next check.
    if (!(await apply(recordEntitlement, after.isPro)).saved) return;
    showMessage(after.isPro ? STORE_REPLIES.owned : PRO_WITHDRAWN);
  } else if (answer === "owned" && occasion !== "check") {
    showMessage(STORE_REPLIES.owned);
  }
  await keepNotes(after.notes);
}

async function request(occasion: "buy" | "restore"): Promise<string | undefined> {
  const notes = readNotes();
  // Stored first, because the system may end the app while the store's sheet is up.
  if (occasion === "buy") await keepNotes({ ...notes, begun: true });
  const answer = await proStore()[occasion]().catch(unreachable);
  await heed(occasion, answer, notes);
  // Unlocking has had its own message, which outlives the paywall.
  return answer === "owned" ? undefined : STORE_REPLIES[answer];
}

/** Buys or restores Pro. Gives what there is to tell the user if that did not unlock it. */
export async function askStore(occasion: "buy" | "restore"): Promise<string | undefined> {
  if (usePurchase.getState().asking) return undefined;
  usePurchase.setState({ asking: occasion });
  const reply = request(occasion).finally(() => usePurchase.setState({ asking: undefined }));
  lastRequest = reply;
  return reply;
}

export function fetchPrice(): Promise<string | undefined> {
  return proStore()
    .getPrice()
    .catch(() => undefined);
}

export function storeIsLocal(): boolean {
  return proStore().isLocal === true;
}

/** Tells whether the store lists a purchase that this install has yet to restore. */
async function checkEntitlement(): Promise<boolean> {
  const waitedFor = lastRequest;
  await waitedFor;
  const answer = await proStore().checkEntitlement().catch(unreachable);
  // A button pressed meanwhile has a newer answer than this one.
  if (lastRequest !== waitedFor || !mayWrite()) return false;
  await heed("check", answer, readNotes());
  return answer === "owned" && !currentJournal().settings.isPro;
}

async function checkIfConnected(): Promise<boolean> {
  return (await isConnected().catch(() => false)) && checkEntitlement();
}

async function restoreFromMessage(): Promise<void> {
  const reply = await askStore("restore");
  if (reply) showMessage(reply);
}

async function checkAtLaunch(): Promise<void> {
  if (!(await checkIfConnected())) return;
  showMessage(ALREADY_OWNED, { label: "Unlock", onPress: () => void restoreFromMessage() });
}

/** Checks Pro at launch, on each return to the app, and whenever the store has news. */
export function watchPurchases(): () => void {
  let stops: ((() => void) | undefined)[] = [];
  const start = setTimeout(() => {
    stops = [
      proStore().watch?.(() => void checkEntitlement()),
      watchPresence((inForeground) => void (inForeground && checkIfConnected())),
    ];
    void checkAtLaunch();
  }, LAUNCH_CHECK_DELAY_MS);
  return () => {
    clearTimeout(start);
    stops.forEach((stop) => stop?.());
  };
}
