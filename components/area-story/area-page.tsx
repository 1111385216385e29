import type { ReactElement } from "react";

import { AreaGoals } from "@/components/compass/area-goals";
import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { MissingPage } from "@/components/kit/missing-page";
import { ListPage } from "@/components/kit/page";
import { Section } from "@/components/kit/panel";
import { LastWish } from "@/components/reflection/last-wish";
import { ReflectionFields } from "@/components/reflection/reflection-fields";
import { SaveReflection } from "@/components/reflection/save-reflection";
import { latestAssessment } from "@/lib/journal/assessment/lookups";
import { addReflection } from "@/lib/journal/reflection/edits";
import { reflectionsByArea } from "@/lib/journal/reflection/lookups";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";
import { showMessage } from "@/lib/state/prompts";

import { AreaAnswers, AreaVision } from "./area-background";
import { AreaScore } from "./area-score";
import { PastReflection } from "./past-reflection";

export function AreaPage({ id }: { id: string }): ReactElement {
  const { largeText } = useWindowShape();
  const area = useJournal(({ lifeAreas }) => lifeAreas.find((each) => each.id === id));
  const score = useJournal((journal) => latestAssessment(journal)?.scores[id]);
  const reflections = useJournal((journal) => reflectionsByArea(journal.reflections).get(id));
  if (!area) return <MissingPage what="area" home="/wheel" homeLabel="Go to the wheel" />;

  return (
    <ListPage
      title={largeText ? "Area" : area.name}
      action={
        <SaveReflection
          draftId={id}
          save={(form) => apply(addReflection, { areaId: id, form })}
          onSaved={() => showMessage("Saved with your reflections, below.")}
        />
      }
      data={reflections?.toReversed()}
      keyExtractor={(reflection) => reflection.id}
      renderItem={({ item }) => <PastReflection reflection={item} />}
      initialNumToRender={1}
      empty={<AppText>What you save above is kept here, with its date.</AppText>}
    >
      <Column gap="none">
        {/* The bar has no room for a whole name in large text. */}
        {largeText && (
          <AppText kind="heading" level={2} maxFontSizeMultiplier={1.4}>
            {area.name}
          </AppText>
        )}
        <AreaScore area={area} />
      </Column>
      <AreaAnswers areaId={id} />
      <AreaVision area={area} />
      <Column gap="inset">
        <AppText kind="heading" level={2}>
          New reflection
        </AppText>
        <LastWish areaId={id} />
        <ReflectionFields draftId={id} score={score} />
      </Column>
      <AfterFirstFrame>
        <AreaGoals areaId={id} />
      </AfterFirstFrame>
      <Section title="Your reflections" aside={reflections && String(reflections.length)} />
    </ListPage>
  );
}
