import type { ReactElement } from "react";

import { usePrompts } from "@/lib/state/prompts";

import { AfterFirstFrame } from "./after-first-frame";
import { Confetti } from "./confetti";
import { MessageBar } from "./message-bar";
import { QuestionDialog } from "./question-dialog";

/** Draws the prompts if it is on top. iOS shows a second modal only from inside the first. */
export function PromptLayer({ sheet }: { sheet?: string }): ReactElement | null {
  const { question, message, confetti, sheets } = usePrompts();
  if (sheets.at(-1) !== sheet) return null;
  return (
    <>
      {question && <QuestionDialog {...question} />}
      {message && (
        <AfterFirstFrame>
          <MessageBar key={message.text} {...message} />
        </AfterFirstFrame>
      )}
      {confetti > 0 && <Confetti key={confetti} />}
    </>
  );
}
