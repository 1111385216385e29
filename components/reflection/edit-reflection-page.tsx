import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { Tag } from "@/components/kit/marks";
import { MissingPage } from "@/components/kit/missing-page";
import { Page } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import { UnsavedNotice } from "@/components/kit/unsaved-notice";
import { dayOf } from "@/lib/journal/dates";
import { reviseReflection } from "@/lib/journal/reflection/edits";
import { formOf } from "@/lib/journal/reflection/form";
import { dateText } from "@/lib/language/dates";
import { apply } from "@/lib/state/apply";
import { useSlotPart } from "@/lib/state/drafts";
import { useJournal } from "@/lib/state/journal-store";
import { askToDiscard } from "@/lib/state/prompts";
import { discardReflectionDraft, reflectionDraft } from "@/lib/state/reflection";

import { ReflectionFields } from "./reflection-fields";
import { SaveReflection } from "./save-reflection";

export function EditReflectionPage({ id }: { id: string }): ReactElement {
  const reflection = useJournal(({ reflections }) => reflections.find((each) => each.id === id));
  const area = useJournal(({ lifeAreas }) =>
    lifeAreas.find((each) => each.id === reflection?.areaId),
  );
  const changed = useSlotPart(reflectionDraft(id), (form) => form !== undefined);
  if (!reflection)
    return <MissingPage what="reflection" home="/wheel" homeLabel="Go to the wheel" />;

  return (
    <Page
      title="Edit reflection"
      action={
        <SaveReflection
          draftId={id}
          save={(form) => apply(reviseReflection, { id, form })}
          onSaved={goBack}
        />
      }
    >
      <Tag text={[area?.name ?? [], dateText(dayOf(reflection))].flat().join(" · ")} />
      <UnsavedNotice differs={changed} />
      <ReflectionFields draftId={id} initial={formOf(reflection)} />
      {changed && (
        <ActionButton
          label="Discard changes"
          tone="outline"
          onPress={async () => (await askToDiscard()) && discardReflectionDraft(id)}
        />
      )}
    </Page>
  );
}
