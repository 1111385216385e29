import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { AreaScore } from "@/components/area-story/area-score";
import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { Page } from "@/components/kit/page";
import { announce } from "@/lib/device/announce";
import { suggestedAreas } from "@/lib/journal/assessment/suggestions";
import { addReflection } from "@/lib/journal/reflection/edits";
import { isBlank } from "@/lib/journal/reflection/form";
import type { Slice } from "@/lib/journal/wheel/slices";
import { areaName, isolated } from "@/lib/language/names";
import { apply } from "@/lib/state/apply";
import { useLatestWheel } from "@/lib/state/assessment-lookups";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { readDraft } from "@/lib/state/drafts/draft";
import { showMessage } from "@/lib/state/prompts";

import { AreaChoice } from "./area-choice";
import { LastWantedChange } from "./last-wanted-change";
import { ReflectionFields } from "./reflection-fields";
import { SaveReflection } from "./save-reflection";

const toWheel = (): void => router.dismissTo("/wheel");

function isBegun(areaId: string): boolean {
  const form = readDraft(DRAFTS.reflection(areaId));
  return form !== undefined && !isBlank(form);
}

/** Follows a saved assessment: one area, never a run of forms. */
export function ReflectPage(): ReactElement | null {
  const { slices } = useLatestWheel();
  const { largeText } = useWindowShape();
  const [shownId, setShownId] = useState(() => suggestedAreas(slices)[0]?.id);
  /** The areas written about on this visit. One abandoned earlier is never put under Save. */
  const [touchedIds, setTouchedIds] = useState<readonly string[]>([]);
  const area = slices.find(({ id }) => id === shownId) ?? slices[0];
  if (!area) return null;

  const open = (other: Pick<Slice, "id" | "name">): void => {
    setShownId(other.id);
    announce(areaName(other));
  };
  const noteTouched = (): void => {
    if (!touchedIds.includes(area.id)) setTouchedIds([...touchedIds, area.id]);
  };
  const goOn = (): void => {
    const savedArea = isolated(areaName(area));
    const unsaved = slices.find(
      ({ id }) => id !== area.id && touchedIds.includes(id) && isBegun(id),
    );
    if (!unsaved) {
      toWheel();
      return showMessage(t`Reflection saved: ${savedArea}`);
    }
    const begunArea = isolated(areaName(unsaved));
    open(unsaved);
    showMessage(t`Reflection saved: ${savedArea}. You also began this one: ${begunArea}`);
  };

  // Large text leaves the bar room for Save alone.
  const skip = (
    <ActionButton label={t`Skip`} tone={largeText ? "tinted" : "plain"} onPress={toWheel} />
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
    <Page title={t`Reflect`} action={actions} topKey={area.id}>
      <Column gap="inset">
        {largeText && skip}
        <AreaChoice slices={slices} areaId={area.id} onChange={open} />
        <Column gap="none">
          <AppText kind="headline" level={2} maxFontSizeMultiplier={1.4}>
            {areaName(area)}
          </AppText>
          <AreaScore area={area} />
        </Column>
        <LastWantedChange areaId={area.id} />
        <ReflectionFields
          key={area.id}
          draftId={area.id}
          score={area.score}
          onChange={noteTouched}
        />
      </Column>
    </Page>
  );
}
