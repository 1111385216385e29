import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { documentFrom } from "@/lib/documents/pdf/outline";
import { CORNERS, GAPS } from "@/lib/look/scales";
import { currentJournal, useAllows } from "@/lib/state/journal-store";
import { exportPdf, usePdfExport } from "@/lib/state/pdf";
import { showMessage } from "@/lib/state/prompts";
import { useToday } from "@/lib/state/surroundings";

import { PdfSheet, type PdfSheetProps } from "./pdf-sheet";

/** Exports the whole PDF. The control at its end leaves sections out first. */
export function ExportPdfButton(props: Omit<PdfSheetProps, "onClose">): ReactElement {
  const { outlineOf, note } = props;
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const allowed = useAllows("pdf");
  const busy = usePdfExport((state) => state.busy);
  const today = useToday();
  const exportWhole = async (): Promise<void> => {
    const sent = await exportPdf(documentFrom(outlineOf(currentJournal(), today)));
    if (sent && note) showMessage(note);
  };
  return (
    <Row gap="none" style={styles.pair}>
      <ActionButton
        tone="plain"
        label={busy && !choosing ? t`Exporting…` : t`Export PDF`}
        icon={allowed ? undefined : "lock"}
        doubleTap="once"
        onPress={exportWhole}
        style={styles.whole}
      />
      {allowed && (
        <IconAction
          label={t`What to include`}
          icon="sliders"
          ink="accent"
          onPress={() => setChoosing(true)}
          style={styles.choice}
        />
      )}
      {choosing && <PdfSheet {...props} onClose={() => setChoosing(false)} />}
    </Row>
  );
}

const useStyles = themedStyles((look) => ({
  pair: {
    flexGrow: 1,
    maxWidth: "100%",
    borderRadius: CORNERS.control,
    backgroundColor: look.tint,
  },
  whole: { flexGrow: 1, flexShrink: 1, paddingHorizontal: GAPS.inset },
  choice: { borderRadius: 0, borderLeftWidth: 1, borderColor: look.tintLine },
}));
