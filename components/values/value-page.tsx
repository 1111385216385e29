import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { MissingPage } from "@/components/kit/missing-page";
import { Page } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import type { Value } from "@/lib/journal/schema";
import { choiceOf, chosenIds, valueWithId } from "@/lib/journal/values/lookups";
import { isDescribed, type MeaningField } from "@/lib/journal/values/meanings";
import { glossText } from "@/lib/language/value-glosses";
import { saveAllNow } from "@/lib/state/drafts/saving";
import { currentJournal, useJournal } from "@/lib/state/journal-store";

import { chooseAgain, letValueGo } from "./choice-actions";
import { deleteValue } from "./delete-actions";
import { LivedMonths } from "./lived-months";
import { hasUnsavedWording, hasOpenDraft } from "./meaning-drafts";
import { MeaningEditor } from "./meaning-editor";
import { ValueHeading } from "./value-heading";
import { ValueLinks } from "./value-links";
import { ValueMoments } from "./value-moments";
import { ValuePast } from "./value-past";
import type { ValuePlace } from "./value-place";
import { ValueReading } from "./value-reading";

export function ValueScreen({ tab }: Pick<ValuePlace, "tab">): ReactElement {
  const { id, edit } = useLocalSearchParams<{ id: string; edit?: string }>();
  return <ValuePage key={id} id={id} tab={tab} edit={edit !== undefined} />;
}

interface ValuePageProps extends ValuePlace {
  edit: boolean;
}

/** A chosen value to read or to write about, or what is kept of one that was let go. */
function ValuePage({ id, tab, edit }: ValuePageProps): ReactElement {
  const value = useJournal((journal) => valueWithId(journal, id));
  const total = useJournal((journal) => chosenIds(journal).length);
  const rank = useJournal((journal) => chosenIds(journal).indexOf(id) + 1);
  const [cameToWrite] = useState(() => rank > 0 && (edit || needsWriting(id)));
  const [editing, setEditing] = useState<{ focus?: MeaningField } | undefined>(
    cameToWrite ? {} : undefined,
  );
  if (!value) return <MissingPage title={t`This value isn't here`} />;

  const chosen = rank > 0;
  const reading = chosen && !editing;
  const done = async (): Promise<void> => {
    if (cameToWrite) return goBack("/values");
    await saveAllNow();
    // The page to read would show the old words, and hide why.
    if (!hasOpenDraft(id)) setEditing(undefined);
  };
  const takeBack = async (): Promise<void> => {
    await chooseAgain(value);
    if (hasUnsavedWording(id)) setEditing({});
  };
  return (
    <Page
      topKey={chosen}
      title={chosen ? t`Value ${rank} of ${total}` : t`Not chosen now`}
      action={
        chosen && (
          <ActionButton
            label={editing ? t`Done` : t`Edit`}
            tone="tinted"
            doubleTap="once"
            onPress={editing ? done : () => setEditing({})}
          />
        )
      }
    >
      {reading ? (
        <ValueReading value={value} onEdit={(focus) => setEditing({ focus })} />
      ) : (
        <WordAndGloss value={value} />
      )}
      {chosen && editing && <MeaningEditor id={id} tab={tab} rank={rank} focus={editing.focus} />}
      {!chosen && <ActionButton label={t`Choose again`} doubleTap="once" onPress={takeBack} />}
      {!reading && <ValuePast value={value} chosen={chosen} />}
      <LivedMonths id={id} invites={reading} />
      <ValueMoments id={id} tab={tab} invites={reading} />
      <AfterFirstFrame>
        <ValueLinks id={id} tab={tab} chosen={chosen} />
        {reading && <ValuePast value={value} chosen />}
        {chosen ? (
          <ActionButton
            label={t`Let this value go`}
            tone="outline"
            doubleTap="once"
            onPress={() => letValueGo(value)}
          />
        ) : (
          <ActionButton
            label={t`Delete this value`}
            tone="destructive"
            icon="bin"
            onPress={() => deleteValue(value)}
          />
        )}
      </AfterFirstFrame>
    </Page>
  );
}

function needsWriting(id: string): boolean {
  return !isDescribed(choiceOf(currentJournal(), id)) || hasUnsavedWording(id);
}

function WordAndGloss({ value }: { value: Value }): ReactElement {
  return (
    <Column gap="none">
      <ValueHeading value={value} />
      <AppText>{glossText(value.word)}</AppText>
    </Column>
  );
}
