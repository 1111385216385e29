import type { Edit } from "@/lib/journal/edits/edit";
import { refusalText } from "@/lib/language/refusals";

import { requirePro } from "./pro-gate";
import { celebrate, showMessage } from "./prompts";
import { saveRemedy } from "./save-failure";
import { queueEdit } from "./session";

export interface Outcome {
  saved: boolean;
  /** The record that the edit made. */
  id?: string;
  /** The edit wants the user asked first; nothing has been shown yet. */
  needsAnswer?: boolean;
  /** What the user was told to do about a write that failed. */
  remedy?: string;
}

/**
 * Makes an edit. It shows at once, and the promise settles when it is saved or taken back.
 * The user is told of a refusal or a failure. A Pro limit opens the paywall, and the edit carries
 * on after a purchase.
 */
export async function apply<Input>(edit: Edit<Input>, input: Input): Promise<Outcome> {
  const result = await queueEdit(edit, input);
  if ("changes" in result) {
    if (result.celebrate) celebrate();
    return { saved: true, id: result.id };
  }
  if ("failed" in result) {
    const remedy = saveRemedy(result.failed);
    showMessage(`Couldn't save that. ${remedy}`);
    return { saved: false, remedy };
  }
  if (result.refused === "rule") {
    showMessage(refusalText(result.code));
  } else if (result.refused === "needsAnswer") {
    return { saved: false, needsAnswer: true };
  } else if (await requirePro(result.feature)) {
    return apply(edit, input);
  }
  return { saved: false };
}
