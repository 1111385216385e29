import { i18n } from "@lingui/core";
import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Panel } from "@/components/kit/panel";
import { Tap } from "@/components/kit/tap";
import { UserText } from "@/components/kit/user-text";
import { useWindowShape } from "@/components/kit/window-shape";
import { MEANING_FIELDS } from "@/lib/content/value-prompts";
import type { Value } from "@/lib/journal/schema";
import { choiceOf } from "@/lib/journal/values/lookups";
import type { MeaningField } from "@/lib/journal/values/meanings";
import { chosenSinceText } from "@/lib/language/values";
import { GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { ValueHeading } from "./value-heading";

/** A meaning up to this long is set large, as a saying. A longer one reads better as prose. */
const LONGEST_SAYING = 180;

interface ValueReadingProps {
  value: Value;
  onEdit: (field: MeaningField) => void;
}

/** A chosen value in the user's words. Touching either text goes on to edit it. */
export function ValueReading({ value, onEdit }: ValueReadingProps): ReactElement {
  const choice = useJournal((journal) => choiceOf(journal, value.id));
  const { largeText } = useWindowShape();
  const meaning = choice?.meaning.trim();
  const inDailyLife = choice?.inDailyLife.trim();
  const since = chosenSinceText(value, useToday());
  return (
    <Panel featured style={styles.card}>
      <ValueHeading value={value} />
      <Editable onPress={() => onEdit("meaning")}>
        {meaning ? (
          <UserText kind={largeText || meaning.length > LONGEST_SAYING ? "words" : "heading"}>
            {meaning}
          </UserText>
        ) : (
          <AppText>{t`What does it mean to you? Add a sentence.`}</AppText>
        )}
      </Editable>
      <Editable onPress={() => onEdit("inDailyLife")}>
        {inDailyLife ? (
          <>
            <AppText kind="hint">{i18n._(MEANING_FIELDS.inDailyLife.label)}</AppText>
            <UserText>{inDailyLife}</UserText>
          </>
        ) : (
          <AppText kind="strong" ink="accent">{t`Add how it shows day to day`}</AppText>
        )}
      </Editable>
      {since ? <AppText kind="hint">{since}</AppText> : null}
    </Panel>
  );
}

function Editable(props: { onPress: () => void; children: ReactNode }): ReactElement {
  return (
    <Tap
      accessibilityHint={t`Opens this text to edit`}
      style={styles.text}
      doubleTap="once"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: GAPS.loose },
  text: { minHeight: TOUCH_SIZE, justifyContent: "center" },
});
