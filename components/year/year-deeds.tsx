import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { Panel, Section } from "@/components/kit/panel";
import { type Deed, deedsIn } from "@/lib/journal/year/deeds";
import { dayText, deedSentence, deedTitle } from "@/lib/language/year";

import { CardGrid } from "./card-grid";
import { useYearSource } from "./use-year-source";

/** How much of a busy year shows before "Show all". */
const FIRST = { goals: 6, steps: 6 };

/** Goals met and steps done, by name. */
export function YearDeeds({ year }: { year: number }): ReactElement | null {
  const [whole, setWhole] = useState(false);
  const deeds = deedsIn(useYearSource(), year);
  if (deeds.length === 0) return null;
  const long = deeds.length > FIRST.goals || deeds.some(({ steps }) => steps.length > FIRST.steps);
  return (
    <Section title="Goals and steps">
      <CardGrid>
        {(whole ? deeds : deeds.slice(0, FIRST.goals)).map((deed) => (
          <DeedCard key={deed.goal?.id ?? "none"} deed={deed} whole={whole} />
        ))}
      </CardGrid>
      {long && !whole && (
        <ActionButton
          tone="outline"
          label="Show all goals and steps"
          onPress={() => setWhole(true)}
        />
      )}
    </Section>
  );
}

function DeedCard({ deed, whole }: { deed: Deed; whole: boolean }): ReactElement {
  const met = deed.metOn !== undefined;
  return (
    <Panel featured={met} style={styles.card}>
      <Column gap="none">
        <AppText kind="subheading" level={3}>
          {deedTitle(deed)}
        </AppText>
        <Row gap="tight">
          {met && <Icon name="check" ink="accent" size={14} />}
          <AppText kind="small" ink={met ? "accent" : "quiet"}>
            {deedSentence(deed)}
          </AppText>
        </Row>
      </Column>
      {(whole ? deed.steps : deed.steps.slice(0, FIRST.steps)).map(({ item, day }) => (
        <Row key={item.id} align="baseline" accessible>
          <AppText fill>{item.text}</AppText>
          <AppText kind="figureSmall" ink="quiet">
            {dayText(day)}
          </AppText>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
