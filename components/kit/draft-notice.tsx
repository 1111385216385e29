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
      <Begun draft={draft} />
      {offered && <Offer draft={draft} version={offered} />}
    </>
  );
}

function begunText(begunOn: string | undefined, today: string): string {
  if (!begunOn || begunOn === today) return t`Begun earlier, and not saved yet.`;
  const date = dateText(begunOn, today);
  return t`Begun on ${date}, and not saved yet.`;
}

/** Null unless the draft is left from earlier. One that was stored without a date has none. */
function useBegunEarlier(draft: Draft): string | undefined | null {
  const today = useToday();
  // Changes to a record would pass for what is saved, even on the same day.
  const arrive = () => ({ key: draft.key, resumed: openVersion(draft)?.over !== undefined });
  const [{ key, resumed }, setArrival] = useState(arrive);
  const begunOn = useSyncExternalStore(watchJournalAndDrafts, () => {
    const open = openVersion(draft);
    const isOld = open && (resumed || open.begunOn !== today);
    return isOld && isUnsaved(draft, open.value) ? open.begunOn : null;
  });
  if (key !== draft.key) setArrival(arrive);
  else if (resumed && begunOn === null) setArrival({ key, resumed: false });
  return begunOn;
}

/** While the notice offers Discard, a form leaves out its own way to drop the draft. */
export function useOffersDiscard(draft: Draft): boolean {
  return useBegunEarlier(draft) !== null;
}

function Begun({ draft }: { draft: Draft }): ReactElement | null {
  const today = useToday();
  const begunOn = useBegunEarlier(draft);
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
  return (
    <ActionButton label={t`Discard`} tone="plain" onPress={() => offerToDiscard(draft, version)} />
  );
}

export async function offerToDiscard(draft: Draft, version?: Version): Promise<void> {
  if (await askToDiscard()) discardDraft(draft, version);
}
