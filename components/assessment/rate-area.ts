import { haptic } from "@/lib/device/haptics";
import { withSlider } from "@/lib/journal/assessment/draft";
import { changeDraft } from "@/lib/state/assessment";

/** What the wheel and the sliders both do, which is what makes them one draft. */
export function rateArea(areaId: string, score: number): void {
  haptic("tick");
  changeDraft((draft) => withSlider(draft, areaId, score));
}
