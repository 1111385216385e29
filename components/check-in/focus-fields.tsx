import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ScoreTrack } from "@/components/assessment/score-track";
import { AppText } from "@/components/kit/app-text";
import { DraftNotice } from "@/components/kit/draft-notice";
import { Column, Row, SideBySide } from "@/components/kit/flow";
import { useLook, useWindowShape } from "@/components/kit/look";
import { TextField } from "@/components/kit/text-field";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { haptic } from "@/lib/device/haptics";
import { TEXT_LIMITS } from "@/lib/journal/schema/fields";
import type { Slice } from "@/lib/journal/wheel/slices";
import { figureOrDash, scoreText } from "@/lib/language/figures";
import { tinted } from "@/lib/look/colour";

import { AreaHeading } from "./area-heading";
import { WRAPPING_LINE } from "./line-field";
import type { OpenFocusForm } from "./use-focus-form";

interface FocusFieldsProps {
  form: OpenFocusForm;
  /** Shown under the fields. */
  children?: ReactNode;
}

export function FocusFields({ form, children }: FocusFieldsProps): ReactElement | null {
  const { slices, change, draft } = form;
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
      <Hope area={area} hoped={hopedScore} onChange={(score) => change({ hopedScore: score })} />
      <TextField
        label={t`What do you want?`}
        question={t`What do you want?`}
        multiline
        lines={1}
        value={want}
        onChangeText={(text) => change({ want: text })}
      />
      <TextField
        label={t`One small step`}
        question={t`One small step`}
        limit={TEXT_LIMITS.step}
        {...WRAPPING_LINE}
        value={step}
        onChangeText={(text) => change({ step: text })}
      />
      {children}
    </Column>
  );
  if (slices.every(({ score }) => score === undefined)) return fields;
  return (
    <SideBySide
      first={<HopeWheel slices={slices} areaId={areaId} hoped={hopedScore} onChoose={choose} />}
      second={fields}
    />
  );
}

interface HopeWheelProps {
  slices: readonly Slice[];
  areaId: string;
  hoped?: number;
  onChoose: (areaId: string) => void;
}

/** The other areas stand back, and a dashed arc marks the score that is hoped for. */
function HopeWheel({ slices, areaId, hoped, onChoose }: HopeWheelProps): ReactElement {
  const { ground } = useLook();
  const { columnWidth, hasColumns, height } = useWindowShape();
  return (
    <LifeWheel
      slices={slices.map((slice) =>
        slice.id === areaId
          ? { ...slice, earlier: hoped }
          : { ...slice, color: tinted(ground, slice.color, 0.4) },
      )}
      size={Math.min(columnWidth, Math.max(240, Math.round(height * (hasColumns ? 0.6 : 0.3))))}
      focusId={areaId}
      onPressArea={onChoose}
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
    onChange(Math.max(0, Math.min(10, score)));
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
