import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { AreaScore } from "@/components/area/area-score";
import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Page } from "@/components/kit/page";
import { AreaChoice } from "@/components/reflection/area-choice";
import { LastWish } from "@/components/reflection/last-wish";
import {
  reflectionDraft,
  ReflectionFields,
  SaveReflection,
} from "@/components/reflection/reflection-fields";
import { suggestedAreas } from "@/lib/journal/assessment/standing";
import { addReflection } from "@/lib/journal/reflection/edits";
import { isBlank } from "@/lib/journal/reflection/form";
import { apply } from "@/lib/state/apply";
import { useStanding } from "@/lib/state/assessment";
import { readSlot } from "@/lib/state/drafts";
import { showMessage } from "@/lib/state/prompts";

const toWheel = (): void => router.dismissTo("/wheel");

/** Follows a saved assessment: one area, never a run of forms. */
export default function ReflectRoute(): ReactElement | null {
  const { slices } = useStanding();
  /** The areas opened on this visit, the one showing last. */
  const [opened, setOpened] = useState(() =>
    suggestedAreas(slices)
      .slice(0, 1)
      .map(({ id }) => id),
  );
  const area = slices.find(({ id }) => id === opened.at(-1)) ?? slices[0];
  if (!area) return null;
  const slot = reflectionDraft(area.id);
  const open = (id: string): void => setOpened([...opened, id]);

  const goOn = (): void => {
    const unsaved = opened.find((id) => {
      const form = readSlot(reflectionDraft(id));
      return form && !isBlank(form);
    });
    if (!unsaved) return toWheel();
    open(unsaved);
    showMessage(`${area.name} is saved. You also began this one.`);
  };

  const actions = (
    <Row gap="tight">
      <ActionButton label="Skip" tone="plain" onPress={toWheel} />
      <SaveReflection
        slot={slot}
        save={(form) => apply(addReflection, { areaId: area.id, form })}
        onSaved={goOn}
      />
    </Row>
  );
  return (
    <Page title="Reflect" action={actions}>
      <Column gap="loose">
        <AreaChoice slices={slices} areaId={area.id} onChange={open} />
        <Column gap="none">
          <AppText kind="headline" level={2}>
            {area.name}
          </AppText>
          <AreaScore area={area} />
        </Column>
        <LastWish areaId={area.id} />
      </Column>
      <ReflectionFields key={area.id} slot={slot} score={area.score} />
    </Page>
  );
}
