import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ScoreTrack } from "@/components/assessment/score-track";
import { AppText } from "@/components/kit/app-text";
import { DraftNotice } from "@/components/kit/draft-notice";
import { Column, Row, SideBySide } from "@/components/kit/flow";
import { TextField } from "@/components/kit/text-field";
import { useWindowShape } from "@/components/kit/window-shape";
import { haptic } from "@/lib/device/haptics";
import { TEXT_LIMITS } from "@/lib/journal/schema/fields";
import type { Slice } from "@/lib/journal/wheel/slices";
import { figureOrDash, scoreText } from "@/lib/language/figures";

import { AreaHeading } from "./area-heading";
import { AreaWheel } from "./area-wheel";
import { ShortAnswer } from "./short-answer";
import type { OpenFocusForm } from "./use-focus-form";

interface FocusFieldsProps {
  form: OpenFocusForm;
  /** The height that `children` need on the first screen. */
  roomBelow?: number;
  /** Shown under the fields. */
  children?: ReactNode;
}

/** In a shorter window, the wheel would push the fields out of sight. */
const HEIGHT_FOR_WHEEL = 760;

export function FocusFields(props: FocusFieldsProps): ReactElement | null {
  const { form, roomBelow = 0, children } = props;
  const { hasColumns, height } = useWindowShape();
  const { slices, showsScores, change, draft } = form;
  const { areaId, want = "", hopedScore, step } = form.shown;
  const area = slices.find(({ id }) => id === areaId);
  if (!area) return null;
  const choose = (id: string): void => {
    if (id !== areaId) change({ areaId: id, hopedScore: undefined });
  };
  const fields = (
    <Column gap="loose">
      <DraftNotice draft={draft} />
      <AreaHeading area={area} slices={slices} kind="subheading" onChange={choose} />
      {showsScores && (
        <Hope area={area} hoped={hopedScore} onChange={(score) => change({ hopedScore: score })} />
      )}
      <TextField
        label={t`What do you want?`}
        question={t`What do you want?`}
        multiline
        lines={1}
        value={want}
        onChangeText={(text) => change({ want: text })}
      />
      <ShortAnswer
        question={t`One small step`}
        limit={TEXT_LIMITS.step}
        value={step}
        onChangeText={(text) => change({ step: text })}
      />
      {children}
    </Column>
  );
  if (!showsScores || (!hasColumns && height - roomBelow < HEIGHT_FOR_WHEEL)) return fields;
  return (
    <SideBySide
      first={<AreaWheel slices={slices} areaId={areaId} hoped={hopedScore} onChoose={choose} />}
      second={fields}
    />
  );
}

interface HopeProps {
  area: Slice;
  hoped?: number;
  onChange: (score: number) => void;
}

function Hope({ area, hoped, onChange }: HopeProps): ReactElement {
  const { columnWidth } = useWindowShape();
  const label = t({ message: "Hoping for", comment: "Labels the slider of a hoped-for score" });
  const slide = (score: number): void => {
    haptic("tick");
    onChange(score);
  };
  return (
    <GestureHandlerRootView style={{ width: columnWidth }}>
      <Row spread aria-hidden>
        <AppText kind="caps">{label}</AppText>
        <AppText kind="figure">{figureOrDash(hoped)}</AppText>
      </Row>
      <ScoreTrack
        label={label}
        spoken={scoreText(hoped)}
        score={hoped}
        previous={area.score}
        colour={area.color}
        width={columnWidth}
        inHand
        onChange={slide}
      />
    </GestureHandlerRootView>
  );
}
