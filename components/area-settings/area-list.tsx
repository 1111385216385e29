import type { ReactElement } from "react";

import { ListRow } from "@/components/kit/list-row";
import { Dot } from "@/components/kit/marks";
import { Panel } from "@/components/kit/panel";
import type { LifeArea } from "@/lib/journal/schema";

interface AreaListProps {
  areas: readonly LifeArea[];
  onChoose: (area: LifeArea) => unknown;
}

export function AreaList({ areas, onChoose }: AreaListProps): ReactElement {
  return (
    <Panel rows>
      {areas.map((area) => (
        <ListRow
          key={area.id}
          title={area.name}
          before={<Dot colour={area.color} />}
          onPress={() => onChoose(area)}
        />
      ))}
    </Panel>
  );
}
