import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { UserText } from "@/components/kit/user-text";
import { oneLine } from "@/lib/journal/text/one-line";
import { openingOf } from "@/lib/journal/text/opening";
import type { UnfinishedDraft } from "@/lib/state/drafts/upkeep";

interface UnfinishedDraftsProps {
  drafts: readonly UnfinishedDraft[];
  onLeave: () => void;
}

/** What a replacement would discard and no backup would hold, each with the way to its form. */
export function UnfinishedDrafts({ drafts, onLeave }: UnfinishedDraftsProps): ReactElement {
  const count = drafts.length;
  return (
    <Panel>
      <AppText ink="strong">
        {plural(count, {
          one: "You have # unfinished draft. No backup holds it, and replacing your journal discards it.",
          other:
            "You have # unfinished drafts. No backup holds them, and replacing your journal discards them.",
        })}
      </AppText>
      {drafts.map(({ key, title, words, href }) => (
        <Row key={key}>
          <Column gap="none" fill>
            <AppText kind="strong">{title}</AppText>
            {words !== "" && <UserText numberOfLines={2}>{oneLine(openingOf(words))}</UserText>}
          </Column>
          <ActionButton
            label={t({ message: "Finish", context: "a draft" })}
            aria-label={t`Finish: ${title}`}
            tone="tinted"
            onPress={() => {
              onLeave();
              router.navigate(href, { withAnchor: true });
            }}
          />
        </Row>
      ))}
    </Panel>
  );
}
