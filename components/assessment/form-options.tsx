import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { PillChoice } from "@/components/kit/pills";
import { Tap } from "@/components/kit/tap";
import { useWindowShape } from "@/components/kit/window-shape";
import { isUnderWay } from "@/lib/journal/assessment/draft";
import { GAPS, TOUCH_SIZE } from "@/lib/look/scales";
import {
  changeForm,
  HIDES_LAST_SCORES,
  type OpenForm,
  startAgain,
  useFormPart,
} from "@/lib/state/assessment";
import { storeFact, useFact } from "@/lib/state/device-facts";

export function ModeBar({ form, children }: { form: OpenForm; children: ReactNode }): ReactElement {
  const mode = useFormPart(form, (draft) => draft.mode);
  return (
    <Row spread wrap gap="none">
      <PillChoice
        label={t`How to rate`}
        options={[
          { value: "slider", label: t`Sliders` },
          { value: "questions", label: t`Questions` },
        ]}
        value={mode}
        onChange={(next) => changeForm(form, (draft) => ({ ...draft, mode: next }))}
      />
      {children}
    </Row>
  );
}

/** Always takes its place, since appearing at the first touch could move the wheel. */
export function StartAgain({ form }: { form: OpenForm }): ReactElement {
  const underWay = useFormPart(form, isUnderWay);
  // Large text gives it a line of its own, and there it shows, so that the line is never blank.
  const unseen = !useWindowShape().largeText && !underWay;
  return (
    <View aria-hidden={unseen} style={unseen && styles.unseen}>
      <ActionButton
        label={t`Start again`}
        tone="plain"
        disabled={!underWay}
        onPress={() => startAgain(form)}
        style={styles.again}
      />
    </View>
  );
}

/** Stands in the corner that the wheel leaves empty. Large text gives it a line of its own. */
export function LastScoresToggle(): ReactElement {
  const hidden = useFact(HIDES_LAST_SCORES);
  const { largeText } = useWindowShape();
  return (
    <Tap
      onPress={() => void storeFact(HIDES_LAST_SCORES, !hidden)}
      style={[styles.toggle, largeText ? styles.line : styles.corner]}
    >
      <Icon name={hidden ? "eye" : "eyeShut"} ink="accent" size={18} />
      <AppText kind="hint" ink="accent" align="right" maxFontSizeMultiplier={largeText ? 2 : 1}>
        {hidden ? t`Show last scores` : t`Hide last scores`}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  again: { paddingHorizontal: 0 },
  unseen: { opacity: 0 },
  toggle: { minHeight: TOUCH_SIZE },
  line: { flexDirection: "row", alignItems: "center", gap: GAPS.row },
  corner: { position: "absolute", right: 0, bottom: 0, width: 68, alignItems: "flex-end" },
});
