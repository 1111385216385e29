import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Section } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { SwatchChoice } from "@/components/kit/swatch-choice";
import type { AreaForm } from "@/lib/journal/areas/edits";
import { isRenamed } from "@/lib/journal/areas/rules";
import { firstStatementSet, statementSetOf } from "@/lib/journal/assessment/answers";
import type { LifeArea } from "@/lib/journal/schema";
import { colourName } from "@/lib/language/colours";
import { areaName } from "@/lib/language/names";
import { statementsIn } from "@/lib/language/statements";
import { AREA_COLOURS } from "@/lib/look/palettes";

interface FieldProps {
  form: AreaForm;
  onChange: (form: AreaForm) => void;
}

export function ColourChoice({ form, onChange }: FieldProps): ReactElement {
  return (
    <Section title={t`Colour`}>
      <SwatchChoice
        label={t`Colour`}
        options={AREA_COLOURS.map(({ name, color }) => ({
          name: colourName(name),
          value: color,
          colour: color,
        }))}
        across={4}
        value={form.color.toUpperCase()}
        onChange={(color) => onChange({ ...form, color })}
      />
    </Section>
  );
}

/** Offered to a default area that is being renamed or has been, since its meaning may have moved. */
export function StatementsChoice({
  area,
  form,
  onChange,
}: FieldProps & { area: LifeArea }): ReactElement | null {
  const general = form.general ?? statementSetOf(area) === "general";
  const renamed =
    general || area.statementSet !== undefined || isRenamed({ name: areaName(area) }, form.name);
  if (!area.isDefault || !renamed) return null;
  return (
    <Section title={t`Statements in Questions`}>
      <PillChoice
        label={t`Statements in Questions`}
        options={[
          { value: "own", label: t({ message: "Its own", context: "statements" }) },
          { value: "general", label: t({ message: "General ones", context: "statements" }) },
        ]}
        value={general ? "general" : "own"}
        onChange={(choice) => onChange({ ...form, general: choice === "general" })}
      />
      <AppText>{statementsIn(general ? "general" : firstStatementSet(area.id)).join("\n")}</AppText>
    </Section>
  );
}
