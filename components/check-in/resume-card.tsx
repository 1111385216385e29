import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { type ReactElement, useSyncExternalStore } from "react";

import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { Quotation } from "@/components/kit/quotation";
import { TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { shortLine } from "@/lib/journal/text/short-line";
import { type CheckInPlace, keepPlace, unsavedIn } from "@/lib/state/check-in";
import { readDraft } from "@/lib/state/drafts/draft";
import { watchJournalAndDrafts } from "@/lib/state/drafts/side-store";

/** The way back into a check-in, with the start of any words that wait there. */
export function ResumeCard({ place }: { place: CheckInPlace }): ReactElement {
  const words = useSyncExternalStore(watchJournalAndDrafts, () => {
    const draft = unsavedIn(place)?.draft;
    return draft?.words(readDraft(draft)).trim();
  });
  return (
    <Panel>
      {words ? (
        <Quotation label={t`Begun earlier, and not saved yet.`}>
          {shortLine(words, TEXT_LIMITS.line)}
        </Quotation>
      ) : null}
      <Row>
        <Column fill>
          <ActionButton
            label={t`Finish your check-in`}
            tone="tinted"
            onPress={() => router.navigate("/wheel/reflect")}
          />
        </Column>
        <IconAction
          label={t`Not now`}
          icon="close"
          doubleTap="once"
          onPress={() => keepPlace(undefined)}
        />
      </Row>
    </Panel>
  );
}
