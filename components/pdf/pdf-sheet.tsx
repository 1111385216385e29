import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { Sheet } from "@/components/kit/sheet";
import { Tap } from "@/components/kit/tap";
import { TickBox } from "@/components/kit/tick-box";
import { documentFrom, type PdfOutline } from "@/lib/documents/pdf/outline";
import type { Journal } from "@/lib/journal/schema";
import { GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";
import { exportPdf, usePdfExport } from "@/lib/state/pdf";
import { useToday } from "@/lib/state/surroundings";

export interface PdfSheetProps {
  outlineOf: (journal: Journal, today: string) => PdfOutline;
  /** Something more to know about what it will hold. */
  note?: string;
  onClose: () => void;
}

/** The sections that a PDF would have, any of which can be left out. */
export function PdfSheet({ outlineOf, note, onClose }: PdfSheetProps): ReactElement {
  const outline = outlineOf(
    useJournal((journal) => journal),
    useToday(),
  );
  const busy = usePdfExport((state) => state.busy);
  const [leftOut, setLeftOut] = useState<readonly string[]>([]);
  const titles = outline.sections.map(({ title }) => title);
  const toggle = (title: string): void =>
    setLeftOut(
      leftOut.includes(title) ? leftOut.filter((each) => each !== title) : [...leftOut, title],
    );
  const send = async (): Promise<void> => {
    if (await exportPdf(documentFrom(outline, leftOut))) onClose();
  };
  return (
    <Sheet title={t`What to include`} onClose={onClose}>
      {titles.length === 0 && <AppText>{t`No assessments, values, goals or reviews yet.`}</AppText>}
      <Column gap="none">
        {titles.map((title) => (
          <Tap
            key={title}
            role="checkbox"
            aria-checked={!leftOut.includes(title)}
            onPress={() => toggle(title)}
            style={styles.choice}
          >
            <TickBox ticked={!leftOut.includes(title)} />
            <AppText kind="strong">{title}</AppText>
          </Tap>
        ))}
      </Column>
      {note ? <AppText>{note}</AppText> : null}
      <ActionButton
        label={busy ? t`Exporting…` : t`Export PDF`}
        disabled={busy || titles.every((title) => leftOut.includes(title))}
        doubleTap="once"
        onPress={send}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: GAPS.loose },
});
