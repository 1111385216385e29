import { plural, t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Panel, Section } from "@/components/kit/panel";
import { Pill, PillChoice } from "@/components/kit/pills";
import { useSpokenChanges } from "@/components/kit/use-spoken-changes";
import { WhenField } from "@/components/kit/when-field";
import { areasToLink, type GoalDetails, valuesToLink } from "@/lib/journal/compass/goal-form";
import { targetDoubt } from "@/lib/journal/compass/target-date";
import { doubtText } from "@/lib/language/goals";
import { areaName } from "@/lib/language/names";
import { valueWord } from "@/lib/language/value-words";
import { useAllows, useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

interface FieldProps {
  goal: GoalDetails;
  initial: GoalDetails;
  change: (part: Partial<GoalDetails>) => void;
}

/** A date that looks like a slip is queried beneath the field, and can still be saved. */
export function TargetDateField({
  goal,
  initial,
  change,
  onHorizon,
}: FieldProps & { onHorizon: (horizon: GoalDetails["horizon"]) => unknown }): ReactElement {
  const doubt = targetDoubt(goal, initial, useToday());
  const query = doubt && doubtText(doubt, goal.horizon);
  const years = useAllows("goals") && doubt?.kind === "beyondHorizon" && doubt.fits;
  const clear = (): void => change({ targetDate: undefined });
  useSpokenChanges(query);
  return (
    <Column>
      <WhenField
        label={t`Target date`}
        mode="date"
        value={goal.targetDate}
        onChange={(targetDate) => change({ targetDate })}
        onClear={clear}
      />
      {query ? (
        <Panel>
          <AppText role="alert" ink="strong">
            {query}
          </AppText>
          {years ? (
            <ActionButton
              label={plural(years, {
                one: "Make it a #-year goal",
                other: "Make it a #-year goal",
              })}
              tone="tinted"
              doubleTap="once"
              onPress={() => onHorizon(years)}
            />
          ) : null}
        </Panel>
      ) : null}
      {goal.targetDate !== undefined && (
        <ActionButton label={t`Clear the date`} tone="plain" doubleTap="once" onPress={clear} />
      )}
    </Column>
  );
}

export function AreaField({ goal, initial, change }: FieldProps): ReactElement {
  const lifeAreas = useJournal((journal) => journal.lifeAreas);
  const settings = useJournal((journal) => journal.settings);
  const areas = areasToLink({ lifeAreas, settings }, [initial, goal]);
  return (
    <Section title={t`Area`}>
      <PillChoice
        label={t`Area`}
        value={areas.find(({ id }) => id === goal.areaId)?.id ?? ""}
        onChange={(id) => change({ areaId: id || undefined })}
        options={[
          { value: "", label: t`No area` },
          ...areas.map((area) => ({ value: area.id, label: areaName(area), dot: area.color })),
        ]}
      />
    </Section>
  );
}

export function ValuesField({ goal, initial, change }: FieldProps): ReactElement {
  const values = useJournal((journal) => journal.values);
  const chosenValues = useJournal((journal) => journal.chosenValues);
  const offered = valuesToLink({ values, chosenValues }, [initial, goal]);
  return (
    <Section title={t`Values`}>
      {offered.length === 0 ? (
        <AppText>{t`Once you have chosen your values, you can link a goal to those it serves.`}</AppText>
      ) : (
        <Row wrap role="group" aria-label={t`Values`}>
          {offered.map((value) => {
            const chosen = goal.valueIds.includes(value.id);
            const others = goal.valueIds.filter((id) => id !== value.id);
            const toggle = (): void =>
              change({ valueIds: chosen ? others : [...others, value.id] });
            return (
              <Pill key={value.id} label={valueWord(value)} chosen={chosen} onPress={toggle} />
            );
          })}
        </Row>
      )}
    </Section>
  );
}
