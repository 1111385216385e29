import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { OwnWords } from "@/components/kit/own-words";
import type { FormArea } from "@/lib/journal/assessment/form";
import { lastWordsOn } from "@/lib/journal/assessment/last-words";
import { dayOf } from "@/lib/journal/dates";
import { hasText } from "@/lib/journal/schema/fields";
import { dateText } from "@/lib/language/dates";
import { areaCovers } from "@/lib/language/statements";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

/** What to rate an area against: the user's own 10, and what they last wrote about it. */
export function AreaWords({ area, day }: { area: FormArea; day: string }): ReactElement {
  const today = useToday();
  const last = useJournal(({ reflections }) => lastWordsOn(reflections, area.id, day));
  const date = last ? dateText(dayOf(last), today) : "";
  return (
    <Column>
      {hasText(area.vision) ? (
        <OwnWords
          label={t({
            message: "Your 10",
            comment: "Above the user's words on what a score of 10 looks like",
          })}
          text={area.vision}
        />
      ) : (
        <AppText>{areaCovers(area.statements)}</AppText>
      )}
      {hasText(last?.goingWell) && (
        <OwnWords label={t`Going well · ${date}`} text={last.goingWell} />
      )}
      {hasText(last?.toChange) && (
        <OwnWords label={t`Want to change · ${date}`} text={last.toChange} />
      )}
    </Column>
  );
}
