import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { BreathingLinks } from "@/components/breathing/breathing-links";
import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { ListRow } from "@/components/kit/list-row";
import { Tag } from "@/components/kit/marks";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { EmptyState, Panel, Section } from "@/components/kit/panel";
import { describedCount } from "@/lib/journal/values/meanings";
import { pastValues } from "@/lib/journal/values/past";
import { valueWord } from "@/lib/language/value-words";
import { useAllows, useJournal } from "@/lib/state/journal-store";

import { HelpButton } from "./help-button";
import { useChosenWords } from "./use-values";
import { ValueCard } from "./value-card";

/** About a screenful. The rest of the page follows without holding up the first frame. */
const FIRST_CARDS = 5;

export function ValuesHome(): ReactElement {
  const chosen = useChosenWords();
  const cards = chosen.map((value, at) => (
    <ValueCard key={value.id} id={value.id} word={valueWord(value)} rank={at + 1} />
  ));
  return (
    <Page>
      <Column gap="loose">
        <PageHeading
          title={t`My values`}
          above={chosen.length > 0 && <DescribedTag total={chosen.length} />}
        />
        {chosen.length > 0 ? <Actions /> : <Invitation />}
        {cards.slice(0, FIRST_CARDS)}
        <AfterFirstFrame>{cards.slice(FIRST_CARDS)}</AfterFirstFrame>
      </Column>
      <AfterFirstFrame>
        <MoreLinks canReorder={chosen.length > 1} />
      </AfterFirstFrame>
    </Page>
  );
}

function DescribedTag({ total }: { total: number }): ReactElement {
  const described = useJournal(describedCount);
  return <Tag text={t`${described} of ${total} described`} />;
}

function Actions(): ReactElement {
  const open = useAllows("matrix");
  return (
    <Row wrap>
      <ActionButton
        label={t({ message: "Change", context: "button: change my values" })}
        tone="tinted"
        fill
        onPress={() => router.navigate("/values/choose")}
      />
      <ActionButton
        label={t`Matrix`}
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
      title={t`What matters most to you?`}
      message={t`Choose five words to steer by, then say what each one means in a sentence of your own. It takes about ten minutes, and you can change them whenever you change.`}
    >
      <ActionButton label={t`Choose values`} onPress={() => router.navigate("/values/choose")} />
      <HelpButton tone="outline" />
    </EmptyState>
  );
}

function MoreLinks({ canReorder }: { canReorder: boolean }): ReactElement {
  const past = useJournal((journal) => pastValues(journal).length);
  return (
    <Section title={t`Keep them close`}>
      <Panel rows>
        <BreathingLinks tab="values" />
        {canReorder && (
          <ListRow
            title={t`Reorder`}
            hint={t`Put what matters most first`}
            onPress={() => router.navigate("/values/choose?show=chosen")}
          />
        )}
        {past > 0 && (
          <ListRow
            title={t`Past values`}
            hint={plural(past, {
              one: "# word that you once chose",
              other: "# words that you once chose",
            })}
            onPress={() => router.navigate("/values/past")}
          />
        )}
      </Panel>
    </Section>
  );
}
