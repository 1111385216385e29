import { t } from "@lingui/core/macro";
import { router, useFocusEffect } from "expo-router";
import { type ReactElement, useCallback } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { choiceOf } from "@/lib/journal/values/lookups";
import {
  completesMeanings,
  isDescribed,
  type MeaningField,
  valueAfter,
} from "@/lib/journal/values/meanings";
import { saveAllNow } from "@/lib/state/drafts/saving";
import { currentJournal, useJournal } from "@/lib/state/journal-store";
import { celebrate } from "@/lib/state/prompts";

import { MeaningInput } from "./meaning-input";
import type { ValuePlace } from "./value-place";

interface MeaningEditorProps extends ValuePlace {
  rank: number;
  /** The field whose text was touched. */
  focus?: MeaningField;
}

export function MeaningEditor({ id, tab, rank, focus }: MeaningEditorProps): ReactElement {
  // A new function here would count as leaving, so it cannot be left to the compiler.
  useFocusEffect(useCallback(() => celebrateOnLeaving(id), [id]));
  const input = (field: MeaningField): ReactElement => (
    <MeaningInput valueId={id} field={field} firstPrompt={rank - 1} autoFocus={field === focus} />
  );
  return (
    <>
      {input("meaning")}
      {input("inDailyLife")}
      <NextValue id={id} tab={tab} />
    </>
  );
}

/** Returns what to do on leaving, by Back, Done, Next value or another tab. */
function celebrateOnLeaving(id: string): () => void {
  const hadMeaning = isDescribed(choiceOf(currentJournal(), id));
  return () => {
    if (!hadMeaning)
      void saveAllNow().then(() => completesMeanings(currentJournal(), id) && celebrate());
  };
}

function NextValue({ id, tab }: ValuePlace): ReactElement {
  const next = useJournal((journal) => valueAfter(journal, id)?.valueId);
  return (
    <Row spread wrap>
      <AppText kind="hint">{t`Saves as you type`}</AppText>
      {next && (
        <ActionButton
          label={t`Next value`}
          doubleTap="once"
          onPress={() => router.replace(`/${tab}/value/${next}?edit=1`)}
        />
      )}
    </Row>
  );
}
