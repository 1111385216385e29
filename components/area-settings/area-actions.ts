import { t } from "@lingui/core/macro";

import {
  addToWheel,
  type AreaForm,
  changeArea,
  type Removal,
  removeArea,
} from "@/lib/journal/areas/edits";
import { isRenamed } from "@/lib/journal/areas/rules";
import type { LifeArea } from "@/lib/journal/schema";
import { oneLine } from "@/lib/journal/text/one-line";
import { areaName, isolated } from "@/lib/language/names";
import { apply, type Outcome } from "@/lib/state/apply";
import { ask, askToDelete } from "@/lib/state/prompts";

// Each of these first asks whatever it must.

export async function saveArea(
  area: LifeArea | undefined,
  form: AreaForm,
  reactivate: boolean,
): Promise<Outcome> {
  if (!area) return apply(addToWheel, form);
  // A name that only shows translated is not a new one.
  const name = isRenamed({ name: areaName(area) }, form.name) ? form.name : area.name;
  const change = { ...form, name, id: area.id, reactivate };
  const outcome = await apply(changeArea, change);
  if (!outcome.needsAnswer) return outcome;
  const oldName = isolated(areaName(area));
  const newName = isolated(oneLine(name));
  const confirmed = await ask({
    title: t`Rename ${oldName}?`,
    message: t`Its history is renamed too: past scores and reflections will show as ${newName}. For a different part of life, add a new area instead.`,
    action: t`Rename`,
  });
  return confirmed ? apply(changeArea, { ...change, confirmed }) : outcome;
}

export async function takeOffWheel(area: LifeArea, how: Omit<Removal, "id">): Promise<Outcome> {
  const name = isolated(areaName(area));
  const confirmed =
    !how.forGood ||
    (await askToDelete(
      t`Delete ${name}?`,
      t`It has no scores or reflections. Its matrix marks and your words on what a 10 looks like go with it. Its goals stay.`,
    ));
  return confirmed ? apply(removeArea, { ...how, id: area.id }) : { saved: false };
}
