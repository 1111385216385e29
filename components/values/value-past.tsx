import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { Panel, Section } from "@/components/kit/panel";
import { MEANING_FIELDS } from "@/lib/content/value-prompts";
import { hasText } from "@/lib/journal/schema/fields";
import type { Wording } from "@/lib/journal/values/meanings";
import { earlierWordings } from "@/lib/journal/values/past";
import { dateText } from "@/lib/language/dates";
import { spellText } from "@/lib/language/values";
import { useJournal } from "@/lib/state/journal-store";

import { FirstFew } from "./first-few";

/** When a value was held, and how it was put on earlier days. */
export function ValuePast({ id, chosen }: { id: string; chosen: boolean }): ReactElement {
  const value = useJournal(({ values }) => values.find((each) => each.id === id));
  const wordings = value ? earlierWordings(value) : [];
  const spells = (value?.spells ?? []).map(spellText).filter(hasText).reverse();
  return (
    <>
      {wordings.length > 0 && (
        <Section title={chosen ? "Earlier versions" : "What you wrote"}>
          <FirstFew items={wordings} more="Show older versions">
            {(wording, at) => <Version key={at} {...wording} />}
          </FirstFew>
        </Section>
      )}
      {spells.length > 0 && (
        <Section title="Over time">
          <AppText>{spells.join("\n")}</AppText>
        </Section>
      )}
    </>
  );
}

function Version({ meaning, inDailyLife, writtenOn }: Wording): ReactElement {
  return (
    <Panel>
      <AppText kind="figureSmall" ink="quiet">
        {writtenOn ? dateText(writtenOn) : "Undated"}
      </AppText>
      {hasText(meaning) && (
        <AppText kind="words" selectable>
          {meaning.trim()}
        </AppText>
      )}
      {hasText(inDailyLife) && (
        <Column gap="none">
          <AppText kind="hint">{MEANING_FIELDS.inDailyLife.label}</AppText>
          <AppText selectable>{inDailyLife.trim()}</AppText>
        </Column>
      )}
    </Panel>
  );
}
