import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { FirstFew } from "@/components/kit/first-few";
import { Column, Row } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { Panel, Section } from "@/components/kit/panel";
import { UserText } from "@/components/kit/user-text";
import type { GoalYear } from "@/lib/journal/year/goals";
import { dayText } from "@/lib/language/dates";
import { goalYearTitle, yearProgressText } from "@/lib/language/year-story";

/** Goals met and steps done, by name. */
export function YearGoals({ goals }: { goals: readonly GoalYear[] }): ReactElement | null {
  if (goals.length === 0) return null;
  return (
    <Section title={t`Goals and steps`}>
      <FirstFew items={goals} more={t`Show more goals`}>
        {(goalYear) => <GoalCard key={goalYear.goal?.id ?? "none"} goalYear={goalYear} />}
      </FirstFew>
    </Section>
  );
}

function GoalCard({ goalYear }: { goalYear: GoalYear }): ReactElement {
  const met = goalYear.metOn !== undefined;
  return (
    <Panel featured={met}>
      <Column gap="none">
        <UserText kind="subheading" level={3}>
          {goalYearTitle(goalYear)}
        </UserText>
        <Row gap="tight">
          {met && <Icon name="check" ink="accent" size={14} />}
          <AppText kind="small" ink={met ? "accent" : "quiet"}>
            {yearProgressText(goalYear.steps.length, goalYear.metOn)}
          </AppText>
        </Row>
      </Column>
      <FirstFew items={goalYear.steps}>
        {({ item, day }) => (
          <Row key={item.id} align="baseline" accessible>
            <UserText kind="body" fill>
              {item.text}
            </UserText>
            <AppText kind="hint">{dayText(day)}</AppText>
          </Row>
        )}
      </FirstFew>
    </Panel>
  );
}
