import { plural, t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { FullScreen } from "@/components/kit/full-screen";
import { ListRow } from "@/components/kit/list-row";
import { Page } from "@/components/kit/page";
import { Panel } from "@/components/kit/panel";
import { ToggleRow } from "@/components/kit/toggle-row";
import { useWindowShape } from "@/components/kit/window-shape";
import { announce } from "@/lib/device/announce";
import { haptic } from "@/lib/device/haptics";
import { cuesInTurn } from "@/lib/journal/breathing/cues";
import { CYCLE_MS, CYCLES } from "@/lib/journal/breathing/pacing";
import { flag } from "@/lib/journal/schema/fields";
import { deviceFact, storeFact, useFact } from "@/lib/state/device-facts";
import { useJournal } from "@/lib/state/journal-store";

import { BreathCircle } from "./breath-circle";
import { BreathingSession } from "./breathing-session";

const WITH_HAPTICS = deviceFact("breathing-haptics", flag);

export function BreathingScreen(): ReactElement {
  const { pageWidth, height } = useWindowShape();
  const [cycles, setCycles] = useState<number>(CYCLES.usual);
  const [started, setStarted] = useState(false);
  const withHaptics = useFact(WITH_HAPTICS) ?? false;
  const hasCues = useJournal((journal) => cuesInTurn(journal, []).length > 0);

  return started ? (
    <FullScreen>
      <BreathingSession cycles={cycles} withHaptics={withHaptics} onEnd={() => setStarted(false)} />
    </FullScreen>
  ) : (
    <Page title={t`Breathing`}>
      <Column gap="loose">
        <BreathCircle size={Math.min(pageWidth, Math.max(170, height * 0.28))} word={t`Ready`} />
        <AppText kind="caps" align="center">{t`In for 4, hold for 2, out for 6`}</AppText>
      </Column>
      <Column gap="inset">
        <ActionButton label={t`Start`} onPress={() => setStarted(true)} />
        <Panel rows>
          <CycleStepper cycles={cycles} onChange={setCycles} />
          <ToggleRow
            title={t`Feel each phase`}
            hint={t`A light tap, so that your eyes can close`}
            value={withHaptics}
            onChange={(on) => {
              if (on) haptic("tick");
              void storeFact(WITH_HAPTICS, on);
            }}
          />
        </Panel>
        <AppText align="center">
          {hasCues
            ? t`Each cycle shows one of your values or affirmations, in turn. Go gently, and stop whenever you like.`
            : t`Once you have values or affirmations, each cycle shows one. Go gently, and stop whenever you like.`}
        </AppText>
      </Column>
    </Page>
  );
}

function CycleStepper(props: { cycles: number; onChange: (cycles: number) => void }): ReactElement {
  const { cycles, onChange } = props;
  const change = (next: number): void => {
    onChange(next);
    announce(plural(next, { one: "# cycle", other: "# cycles" }));
  };
  const stepper = (
    <Row gap="tight">
      <IconAction
        label={t`Fewer cycles`}
        icon="minus"
        ink="accent"
        disabled={cycles <= CYCLES.fewest}
        onPress={() => change(cycles - 1)}
      />
      <AppText kind="figureLarge">{cycles}</AppText>
      <IconAction
        label={t`More cycles`}
        icon="plus"
        ink="accent"
        disabled={cycles >= CYCLES.most}
        onPress={() => change(cycles + 1)}
      />
    </Row>
  );
  const seconds = (cycles * CYCLE_MS) / 1000;
  const length = plural(seconds, { one: "# second", other: "# seconds" });
  return <ListRow title={t`Cycles`} hint={length} after={stepper} />;
}
