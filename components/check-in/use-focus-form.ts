import { activeAreas } from "@/lib/journal/areas/lookups";
import { mayOpenAssessment } from "@/lib/journal/assessment/lookups";
import { lowestArea } from "@/lib/journal/assessment/suggestions";
import { setFocus } from "@/lib/journal/check-in/edits";
import {
  focusFits,
  type FocusForm,
  focusFormOf,
  statesFocus,
  withSuggestions,
} from "@/lib/journal/check-in/focus-form";
import type { Assessment } from "@/lib/journal/schema";
import { type Slice, slicesOf } from "@/lib/journal/wheel/slices";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { readDraft } from "@/lib/state/drafts/draft";
import { useDraft } from "@/lib/state/drafts/use-draft";
import type { Draft } from "@/lib/state/drafts/versions";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";
import { useAreas } from "@/lib/state/use-areas";

export interface OpenFocusForm {
  draft: Draft<FocusForm>;
  /** The areas to choose from. */
  slices: Slice[];
  /** False for an older assessment without Pro. */
  showsScores: boolean;
  shown: FocusForm;
  /** A new form with no words, and no choice that the user made. */
  saysNothing: boolean;
  fits: boolean;
  change: (patch: Partial<FocusForm>) => void;
  save: () => Promise<boolean>;
}

/** A new focus starts on `firstAreaId`, or else on the lowest area. */
export function useFocusForm(assessment: Assessment, firstAreaId?: string): OpenFocusForm {
  const { id, focus } = assessment;
  const today = useToday();
  const showsScores = useJournal((journal) => mayOpenAssessment(journal, id, today));
  const scores = showsScores ? assessment.scores : {};
  const active = useJournal(activeAreas);
  const areas = useAreas();
  const assessments = useJournal((journal) => journal.assessments);
  const reflections = useJournal((journal) => journal.reflections);
  const slices = slicesOf(
    areas.filter((area) => active.includes(area) || area.id === focus?.areaId),
    scores,
  );

  const offered = (areaId?: string): string =>
    (slices.find((slice) => slice.id === areaId) ?? lowestArea(slices))?.id ?? "";
  const asShown = (form: FocusForm): FocusForm =>
    withSuggestions(
      { ...form, areaId: offered(form.areaId) },
      { id, scores },
      { assessments, reflections },
    );
  const start = focus ? focusFormOf(focus) : { areaId: offered(firstAreaId), step: "" };
  const draft = DRAFTS.focus(id);
  const form = useDraft(draft, start);
  const shown = asShown(form.value);
  return {
    draft,
    slices,
    showsScores,
    shown,
    saysNothing: !focus && !statesFocus(shown, asShown(start)),
    fits: focusFits(shown),
    change: (patch) => form.change({ ...(readDraft(draft) ?? start), ...patch }),
    save: async () =>
      (await form.save((value) => apply(setFocus, { id, form: asShown(value) }))).saved,
  };
}
