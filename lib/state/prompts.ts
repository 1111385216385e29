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
}

export const usePrompts = create<Prompts>(() => ({ confetti: 0, sheets: [] }));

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

export function showMessage(text: string, action?: Message["action"]): void {
  usePrompts.setState({ message: { text, action } });
}

export function celebrate(): void {
  haptic("success");
  usePrompts.setState(({ confetti }) => ({ confetti: confetti + 1 }));
}
