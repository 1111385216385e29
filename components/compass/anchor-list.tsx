import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { IconAction } from "@/components/kit/buttons";
import { ListRow } from "@/components/kit/list-row";
import { type ListExtent, RecordList } from "@/components/kit/record-list";
import { TextSheet } from "@/components/kit/text-sheet";
import { ANCHOR_WORDS } from "@/lib/content/compass";
import { addAnchor, deleteAnchor } from "@/lib/journal/compass/anchors";
import type { Anchor } from "@/lib/journal/schema";
import { TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";
import { askToDelete } from "@/lib/state/prompts";

/** The anchors of one kind, newest first. */
export function AnchorList({ kind, whole }: Pick<Anchor, "kind"> & ListExtent): ReactElement {
  const anchors = useJournal((journal) => journal.anchors);
  const [adding, setAdding] = useState(false);
  const { title, add, question, empty } = ANCHOR_WORDS[kind];
  return (
    <>
      <RecordList
        whole={whole}
        title={title}
        items={anchors.filter((anchor) => anchor.kind === kind).reverse()}
        row={anchorRow}
        all={`/compass/anchors/${kind}`}
        few={5}
        empty={empty}
        add={{ label: add, onPress: () => setAdding(true) }}
      />
      {adding && (
        <TextSheet
          title={add}
          label={question}
          draft={`anchor:${kind}`}
          limit={TEXT_LIMITS.anchor}
          onSave={(text) => apply(addAnchor, { kind, text })}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

function anchorRow({ id, text }: Anchor): ReactElement {
  const remove = async (): Promise<void> => {
    if (await askToDelete("this anchor", text)) await apply(deleteAnchor, id);
  };
  const bin = (
    <IconAction
      label={`Delete ${text}`}
      icon="bin"
      ink="quiet"
      onPress={remove}
      style={styles.bin}
    />
  );
  return <ListRow title={text} after={bin} />;
}

const styles = StyleSheet.create({ bin: { margin: -GAPS.row, marginLeft: 0 } });
