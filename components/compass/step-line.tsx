import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet, type ViewStyle } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Tap } from "@/components/kit/tap";
import { TickBox } from "@/components/kit/tick-box";
import { UserText } from "@/components/kit/user-text";
import { useWindowShape } from "@/components/kit/window-shape";
import { tickStep } from "@/lib/journal/compass/steps";
import { doneDayOf } from "@/lib/journal/dates";
import type { Focus } from "@/lib/journal/schema";
import { dateText } from "@/lib/language/dates";
import { GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { offerUndo } from "@/lib/state/prompts";
import { useToday } from "@/lib/state/surroundings";

interface StepLineProps {
  step: NonNullable<Focus["step"]>;
  /** In place of "Next step". */
  hint?: string;
  onPress: () => unknown;
  style?: ViewStyle;
}

/** A step to tick on a card. */
export function StepLine({ step, hint, onPress, style }: StepLineProps): ReactElement {
  const today = useToday();
  const { largeText } = useWindowShape();
  const { text, done } = step;
  const day = doneDayOf(step);
  return (
    <Tap
      role="checkbox"
      aria-checked={done}
      aria-label={done ? undefined : t`${text}, next step`}
      doubleTap="once"
      onPress={onPress}
      style={[styles.step, style]}
    >
      <TickBox ticked={done} />
      <UserText fill>{text}</UserText>
      {!largeText && (
        <AppText kind="hint">{done ? day && dateText(day, today) : (hint ?? t`Next step`)}</AppText>
      )}
    </Tap>
  );
}

/** A next step leaves its card as it is ticked, so a slip needs another way back. */
export async function tickNextStep(id: string, isLast: boolean): Promise<void> {
  if (!(await apply(tickStep, { id, done: true })).saved) return;
  offerUndo(isLast ? t`Goal completed.` : t`Step done.`, () =>
    apply(tickStep, { id, done: false }),
  );
}

const styles = StyleSheet.create({
  step: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.loose,
    paddingVertical: GAPS.tight,
  },
});
