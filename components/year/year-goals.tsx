import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { Panel, Section } from "@/components/kit/panel";
import { type GoalYear, goalsThatMovedIn } from "@/lib/journal/year/goals";
import { dayText } from "@/lib/language/year";
import { goalYearTitle, yearProgressText } from "@/lib/language/year-story";

import { CardGrid } from "./card-grid";
import { useYearSource } from "./use-year-source";

/** How much of a busy year shows before "Show all". */
const FIRST = { goals: 6, steps: 6 };

/** Goals met and steps done, by name. */
export function YearGoals({ year }: { year: number }): ReactElement | null {
  const [whole, setWhole] = useState(false);
  const goalYears = goalsThatMovedIn(useYearSource(), year);
  if (goalYears.length === 0) return null;
  const long =
    goalYears.length > FIRST.goals || goalYears.some(({ steps }) => steps.length > FIRST.steps);
  return (
    <Section title={t`Goals and steps`}>
      <CardGrid>
        {(whole ? goalYears : goalYears.slice(0, FIRST.goals)).map((goalYear) => (
          <GoalCard key={goalYear.goal?.id ?? "none"} goalYear={goalYear} whole={whole} />
        ))}
      </CardGrid>
      {long && !whole && (
        <ActionButton
          tone="outline"
          label={t`Show all goals and steps`}
          onPress={() => setWhole(true)}
        />
      )}
    </Section>
  );
}

function GoalCard({ goalYear, whole }: { goalYear: GoalYear; whole: boolean }): ReactElement {
  const met = goalYear.metOn !== undefined;
  return (
    <Panel featured={met} style={styles.card}>
      <Column gap="none">
        <AppText kind="subheading" level={3}>
          {goalYearTitle(goalYear)}
        </AppText>
        <Row gap="tight">
          {met && <Icon name="check" ink="accent" size={14} />}
          <AppText kind="small" ink={met ? "accent" : "quiet"}>
            {yearProgressText(goalYear.steps.length, goalYear.metOn)}
          </AppText>
        </Row>
      </Column>
      {(whole ? goalYear.steps : goalYear.steps.slice(0, FIRST.steps)).map(({ item, day }) => (
        <Row key={item.id} align="baseline" accessible>
          <AppText fill>{item.text}</AppText>
          <AppText kind="hint">{dayText(day)}</AppText>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
