import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { AreaScore } from "@/components/area-story/area-score";
import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { Page } from "@/components/kit/page";
import { announce } from "@/lib/device/announce";
import { suggestedAreas } from "@/lib/journal/assessment/standing";
import { addReflection } from "@/lib/journal/reflection/edits";
import type { Slice } from "@/lib/journal/wheel/slices";
import { apply } from "@/lib/state/apply";
import { useStanding } from "@/lib/state/assessment";
import { showMessage } from "@/lib/state/prompts";
import { isReflectionBegun } from "@/lib/state/reflection";

import { AreaChoice } from "./area-choice";
import { LastWish } from "./last-wish";
import { ReflectionFields } from "./reflection-fields";
import { SaveReflection } from "./save-reflection";

const toWheel = (): void => router.dismissTo("/wheel");

/** Follows a saved assessment: one area, never a run of forms. */
export function ReflectPage(): ReactElement | null {
  const { slices } = useStanding();
  const { largeText } = useWindowShape();
  /** The ids of the areas opened on this visit, the one showing last. */
  const [opened, setOpened] = useState(() => [(suggestedAreas(slices)[0] ?? slices[0])?.id]);
  const area = slices.find(({ id }) => id === opened.at(-1)) ?? slices[0];
  if (!area) return null;

  const open = ({ id, name }: Pick<Slice, "id" | "name">): void => {
    setOpened([...opened, id]);
    announce(name);
  };
  const goOn = (): void => {
    const unsaved = slices.find(({ id }) => opened.includes(id) && isReflectionBegun(id));
    if (!unsaved) {
      showMessage(`Your reflection is saved under ${area.name}.`);
      return toWheel();
    }
    open(unsaved);
    showMessage(`${area.name} is saved. You also began ${unsaved.name}.`);
  };

  // Large text leaves the bar room for Save alone.
  const skip = (
    <ActionButton label="Skip" tone={largeText ? "tinted" : "plain"} onPress={toWheel} />
  );
  const actions = (
    <Row gap="tight">
      {!largeText && skip}
      <SaveReflection
        draftId={area.id}
        save={(form) => apply(addReflection, { areaId: area.id, form })}
        onSaved={goOn}
      />
    </Row>
  );
  return (
    <Page title="Reflect" action={actions}>
      <Column gap="inset">
        {largeText && skip}
        <AreaChoice slices={slices} areaId={area.id} onChange={open} />
        <Column gap="none">
          <AppText kind="headline" level={2} maxFontSizeMultiplier={1.4}>
            {area.name}
          </AppText>
          <AreaScore area={area} />
        </Column>
        <LastWish areaId={area.id} />
        <ReflectionFields key={area.id} draftId={area.id} score={area.score} />
      </Column>
    </Page>
  );
}
