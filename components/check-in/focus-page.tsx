import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { Tag } from "@/components/kit/marks";
import { Page } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import { deleteFocus } from "@/lib/journal/check-in/edits";
import { goalById } from "@/lib/journal/compass/lookups";
import { dayOf } from "@/lib/journal/dates";
import { lossWarning } from "@/lib/language/check-in";
import { dateText } from "@/lib/language/dates";
import { apply } from "@/lib/state/apply";
import { saveDraft } from "@/lib/state/drafts/draft";
import { useJournal } from "@/lib/state/journal-store";
import { askToDelete } from "@/lib/state/prompts";

import { FocusFields } from "./focus-fields";
import type { CheckInPageProps } from "./linked-check-in";
import { useFocusForm } from "./use-focus-form";

/** Chooses or changes a focus outside its check-in. */
export function FocusPage({ assessment, tab }: CheckInPageProps): ReactElement {
  const { id, focus } = assessment;
  const form = useFocusForm(assessment);
  const hasGoal = useJournal((journal) => !!focus?.goalId && !!goalById(journal, focus.goalId));
  const day = dayOf(assessment);

  const remove = async (): Promise<void> => {
    if (!(await askToDelete(t`Delete this focus?`, lossWarning(day, hasGoal)))) return;
    if ((await saveDraft(form.draft, () => apply(deleteFocus, id))).saved) goBack(`/${tab}`);
  };

  return (
    <Page
      title={t`Your focus`}
      wide
      action={
        <ActionButton
          label={t`Save`}
          disabled={!form.fits}
          onPress={async () => (await form.save()) && goBack(`/${tab}`)}
        />
      }
    >
      <Tag text={dateText(day)} />
      <FocusFields form={form}>
        {focus && !hasGoal && (
          <ActionButton
            label={t`Make this a goal`}
            tone="tinted"
            disabled={!form.fits}
            onPress={async () =>
              (await form.save()) && router.replace(`/${tab}/new-goal?focus=${id}`)
            }
          />
        )}
        {focus && <ActionButton label={t`Delete`} tone="destructive" onPress={remove} />}
      </FocusFields>
    </Page>
  );
}
