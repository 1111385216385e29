import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { ReflectionCard } from "@/components/reflection/reflection-card";
import { goalFrom } from "@/lib/journal/compass/goal-lists";
import { dayOf } from "@/lib/journal/dates";
import { deleteReflection } from "@/lib/journal/reflection/edits";
import type { Reflection } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import { dateText } from "@/lib/language/dates";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { useJournal } from "@/lib/state/journal-store";
import { askToDelete, showMessage } from "@/lib/state/prompts";
import { discardReflectionDraft } from "@/lib/state/reflection";

export function PastReflection({ reflection }: { reflection: Reflection }): ReactElement {
  const { id, toChange } = reflection;
  const date = dateText(dayOf(reflection));
  const goalId = useJournal(({ goals }) => goalFrom(goals, reflection)?.id);

  const remove = async (): Promise<void> => {
    const sure = await askToDelete(
      "this reflection",
      `What you wrote on ${date} will be gone for good.`,
    );
    if (!sure || !(await apply(deleteReflection, id)).saved) return;
    showMessage("Reflection deleted.");
    await discardReflectionDraft(id);
  };

  return (
    <ReflectionCard reflection={reflection}>
      <Row gap="none" wrap style={styles.actions}>
        {hasText(toChange) && (
          <ActionButton
            label={goalId ? "Open its goal" : "Make this a goal"}
            tone="plain"
            style={styles.goal}
            onPress={() =>
              router.navigate(goalId ? `/wheel/goal/${goalId}` : `/wheel/new-goal?reflection=${id}`)
            }
          />
        )}
        <IconAction
          label={`Edit the reflection of ${date}`}
          icon="pencil"
          onPress={() => router.navigate({ pathname: "/wheel/reflection/[id]", params: { id } })}
        />
        <IconAction label={`Delete the reflection of ${date}`} icon="bin" onPress={remove} />
      </Row>
    </ReflectionCard>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: "flex-end", margin: -GAPS.row },
  goal: { marginRight: "auto" },
});
