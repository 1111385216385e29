import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import type { Copy } from "@/lib/documents/backup-copies";
import { localDateAt } from "@/lib/journal/dates";
import { dateText } from "@/lib/language/dates";
import { discardKeptCopy, keptCopies, restoreKeptCopy } from "@/lib/state/safety-copy-restore";

interface KeptCopiesProps {
  ownSeries: string | undefined;
  onReplaced: () => void;
}

/** Safety copies from before storage lost something. Give it `ownSeries` as its key too. */
export function KeptCopies({ ownSeries, onReplaced }: KeptCopiesProps): ReactElement[] {
  const [copies, setCopies] = useState(() => keptCopies(ownSeries));
  const restore = async (copy: Copy): Promise<void> => {
    if (await restoreKeptCopy(copy)) onReplaced();
  };
  const discard = async (copy: Copy): Promise<void> => {
    await discardKeptCopy(copy);
    setCopies(keptCopies(ownSeries));
  };
  return copies.map((copy) => (
    <Panel key={copy.series}>
      <AppText kind="strong" level={3}>
        {`Safety copy from ${dateText(localDateAt(new Date(copy.takenAt)))}`}
      </AppText>
      <AppText>It was kept because it may hold writing that your journal no longer has.</AppText>
      <Row wrap>
        <ActionButton label="Restore copy" tone="tinted" fill onPress={() => restore(copy)} />
        <ActionButton label="Discard copy" tone="destructive" fill onPress={() => discard(copy)} />
      </Row>
    </Panel>
  ));
}
