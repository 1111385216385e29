import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { PageFrame, usePageColumn } from "@/components/kit/page-frame";
import { Scroller } from "@/components/kit/scroller";
import { announce } from "@/lib/device/announce";
import { type Cue, cueAt } from "@/lib/journal/breathing/cues";
import { breathAt, CYCLE_MS } from "@/lib/journal/breathing/pacing";
import { wholeNumber } from "@/lib/journal/schema/fields";
import { capitalised } from "@/lib/journal/wording";
import { GAPS } from "@/lib/look/scales";
import { deviceSlot, readSlot, writeSlot } from "@/lib/state/drafts";

import { BreathCircle } from "./breath-circle";
import { useSessionClock } from "./use-session-clock";

/** A session carries on where the last one ended, so that the end of a long list gets its turn. */
const NEXT_TURN = deviceSlot("breathing-turn", wholeNumber(0));

interface SessionProps {
  cycles: number;
  cues: readonly Cue[];
  onEnd: () => void;
}

export function BreathingSession({ cycles, cues, onEnd }: SessionProps): ReactElement {
  const column = usePageColumn(false);
  const totalMs = cycles * CYCLE_MS;
  const { elapsed, origin, toggle } = useSessionClock(totalMs);
  const [firstTurn] = useState(() => readSlot(NEXT_TURN) ?? 0);
  const { cycle, phase, secondsLeft } = breathAt(elapsed);
  const finished = cycle >= cycles;
  const paused = origin === undefined;
  const turn = firstTurn + Math.min(cycle, cycles);
  const cue = cueAt(cues, turn);
  const state = finished ? "Finished" : paused ? "Paused" : capitalised(phase);
  const spoken = state === "Inhale" && cues.length > 0 ? `Inhale. ${cue.text}` : state;

  useEffect(() => announce(spoken), [spoken]);
  useEffect(() => {
    if (turn > firstTurn && cues.length > 0) writeSlot(NEXT_TURN, turn % cues.length);
  }, [cues.length, firstTurn, turn]);

  return (
    <PageFrame title="Breathing">
      <Scroller contentContainerStyle={[column, styles.content]}>
        <AppText kind="caps" align="center">
          {finished ? `${cycles} cycles` : `Cycle ${cycle + 1} of ${cycles}`}
        </AppText>
        <BreathCircle origin={origin} totalMs={totalMs}>
          <AppText kind="heading" maxFontSizeMultiplier={1.5}>
            {state}
          </AppText>
          {!paused && (
            <AppText kind="figureLarge" ink="soft" maxFontSizeMultiplier={1.5}>
              {secondsLeft}
            </AppText>
          )}
        </BreathCircle>
        <Column>
          <AppText
            kind={finished || cue.text.length <= SHORT_CUE ? "headline" : "strong"}
            align="center"
          >
            {finished ? "Stay as long as you like." : cue.text}
          </AppText>
          {cue.meaning && !finished ? (
            <AppText kind="words" align="center" numberOfLines={5}>
              {cue.meaning}
            </AppText>
          ) : null}
        </Column>
      </Scroller>
      <Row wrap style={[column, styles.buttons]}>
        <ActionButton
          label={finished ? "Done" : "Stop"}
          tone={finished ? "solid" : "outline"}
          fill
          onPress={onEnd}
        />
        {!finished && (
          <ActionButton
            label={paused ? "Resume" : "Pause"}
            tone={paused ? "solid" : "tinted"}
            fill
            onPress={toggle}
          />
        )}
      </Row>
    </PageFrame>
  );
}

/** In characters. A longer cue is set smaller, so that a small phone shows all of it. */
const SHORT_CUE = 70;

const styles = StyleSheet.create({
  content: { gap: GAPS.inset, paddingVertical: GAPS.tight },
  buttons: { paddingVertical: GAPS.loose },
});
