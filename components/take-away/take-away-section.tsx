import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { BackupStatus } from "@/components/backup/backup-status";
import { AppText } from "@/components/kit/app-text";
import { Icon } from "@/components/kit/icon";
import { ListRow } from "@/components/kit/list-row";
import { Panel, Section } from "@/components/kit/panel";
import { exportEverythingAsText, exportScoresAsTable } from "@/lib/state/backups/take-away";
import { useAllows } from "@/lib/state/journal-store";

export function TakeAwaySection(): ReactElement {
  const hasHistory = useAllows("history");
  return (
    <Section title={t`Take it with you`}>
      {/* The rows close the page, so anything that appeared under them would be out of sight. */}
      <BackupStatus at="takeAway" />
      <Panel rows>
        <ListRow
          title={t`Everything as text`}
          aria-label={t`Everything as text`}
          hint={t`All that you wrote, for any editor`}
          after={<Icon name="share" size={18} />}
          onPress={exportEverythingAsText}
        />
        <ListRow
          title={t`Scores as a table`}
          aria-label={t`Scores as a table`}
          hint={t`Every assessment, for a spreadsheet`}
          after={<Icon name={hasHistory ? "share" : "lock"} size={18} />}
          onPress={exportScoresAsTable}
        />
      </Panel>
      <AppText kind="hint">{t`These files are not encrypted, and can't be imported.`}</AppText>
    </Section>
  );
}
