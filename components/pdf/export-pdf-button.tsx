import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { useAllows } from "@/lib/state/journal-store";
import { usePdfExport } from "@/lib/state/pdf";

export function ExportPdfButton({
  onExport,
  fill,
}: {
  onExport: () => unknown;
  fill?: boolean;
}): ReactElement {
  const busy = usePdfExport((state) => state.busy);
  return (
    <ActionButton
      tone="tinted"
      label={busy ? t`Exporting…` : t`Export PDF`}
      icon={useAllows("pdf") ? undefined : "lock"}
      fill={fill}
      disabled={busy}
      doubleTap="once"
      onPress={onExport}
    />
  );
}
