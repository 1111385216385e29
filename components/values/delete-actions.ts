import { t } from "@lingui/core/macro";

import { goBack } from "@/components/kit/page-frame";
import type { Value } from "@/lib/journal/schema";
import { deletePastValue, deleteWording, reviewsKeeping } from "@/lib/journal/values/deleting";
import type { Wording } from "@/lib/journal/values/meanings";
import { momentsOf } from "@/lib/journal/values/moments";
import { reviewsKeepingText } from "@/lib/language/values";
import { apply } from "@/lib/state/apply";
import { currentJournal } from "@/lib/state/journal-store";
import { askToDelete } from "@/lib/state/prompts";

const paragraphs = (...texts: (string | false)[]): string => texts.filter(Boolean).join("\n\n");

export async function deleteEarlierWording(valueId: string, wording: Wording): Promise<void> {
  const message = paragraphs(
    t`This can't be undone.`,
    reviewsKeepingText(reviewsKeeping(currentJournal(), valueId, wording)),
  );
  if (!(await askToDelete(t`Delete this wording?`, message))) return;
  await apply(deleteWording, { valueId, wording });
}

export async function deleteValue({ id }: Value): Promise<void> {
  const journal = currentJournal();
  const message = paragraphs(
    t`Its wordings, dates and marks, and how closely you lived it, go for good.`,
    momentsOf(journal, id).length > 0 && t`Its moments stay among your notes.`,
    reviewsKeepingText(reviewsKeeping(journal, id)),
  );
  if (!(await askToDelete(t`Delete this value?`, message))) return;
  goBack("/values");
  await apply(deletePastValue, id);
}
