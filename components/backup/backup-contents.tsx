import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Panel } from "@/components/kit/panel";
import type { Backup } from "@/lib/documents/backup-reader";
import { localDateAt } from "@/lib/journal/dates";
import { collectionsText, contentsText } from "@/lib/language/collections";
import { dateText } from "@/lib/language/dates";

/** When a backup or a safety copy was made, and what it holds. */
export function BackupContents({ backup }: { backup: Backup }): ReactElement {
  const date = dateText(localDateAt(backup.exportedAt));
  const parts = collectionsText(backup.incomplete);
  return (
    <Panel featured>
      <AppText kind="caps">{t({ message: `From ${date}`, context: "date of a backup" })}</AppText>
      <AppText kind="words">{contentsText(backup.journal)}</AppText>
      {parts !== "" && (
        <AppText>
          {t`This file is incomplete. When it was exported, part of the journal could not be read: ${parts}.`}
        </AppText>
      )}
    </Panel>
  );
}
