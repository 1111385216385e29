import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { InAreaTab } from "@/components/compass/area-goals";
import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { removeReflection } from "@/components/reflection/remove-reflection";
import { goalMadeFrom } from "@/lib/journal/compass/goal-links";
import { dayOf } from "@/lib/journal/dates";
import type { Reflection } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import { dateText } from "@/lib/language/dates";
import { GAPS } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";

export function ReflectionActions({
  reflection,
  tab,
}: InAreaTab & { reflection: Reflection }): ReactElement {
  const { id, toChange } = reflection;
  const date = dateText(dayOf(reflection));
  const goalId = useJournal(({ goals }) => goalMadeFrom(goals, id)?.id);

  return (
    <Row gap="none" wrap style={styles.actions}>
      {hasText(toChange) && (
        <ActionButton
          label={goalId ? t`Open its goal` : t`Make this a goal`}
          tone="plain"
          style={styles.goal}
          onPress={() =>
            router.navigate(goalId ? `/${tab}/goal/${goalId}` : `/${tab}/new-goal?reflection=${id}`)
          }
        />
      )}
      <IconAction
        label={t`Edit the reflection of ${date}`}
        icon="pencil"
        onPress={() => router.navigate(`/${tab}/reflection/${id}`)}
      />
      <IconAction
        label={t`Delete the reflection of ${date}`}
        icon="bin"
        onPress={() => removeReflection(reflection)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: "flex-end", margin: -GAPS.row },
  goal: { marginRight: "auto" },
});
