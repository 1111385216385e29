import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { themedStyles } from "@/components/kit/look";
import { TYPE } from "@/lib/look/type";

export function RankBadge({ rank }: { rank: number }): ReactElement {
  return (
    <AppText kind="figureSmall" ink="onAccent" align="center" style={useStyles().badge}>
      {rank}
    </AppText>
  );
}

const SIZE = (TYPE.figureSmall.lineHeight ?? 0) + 8;

const useStyles = themedStyles((look) => ({
  badge: {
    flexShrink: 0,
    minWidth: SIZE,
    padding: 4,
    overflow: "hidden",
    borderRadius: SIZE / 2,
    backgroundColor: look.accent,
  },
}));
