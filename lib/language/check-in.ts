import { t } from "@lingui/core/macro";

import { dateText } from "./dates";

/** From 1 to 5. */
export function closenessWords(): string[] {
  return [
    t({ message: "Hardly", context: "how closely a value was lived" }),
    t({ message: "A little", context: "how closely a value was lived" }),
    t({ message: "Partly", context: "how closely a value was lived" }),
    t({ message: "Closely", context: "how closely a value was lived" }),
    t({ message: "Very closely", context: "how closely a value was lived" }),
  ];
}

/** For the question before a reflection or a focus is deleted. */
export function lossWarning(day: string, hasGoal: boolean): string {
  const date = dateText(day);
  return hasGoal
    ? t`What you wrote on ${date} will be gone for good. The goal that you made from it stays.`
    : t`What you wrote on ${date} will be gone for good.`;
}
