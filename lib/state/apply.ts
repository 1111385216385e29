import { t } from "@lingui/core/macro";

import type { Edit } from "@/lib/journal/edits/edit";
import { refusalText } from "@/lib/language/refusals";

import { runAutosaves } from "./drafts/saving";
import { dropSpentDrafts } from "./drafts/upkeep";
import { requirePro } from "./pro-gate";
import { celebrate, dismissMessage, showMessage } from "./prompts";
import { saveRemedy } from "./save-failure";
import { queueEdit } from "./session";
import { readClock } from "./surroundings";

export interface Outcome {
  saved: boolean;
  /** The record that the edit made. */
  id?: string;
  /** The edit wants the user asked first; nothing has been shown yet. */
  needsAnswer?: boolean;
  /** What the user was told to do about a write that failed. */
  remedy?: string;
}

let editsUnderWay = 0;
/** Why the last edit was not made. It goes when one is. */
let complaint: string | undefined;

/**
 * Makes an edit, behind any typing that was waiting to be saved. It shows at once, and the promise
 * settles when it is saved or taken back. The user is told of a refusal or a failure. A Pro limit
 * opens the paywall, and the edit carries on after a purchase.
 */
export async function apply<Input>(edit: Edit<Input>, input: Input): Promise<Outcome> {
  readClock();
  void runAutosaves();
  const settled = queueEdit(edit, input);
  editsUnderWay++;
  const result = await settled.finally(() => editsUnderWay--);
  // A deletion that is still under way may yet be taken back.
  if (editsUnderWay === 0) dropSpentDrafts();
  if ("changes" in result) {
    if (complaint && Object.keys(result.changes).length > 0) dismissMessage(complaint);
    if (result.celebrate) celebrate({ quietly: result.celebrate === "quietly" });
    return { saved: true, id: result.id };
  }
  if ("failed" in result) {
    const remedy = saveRemedy(result.failed);
    showMessage((complaint = t`Couldn't save that. ${remedy}`));
    return { saved: false, remedy };
  }
  if (result.refused === "rule") {
    showMessage((complaint = refusalText(result.code)));
  } else if (result.refused === "needsAnswer") {
    return { saved: false, needsAnswer: true };
  } else if (await requirePro(result.feature)) {
    return apply(edit, input);
  }
  return { saved: false };
}
