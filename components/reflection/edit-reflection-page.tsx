import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { offerToDiscard, useOffersDiscard } from "@/components/kit/draft-notice";
import { Tag } from "@/components/kit/marks";
import { MissingPage } from "@/components/kit/missing-page";
import { Page } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import { dayOf } from "@/lib/journal/dates";
import { reviseReflection } from "@/lib/journal/reflection/edits";
import { formOf } from "@/lib/journal/reflection/form";
import { dateText } from "@/lib/language/dates";
import { areaName, isolated } from "@/lib/language/names";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { useDraftPart } from "@/lib/state/drafts/use-draft";
import { useJournal } from "@/lib/state/journal-store";
import { useArea } from "@/lib/state/use-areas";

import { ReflectionFields } from "./reflection-fields";
import { removeReflection } from "./remove-reflection";
import { SaveReflection } from "./save-reflection";

export function EditReflectionPage({ id }: { id: string }): ReactElement {
  const reflection = useJournal(({ reflections }) => reflections.find((each) => each.id === id));
  const area = useArea(reflection?.areaId);
  const draft = DRAFTS.reflection(id);
  const changed = useDraftPart(draft, (form) => form !== undefined);
  const offersDiscard = useOffersDiscard(draft);
  if (!reflection) return <MissingPage title={t`This reflection isn't here`} />;

  return (
    <Page
      title={t`Edit reflection`}
      action={
        <SaveReflection
          draftId={id}
          save={(form) => apply(reviseReflection, { id, form })}
          onSaved={() => goBack()}
        />
      }
    >
      <Tag
        text={[area ? isolated(areaName(area)) : [], dateText(dayOf(reflection))]
          .flat()
          .join(" · ")}
      />
      <ReflectionFields draftId={id} initial={formOf(reflection)} />
      {changed && !offersDiscard && (
        <ActionButton
          label={t`Discard changes`}
          tone="outline"
          onPress={() => offerToDiscard(draft)}
        />
      )}
      <ActionButton
        label={t`Delete`}
        tone="destructive"
        onPress={() => removeReflection(reflection, goBack)}
      />
    </Page>
  );
}
