import type { ReactElement } from "react";

import { changeForm, type OpenForm, rateArea } from "@/lib/state/assessment";

import { DraftWheel } from "./draft-wheel";
import { type TouchProps, WheelTouches } from "./touch-wheel";

export function RatingWheel({ form, ...touch }: TouchProps & { form: OpenForm }): ReactElement {
  const take = (index: number, score: number): void => {
    const touchedId = form.areas[index]?.id;
    if (touchedId && score >= 0) rateArea(form, touchedId, score);
    else changeForm(form, (draft) => ({ ...draft, touchedId }));
  };
  return (
    <WheelTouches {...touch} count={form.areas.length} onTake={take}>
      <DraftWheel form={form} size={touch.size} />
    </WheelTouches>
  );
}
