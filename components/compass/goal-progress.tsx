import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Row } from "@/components/kit/flow";
import { SegmentBar } from "@/components/kit/segment-bar";

/** Decoration: the goal's own label says how many steps are done. */
export function GoalProgress(props: {
  done: number;
  total: number;
  colour?: string;
}): ReactElement {
  return (
    <Row aria-hidden>
      <SegmentBar {...props} />
      <AppText kind="figureSmall" ink="soft">{`${props.done}/${props.total}`}</AppText>
    </Row>
  );
}
