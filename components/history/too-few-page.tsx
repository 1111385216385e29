import { router } from "expo-router";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { Page } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import { EmptyState } from "@/components/kit/panel";
import { checkInsOf } from "@/lib/journal/history/check-ins";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

/** For a journal with no assessment, or with only one. */
export function TooFewPage({ title, message }: Record<"title" | "message", string>): ReactElement {
  const only = useJournal(checkInsOf)[0];
  // A second one today would only replace the first.
  const ratedToday = useToday() === only?.day;
  return (
    <Page title={title}>
      <EmptyState title={only ? "One assessment so far" : "No assessments yet"} message={message}>
        {ratedToday ? (
          <ActionButton label="Go back" onPress={() => goBack()} />
        ) : (
          <ActionButton
            label={only ? "New assessment" : "Rate my areas"}
            onPress={() => router.push("/wheel/assess", { withAnchor: true })}
          />
        )}
      </EmptyState>
    </Page>
  );
}
