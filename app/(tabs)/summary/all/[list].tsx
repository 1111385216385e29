import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MissingPage } from "@/components/kit/missing-page";
import { NoteList } from "@/components/notes/note-list";
import { ActiveGoals, CompletedGoals, RecentSteps } from "@/components/summary/progress-lists";
import { ReviewList } from "@/components/summary/review-list";

export default function WholeListRoute(): ReactElement {
  switch (useLocalSearchParams<{ list: string }>().list) {
    case "goals":
      return <ActiveGoals whole />;
    case "completed":
      return <CompletedGoals whole />;
    case "steps":
      return <RecentSteps whole />;
    case "notes":
      return <NoteList whole />;
    case "reviews":
      return <ReviewList whole />;
    default:
      return <MissingPage what="list" home="/summary" homeLabel="Go to Summary" />;
  }
}
