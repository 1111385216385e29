import { create } from "zustand";

import { haptic } from "@/lib/device/haptics";

// What appears over the screens: a question, a passing message, confetti.

export interface Question {
  title: string;
  message?: string;
  /** The verb on the confirming button, such as "Delete". */
  action: string;
  destructive?: boolean;
}

export interface Message {
  text: string;
  action?: { label: string; onPress: () => void };
}

interface Prompts {
  question?: Question & { answer: (yes: boolean) => void };
  message?: Message;
  /** Counts up, so that a second burst restarts the first. 0 while none plays. */
  confetti: number;
  /** Open sheets, topmost last. Prompts are drawn inside the top one, or it would cover them. */
  sheets: readonly string[];
  /** Counts up to tell every open modal to close. */
  sweeps: number;
}

export const usePrompts = create<Prompts>(() => ({ confetti: 0, sheets: [], sweeps: 0 }));

/** Asks before something that cannot be taken back. Dismissing is a no. */
export function ask(question: Question): Promise<boolean> {
  usePrompts.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      usePrompts.setState({ question: undefined });
      resolve(yes);
    };
    usePrompts.setState({ question: { ...question, answer } });
  });
}

/** `what` follows the verb in the title: "Delete this goal?" */
export function askToDelete(what: string, message: string): Promise<boolean> {
  return ask({ title: `Delete ${what}?`, message, action: "Delete", destructive: true });
}

export function askToDiscard(): Promise<boolean> {
  return ask({ title: "Discard your changes?", action: "Discard", destructive: true });
}

/** Closes every sheet and picker, and answers no to a question. What was typed stays in its draft. */
export function closeModals(): void {
  usePrompts.setState(({ sweeps }) => ({ sweeps: sweeps + 1 }));
}

export function showMessage(text: string, action?: Message["action"]): void {
  usePrompts.setState({ message: { text, action } });
}

export function dismissMessage(): void {
  usePrompts.setState({ message: undefined });
}

export function celebrate(): void {
  haptic("success");
  usePrompts.setState(({ confetti }) => ({ confetti: confetti + 1 }));
}
