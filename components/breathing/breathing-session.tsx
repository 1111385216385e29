import { t } from "@lingui/core/macro";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import * as v from "valibot";

import { AppText } from "@/components/kit/app-text";
import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { PageFrame, usePageColumn } from "@/components/kit/page-frame";
import { Scroller } from "@/components/kit/scroller";
import { SegmentBar } from "@/components/kit/segment-bar";
import { UserText } from "@/components/kit/user-text";
import { useWindowShape } from "@/components/kit/window-shape";
import { announce } from "@/lib/device/announce";
import { haptic } from "@/lib/device/haptics";
import { cuesInTurn, shownAfter } from "@/lib/journal/breathing/cues";
import { breathAt, CYCLE_MS } from "@/lib/journal/breathing/pacing";
import { uuid } from "@/lib/journal/schema/fields";
import { cueWords, phaseWord, spokenPhase } from "@/lib/language/breathing";
import { GAPS } from "@/lib/look/scales";
import { deviceFact, readFact, storeFact } from "@/lib/state/device-facts";
import { currentJournal } from "@/lib/state/journal-store";

import { BreathCircle } from "./breath-circle";
import { useSessionClock } from "./use-session-clock";

/** A session carries on where the last one ended, so that the end of a long list gets its turn. */
const SHOWN_IDS = deviceFact("breathing-turn", v.array(uuid));

/** In characters. A longer cue is set smaller, so that a small phone shows all of it. */
const SHORT_CUE = 70;
const CUE_KINDS = ["headline", "subheading", "strong"] as const;
/** At the usual text size. With less room, the circle and the type shrink so that the cue fits. */
const ROOMY_HEIGHT = 500;
const SMALLEST_CIRCLE = 150;

interface SessionProps {
  cycles: number;
  withHaptics: boolean;
  onEnd: () => void;
}

export function BreathingSession({ cycles, withHaptics, onEnd }: SessionProps): ReactElement {
  const column = usePageColumn(false);
  const { pageWidth, height, textScale } = useWindowShape();
  const isTight = height < ROOMY_HEIGHT * textScale;
  const paddingBottom = GAPS.inset + useSafeAreaInsets().bottom;
  const totalMs = cycles * CYCLE_MS;
  const { elapsed, origin, toggle } = useSessionClock(totalMs);
  const [shownBefore] = useState(() => readFact(SHOWN_IDS) ?? []);
  const [cues] = useState(() => cuesInTurn(currentJournal(), shownBefore));
  const { cycle, phase } = breathAt(Math.min(elapsed, totalMs));
  const finished = cycle === cycles;
  const paused = origin === undefined && !finished;
  const cue = cues[cycle % cues.length];
  const still = finished ? t`Finished` : paused ? t`Paused` : undefined;
  const spoken = still ?? spokenPhase(phase, cue);
  const { caption, text } = finished ? { text: t`Stay as long as you like.` } : cueWords(cue);
  const current = Math.min(cycle + 1, cycles);

  useEffect(() => announce(spoken), [spoken]);
  useEffect(() => {
    // The end feels different, so that closed eyes don't take it for another breath.
    if (withHaptics && !paused) haptic(finished ? "success" : "tick");
  }, [finished, paused, phase, withHaptics]);
  useEffect(() => {
    if (cycle > 0 && cues.length > 0)
      void storeFact(SHOWN_IDS, shownAfter(shownBefore, cues, cycle));
  }, [cues, cycle, shownBefore]);

  const button = (
    <ActionButton
      label={finished ? t`Done` : paused ? t`Resume` : t`Pause`}
      tone={paused ? "solid" : "tinted"}
      doubleTap="once"
      onPress={finished ? onEnd : toggle}
    />
  );
  return (
    <PageFrame
      buttons={<Column style={[column, { paddingTop: GAPS.row, paddingBottom }]}>{button}</Column>}
    >
      <Row style={[column, styles.top]}>
        <SegmentBar
          done={current}
          total={cycles}
          accessible
          role="img"
          aria-label={t`Cycle ${current} of ${cycles}`}
        />
        <IconAction label={t`Stop`} icon="close" ink="strong" onPress={onEnd} style={styles.stop} />
      </Row>
      <Scroller contentContainerStyle={[column, styles.content]}>
        <BreathCircle
          size={Math.min(pageWidth, Math.max(SMALLEST_CIRCLE, height * (isTight ? 0.26 : 0.42)))}
          word={still ?? phaseWord(phase)}
          origin={origin}
          totalMs={totalMs}
        />
        {/* Its least height keeps the circle in one place as the words change. */}
        <Column style={[styles.cue, { minHeight: height * 0.26 }]}>
          {caption ? <AppText align="center">{caption}</AppText> : null}
          <UserText
            kind={CUE_KINDS[Number(isTight) + Number(text.length > SHORT_CUE)]}
            level={1}
            align="center"
          >
            {text}
          </UserText>
        </Column>
      </Scroller>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: GAPS.loose },
  stop: { marginRight: -GAPS.loose },
  content: { flexGrow: 1, justifyContent: "center", gap: GAPS.inset, paddingVertical: GAPS.row },
  cue: { justifyContent: "center" },
});
