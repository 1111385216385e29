import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { Tag } from "@/components/kit/marks";
import { MissingPage } from "@/components/kit/missing-page";
import { Page } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import {
  reflectionDraft,
  ReflectionFields,
  SaveReflection,
} from "@/components/reflection/reflection-fields";
import { dateText, dayOf } from "@/lib/journal/dates";
import { reviseReflection } from "@/lib/journal/reflection/edits";
import { formOf } from "@/lib/journal/reflection/form";
import { apply } from "@/lib/state/apply";
import { commitSlot, useSlotPart } from "@/lib/state/drafts";
import { useJournal } from "@/lib/state/journal-store";

export default function EditReflectionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const reflection = useJournal(({ reflections }) => reflections.find((each) => each.id === id));
  const area = useJournal(({ lifeAreas }) =>
    lifeAreas.find((each) => each.id === reflection?.areaId),
  );
  const slot = reflectionDraft(id);
  const changed = useSlotPart(slot, (form) => form !== undefined);
  if (!reflection)
    return <MissingPage what="reflection" home="/wheel" homeLabel="Go to the wheel" />;

  const form = { slot, initial: formOf(reflection) };
  return (
    <Page
      title="Edit reflection"
      action={
        <SaveReflection
          {...form}
          save={(revised) => apply(reviseReflection, { id, form: revised })}
          onSaved={goBack}
        />
      }
    >
      <Tag text={[area?.name ?? [], dateText(dayOf(reflection))].flat().join(" · ")} />
      <ReflectionFields {...form} />
      {changed && (
        <ActionButton
          label="Discard changes"
          tone="outline"
          onPress={() => commitSlot(slot, undefined)}
        />
      )}
    </Page>
  );
}
