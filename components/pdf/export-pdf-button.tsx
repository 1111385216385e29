import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { useAllows } from "@/lib/state/journal-store";
import { requirePro } from "@/lib/state/pro-gate";

import { PdfSheet, type PdfSheetProps } from "./pdf-sheet";

export function ExportPdfButton({
  fill,
  ...sheet
}: Omit<PdfSheetProps, "onClose"> & { fill?: boolean }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <ActionButton
        tone="tinted"
        label={t`Export PDF`}
        icon={useAllows("pdf") ? undefined : "lock"}
        fill={fill}
        onPress={async () => setChoosing(await requirePro("pdf"))}
      />
      {choosing && <PdfSheet {...sheet} onClose={() => setChoosing(false)} />}
    </>
  );
}
