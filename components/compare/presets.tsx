import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { PillChoice } from "@/components/kit/pills";
import { type Pair, type PresetName, presetsFor } from "@/lib/journal/compare/pairs";
import type { DatedAssessment } from "@/lib/journal/history/assessments";

interface PresetsProps {
  assessments: readonly DatedAssessment[];
  pair: Pair;
  onPick: (earlier: DatedAssessment) => void;
}

/** Shortcuts to an earlier assessment, counted back from the later one. */
export function Presets({ assessments, pair, onPick }: PresetsProps): ReactElement {
  // Two presets can find the same assessment, and then the one that was pressed is marked.
  const [pressed, setPressed] = useState<PresetName>("previous");
  const found = presetsFor(assessments, pair.later);
  const isLatest = pair.later === assessments.at(-1);
  const presets: { value: PresetName; label: string; "aria-label"?: string }[] = [
    { value: "previous", label: t({ message: "Previous", context: "assessment" }) },
    {
      value: "quarter",
      label: t`3 months`,
      "aria-label": isLatest ? t`3 months ago` : t`3 months before`,
    },
    isLatest
      ? { value: "year", label: t`A year ago` }
      : { value: "year", label: t`A year`, "aria-label": t`A year before` },
    { value: "first", label: t({ message: "First", context: "assessment" }) },
  ];
  const chosen = [pressed, ...presets.map(({ value }) => value)].find(
    (name) => found[name] === pair.earlier,
  );
  const choose = (name: PresetName): void => {
    setPressed(name);
    if (found[name]) onPick(found[name]);
  };
  return (
    <>
      <PillChoice
        label={t`Compare with`}
        options={presets.map((preset) => ({ ...preset, disabled: !found[preset.value] }))}
        value={chosen}
        onChange={choose}
        fill
      />
      {!(found.quarter && found.year) && (
        <AppText kind="hint">
          {found.year
            ? t`No assessment from around 3 months before.`
            : found.quarter
              ? t`No assessment from around a year before.`
              : t`No assessment from around 3 months or a year before.`}
        </AppText>
      )}
    </>
  );
}
