import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { Tap } from "@/components/kit/tap";
import { TickBox } from "@/components/kit/tick-box";
import { UserText } from "@/components/kit/user-text";
import { announce } from "@/lib/device/announce";
import { haptic } from "@/lib/device/haptics";
import { moveStep, tickStep } from "@/lib/journal/compass/steps";
import { doneDayOf } from "@/lib/journal/dates";
import type { Step } from "@/lib/journal/schema";
import { dateText } from "@/lib/language/dates";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";

interface Place {
  /** From 1. */
  place: number;
  total: number;
}

interface StepRowProps {
  step: Step;
  onEdit?: (id: string) => void;
  /** Given while the steps are being put in order. */
  moving?: Place;
}

export function StepRow({ step, onEdit, moving }: StepRowProps): ReactElement {
  const { id, text, done } = step;
  const day = done && doneDayOf(step);
  const date = day && dateText(day);
  const toggle = (): void => {
    // A tick gets its haptic with the confetti.
    if (done) haptic("tick");
    void apply(tickStep, { id, done: !done });
  };
  return (
    <Panel style={styles.row}>
      {/* Unticking and ticking again would move an old step to today. */}
      <Tap
        role="checkbox"
        aria-checked={done}
        doubleTap="once"
        onPress={toggle}
        style={styles.target}
      >
        <TickBox ticked={done} />
        <Column gap="none" fill>
          <UserText ink={done ? "soft" : "strong"}>{text}</UserText>
          {date ? <AppText kind="hint">{t`Done ${date}`}</AppText> : null}
        </Column>
      </Tap>
      {moving && <MoveButtons step={step} {...moving} />}
      {onEdit && !moving && (
        <IconAction label={t`Edit ${text}`} icon="pencil" ink="quiet" onPress={() => onEdit(id)} />
      )}
    </Panel>
  );
}

function MoveButtons({ step: { id, text }, place, total }: Place & { step: Step }): ReactElement {
  const move = async (by: -1 | 1): Promise<void> => {
    const newPlace = place + by;
    if (newPlace < 1 || newPlace > total) return;
    if ((await apply(moveStep, { id, by })).saved) announce(t`Now step ${newPlace} of ${total}`);
  };
  return (
    <>
      <IconAction
        label={t`Move up: ${text}`}
        icon="up"
        disabled={place === 1}
        doubleTap="twice"
        onPress={() => move(-1)}
      />
      <IconAction
        label={t`Move down: ${text}`}
        icon="down"
        disabled={place === total}
        doubleTap="twice"
        onPress={() => move(1)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, paddingRight: GAPS.row },
  target: {
    flex: 1,
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.loose,
    paddingVertical: GAPS.row,
    paddingLeft: GAPS.inset,
  },
});
