import { i18n } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { Section } from "@/components/kit/panel";
import { Tap } from "@/components/kit/tap";
import { useWindowShape } from "@/components/kit/window-shape";
import type { Sorting } from "@/lib/journal/values/card-sort";
import { isolated } from "@/lib/language/names";
import { glossText } from "@/lib/language/value-glosses";
import { wordText } from "@/lib/language/value-words";
import { CORNERS, GAPS } from "@/lib/look/scales";

import { DealtWord } from "./dealt-word";
import { StepHeading } from "./step-heading";
import { makeMove } from "./use-moves";

const PILE_BUTTONS = [
  {
    pile: "bottom",
    label: msg({ message: "Not now", context: "how much a value matters" }),
    ink: "soft",
  },
  {
    pile: "middle",
    label: msg({ message: "Matters", context: "how much a value matters" }),
    ink: "accent",
  },
  {
    pile: "top",
    label: msg({ message: "Essential", context: "how much a value matters" }),
    ink: "onAccent",
  },
] as const;

export function PileStep({ word, piles, sorted, total }: Sorting): ReactElement {
  const styles = useStyles();
  const { height, largeText } = useWindowShape();
  return (
    <>
      <Column gap="inset">
        <StepHeading
          step={1}
          question={t`How much does this matter to you?`}
          count={t`${sorted} of ${total} sorted`}
          done={sorted / total}
          spoken={`${wordText(word)}. ${glossText(word)}`}
        />
        <DealtWord word={word} turn={sorted} height={Math.min(240, height * 0.27)} />
        <Column style={!largeText && styles.across}>
          {PILE_BUTTONS.map(({ pile, label, ink }) => (
            <Tap
              key={pile}
              doubleTap="once"
              aria-label={i18n._(label)}
              onPress={() => makeMove({ did: "place", word, pile })}
              style={[styles.pile, styles[pile], !largeText && styles.share]}
            >
              <AppText kind="strong" ink={ink}>
                {i18n._(label)}
              </AppText>
              <AppText kind="figureSmall" ink={ink}>
                {piles[pile].length}
              </AppText>
            </Tap>
          ))}
        </Column>
        <ActionButton
          label={t`Finish sorting`}
          tone="outline"
          doubleTap="once"
          onPress={() => makeMove({ did: "stop" })}
        />
      </Column>
      <Section title={t`Essential so far`}>
        {piles.top.length > 0 && (
          <AppText kind="words">{piles.top.map(wordText).map(isolated).join(" · ")}</AppText>
        )}
        <AppText kind="hint">{t`Go with your first feeling, and finish whenever you have enough. Words that you chose or shortlisted start in this pile.`}</AppText>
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
