import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { WhenField } from "@/components/kit/when-field";
import { FIRST_DAY, occasionNeedsPro } from "@/lib/journal/assessment/limits";
import { isDayTaken } from "@/lib/journal/assessment/save";
import { dateText } from "@/lib/language/dates";
import { refusalText } from "@/lib/language/refusals";
import { carryScoresTo, changeForm, type OpenForm, useFormPart } from "@/lib/state/assessment";
import { currentJournal } from "@/lib/state/journal-store";
import { requirePro } from "@/lib/state/pro-gate";
import { dismissMessage, showMessage } from "@/lib/state/prompts";
import { useToday } from "@/lib/state/surroundings";

/** Dates a new assessment earlier, or moves the one being corrected. */
export function DateChip({ form }: { form: OpenForm }): ReactElement {
  const today = useToday();
  const shown = useFormPart(form, (draft) => draft.movedTo) ?? form.date;
  const edit = form.kind === "correction" ? form.existing?.id : undefined;

  const choose = async (date: string): Promise<void> => {
    const journal = currentJournal();
    const movedTo = date === form.date ? undefined : date;
    if (occasionNeedsPro(journal, { date: movedTo, edit }, today) && !(await requirePro("history")))
      return;
    if (!edit) {
      carryScoresTo(form, date, today);
      router.setParams({ date: date === today ? undefined : date });
    } else if (movedTo && isDayTaken(journal, edit, movedTo, today)) {
      showMessage(refusalText("dayTaken"));
    } else {
      dismissMessage(refusalText("dayTaken"));
      changeForm(form, (draft) => ({ ...draft, movedTo }));
    }
  };
  return (
    <WhenField
      label={t`Date`}
      mode="date"
      chip={shown === today ? t`Today` : dateText(shown, today)}
      min={FIRST_DAY}
      max={today}
      value={shown}
      onChange={choose}
    />
  );
}
