import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { openAssessment } from "@/components/history/assessment-actions";
import { AppText } from "@/components/kit/app-text";
import { ListRow } from "@/components/kit/list-row";
import { Panel } from "@/components/kit/panel";
import { Sheet } from "@/components/kit/sheet";
import { useWindowShape } from "@/components/kit/window-shape";
import { LifeWheel } from "@/components/wheel/life-wheel";
import type { MonthFigures } from "@/lib/journal/year/figures";
import { dateText, monthAndYear } from "@/lib/language/dates";
import { asHeading } from "@/lib/language/names";
import { monthFigureText, monthSentence } from "@/lib/language/year";
import { useWordsHidden } from "@/lib/state/hidden-words";

/** A month's wheel at full size, and the assessments that it is the average of. */
export function MonthSheet(props: { month: MonthFigures; onClose: () => void }): ReactElement {
  const { month, onClose } = props;
  const size = Math.min(useWindowShape().pageWidth, 360);
  // An assessment's page opens on what was written.
  const wordsHidden = useWordsHidden();
  const open = (id: string): void => {
    onClose();
    openAssessment("summary", id);
  };
  return (
    <Sheet title={asHeading(monthAndYear(month.firstDay))} onClose={onClose}>
      <LifeWheel slices={month.slices} size={size} figures show={monthFigureText(month)} />
      <AppText align="center">{monthSentence(month)}</AppText>
      {!wordsHidden && (
        <Panel rows>
          {month.assessments.map(({ item, day }) => {
            const date = dateText(day);
            return (
              <ListRow
                key={item.id}
                title={t`Assessment of ${date}`}
                onPress={() => open(item.id)}
              />
            );
          })}
        </Panel>
      )}
    </Sheet>
  );
}
