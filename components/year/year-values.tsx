import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { OwnWords } from "@/components/kit/own-words";
import { Panel, Section } from "@/components/kit/panel";
import { valueChangesIn } from "@/lib/journal/year/value-changes";
import { valueWord } from "@/lib/language/value-words";
import { valueChangeText } from "@/lib/language/year-story";
import { GAPS } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";

/** The values taken up and let go, with what each meant at the time. */
export function YearValues({ year }: { year: number }): ReactElement | null {
  const values = useJournal((journal) => journal.values);
  const chosenValues = useJournal((journal) => journal.chosenValues);
  const changes = valueChangesIn({ values, chosenValues }, year);
  if (changes.length === 0) return null;
  return (
    <Section title={t`Values taken up and let go`}>
      <Panel style={styles.list}>
        {changes.map((change) => (
          <Column key={change.value.id} gap="none">
            <AppText kind="subheading" level={3}>
              {valueWord(change.value)}
            </AppText>
            <OwnWords label={valueChangeText(change)} text={change.meaning} />
          </Column>
        ))}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({ list: { gap: GAPS.inset } });
