import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { useLook } from "@/components/kit/look";
import { comparisonPicture } from "@/lib/documents/picture/pictures";
import type { Comparison } from "@/lib/journal/compare/comparison";
import type { Pair } from "@/lib/journal/compare/pairs";

import { PictureSheet } from "./picture-sheet";
import { ShareButton } from "./share-button";

export function ShareComparisonButton(props: { pair: Pair; comparison: Comparison }): ReactElement {
  const look = useLook();
  return (
    <ShareButton
      label={t`Share the comparison`}
      sheet={(frame) => (
        <PictureSheet picture={comparisonPicture(look, props.pair, props.comparison)} {...frame} />
      )}
    />
  );
}
