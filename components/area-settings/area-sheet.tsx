import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { DraftNotice } from "@/components/kit/draft-notice";
import { Column, Row } from "@/components/kit/flow";
import { Section } from "@/components/kit/panel";
import { Sheet } from "@/components/kit/sheet";
import { TextField } from "@/components/kit/text-field";
import {
  freshColour,
  inactiveAreas,
  isDeletable,
  needsReplacement,
} from "@/lib/journal/areas/rules";
import { PLANS } from "@/lib/journal/pro/plans";
import type { LifeArea } from "@/lib/journal/schema";
import { fitsLimit, TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { nameProblemText } from "@/lib/language/areas";
import { areaName, isolated } from "@/lib/language/names";
import type { Outcome } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { useDraft } from "@/lib/state/drafts/use-draft";
import { currentJournal } from "@/lib/state/journal-store";

import { saveArea, takeOffWheel } from "./area-actions";
import { ColourChoice, StatementsChoice } from "./area-fields";
import { AreaList } from "./area-list";

const { minAreas } = PLANS.pro;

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
  const draft = DRAFTS.area(edited?.id);
  const {
    value: form,
    change,
    save,
  } = useDraft(draft, {
    name: edited ? areaName(edited) : "",
    color: edited?.color ?? freshColour(journal.lifeAreas),
  });
  const inactive = inactiveAreas(journal);
  const ready = form.name !== "" && fitsLimit(form.name, TEXT_LIMITS.areaName);

  const closeAfter = async (outcome: Promise<Outcome>): Promise<void> => {
    if ((await outcome).saved) onClose();
  };
  const submit = async (reactivate: boolean): Promise<void> => {
    const fault = nameProblemText(journal.lifeAreas, form.name, edited?.id);
    setProblem(fault);
    if (fault) return;
    await closeAfter(
      save((entered) =>
        leaving
          ? takeOffWheel(leaving.area, { forGood: leaving.forGood, replacement: entered })
          : saveArea(area, entered, reactivate),
      ),
    );
  };
  const remove = async (gone: LifeArea, forGood: boolean): Promise<void> => {
    setProblem(undefined);
    if (needsReplacement(journal, gone)) setLeaving({ area: gone, forGood });
    else await closeAfter(takeOffWheel(gone, { forGood }));
  };

  const name = leaving && isolated(areaName(leaving.area));
  return (
    <Sheet
      title={name ? t`Replace ${name}` : area ? t`Edit area` : t`New area`}
      action={
        <ActionButton
          label={leaving ? t`Replace` : t`Save`}
          disabled={!ready}
          onPress={() => submit(false)}
        />
      }
      onClose={onClose}
    >
      {leaving && (
        <AppText>{t`Your wheel needs at least ${minAreas} areas, so another takes this one's place.`}</AppText>
      )}
      {leaving && inactive.length > 0 && (
        <Section title={t`Bring one back`}>
          <AreaList
            areas={inactive}
            onChoose={({ id }) =>
              closeAfter(
                takeOffWheel(leaving.area, { forGood: leaving.forGood, replacement: { id } }),
              )
            }
          />
        </Section>
      )}
      <DraftNotice draft={draft} />
      <TextField
        label={leaving ? t`Name of a new area` : t`Name`}
        value={form.name}
        onChangeText={(typed) => {
          setProblem(undefined);
          change({ ...form, name: typed });
        }}
        limit={TEXT_LIMITS.areaName}
        error={problem}
        autoFocus={!area}
        returnKeyType="done"
      />
      {edited && <StatementsChoice area={edited} form={form} onChange={change} />}
      <ColourChoice form={form} onChange={change} />
      {edited && (
        <WheelButtons
          active={edited.active}
          deletable={isDeletable(journal, edited)}
          onReactivate={() => submit(true)}
          onRemove={(forGood) => remove(edited, forGood)}
        />
      )}
    </Sheet>
  );
}

interface WheelButtonsProps {
  active: boolean;
  deletable: boolean;
  onReactivate: () => unknown;
  onRemove: (forGood: boolean) => unknown;
}

/** Takes the area off the wheel, or puts it back. */
function WheelButtons({
  active,
  deletable,
  onReactivate,
  onRemove,
}: WheelButtonsProps): ReactElement {
  return (
    <Column>
      <Row wrap>
        {active ? (
          <ActionButton
            label={t`Deactivate`}
            tone="outline"
            fill
            doubleTap="once"
            onPress={() => onRemove(false)}
          />
        ) : (
          <ActionButton label={t`Reactivate`} tone="tinted" fill onPress={onReactivate} />
        )}
        {deletable && (
          <ActionButton
            label={t`Delete`}
            tone="destructive"
            fill
            doubleTap="once"
            onPress={() => onRemove(true)}
          />
        )}
      </Row>
      <AppText kind="hint">
        {t`An inactive area is left out of new assessments and keeps its past. You can delete only an area that you added, and that has no scores or reflections.`}
      </AppText>
    </Column>
  );
}
