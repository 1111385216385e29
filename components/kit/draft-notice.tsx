import { t } from "@lingui/core/macro";
import { type ReactElement, useState, useSyncExternalStore } from "react";

import { dateText } from "@/lib/language/dates";
import { discardDraft, takeUpVersion } from "@/lib/state/drafts/draft";
import { watchJournalAndDrafts } from "@/lib/state/drafts/side-store";
import {
  type Draft,
  isUnsaved,
  offeredVersions,
  openVersion,
  type Version,
} from "@/lib/state/drafts/versions";
import { askToDiscard } from "@/lib/state/prompts";
import { useToday } from "@/lib/state/surroundings";

import { AppText } from "./app-text";
import { ActionButton } from "./buttons";
import { Row } from "./flow";
import { OwnWords } from "./own-words";
import { Panel } from "./panel";

/**
 * Goes in every form that keeps a draft, and is nothing while the draft is today's own work. It
 * dates an older one, and offers one that may not take the place of the saved text.
 */
export function DraftNotice({ draft }: { draft: Draft }): ReactElement {
  const offered = useSyncExternalStore(watchJournalAndDrafts, () => offeredVersions(draft)[0]);
  return (
    <>
      <Begun key={draft.key} draft={draft} />
      {offered && <Offer draft={draft} version={offered} />}
    </>
  );
}

function begunText(begunOn: string | undefined, today: string): string {
  if (!begunOn || begunOn === today) return t`Begun earlier, and not saved yet.`;
  const date = dateText(begunOn, today);
  return t`Begun on ${date}, and not saved yet.`;
}

function Begun({ draft }: { draft: Draft }): ReactElement | null {
  const today = useToday();
  // Changes to a record would pass for what is saved, even on the same day.
  const [resumed, setResumed] = useState(() => openVersion(draft)?.over !== undefined);
  const begunOn = useSyncExternalStore(watchJournalAndDrafts, () => {
    const open = openVersion(draft);
    const isOld = open && (resumed || open.begunOn !== today);
    return isOld && isUnsaved(draft, open.value) ? open.begunOn : null;
  });
  if (resumed && begunOn === null) setResumed(false);
  if (begunOn === null) return null;
  return (
    <Row spread wrap gap="none">
      <AppText kind="hint">{begunText(begunOn, today)}</AppText>
      <Discard draft={draft} />
    </Row>
  );
}

function Offer({ draft, version }: { draft: Draft; version: Version }): ReactElement {
  const today = useToday();
  return (
    <Panel>
      <AppText kind="strong">{t`Another version`}</AppText>
      <OwnWords label={begunText(version.begunOn, today)} text={draft.words(version.value)} />
      <Row wrap>
        <ActionButton
          label={t`Use this version`}
          tone="tinted"
          doubleTap="once"
          onPress={() => takeUpVersion(draft, version)}
        />
        <Discard draft={draft} version={version} />
      </Row>
    </Panel>
  );
}

function Discard({ draft, version }: { draft: Draft; version?: Version }): ReactElement {
  const discard = async (): Promise<void> => {
    if (await askToDiscard()) discardDraft(draft, version);
  };
  return <ActionButton label={t`Discard`} tone="plain" onPress={discard} />;
}
