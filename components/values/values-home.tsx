import { router } from "expo-router";
import { type ReactElement, useDeferredValue } from "react";

import { BreathingLinks } from "@/components/breathing/breathing-links";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { ListRow } from "@/components/kit/list-row";
import { Tag } from "@/components/kit/marks";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { EmptyState, Panel, Section } from "@/components/kit/panel";
import { describedCount } from "@/lib/journal/values/meanings";
import { pastValues } from "@/lib/journal/values/past";
import { countOf } from "@/lib/journal/wording";
import { useAllows, useJournal } from "@/lib/state/journal-store";

import { HelpButton } from "./help-button";
import { useChosenWords, useJournalInView } from "./use-values";
import { ValueCard } from "./value-card";

/** About a screenful. The rest of the page follows without holding up the first frame. */
const FIRST_CARDS = 5;

export function ValuesHome(): ReactElement {
  const chosen = useChosenWords();
  const whole = useDeferredValue(true, chosen.length < FIRST_CARDS);
  return (
    <Page>
      <Column gap="loose">
        <PageHeading
          title="My values"
          above={chosen.length > 0 && <DescribedTag total={chosen.length} />}
        />
        {chosen.length > 0 ? <Actions /> : <Invitation />}
        {chosen.slice(0, whole ? undefined : FIRST_CARDS).map((value, at) => (
          <ValueCard key={value.id} id={value.id} word={value.word} rank={at + 1} />
        ))}
      </Column>
      {whole && <Elsewhere canReorder={chosen.length > 1} />}
    </Page>
  );
}

function DescribedTag({ total }: { total: number }): ReactElement {
  return <Tag text={`${useJournalInView(describedCount)} of ${total} described`} />;
}

function Actions(): ReactElement {
  const open = useAllows("matrix");
  return (
    <Row wrap>
      <ActionButton
        label="Change"
        tone="tinted"
        fill
        onPress={() => router.navigate("/values/choose")}
      />
      <ActionButton
        label="Matrix"
        tone="tinted"
        icon={open ? undefined : "lock"}
        fill
        onPress={() => router.navigate("/values/matrix")}
      />
    </Row>
  );
}

function Invitation(): ReactElement {
  return (
    <EmptyState
      title="What matters most to you?"
      message="Choose five words to steer by, then say what each one means in a sentence of your own. It takes about ten minutes, and you can change them whenever you change."
    >
      <ActionButton label="Choose values" onPress={() => router.navigate("/values/choose")} />
      <HelpButton tone="outline" />
    </EmptyState>
  );
}

function Elsewhere({ canReorder }: { canReorder: boolean }): ReactElement {
  const past = useJournal((journal) => pastValues(journal).length);
  return (
    <Section title="Keep them close">
      <Panel rows>
        <BreathingLinks tab="values" />
        {canReorder && (
          <ListRow
            title="Reorder"
            hint="Put what matters most first"
            onPress={() => router.navigate("/values/choose?show=chosen")}
          />
        )}
        {past > 0 && (
          <ListRow
            title="Past values"
            hint={`${countOf(past, "word")} that you once chose`}
            onPress={() => router.navigate("/values/past")}
          />
        )}
      </Panel>
    </Section>
  );
}
