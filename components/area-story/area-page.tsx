import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AreaGoals, type InAreaTab } from "@/components/compass/area-goals";
import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { MissingPage } from "@/components/kit/missing-page";
import { ListPage } from "@/components/kit/page";
import { Section } from "@/components/kit/panel";
import { LastWantedChange } from "@/components/reflection/last-wanted-change";
import { ReflectionFields } from "@/components/reflection/reflection-fields";
import { SaveReflection } from "@/components/reflection/save-reflection";
import { addReflection } from "@/lib/journal/reflection/edits";
import { reflectionsByArea } from "@/lib/journal/reflection/lookups";
import { areaName } from "@/lib/language/names";
import { apply } from "@/lib/state/apply";
import { useLatestAssessment } from "@/lib/state/assessment-lookups";
import { useJournal } from "@/lib/state/journal-store";
import { showMessage } from "@/lib/state/prompts";

import { AreaAnswers, AreaVision } from "./area-background";
import { AreaScore } from "./area-score";
import { PastReflection } from "./past-reflection";

export function AreaPage({ id, tab }: InAreaTab & { id: string }): ReactElement {
  const { largeText } = useWindowShape();
  const area = useJournal(({ lifeAreas }) => lifeAreas.find((each) => each.id === id));
  const score = useLatestAssessment()?.scores[id];
  const reflections = useJournal((journal) => reflectionsByArea(journal.reflections).get(id));
  if (!area) return <MissingPage title={t`This area isn't here`} home="/wheel" />;

  return (
    <ListPage
      title={largeText ? t`Area` : areaName(area)}
      action={
        <SaveReflection
          draftId={id}
          save={(form) => apply(addReflection, { areaId: id, form })}
          onSaved={() => showMessage(t`Saved with your reflections, below.`)}
        />
      }
      data={reflections?.toReversed()}
      keyExtractor={(reflection) => reflection.id}
      renderItem={({ item }) => <PastReflection reflection={item} tab={tab} />}
      initialNumToRender={1}
      empty={<AppText>{t`What you save above is kept here, with its date.`}</AppText>}
    >
      <Column gap="none">
        {/* The bar has no room for a whole name in large text. */}
        {largeText && (
          <AppText kind="heading" level={2} maxFontSizeMultiplier={1.4}>
            {areaName(area)}
          </AppText>
        )}
        <AreaScore area={area} />
      </Column>
      <AreaAnswers areaId={id} />
      <AreaVision areaId={id} />
      <Column gap="inset">
        <AppText kind="heading" level={2}>
          {t`New reflection`}{" "}
        </AppText>
        <LastWantedChange areaId={id} />
        <ReflectionFields draftId={id} score={score} />
      </Column>
      <AfterFirstFrame>
        <AreaGoals areaId={id} tab={tab} />
      </AfterFirstFrame>
      <Section title={t`Your reflections`} aside={reflections && String(reflections.length)} />
    </ListPage>
  );
}
