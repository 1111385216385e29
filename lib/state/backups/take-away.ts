import { t } from "@lingui/core/macro";

import { handOverFile } from "@/lib/device/files";
import { everythingAsText } from "@/lib/documents/everything-text";
import { scoresAsTable } from "@/lib/documents/scores-table";
import { localDateAt } from "@/lib/journal/dates";
import type { Journal } from "@/lib/journal/schema";

import { requirePro } from "../pro-gate";
import { incompleteCollections } from "../session";
import { exporting, incompleteText, unfinishedText } from "./export";
import { onceAllIsSaved } from "./saved-journal";
import { showNotice } from "./status";

interface Format {
  name: (today: string) => string;
  type: string;
  write: (journal: Journal, today: string) => string;
}

function takeAway({ name, type, write }: Format): Promise<void> {
  return exporting(async () => {
    const { journal, incomplete } = await onceAllIsSaved(async (storage) => ({
      journal: storage.journal,
      incomplete: incompleteCollections(),
    }));
    const today = localDateAt(new Date());
    const fileName = name(today);
    await handOverFile(fileName, type, write(journal, today));

    showNotice({
      title: incomplete.length > 0 ? t`Exported, but incomplete` : t`File exported`,
      lines: [
        t`Check that ${fileName} is where you want it.`,
        incompleteText(incomplete),
        unfinishedText(),
      ],
    });
  }, "takeAway");
}

export function exportEverythingAsText(): Promise<void> {
  const name = (today: string): string => `wheel-life-journal-${today}.md`;
  return takeAway({ name, type: "text/markdown", write: everythingAsText });
}

export async function exportScoresAsTable(): Promise<void> {
  const name = (today: string): string => `wheel-life-scores-${today}.csv`;
  if (await requirePro("history")) await takeAway({ name, type: "text/csv", write: scoresAsTable });
}
