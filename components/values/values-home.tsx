import { router } from "expo-router";
import type { ReactElement } from "react";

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
import { useChosenWords } from "./use-values";
import { ValueCard } from "./value-card";

export function ValuesHome(): ReactElement {
  const chosen = useChosenWords();
  return (
    <Page>
      <Column gap="loose">
        <PageHeading
          title="My values"
          above={chosen.length > 0 && <DescribedTag total={chosen.length} />}
        />
        {chosen.length > 0 ? <Actions /> : <Invitation />}
        {chosen.map((value, at) => (
          <ValueCard key={value.id} id={value.id} word={value.word} rank={at + 1} />
        ))}
      </Column>
      <Elsewhere canReorder={chosen.length > 1} />
    </Page>
  );
}

function DescribedTag({ total }: { total: number }): ReactElement {
  return <Tag text={`${useJournal(describedCount)} of ${total} described`} />;
}

function Actions(): ReactElement {
  const open = useAllows("matrix");
  return (
    <Row wrap>
      <ActionButton
        label="Change"
        tone="tinted"
        fill
        onPress={() => router.push("/values/choose")}
      />
      <ActionButton
        label="Matrix"
        tone="tinted"
        icon={open ? undefined : "lock"}
        fill
        onPress={() => router.push("/values/matrix")}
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
      <ActionButton label="Choose values" onPress={() => router.push("/values/choose")} />
      <HelpButton tone="outline" />
    </EmptyState>
  );
}

function Elsewhere({ canReorder }: { canReorder: boolean }): ReactElement {
  const past = useJournal((journal) => pastValues(journal).length);
  return (
    <Section title="Keep them close">
      <Panel rows>
        <ListRow
          title="Breathe"
          hint="A slow minute with your own words"
          onPress={() => router.push("/values/breathe")}
        />
        <ListRow
          title="Affirmations"
          hint="Sentences you want to hear again"
          onPress={() => router.push("/values/affirmations")}
        />
        {canReorder && (
          <ListRow
            title="Reorder"
            hint="Put what matters most first"
            onPress={() => router.push("/values/choose?show=chosen")}
          />
        )}
        {past > 0 && (
          <ListRow
            title="Past values"
            hint={`${countOf(past, "word")} that you once chose`}
            onPress={() => router.push("/values/past")}
          />
        )}
      </Panel>
    </Section>
  );
}
