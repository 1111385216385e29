import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { ListRow } from "@/components/kit/list-row";
import { Page } from "@/components/kit/page";
import { Panel } from "@/components/kit/panel";
import { announce } from "@/lib/device/announce";
import { cuesOf } from "@/lib/journal/breathing/cues";
import { CYCLE_MS, CYCLES } from "@/lib/journal/breathing/pacing";
import { useJournal } from "@/lib/state/journal-store";

import { BreathCircle } from "./breath-circle";
import { BreathingSession } from "./breathing-session";

export function BreathingScreen(): ReactElement {
  const [cycles, setCycles] = useState<number>(CYCLES.usual);
  const [started, setStarted] = useState(false);
  const cues = cuesOf({
    chosenValues: useJournal((journal) => journal.chosenValues),
    values: useJournal((journal) => journal.values),
    affirmations: useJournal((journal) => journal.affirmations),
  });

  return started ? (
    <BreathingSession cycles={cycles} cues={cues} onEnd={() => setStarted(false)} />
  ) : (
    <Page title="Breathing">
      <AppText kind="caps" align="center">
        In for 4, hold for 2, out for 6
      </AppText>
      <BreathCircle>
        <AppText kind="heading" maxFontSizeMultiplier={1.5}>
          Ready
        </AppText>
      </BreathCircle>
      <Column gap="inset">
        <CycleStepper cycles={cycles} onChange={setCycles} />
        <ActionButton label="Start" onPress={() => setStarted(true)} />
        <AppText align="center">
          {cues.length > 0
            ? "Each cycle shows one of your values or affirmations, in turn. Go gently, and stop whenever you like."
            : "Once you have values or affirmations, each cycle shows one. Go gently, and stop whenever you like."}
        </AppText>
      </Column>
    </Page>
  );
}

function CycleStepper(props: { cycles: number; onChange: (cycles: number) => void }): ReactElement {
  const { cycles, onChange } = props;
  const change = (next: number): void => {
    onChange(next);
    announce(`${next} cycles`);
  };
  const stepper = (
    <Row gap="tight">
      <IconAction
        label="Fewer cycles"
        icon="minus"
        ink="accent"
        disabled={cycles <= CYCLES.fewest}
        onPress={() => change(cycles - 1)}
      />
      <AppText kind="figureLarge">{cycles}</AppText>
      <IconAction
        label="More cycles"
        icon="plus"
        ink="accent"
        disabled={cycles >= CYCLES.most}
        onPress={() => change(cycles + 1)}
      />
    </Row>
  );
  return (
    <Panel rows>
      <ListRow title="Cycles" hint={`${(cycles * CYCLE_MS) / 1000} seconds`} after={stepper} />
    </Panel>
  );
}
