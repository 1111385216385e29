import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { themedStyles, useWindowShape } from "@/components/kit/look";
import { Section } from "@/components/kit/panel";
import { Tap } from "@/components/kit/tap";
import type { Sorting } from "@/lib/journal/values/card-sort";
import { glossOf } from "@/lib/journal/values/words";
import { CORNERS, GAPS } from "@/lib/look/scales";

import { DealtWord } from "./dealt-word";
import { StepHeading } from "./step-heading";
import { makeMove } from "./use-moves";

const PILE_BUTTONS = [
  { pile: "bottom", label: "Not now", ink: "soft" },
  { pile: "middle", label: "Matters", ink: "accent" },
  { pile: "top", label: "Essential", ink: "onAccent" },
] as const;

export function PileStep({ word, piles, sorted, total }: Sorting): ReactElement {
  const styles = useStyles();
  const { height, largeText } = useWindowShape();
  return (
    <>
      <Column gap="inset">
        <StepHeading
          step={1}
          question="How much does this matter to you?"
          count={`${sorted} of ${total} sorted`}
          done={sorted / total}
          spoken={`${word}. ${glossOf(word)}`}
        />
        <DealtWord word={word} turn={sorted} height={Math.min(240, height * 0.27)} />
        <Column style={!largeText && styles.across}>
          {PILE_BUTTONS.map(({ pile, label, ink }) => (
            <Tap
              key={pile}
              aria-label={label}
              onPress={() => makeMove({ did: "place", word, pile })}
              style={[styles.pile, styles[pile], !largeText && styles.share]}
            >
              <AppText kind="strong" ink={ink}>
                {label}
              </AppText>
              <AppText kind="figureSmall" ink={ink}>
                {piles[pile].length}
              </AppText>
            </Tap>
          ))}
        </Column>
        <ActionButton
          label="Finish sorting"
          tone="outline"
          onPress={() => makeMove({ did: "stop" })}
        />
      </Column>
      <Section title="Essential so far">
        {piles.top.length > 0 && <AppText kind="words">{piles.top.join(" · ")}</AppText>}
        <AppText kind="hint">
          Go with your first feeling, and finish whenever you have enough. Words that you chose or
          shortlisted start in this pile.
        </AppText>
      </Section>
    </>
  );
}

const useStyles = themedStyles((look) => ({
  across: { flexDirection: "row" },
  share: { flex: 1 },
  pile: {
    alignItems: "center",
    gap: 2,
    paddingVertical: GAPS.loose,
    borderRadius: CORNERS.control,
  },
  top: { backgroundColor: look.accent },
  middle: { backgroundColor: look.tint },
  bottom: { backgroundColor: look.well },
}));
