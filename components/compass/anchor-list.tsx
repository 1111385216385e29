import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { ListPage } from "@/components/kit/page";
import { Section } from "@/components/kit/panel";
import { Pill } from "@/components/kit/pills";
import { Tap } from "@/components/kit/tap";
import { UserText } from "@/components/kit/user-text";
import type { Anchor } from "@/lib/journal/schema";
import { anchorWords } from "@/lib/language/compass";
import { GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";

import { AnchorSheet, type OpenAnchor } from "./anchor-sheet";

const MOST_SHOWN = 8;

/** Newest first. */
function useAnchors(kind: Anchor["kind"]): Anchor[] {
  const anchors = useJournal((journal) => journal.anchors);
  return anchors.filter((anchor) => anchor.kind === kind).reverse();
}

export function AnchorSection({ kind }: Pick<Anchor, "kind">): ReactElement {
  const anchors = useAnchors(kind);
  const [open, setOpen] = useState<OpenAnchor>();
  const { title, add } = anchorWords(kind);
  const total = anchors.length;
  return (
    <Section title={title}>
      <Row wrap>
        {anchors.slice(0, MOST_SHOWN).map((anchor) => (
          <AnchorChip key={anchor.id} anchor={anchor} onOpen={setOpen} />
        ))}
        {total > MOST_SHOWN && (
          <Pill
            role="button"
            label={t`See all ${total}`}
            aria-label={t`See all ${total}: ${title}`}
            onPress={() => router.navigate(`/compass/anchors/${kind}`)}
          />
        )}
        <Pill role="button" icon="plus" label={add} onPress={() => setOpen({ kind })} />
      </Row>
      {open && <AnchorSheet anchor={open} onClose={() => setOpen(undefined)} />}
    </Section>
  );
}

export function AnchorsPage({ kind }: Pick<Anchor, "kind">): ReactElement {
  const anchors = useAnchors(kind);
  const [open, setOpen] = useState<OpenAnchor>();
  const { title, add, question } = anchorWords(kind);
  return (
    <>
      <ListPage
        title={title}
        data={anchors}
        initialNumToRender={12}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AnchorChip anchor={item} onOpen={setOpen} />}
        empty={<AppText>{question}</AppText>}
      >
        <ActionButton label={add} icon="plus" tone="outline" onPress={() => setOpen({ kind })} />
      </ListPage>
      {open && <AnchorSheet anchor={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}

function AnchorChip({
  anchor,
  onOpen,
}: {
  anchor: Anchor;
  onOpen: (anchor: Anchor) => void;
}): ReactElement {
  const { text } = anchor;
  return (
    <Tap aria-label={t`Edit ${text}`} onPress={() => onOpen(anchor)} style={useStyles().chip}>
      <UserText kind="strong">{text}</UserText>
    </Tap>
  );
}

const useStyles = themedStyles((look) => ({
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: "100%",
    alignSelf: "flex-start",
    justifyContent: "center",
    paddingHorizontal: GAPS.inset,
    paddingVertical: GAPS.row,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: look.tint,
  },
}));
