import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Panel } from "@/components/kit/panel";
import { contentsText } from "@/lib/documents/backup-contents";
import type { Backup } from "@/lib/documents/backup-reader";
import { localDateAt } from "@/lib/journal/dates";
import { capitalised } from "@/lib/journal/wording";
import { collectionsText } from "@/lib/language/collections";
import { dateText } from "@/lib/language/dates";

/** When a backup or a safety copy was made, and what it holds. */
export function BackupContents({ backup }: { backup: Backup }): ReactElement {
  return (
    <Panel featured>
      <AppText kind="caps">{`From ${dateText(localDateAt(backup.exportedAt))}`}</AppText>
      <AppText kind="words">{`${capitalised(contentsText(backup.journal))}.`}</AppText>
      {backup.incomplete.length > 0 && (
        <AppText>
          {`This file is incomplete: some of your ${collectionsText(backup.incomplete)} could not be read when it was exported.`}
        </AppText>
      )}
    </Panel>
  );
}
