import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AreaAnswers, AreaVision } from "@/components/area/area-background";
import { AreaScore } from "@/components/area/area-score";
import { PastReflection } from "@/components/area/past-reflection";
import { AreaGoals } from "@/components/compass/area-goals";
import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { MissingPage } from "@/components/kit/missing-page";
import { ListPage } from "@/components/kit/page";
import { Section } from "@/components/kit/panel";
import { LastWish } from "@/components/reflection/last-wish";
import {
  reflectionDraft,
  ReflectionFields,
  SaveReflection,
} from "@/components/reflection/reflection-fields";
import { latestAssessment, reflectionsByArea } from "@/lib/journal/lookups";
import { addReflection } from "@/lib/journal/reflection/edits";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";
import { showMessage } from "@/lib/state/prompts";

export default function AreaRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const area = useJournal(({ lifeAreas }) => lifeAreas.find((each) => each.id === id));
  const score = useJournal((journal) => latestAssessment(journal)?.scores[id]);
  const reflections = useJournal((journal) => reflectionsByArea(journal.reflections).get(id));
  if (!area) return <MissingPage what="area" home="/wheel" homeLabel="Go to the wheel" />;

  const slot = reflectionDraft(id);
  return (
    <ListPage
      title={area.name}
      action={
        <SaveReflection
          slot={slot}
          save={(form) => apply(addReflection, { areaId: id, form })}
          onSaved={() => showMessage("Saved with your reflections, below.")}
        />
      }
      data={reflections?.toReversed()}
      keyExtractor={(reflection) => reflection.id}
      renderItem={({ item }) => <PastReflection reflection={item} />}
      initialNumToRender={2}
      empty={<AppText>What you save above is kept here, with its date.</AppText>}
    >
      <AreaScore area={area} />
      <AreaAnswers areaId={id} />
      <AreaVision area={area} />
      <Column gap="loose">
        <AppText kind="heading" level={2}>
          New reflection
        </AppText>
        <LastWish areaId={id} />
        <ReflectionFields slot={slot} score={score} />
      </Column>
      <AreaGoals areaId={id} />
      <Section title="Your reflections" aside={reflections && String(reflections.length)} />
    </ListPage>
  );
}
