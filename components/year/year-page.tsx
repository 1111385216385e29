import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { Column, SideBySide } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { Page } from "@/components/kit/page";
import { ExportPdfButton } from "@/components/pdf/export-pdf-button";
import { openingYear } from "@/lib/journal/year/by-year";
import { yearFigures } from "@/lib/journal/year/figures";
import { exportYearPdf } from "@/lib/state/pdf";
import { useToday } from "@/lib/state/surroundings";

import { AreaAverages } from "./area-averages";
import { useYearSource } from "./use-year-source";
import { YearChoice } from "./year-choice";
import { YearOverview } from "./year-overview";
import { YearStory } from "./year-story";

interface YearPageProps {
  /** The year in the link, as written there. */
  asked?: string;
  onChoose: (year: number) => void;
}

export function YearPage({ asked, onChoose }: YearPageProps): ReactElement {
  const source = useYearSource();
  const year = openingYear(source, useToday(), asked);
  const figures = yearFigures(source, year);
  // With large text the bar has room for its title only.
  const { largeText } = useWindowShape();
  const exportButton = <ExportPdfButton onExport={() => exportYearPdf(year)} />;
  const overview = <YearOverview figures={figures} />;
  return (
    <Page title={t`Year in review`} wide action={!largeText && exportButton}>
      {largeText && exportButton}
      <Column>
        <YearChoice year={year} onChoose={onChoose} />
        {figures.areas.length > 0 ? (
          <SideBySide first={overview} second={<AreaAverages figures={figures} />} />
        ) : (
          overview
        )}
      </Column>
      <AfterFirstFrame key={year}>
        <YearStory figures={figures} />
      </AfterFirstFrame>
    </Page>
  );
}
