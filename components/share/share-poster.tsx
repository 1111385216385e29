import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { useLook } from "@/components/kit/look";
import { useYearSource } from "@/components/year/use-year-source";
import { posterPicture } from "@/lib/documents/picture/pictures";
import { yearFigures } from "@/lib/journal/year/figures";

import { PictureSheet } from "./picture-sheet";
import { ShareButton, type ShareSheetProps } from "./share-button";

export function SharePosterButton(props: { year: number; compact?: boolean }): ReactElement {
  return (
    <ShareButton
      label={t`Share the year`}
      compact={props.compact}
      sheet={(frame) => <PosterSheet year={props.year} {...frame} />}
    />
  );
}

function PosterSheet({ year, ...frame }: ShareSheetProps & { year: number }): ReactElement {
  const figures = yearFigures(useYearSource(), year);
  return <PictureSheet picture={posterPicture(useLook(), figures)} {...frame} />;
}
