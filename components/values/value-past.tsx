import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { FirstFew } from "@/components/kit/first-few";
import { Column, Row } from "@/components/kit/flow";
import { Panel, Section } from "@/components/kit/panel";
import { Quotation } from "@/components/kit/quotation";
import { UserText } from "@/components/kit/user-text";
import { MEANING_FIELDS } from "@/lib/content/value-prompts";
import type { Value } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import type { Wording } from "@/lib/journal/values/meanings";
import { earlierWordings } from "@/lib/journal/values/past";
import { dateText } from "@/lib/language/dates";
import { spellText } from "@/lib/language/values";
import { GAPS } from "@/lib/look/scales";

import { deleteEarlierWording } from "./delete-actions";

/** How a value was put in earlier sittings, and when it was chosen. */
export function ValuePast({ value, chosen }: { value: Value; chosen: boolean }): ReactElement {
  const wordings = earlierWordings(value);
  const spells = (value.spells ?? []).map(spellText).filter(hasText).reverse();
  return (
    <>
      {wordings.length > 0 && (
        <Section title={chosen ? t`Earlier wordings` : t`What you wrote`}>
          <FirstFew items={wordings} more={t`Show older wordings`}>
            {(wording, at) => <WordingCard key={at} valueId={value.id} wording={wording} />}
          </FirstFew>
        </Section>
      )}
      {value.spells?.some(({ letGoOn }) => letGoOn) && (
        <Section title={t`Over time`}>
          <AppText>{spells.join("\n")}</AppText>
        </Section>
      )}
    </>
  );
}

function WordingCard({ valueId, wording }: { valueId: string; wording: Wording }): ReactElement {
  const { meaning, inDailyLife, writtenOn } = wording;
  const date = writtenOn && dateText(writtenOn);
  return (
    <Panel style={styles.card}>
      <Row align="top" gap="none">
        <Column gap="tight" fill style={styles.text}>
          <AppText kind="hint">{date ?? t`Undated`}</AppText>
          {hasText(meaning) && <UserText selectable>{meaning.trim()}</UserText>}
          {hasText(inDailyLife) && (
            <Quotation label={i18n._(MEANING_FIELDS.inDailyLife.label)} selectable>
              {inDailyLife.trim()}
            </Quotation>
          )}
        </Column>
        <IconAction
          label={date ? t`Delete wording: ${date}` : t`Delete undated wording`}
          icon="bin"
          ink="quiet"
          onPress={() => deleteEarlierWording(valueId, wording)}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: GAPS.tight, paddingRight: GAPS.tight, paddingBottom: GAPS.loose },
  text: { paddingTop: GAPS.row },
});
