import type { ReactElement } from "react";

import { usePrompts } from "@/lib/state/prompts";

import { AfterFirstFrame } from "./after-first-frame";
import { Confetti } from "./confetti";
import { MessageBar } from "./message-bar";
import { QuestionDialog } from "./question-dialog";

/** Draws the prompts if it is on top. A sheet is a window of its own, and covers the rest. */
export function PromptLayer({ sheet }: { sheet?: string }): ReactElement | null {
  const { question, message, confetti, sheets } = usePrompts();
  if (sheets.at(-1) !== sheet) return null;
  return (
    <>
      {question && <QuestionDialog {...question} nested={sheet !== undefined} />}
      {message && (
        <AfterFirstFrame>
          <MessageBar key={message.text} {...message} />
        </AfterFirstFrame>
      )}
      {confetti > 0 && <Confetti key={confetti} />}
    </>
  );
}
