import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { PillChoice } from "@/components/kit/pills";
import { useOnce } from "@/components/kit/use-once";
import { activeAreas } from "@/lib/journal/areas/lookups";
import { areasLeft, isUnderWay } from "@/lib/journal/assessment/draft";
import {
  changeDraft,
  saveDraft,
  startAgain,
  useAssessmentDraft,
  useDraftBegun,
} from "@/lib/state/assessment";
import { useJournal } from "@/lib/state/journal-store";

const MODES = [
  { value: "slider", label: "Sliders" },
  { value: "questions", label: "Questions" },
] as const;

export function ModeBar(): ReactElement {
  const mode = useAssessmentDraft((draft) => draft.mode);
  const underWay = useAssessmentDraft(isUnderWay);
  // "Start again" always takes its place, since appearing at the first touch could move the wheel.
  // Large text gives it a line of its own, and there it shows, so that the line is never blank.
  const unseen = !useWindowShape().largeText && !underWay;
  return (
    <Row spread wrap gap="none">
      <PillChoice
        label="How to rate"
        options={MODES}
        value={mode}
        onChange={(next) => changeDraft((draft) => ({ ...draft, mode: next }))}
      />
      <View aria-hidden={unseen} style={unseen && styles.unseen}>
        <ActionButton
          label="Start again"
          tone="plain"
          disabled={!underWay}
          onPress={startAgain}
          style={styles.again}
        />
      </View>
    </Row>
  );
}

/** Old ratings would otherwise be saved as today's without a word. */
export function DraftAge(): ReactElement | null {
  const begun = useDraftBegun();
  if (!begun) return null;
  return (
    <AppText kind="hint">{`You began this on ${begun}. It will be saved as today's.`}</AppText>
  );
}

export function SaveAssessment(): ReactElement {
  const areas = useJournal(activeAreas);
  const left = useAssessmentDraft((draft) => areasLeft(draft, areas).length);
  const { largeText } = useWindowShape();
  const save = useOnce(async () => {
    const saved = await saveDraft();
    if (saved) router.replace("/wheel/reflect");
    return saved;
  });
  return (
    <Row>
      {left > 0 && (
        <AppText kind="figureSmall" ink="soft" align="right" maxFontSizeMultiplier={1.3}>
          {`${left}${largeText ? "\n" : " "}left`}
        </AppText>
      )}
      <ActionButton label="Save" disabled={left > 0} onPress={save} />
    </Row>
  );
}

const styles = StyleSheet.create({ again: { paddingHorizontal: 0 }, unseen: { opacity: 0 } });
