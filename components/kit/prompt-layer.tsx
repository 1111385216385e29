import type { ReactElement } from "react";

import { QUESTION, topSheet, usePrompts } from "@/lib/state/prompts";

import { Confetti } from "./confetti";
import { InLanguage } from "./in-language";
import { QuestionDialog } from "./question-dialog";

/** Draws the prompts if it is on top. A sheet is a window of its own, and covers the rest. */
export function PromptLayer({ sheet }: { sheet?: string }): ReactElement | null {
  const question = usePrompts(QUESTION.current);
  const confetti = usePrompts((prompts) => prompts.confetti);
  if (usePrompts(topSheet) !== sheet) return null;
  return (
    <InLanguage>
      {question && (
        <QuestionDialog {...question} answer={QUESTION.answer} nested={sheet !== undefined} />
      )}
      {confetti > 0 && <Confetti key={confetti} />}
    </InLanguage>
  );
}
