import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ReflectionActions } from "@/components/area-story/reflection-actions";
import type { CheckInTab } from "@/components/check-in/check-in-tab";
import { FocusCard } from "@/components/check-in/focus-card";
import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { FirstFew } from "@/components/kit/first-few";
import { Column, Row } from "@/components/kit/flow";
import { Panel, Section } from "@/components/kit/panel";
import { UserText } from "@/components/kit/user-text";
import { ReflectionCard } from "@/components/reflection/reflection-card";
import { hasFocus } from "@/lib/journal/check-in/lookups";
import { groupedBy } from "@/lib/journal/collections";
import { dayOf } from "@/lib/journal/dates";
import type { DatedAssessment } from "@/lib/journal/history/assessments";
import { reflectionsWith } from "@/lib/journal/history/reflections";
import { closenessWords } from "@/lib/language/check-in";
import { dateText } from "@/lib/language/dates";
import { areaName, isolated } from "@/lib/language/names";
import { valueWord } from "@/lib/language/value-words";
import { useJournal } from "@/lib/state/journal-store";
import { useAreas } from "@/lib/state/use-areas";

export interface AssessmentProps {
  assessment: DatedAssessment;
  tab: CheckInTab;
}

export function MonthsLine({ line }: { line?: string }): ReactElement | null {
  return line?.trim() ? (
    <UserText kind="headline" maxFontSizeMultiplier={1.4}>
      {line.trim()}
    </UserText>
  ) : null;
}

/** A check-in's focus, values and reflections. They are free to read and to change, at any age. */
export function AssessmentWords({ assessment, tab }: AssessmentProps): ReactElement {
  return (
    <>
      <Column>
        {hasFocus(assessment) && <FocusCard assessment={assessment} tab={tab} looksBack />}
        <LivedThen lived={assessment.lived} />
        <ActionButton
          label={t`Edit line, focus and values`}
          tone="outline"
          onPress={() => router.navigate(`/${tab}/check-in/${assessment.id}`)}
        />
      </Column>
      <Reflections assessment={assessment} tab={tab} />
    </>
  );
}

function LivedThen({ lived = {} }: Pick<DatedAssessment, "lived">): ReactElement | null {
  const values = useJournal((journal) => journal.values).filter(({ id }) => id in lived);
  if (values.length === 0) return null;
  const words = closenessWords();
  return (
    <Panel>
      <Section title={t`How closely did you live your values?`}>
        {values.map((value) => (
          <Row key={value.id} accessible spread wrap>
            <UserText kind="strong">{valueWord(value)}</UserText>
            <AppText>{words[(lived[value.id] ?? 0) - 1]}</AppText>
          </Row>
        ))}
      </Section>
    </Panel>
  );
}

function Reflections({ assessment, tab }: AssessmentProps): ReactElement {
  const sources = {
    assessments: useJournal((journal) => journal.assessments),
    reflections: useJournal((journal) => journal.reflections),
  };
  const byArea = groupedBy(reflectionsWith(sources, assessment.id), ({ areaId }) => areaId);
  const written = useAreas().flatMap((area) =>
    (byArea.get(area.id) ?? []).map((reflection) => ({ area, reflection })),
  );
  const reflections = written.length;
  return (
    <Section
      title={t`What you wrote`}
      aside={
        reflections > 0 && plural(reflections, { one: "# reflection", other: "# reflections" })
      }
    >
      {reflections === 0 && <AppText>{t`You wrote no reflections with this one.`}</AppText>}
      <FirstFew items={written}>
        {({ area, reflection }) => {
          const [day, name] = [dayOf(reflection), areaName(area)];
          const heading = day === assessment.day ? name : `${isolated(name)} · ${dateText(day)}`;
          return (
            <ReflectionCard key={reflection.id} reflection={reflection} heading={heading}>
              <ReflectionActions reflection={reflection} tab={tab} />
            </ReflectionCard>
          );
        }}
      </FirstFew>
    </Section>
  );
}
