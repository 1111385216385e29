import { useEffect, useState } from "react";

import type { Journal } from "@/lib/journal/schema";
import { preparing, type SearchIndex } from "@/lib/journal/search/prepare";

/** About half a frame of work, so that a keystroke never waits behind more. */
const SLICE = 2000;

interface Progress {
  journal: Journal;
  advance: (effort: number) => SearchIndex;
  index: SearchIndex;
}

function begin(journal: Journal, effort: number): Progress {
  const advance = preparing(journal);
  return { journal, advance, index: advance(effort) };
}

/** Prepares a long journal between frames, newest first, and then stops. */
export function useSearchIndex(journal: Journal): SearchIndex {
  const [progress, setProgress] = useState(() => begin(journal, SLICE));
  // After an edit nearly all is prepared already, so the list never empties and keeps its place.
  if (progress.journal !== journal) {
    setProgress(begin(journal, progress.index.isReady ? Infinity : SLICE));
  }

  useEffect(() => {
    if (progress.index.isReady) return;
    const carryOn = (): void => {
      const index = progress.advance(SLICE);
      // The list is drawn again only each time that there is far more to search.
      const isNews = index.isReady || index.texts.length > 8 * progress.index.texts.length;
      if (isNews) setProgress((latest) => (latest === progress ? { ...progress, index } : latest));
      else timer = setTimeout(carryOn);
    };
    let timer = setTimeout(carryOn);
    return () => clearTimeout(timer);
  }, [progress]);
  return progress.index;
}
