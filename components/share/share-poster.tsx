import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { useLook } from "@/components/kit/look";
import { useYearSource } from "@/components/year/use-year-source";
import { posterPicture } from "@/lib/documents/picture/pictures";
import { yearFigures } from "@/lib/journal/year/figures";

import { PictureSheet } from "./picture-sheet";
import { ShareButton, type ShareSheetProps } from "./share-button";

export function SharePosterButton({ year }: { year: number }): ReactElement {
  return (
    <ShareButton
      label={t`Share the year`}
      sheet={(frame) => <PosterSheet year={year} {...frame} />}
    />
  );
}

function PosterSheet({ year, ...frame }: ShareSheetProps & { year: number }): ReactElement {
  const figures = yearFigures(useYearSource(), year);
  return <PictureSheet picture={posterPicture(useLook(), figures)} {...frame} />;
}
