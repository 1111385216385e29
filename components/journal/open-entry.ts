import { type Href, router } from "expo-router";
import { Keyboard } from "react-native";

import type { Entry } from "@/lib/journal/timeline/entry";

function pageOf({ kind, home }: Entry): Href {
  switch (kind) {
    case "checkIn":
    case "focus":
    case "focusStepDone":
      return `/summary/assessment/${home}`;
    case "reflection":
      return `/summary/reflection/${home}`;
    case "note":
    case "moment":
      return `/summary/note/${home}`;
    case "meaning":
    case "ownWord":
      return `/summary/value/${home}`;
    case "goal":
    case "goalMet":
    case "step":
    case "stepDone":
      return `/summary/goal/${home}`;
    case "review":
    case "frozen":
      return `/summary/review/${home}`;
    case "anchor":
      return `/summary/anchors/${home}`;
    case "affirmation":
      return "/summary/affirmations";
    case "vision":
    case "areaName":
      return `/summary/area/${home}`;
  }
}

/** Within the Summary tab, so that Back returns to the same place. */
export function openEntry(entry: Entry): void {
  Keyboard.dismiss();
  router.navigate(pageOf(entry));
}
