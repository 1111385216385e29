import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { ListPage } from "@/components/kit/page";
import { EmptyState, Panel } from "@/components/kit/panel";
import { discardText, TextSheet } from "@/components/kit/text-sheet";
import { ToggleRow } from "@/components/kit/toggle-row";
import {
  deleteAffirmation,
  setUseInBreathing,
  writeAffirmation,
} from "@/lib/journal/affirmations/edits";
import type { Affirmation } from "@/lib/journal/schema";
import { TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";
import { askToDelete } from "@/lib/state/prompts";

const draftName = (id = "new"): string => `affirmation:${id}`;

export function AffirmationsScreen(): ReactElement {
  const newestFirst = [...useJournal((journal) => journal.affirmations)].reverse();
  const [open, setOpen] = useState<Partial<Affirmation>>();
  const addButton = (
    <ActionButton label="Add an affirmation" icon="plus" onPress={() => setOpen({})} />
  );
  return (
    <>
      <ListPage
        title="Affirmations"
        data={newestFirst}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AffirmationCard affirmation={item} onEdit={setOpen} />}
        empty={
          <EmptyState
            title="No affirmations yet"
            message="An affirmation is a short sentence, in your own words, that you want to come back to. It can keep you company while you breathe."
          >
            {addButton}
          </EmptyState>
        }
      >
        {newestFirst.length > 0 && addButton}
      </ListPage>
      {open && (
        <TextSheet
          title={open.id ? "Edit affirmation" : "New affirmation"}
          label="Affirmation"
          draft={draftName(open.id)}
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
  if (!(await askToDelete("this affirmation", text))) return;
  if ((await apply(deleteAffirmation, id)).saved) await discardText(draftName(id));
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
        <AppText kind="subheading" fill style={styles.words}>
          {text}
        </AppText>
        <IconAction label={`Edit: ${text}`} icon="pencil" onPress={() => onEdit(affirmation)} />
        <IconAction
          label={`Delete: ${text}`}
          icon="bin"
          onPress={() => confirmDelete(affirmation)}
        />
      </Row>
      <ToggleRow
        title="Use in breathing"
        label={`Use in breathing: ${text}`}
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
