import { t } from "@lingui/core/macro";
import { create } from "zustand";

import { haptic } from "@/lib/device/haptics";

import { useSideStore, watchJournalAndDrafts } from "./drafts/side-store";
import { currentJournal } from "./journal-store";

// What appears over the screens: whatever waits for an answer, a passing message, confetti.

export interface Question {
  title: string;
  message?: string;
  /** The verb on the confirming button, such as "Delete". */
  action: string;
  destructive?: boolean;
}

export interface Message {
  id: number;
  text: string;
  action?: { label: string; onPress: () => unknown };
  holds?: () => boolean;
}

interface Waiting {
  prompt: object;
  request: unknown;
  isScreen: boolean;
  resolve: (yes: boolean) => void;
}

interface Dialog {
  close: () => void;
  /** Set for a sheet, which is a window of its own and so must draw the prompts itself. */
  sheet?: string;
}

interface Prompts {
  waiting: readonly Waiting[];
  /** Every open sheet, question and picker, topmost last. */
  dialogs: readonly Dialog[];
  message?: Message;
  /** Counts up, so that a second burst restarts the first. 0 while none plays. */
  confetti: number;
  confettiIsQuiet?: boolean;
}

export const usePrompts = create<Prompts>(() => ({ waiting: [], dialogs: [], confetti: 0 }));

interface Prompt<Request> {
  /** Settles with the answer. An earlier request that is still open is answered no. */
  open: (request: Request) => Promise<boolean>;
  answer: (yes: boolean) => void;
  /** The open request. A component follows it with `usePrompts(prompt.current)`. */
  current: () => Request | undefined;
}

/** The one way to wait for the user. Sheets step aside for a prompt that `isScreen`. */
export function createPrompt<Request extends object>({ isScreen = false } = {}): Prompt<Request> {
  const mine = (): Waiting | undefined =>
    usePrompts.getState().waiting.find((each) => each.prompt === prompt);
  const prompt: Prompt<Request> = {
    current: () => mine()?.request as Request | undefined,
    open: (request) =>
      new Promise((resolve) => {
        prompt.answer(false);
        const opened = { prompt, request, isScreen, resolve };
        usePrompts.setState(({ waiting }) => ({ waiting: [...waiting, opened] }));
      }),
    answer: (yes) => {
      const opened = mine();
      usePrompts.setState(({ waiting }) => ({ waiting: waiting.filter((w) => w !== opened) }));
      opened?.resolve(yes);
    },
  };
  return prompt;
}

/** Whether an action is waiting on another screen, and will carry on when that closes. */
export function isWaitingOnScreen({ waiting } = usePrompts.getState()): boolean {
  return waiting.some(({ isScreen }) => isScreen);
}

export const QUESTION = createPrompt<Question>();

/** Asks before something that cannot be taken back. Dismissing is a no. */
export const ask = QUESTION.open;

export function askToDelete(title: string, message?: string): Promise<boolean> {
  return ask({ title, message, action: t`Delete`, destructive: true });
}

export function askToDiscard(): Promise<boolean> {
  return ask({ title: t`Discard your changes?`, action: t`Discard`, destructive: true });
}

/** Returns the way to take it off the list. */
export function registerDialog(dialog: Dialog): () => void {
  usePrompts.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  return () =>
    usePrompts.setState(({ dialogs }) => ({ dialogs: dialogs.filter((d) => d !== dialog) }));
}

/** Closes every sheet and picker, and answers no to a question. What was typed stays in its draft. */
export function closeDialogs(): void {
  for (const { close } of [...usePrompts.getState().dialogs].reverse()) close();
}

/** The sheet in which prompts must be drawn, since it would cover them. */
export function topSheet(prompts: Prompts): string | undefined {
  if (isWaitingOnScreen(prompts)) return undefined;
  return prompts.dialogs.findLast(({ sheet }) => sheet)?.sheet;
}

let messagesShown = 0;

/** Shows on the screen that is open a moment from now, until that goes or `holds` turns false. */
export function showMessage(
  text: string,
  action?: Message["action"],
  holds?: Message["holds"],
): void {
  if (holds?.() === false) return;
  // A failure that comes at every pause in typing must not make the page jump each time.
  const showing = usePrompts.getState().message;
  const id = showing?.text === text && !action ? showing.id : ++messagesShown;
  usePrompts.setState({ message: { id, text, action, holds } });
}

/** Unless `isSafe` says otherwise, the offer ends at the next change to the journal or a draft. */
export function offerUndo(text: string, undo: () => unknown, isSafe = whileUnchanged()): void {
  showMessage(text, { label: t`Undo`, onPress: undo }, isSafe);
}

function whileUnchanged(): () => boolean {
  const [journal, drafts] = [currentJournal(), useSideStore.getState()];
  return () => journal === currentJournal() && drafts === useSideStore.getState();
}

/** Given a `text`, only if that is the one showing. */
export function dismissMessage(text?: string): void {
  const { message } = usePrompts.getState();
  if (message && (text ?? message.text) === message.text)
    usePrompts.setState({ message: undefined });
}

watchJournalAndDrafts(() => {
  if (usePrompts.getState().message?.holds?.() === false) dismissMessage();
});

export function celebrate({ quietly } = { quietly: false }): void {
  haptic(quietly ? "tick" : "success");
  usePrompts.setState(({ confetti }) => ({ confetti: confetti + 1, confettiIsQuiet: quietly }));
}

export function endConfetti(): void {
  usePrompts.setState({ confetti: 0 });
}
