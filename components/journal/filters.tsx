import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { ChoiceSheet } from "@/components/kit/choice-sheet";
import { Row } from "@/components/kit/flow";
import { Pill } from "@/components/kit/pills";
import { groupsOf, type Narrowing, yearsOf } from "@/lib/journal/search/search";
import type { Entry } from "@/lib/journal/timeline/entry";
import { areaName } from "@/lib/language/names";
import { groupName } from "@/lib/language/timeline";
import { useAreas } from "@/lib/state/use-areas";

interface FiltersProps {
  entries: readonly Entry[];
  narrowing: Narrowing;
  onChange: (narrowing: Narrowing) => void;
}

/** Each offers only what the journal has. */
export function Filters({ entries, narrowing, onChange }: FiltersProps): ReactElement {
  const areas = useAreas();
  return (
    <Row wrap>
      <Filter
        title={t({ message: "Kind", comment: "Of entry in the journal" })}
        any={t`Any kind`}
        value={narrowing.group}
        choices={() => groupsOf(entries)}
        pill={(group) => ({ label: groupName(group) })}
        onChange={(group) => onChange({ ...narrowing, group })}
      />
      <Filter
        title={t`Area`}
        any={t`Any area`}
        value={narrowing.areaId}
        choices={() =>
          areas.map(({ id }) => id).filter((id) => entries.some(({ areaId }) => areaId === id))
        }
        pill={(areaId) => {
          const area = areas.find(({ id }) => id === areaId);
          return { label: area ? areaName(area) : t`Area`, dot: area?.color };
        }}
        onChange={(areaId) => onChange({ ...narrowing, areaId })}
      />
      <Filter
        title={t`Year`}
        any={t`Any year`}
        value={narrowing.year}
        choices={() => yearsOf(entries)}
        pill={(label) => ({ label })}
        onChange={(year) => onChange({ ...narrowing, year })}
      />
    </Row>
  );
}

interface FilterProps<Value> {
  title: string;
  any: string;
  value: Value | undefined;
  /** Asked for only when the sheet opens, since it looks through the whole journal. */
  choices: () => Value[];
  pill: (value: Value) => { label: string; dot?: string };
  onChange: (value: Value | undefined) => void;
}

function Filter<Value extends string>(props: FilterProps<Value>): ReactElement {
  const { title, any, value, choices, pill, onChange } = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pill
        role="button"
        {...(value ? pill(value) : { label: any })}
        chosen={value !== undefined}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && (
        <ChoiceSheet<Value | "">
          label={title}
          options={[
            { value: "", label: any },
            ...choices().map((choice) => ({ value: choice, ...pill(choice) })),
          ]}
          value={value ?? ""}
          onChange={(choice) => onChange(choice || undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
