import * as v from "valibot";

import {
  addToWheel,
  type AreaLook,
  type Removal,
  removeArea,
  restyleArea,
} from "@/lib/journal/areas/edits";
import type { LifeArea } from "@/lib/journal/schema";
import { colour } from "@/lib/journal/schema/fields";
import { oneLine } from "@/lib/journal/text/one-line";
import { apply } from "@/lib/state/apply";
import { commitSlot, draftSlot, type Slot } from "@/lib/state/drafts";
import { ask, askToDelete } from "@/lib/state/prompts";

const LOOK = v.object({ name: v.string(), color: colour });

export function areaDraft(id = "new"): Slot<AreaLook> {
  return draftSlot(`area:${id}`, LOOK);
}

// Each of these asks whatever it must first, and tells whether the change was saved.

export async function saveArea(area: LifeArea | undefined, look: AreaLook): Promise<boolean> {
  if (!area) return (await apply(addToWheel, look)).saved;
  const change = { ...look, id: area.id };
  const { saved, needsAnswer } = await apply(restyleArea, change);
  if (!needsAnswer) return saved;
  const confirmed = await ask({
    title: `Rename ${area.name}?`,
    message: `Its history is renamed too: past scores and reflections will show as ${oneLine(look.name)}. For a different part of life, add a new area instead.`,
    action: "Rename",
  });
  return confirmed && (await apply(restyleArea, { ...change, confirmed })).saved;
}

export async function reactivate({ id }: LifeArea): Promise<boolean> {
  return (await apply(addToWheel, { id })).saved;
}

export async function takeOffWheel(area: LifeArea, how: Omit<Removal, "id">): Promise<boolean> {
  const confirmed =
    !how.forGood ||
    (await askToDelete(
      area.name,
      "It has no scores or reflections. Its matrix marks and your words on what a 10 looks like go with it. Its goals stay.",
    ));
  const saved = confirmed && (await apply(removeArea, { ...how, id: area.id })).saved;
  if (saved && how.forGood) void commitSlot(areaDraft(area.id), undefined);
  return saved;
}
