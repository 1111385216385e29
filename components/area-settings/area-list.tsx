import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { ListRow } from "@/components/kit/list-row";
import { Dot } from "@/components/kit/marks";
import { Panel } from "@/components/kit/panel";
import { moveArea } from "@/lib/journal/areas/edits";
import type { LifeArea } from "@/lib/journal/schema";
import { areaName } from "@/lib/language/names";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";

interface AreaListProps {
  areas: readonly LifeArea[];
  onChoose: (area: LifeArea) => unknown;
  /** The rows move up and down, and do not open. */
  reordering?: boolean;
}

export function AreaList({ areas, onChoose, reordering }: AreaListProps): ReactElement {
  return (
    <Panel rows>
      {areas.map((area, at) => (
        <ListRow
          key={area.id}
          title={areaName(area)}
          before={<Dot colour={area.color} />}
          after={
            reordering ? (
              <Moves area={area} first={at === 0} last={at === areas.length - 1} />
            ) : undefined
          }
          onPress={reordering ? undefined : () => onChoose(area)}
        />
      ))}
    </Panel>
  );
}

function Moves({
  area,
  first,
  last,
}: {
  area: LifeArea;
  first: boolean;
  last: boolean;
}): ReactElement {
  const name = areaName(area);
  const move = (by: -1 | 1): unknown => apply(moveArea, { id: area.id, by });
  return (
    <Row gap="none" style={styles.moves}>
      <IconAction
        label={t`Move up: ${name}`}
        icon="up"
        disabled={first}
        doubleTap="twice"
        onPress={() => move(-1)}
      />
      <IconAction
        label={t`Move down: ${name}`}
        icon="down"
        disabled={last}
        doubleTap="twice"
        onPress={() => move(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  moves: { marginVertical: -GAPS.tight, marginRight: -GAPS.row },
});
