import { useState } from "react";

import { useOnScreen } from "@/components/kit/use-on-screen";
import type { Journal } from "@/lib/journal/schema";
import { useJournal } from "@/lib/state/journal-store";

/** As `useJournal`, but a covered screen keeps what it had, so edits above it cost it nothing. */
export function useJournalOnScreen<Selected extends object>(
  select: (journal: Journal) => Selected,
): Selected {
  const onScreen = useOnScreen();
  const [kept, keep] = useState<Selected>();
  const selected = useJournal((journal) => (!onScreen && kept) || select(journal));
  if (onScreen === (kept !== undefined)) keep(onScreen ? undefined : selected);
  return selected;
}
