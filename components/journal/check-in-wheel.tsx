import { plural } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { MiniWheel } from "@/components/wheel/mini-wheel";
import { assessmentById, mayOpenAssessment } from "@/lib/journal/assessment/lookups";
import { slicesOf } from "@/lib/journal/wheel/slices";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";
import { useAreas } from "@/lib/state/use-areas";

/** A check-in's line beside its wheel. Without Pro, only the latest has its wheel. */
export function CheckInWheel({ id, line }: { id: string; line: ReactNode }): ReactElement {
  const today = useToday();
  const areas = useAreas();
  const scores = useJournal((journal) => assessmentById(journal, id)?.scores);
  const isOpen = useJournal((journal) => mayOpenAssessment(journal, id, today));
  const slices = slicesOf(areas, scores).filter(({ score }) => score !== undefined);
  const count = slices.length;
  return (
    <Row gap="loose">
      {isOpen && <MiniWheel slices={slices} size={44} />}
      <Column fill>
        {line ?? (
          <AppText>{plural(count, { one: "# area rated", other: "# areas rated" })}</AppText>
        )}
      </Column>
    </Row>
  );
}
