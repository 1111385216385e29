import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { Row } from "@/components/kit/flow";
import { Pill } from "@/components/kit/pills";
import { Sheet } from "@/components/kit/sheet";
import { suggestedAreas, type Suggestion } from "@/lib/journal/assessment/suggestions";
import type { Slice } from "@/lib/journal/wheel/slices";
import { scoreText } from "@/lib/language/figures";
import { areaName, isolated } from "@/lib/language/names";

interface AreaChoiceProps {
  slices: readonly Slice[];
  areaId: string;
  onChange: (area: Pick<Slice, "id" | "name">) => void;
}

/** The one or two areas most worth a thought, and a way to any other. */
export function AreaChoice({ slices, areaId, onChange }: AreaChoiceProps): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <Row wrap>
      {suggestedAreas(slices).map(({ id, name, reason }) => (
        <Pill
          key={id}
          role="button"
          label={suggestionText({ id, name, reason })}
          chosen={id === areaId}
          onPress={() => onChange({ id, name })}
        />
      ))}
      <Pill role="button" label={t`Another area`} icon="down" onPress={() => setPicking(true)} />
      {picking && (
        <Sheet title={t`Reflect on`} onClose={() => setPicking(false)}>
          <Row role="radiogroup" aria-label={t`Area`} wrap>
            {slices.map((slice) => (
              <Pill
                key={slice.id}
                role="radio"
                label={`${isolated(areaName(slice))} · ${scoreText(slice.score)}`}
                dot={slice.color}
                chosen={slice.id === areaId}
                onPress={() => {
                  setPicking(false);
                  onChange(slice);
                }}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </Row>
  );
}

function suggestionText(suggestion: Suggestion): string {
  const name = isolated(areaName(suggestion));
  return suggestion.reason === "lowest" ? t`Lowest: ${name}` : t`Moved most: ${name}`;
}
