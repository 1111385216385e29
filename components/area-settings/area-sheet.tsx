import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { Section } from "@/components/kit/panel";
import { Sheet } from "@/components/kit/sheet";
import { SwatchChoice } from "@/components/kit/swatch-choice";
import { TextField } from "@/components/kit/text-field";
import { UnsavedNotice } from "@/components/kit/unsaved-notice";
import { useOnce } from "@/components/kit/use-once";
import {
  freshColour,
  inactiveAreas,
  isDeletable,
  nameProblem,
  needsReplacement,
} from "@/lib/journal/areas/rules";
import { PLANS } from "@/lib/journal/pro/plans";
import type { LifeArea } from "@/lib/journal/schema";
import { fitsLimit, hasText, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { AREA_COLOURS } from "@/lib/look/palettes";
import { useDraft } from "@/lib/state/drafts";
import { currentJournal } from "@/lib/state/journal-store";

import { areaDraft, reactivate, saveArea, takeOffWheel } from "./area-actions";
import { AreaList } from "./area-list";

const SWATCHES = AREA_COLOURS.map(({ name, color }) => ({ name, value: color, colour: color }));

interface AreaSheetProps {
  /** Leave it out to add one. */
  area?: LifeArea;
  onClose: () => void;
}

/** Adds or edits an area. If the area is leaving a wheel of eight, goes on to its replacement. */
export function AreaSheet({ area, onClose }: AreaSheetProps): ReactElement {
  // As it was on opening, so that the form holds still while its own change is being saved.
  const [journal] = useState(currentJournal);
  const [leaving, setLeaving] = useState<{ area: LifeArea; forGood: boolean }>();
  const [problem, setProblem] = useState<string>();
  const edited = leaving ? undefined : area;
  const start = {
    name: edited?.name ?? "",
    color: edited?.color ?? freshColour(journal.lifeAreas),
  };
  const [look, setLook, clear] = useDraft(areaDraft(edited?.id), start);
  const spare = inactiveAreas(journal);
  const changed = look.name !== start.name || look.color !== start.color;
  const ready = hasText(look.name) && fitsLimit(look.name, TEXT_LIMITS.areaName);

  const closeAfter = async (change: Promise<boolean>): Promise<void> => {
    if (await change) onClose();
  };
  const save = useOnce(async () => {
    const fault = nameProblem(journal.lifeAreas, look.name, edited?.id);
    setProblem(fault);
    if (fault) return false;
    const saved = leaving
      ? takeOffWheel(leaving.area, { forGood: leaving.forGood, replacement: look })
      : saveArea(area, look);
    if (!(await saved)) return false;
    clear();
    onClose();
    return true;
  });
  const remove = async (gone: LifeArea, forGood: boolean): Promise<void> => {
    setProblem(undefined);
    if (needsReplacement(journal, gone)) setLeaving({ area: gone, forGood });
    else await closeAfter(takeOffWheel(gone, { forGood }));
  };

  return (
    <Sheet
      title={leaving ? `Replace ${leaving.area.name}` : area ? "Edit area" : "New area"}
      action={
        <ActionButton label={leaving ? "Replace" : "Save"} disabled={!ready} onPress={save} />
      }
      onClose={onClose}
    >
      {leaving && (
        <AppText>
          {`Your wheel needs at least ${PLANS.pro.minAreas} areas, so another takes this one's place.`}
        </AppText>
      )}
      {leaving && spare.length > 0 && (
        <Section title="Bring one back">
          <AreaList
            areas={spare}
            onChoose={({ id }) =>
              closeAfter(
                takeOffWheel(leaving.area, { forGood: leaving.forGood, replacement: { id } }),
              )
            }
          />
        </Section>
      )}
      <TextField
        label={leaving ? "Name of a new area" : "Name"}
        value={look.name}
        onChangeText={(name) => {
          setProblem(undefined);
          setLook({ ...look, name });
        }}
        limit={TEXT_LIMITS.areaName}
        error={problem}
        autoFocus={!area}
        returnKeyType="done"
      />
      <Section title="Colour">
        <SwatchChoice
          label="Colour"
          options={SWATCHES}
          across={4}
          value={look.color.toUpperCase()}
          onChange={(color) => setLook({ ...look, color })}
        />
      </Section>
      {edited && <UnsavedNotice differs={changed} onDiscard={clear} />}
      {edited && (
        <Standing
          active={edited.active}
          deletable={isDeletable(journal, edited)}
          onReactivate={() => closeAfter(reactivate(edited))}
          onRemove={(forGood) => remove(edited, forGood)}
        />
      )}
    </Sheet>
  );
}

interface StandingProps {
  active: boolean;
  deletable: boolean;
  onReactivate: () => unknown;
  onRemove: (forGood: boolean) => unknown;
}

function Standing({ active, deletable, onReactivate, onRemove }: StandingProps): ReactElement {
  return (
    <Column>
      <Row wrap>
        {active ? (
          <ActionButton label="Deactivate" tone="outline" fill onPress={() => onRemove(false)} />
        ) : (
          <ActionButton label="Reactivate" tone="tinted" fill onPress={onReactivate} />
        )}
        {deletable && (
          <ActionButton label="Delete" tone="destructive" fill onPress={() => onRemove(true)} />
        )}
      </Row>
      <AppText kind="hint">
        An inactive area is left out of new assessments and keeps its past. You can delete only an
        area that you added, and that has no scores or reflections.
      </AppText>
    </Column>
  );
}
