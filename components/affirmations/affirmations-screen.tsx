import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { ListPage } from "@/components/kit/page";
import { EmptyState, Panel } from "@/components/kit/panel";
import { TextSheet } from "@/components/kit/text-sheet";
import { ToggleRow } from "@/components/kit/toggle-row";
import { UserText } from "@/components/kit/user-text";
import {
  deleteAffirmation,
  setUseInBreathing,
  writeAffirmation,
} from "@/lib/journal/affirmations/edits";
import type { Affirmation } from "@/lib/journal/schema";
import { TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { useJournal } from "@/lib/state/journal-store";
import { askToDelete } from "@/lib/state/prompts";

export function AffirmationsScreen(): ReactElement {
  const newestFirst = [...useJournal((journal) => journal.affirmations)].reverse();
  const [open, setOpen] = useState<Partial<Affirmation>>();
  const addButton = (
    <ActionButton label={t`Add an affirmation`} icon="plus" onPress={() => setOpen({})} />
  );
  return (
    <>
      <ListPage
        title={t`Affirmations`}
        data={newestFirst}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AffirmationCard affirmation={item} onEdit={setOpen} />}
        empty={
          <EmptyState
            title={t`No affirmations yet`}
            message={t`An affirmation is a short sentence, in your own words, that you want to come back to. It can keep you company while you breathe.`}
          >
            {addButton}
          </EmptyState>
        }
      >
        {newestFirst.length > 0 && addButton}
      </ListPage>
      {open && (
        <TextSheet
          title={open.id ? t`Edit affirmation` : t`New affirmation`}
          label={t`Affirmation`}
          draft={DRAFTS.affirmation(open.id)}
          initial={open.text}
          limit={TEXT_LIMITS.affirmation}
          onSave={(text) => apply(writeAffirmation, { id: open.id, text })}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}

async function confirmDelete({ id, text }: Affirmation): Promise<void> {
  if (await askToDelete(t`Delete this affirmation?`, text)) await apply(deleteAffirmation, id);
}

interface CardProps {
  affirmation: Affirmation;
  onEdit: (affirmation: Affirmation) => void;
}

function AffirmationCard({ affirmation, onEdit }: CardProps): ReactElement {
  const { id, text, useInBreathing } = affirmation;
  return (
    <Panel featured={useInBreathing} style={styles.card}>
      <Row align="top" gap="none" style={styles.top}>
        <UserText kind="subheading" fill style={styles.words}>
          {text}
        </UserText>
        <IconAction label={t`Edit: ${text}`} icon="pencil" onPress={() => onEdit(affirmation)} />
        <IconAction
          label={t`Delete: ${text}`}
          icon="bin"
          onPress={() => confirmDelete(affirmation)}
        />
      </Row>
      <ToggleRow
        title={t`Use in breathing`}
        label={t`Use in breathing: ${text}`}
        value={useInBreathing}
        onChange={(on) => apply(setUseInBreathing, { id, useInBreathing: on })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: GAPS.row, paddingBottom: 0 },
  top: { marginRight: -GAPS.loose },
  words: { paddingTop: 10 },
});
