import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { useLook } from "@/components/kit/look";
import { ToggleRow } from "@/components/kit/toggle-row";
import { wheelPicture } from "@/lib/documents/picture/pictures";
import { dayOf } from "@/lib/journal/dates";
import { wheelAsRated } from "@/lib/journal/history/assessments";
import type { Assessment } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import { useAreas } from "@/lib/state/use-areas";

import { PictureSheet } from "./picture-sheet";
import { ShareButton, type ShareSheetProps } from "./share-button";

export function ShareWheelButton({ assessment }: { assessment: Assessment }): ReactElement {
  return (
    <ShareButton
      label={t`Share the wheel`}
      sheet={(frame) => <WheelSheet assessment={assessment} {...frame} />}
    />
  );
}

function WheelSheet({
  assessment,
  ...frame
}: ShareSheetProps & { assessment: Assessment }): ReactElement {
  // Off each time, so that no words go by habit.
  const [withLine, setWithLine] = useState(false);
  const slices = wheelAsRated(useAreas(), assessment);
  const line = withLine ? assessment.line : undefined;
  return (
    <PictureSheet picture={wheelPicture(useLook(), slices, dayOf(assessment), line)} {...frame}>
      {hasText(assessment.line) && (
        <ToggleRow title={t`Add the month's line`} value={withLine} onChange={setWithLine} />
      )}
    </PictureSheet>
  );
}
