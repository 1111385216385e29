import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { FirstFew } from "@/components/kit/first-few";
import { Panel, Section } from "@/components/kit/panel";
import { TextSheet } from "@/components/kit/text-sheet";
import { newId } from "@/lib/device/ids";
import { dayOf } from "@/lib/journal/dates";
import { writeNote } from "@/lib/journal/notes/notes";
import { TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { momentsOf } from "@/lib/journal/values/moments";
import { dateText } from "@/lib/language/dates";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { Excerpt } from "./excerpt";
import type { ValuePlace } from "./value-place";

/** Dated lines on when a value showed. Unless it `invites` more, it shows only those that there are. */
export function ValueMoments({
  id,
  tab,
  invites,
}: ValuePlace & { invites: boolean }): ReactElement | null {
  const moments = useJournal((journal) => momentsOf(journal, id));
  const today = useToday();
  const [adding, setAdding] = useState(false);
  if (moments.length === 0 && !invites) return null;
  return (
    <Section
      title={t`Moments`}
      aside={
        invites && (
          <ActionButton
            label={t`Add a moment`}
            tone="plain"
            onPress={() => setAdding(true)}
            style={styles.add}
          />
        )
      }
    >
      {moments.length === 0 && (
        <AppText>{t`When this value shows in your day, keep a line about it here.`}</AppText>
      )}
      <FirstFew items={moments} more={t`Show older moments`}>
        {(moment) => (
          <Panel
            key={moment.id}
            onPress={() => router.navigate(`/${tab}/note/${moment.id}`)}
            style={styles.moment}
          >
            <AppText kind="hint">{dateText(dayOf(moment), today)}</AppText>
            <Excerpt text={moment.text.trim()} />
          </Panel>
        )}
      </FirstFew>
      {adding && (
        <TextSheet
          title={t`A moment`}
          label={t`How did it show?`}
          draft={DRAFTS.moment(id)}
          limit={TEXT_LIMITS.prose}
          onSave={(text) => apply(writeNote, { id: newId(), text, valueId: id })}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  add: { paddingHorizontal: 0 },
  moment: { gap: GAPS.tight, paddingVertical: GAPS.loose },
});
