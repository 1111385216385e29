import { router, useFocusEffect } from "expo-router";
import { type ReactElement, useCallback } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { MissingPage } from "@/components/kit/missing-page";
import { Page } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import { Settling } from "@/components/kit/settling";
import { heldValues } from "@/lib/journal/values/lookups";
import {
  finishDescribing,
  heldValue,
  isDescribed,
  valueAfter,
} from "@/lib/journal/values/meanings";
import { glossOf } from "@/lib/journal/values/words";
import { apply } from "@/lib/state/apply";
import { currentJournal, useJournal } from "@/lib/state/journal-store";
import { saveAllNow } from "@/lib/state/paced-saves";

import { choose, release } from "./choice-actions";
import { MeaningInput } from "./meaning-input";
import { ValueLinks } from "./value-links";
import { ValuePast } from "./value-past";

/** The most letters that the largest type fits on one line of a small phone. */
const LONGEST_LARGE = 14;

/** A chosen value's editor, or what is kept of one that was let go. */
export function ValuePage({ id }: { id: string }): ReactElement {
  const word = useJournal(({ values }) => values.find((value) => value.id === id)?.word);
  const { largeText } = useWindowShape();
  const total = useJournal((journal) => heldValues(journal).length);
  const rank = useJournal(
    (journal) => heldValues(journal).findIndex((held) => held.valueId === id) + 1,
  );
  if (word === undefined)
    return <MissingPage what="value" home="/values" homeLabel="Go to my values" />;

  const chosen = rank > 0;
  return (
    <Page
      title={chosen ? `Value ${rank} of ${total}` : "Not chosen now"}
      action={<ActionButton label="Done" tone="tinted" onPress={() => goBack("/values")} />}
    >
      <Column gap="none">
        <AppText
          kind={largeText ? "heading" : word.length > LONGEST_LARGE ? "headline" : "display"}
          ink="accent"
          level={2}
        >
          {word}
        </AppText>
        <AppText>{glossOf(word)}</AppText>
      </Column>
      {chosen ? (
        <Editor key={id} id={id} rank={rank} />
      ) : (
        <ActionButton label="Choose again" onPress={() => choose(word)} />
      )}
      <ValuePast id={id} chosen={chosen} />
      <ValueLinks id={id} chosen={chosen} />
      {chosen && (
        <ActionButton label="Let this value go" tone="outline" onPress={() => release(word)} />
      )}
    </Page>
  );
}

function Editor({ id, rank }: { id: string; rank: number }): ReactElement {
  // A new function here would count as leaving, so it cannot be left to the compiler.
  useFocusEffect(useCallback(() => watchVisit(id), [id]));
  return (
    <>
      <MeaningInput valueId={id} field="meaning" firstPrompt={rank - 1} />
      <MeaningInput valueId={id} field="inDailyLife" firstPrompt={rank - 1} />
      <NextValue id={id} />
    </>
  );
}

/** Returns what to do on leaving, by Back, Done, Next value or another tab. */
function watchVisit(id: string): () => void {
  const hasMeaning = (): boolean => isDescribed(heldValue(currentJournal(), id));
  const hadMeaning = hasMeaning();
  return () => {
    void saveAllNow();
    if (!hadMeaning && hasMeaning()) void apply(finishDescribing, id);
  };
}

function NextValue({ id }: { id: string }): ReactElement {
  const next = useJournal((journal) => valueAfter(journal, id)?.valueId);
  return (
    <Row spread wrap>
      <AppText kind="hint">Saves as you type</AppText>
      {next && (
        <Settling>
          <ActionButton
            label="Next value"
            onPress={() => router.replace(`/values/value/${next}`)}
          />
        </Settling>
      )}
    </Row>
  );
}
