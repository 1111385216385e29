import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Page } from "@/components/kit/page";
import { Section } from "@/components/kit/panel";
import { ProLock, usePaywallOnArrival } from "@/components/pro/pro-page";
import { WHEEL_FULL } from "@/lib/journal/areas/edits";
import { activeAreas } from "@/lib/journal/areas/lookups";
import { inactiveAreas } from "@/lib/journal/areas/rules";
import { PLANS } from "@/lib/journal/pro/plans";
import type { LifeArea } from "@/lib/journal/schema";
import { useAllows, useJournal } from "@/lib/state/journal-store";
import { showMessage } from "@/lib/state/prompts";

import { AreaList } from "./area-list";
import { AreaSheet } from "./area-sheet";

const { minAreas, maxAreas } = PLANS.pro;

/** Not a `ProPage`: without Pro the areas stay readable, and each leads to what was written. */
export function AreasScreen(): ReactElement {
  usePaywallOnArrival("areas");
  const unlocked = useAllows("areas");
  const journal = useJournal((whole) => whole);
  const wheel = activeAreas(journal);
  const others = inactiveAreas(journal);
  const [open, setOpen] = useState<LifeArea | "new">();
  const add = (): void => (wheel.length < maxAreas ? setOpen("new") : showMessage(WHEEL_FULL));
  const choose = (area: LifeArea): void =>
    unlocked ? setOpen(area) : router.push(`/wheel/area/${area.id}`, { withAnchor: true });

  return (
    <Page title="Life areas">
      {unlocked ? (
        <ActionButton label="Add area" icon="plus" onPress={add} />
      ) : (
        <ProLock
          feature="areas"
          title="Changing your areas"
          message={`Give your areas your own names and colours, and have up to ${maxAreas} on the wheel.`}
        />
      )}
      <Section
        title="On your wheel"
        aside={unlocked ? `${wheel.length} of ${maxAreas}` : undefined}
      >
        <AreaList areas={wheel} onChoose={choose} />
        {unlocked && (
          <AppText kind="hint">{`Your wheel can have from ${minAreas} to ${maxAreas} areas.`}</AppText>
        )}
      </Section>
      {others.length > 0 && (
        <Section title={unlocked ? "Inactive" : "Kept for Pro"}>
          <AreaList areas={others} onChoose={choose} />
          <AppText kind="hint">
            These are left out of new assessments. Their past scores and reflections are kept.
          </AppText>
        </Section>
      )}
      {open && (
        <AreaSheet area={open === "new" ? undefined : open} onClose={() => setOpen(undefined)} />
      )}
    </Page>
  );
}
