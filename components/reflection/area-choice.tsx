import { type ReactElement, useState } from "react";

import { Row } from "@/components/kit/flow";
import { Pill, PillChoice } from "@/components/kit/pills";
import { Sheet } from "@/components/kit/sheet";
import { suggestedAreas } from "@/lib/journal/assessment/standing";
import { scoreText } from "@/lib/journal/scores";
import type { Slice } from "@/lib/journal/wheel-slices";

interface AreaChoiceProps {
  slices: readonly Slice[];
  areaId: string;
  onChange: (areaId: string) => void;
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
          label={reason}
          aria-label={`${reason}: ${name}`}
          chosen={id === areaId}
          onPress={() => onChange(id)}
        />
      ))}
      <Pill role="button" label="Another area" icon="down" onPress={() => setPicking(true)} />
      {picking && (
        <Sheet title="Reflect on" onClose={() => setPicking(false)}>
          <PillChoice
            label="Area"
            options={slices.map(({ id, name, color, score }) => ({
              value: id,
              label: `${name} · ${scoreText(score)}`,
              dot: color,
            }))}
            value={areaId}
            onChange={(id) => {
              setPicking(false);
              onChange(id);
            }}
          />
        </Sheet>
      )}
    </Row>
  );
}
