import { t } from "@lingui/core/macro";

import { goalMadeFrom } from "@/lib/journal/compass/goal-links";
import { dayOf } from "@/lib/journal/dates";
import { deleteReflection } from "@/lib/journal/reflection/edits";
import type { Reflection } from "@/lib/journal/schema";
import { lossWarning } from "@/lib/language/check-in";
import { apply } from "@/lib/state/apply";
import { currentJournal } from "@/lib/state/journal-store";
import { askToDelete, showMessage } from "@/lib/state/prompts";

/** Asks first. `leave` runs on a yes, so that a page is gone before its record is. */
export async function removeReflection(reflection: Reflection, leave?: () => void): Promise<void> {
  const { id } = reflection;
  const warning = lossWarning(dayOf(reflection), !!goalMadeFrom(currentJournal().goals, id));
  if (!(await askToDelete(t`Delete this reflection?`, warning))) return;
  leave?.();
  if ((await apply(deleteReflection, id)).saved) showMessage(t`Reflection deleted.`);
}
