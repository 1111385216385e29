import { t } from "@lingui/core/macro";
import { create } from "zustand";

import { proStore } from "@/lib/device/billing/choose-store";
import { isConnected } from "@/lib/device/connection";
import { watchPresence } from "@/lib/device/presence";
import { withSystemScreen } from "@/lib/device/system-screen";
import { localDateAt } from "@/lib/journal/dates";
import { recordEntitlement } from "@/lib/journal/edits/settings";
import {
  type Occasion,
  ownershipAfter,
  type PurchaseNotes,
  purchaseNotesSchema,
  type StoreAnswer,
} from "@/lib/journal/pro/entitlement";
import { type PurchaseStatus, purchaseStatus } from "@/lib/journal/pro/status";
import { purchaseStatusText } from "@/lib/language/pro";

import { apply } from "./apply";
import { deviceFact, readFact, storeFact, useFact } from "./device-facts";
import { currentJournal, useJournal } from "./journal-store";
import { showMessage } from "./prompts";
import { mayWrite } from "./session";
import { useToday } from "./surroundings";

/** Long enough for the first screen to be drawn before the store is woken. */
const LAUNCH_CHECK_DELAY_MS = 400;

const NOTES = deviceFact("purchase", purchaseNotesSchema);

interface Purchase {
  /** Buy or Restore is waiting for the store. */
  asking: boolean;
  /** A change to Pro shows already, and may yet be taken back. */
  saving: boolean;
  /** The store's last answer to Buy or Restore. */
  reply?: StoreAnswer;
}

export const usePurchase = create<Purchase>(() => ({ asking: false, saving: false }));

let lastRequest: Promise<unknown> = Promise.resolve();

const hasPro = (): boolean => currentJournal().settings.isPro;
const lacksPro = (): boolean => !hasPro();

function readNotes(): PurchaseNotes {
  return readFact(NOTES) ?? {};
}

async function keepNotes(notes: PurchaseNotes): Promise<void> {
  if (JSON.stringify(notes) === JSON.stringify(readNotes())) return;
  await storeFact(NOTES, Object.keys(notes).length > 0 ? notes : undefined);
}

const unreachable = (): "unreachable" => "unreachable";

async function recordAnswer(
  occasion: Occasion,
  answer: StoreAnswer,
  notes: PurchaseNotes,
): Promise<void> {
  const isPro = hasPro();
  const after = ownershipAfter({ isPro, notes }, occasion, answer, localDateAt(new Date()));
  const changed = after.isPro !== isPro;
  if (changed) usePurchase.setState({ saving: true });
  const saved = !changed || (await apply(recordEntitlement, after.isPro)).saved;
  // Otherwise the notes stay as they are, so a purchase is granted at the next check.
  if (saved) await keepNotes(after.notes);
  if (changed) usePurchase.setState({ saving: false });
  if (!saved) return;
  if (changed && isPro) {
    const text = t`The store no longer lists Pro for this account. Everything you wrote is still here.`;
    showMessage(text, undefined, lacksPro);
  } else if (changed || (answer === "owned" && occasion !== "check")) {
    showMessage(t`Pro is unlocked. Thank you.`, undefined, hasPro);
  }
}

async function request(occasion: "buy" | "restore"): Promise<void> {
  const notes = readNotes();
  // Stored first, because the system may end the app while the store's sheet is up.
  if (occasion === "buy") await keepNotes({ ...notes, begun: true });
  const reply = await withSystemScreen(() => proStore()[occasion]()).catch(unreachable);
  await recordAnswer(occasion, reply, notes);
  usePurchase.setState({ reply });
}

/** Buys or restores Pro. */
export async function askStore(occasion: "buy" | "restore"): Promise<void> {
  if (usePurchase.getState().asking) return;
  usePurchase.setState({ asking: true, reply: undefined });
  lastRequest = request(occasion).finally(() => usePurchase.setState({ asking: false }));
  await lastRequest;
}

export function forgetStoreReply(): void {
  usePurchase.setState({ reply: undefined });
}

export function usePurchaseStatus(): PurchaseStatus | undefined {
  const isPro = useJournal(({ settings }) => settings.isPro);
  const notes = useFact(NOTES) ?? {};
  const reply = usePurchase((state) => state.reply);
  return purchaseStatus({ isPro, notes }, reply, useToday());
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
  // A button pressed meanwhile has a newer answer than this one, and an unsaved Pro is not yet so.
  if (lastRequest !== waitedFor || usePurchase.getState().saving || !mayWrite()) return false;
  await recordAnswer("check", answer, readNotes());
  if (answer === "owned" || answer === "pending") forgetStoreReply();
  return answer === "owned" && lacksPro();
}

async function checkIfConnected(): Promise<boolean> {
  return (await isConnected().catch(() => false)) && checkEntitlement();
}

async function restoreFromMessage(): Promise<void> {
  await askStore("restore");
  const ownership = { isPro: hasPro(), notes: readNotes() };
  const status = purchaseStatus(ownership, usePurchase.getState().reply, localDateAt(new Date()));
  forgetStoreReply();
  if (status) showMessage(purchaseStatusText(status));
}

async function checkAtLaunch(): Promise<void> {
  if (!(await checkIfConnected())) return;
  const unlock = { label: t({ message: "Unlock", context: "Pro" }), onPress: restoreFromMessage };
  showMessage(t`You already own Pro. Restore your purchase to use it here.`, unlock, lacksPro);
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
