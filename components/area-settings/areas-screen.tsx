import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { Page } from "@/components/kit/page";
import { Section } from "@/components/kit/panel";
import { ProLock, usePaywallOnArrival } from "@/components/pro/pro-page";
import { activeAreas } from "@/lib/journal/areas/lookups";
import { inactiveAreas } from "@/lib/journal/areas/rules";
import { PLANS } from "@/lib/journal/pro/plans";
import type { LifeArea } from "@/lib/journal/schema";
import { refusalText } from "@/lib/language/refusals";
import { useAllows, useJournal } from "@/lib/state/journal-store";

import { AreaList } from "./area-list";
import { AreaSheet } from "./area-sheet";

const { minAreas, maxAreas } = PLANS.pro;

/** Not a `ProPage`: without Pro the areas stay readable, and each leads to what was written. */
export function AreasScreen(): ReactElement {
  usePaywallOnArrival("areas");
  const unlocked = useAllows("areas");
  const lifeAreas = useJournal((journal) => journal.lifeAreas);
  const settings = useJournal((journal) => journal.settings);
  const wheel = activeAreas({ lifeAreas, settings });
  const others = inactiveAreas({ lifeAreas, settings });
  const count = wheel.length;
  const [open, setOpen] = useState<LifeArea | "new">();
  const [reordering, setReordering] = useState(false);
  const choose = (area: LifeArea): void =>
    unlocked ? setOpen(area) : router.navigate(`/more/area/${area.id}`);

  return (
    <Page title={t`Life areas`}>
      {unlocked ? (
        <Row wrap>
          <ActionButton
            label={t`Add area`}
            icon="plus"
            fill
            disabled={count >= maxAreas}
            onPress={() => setOpen("new")}
          />
          <ActionButton
            label={reordering ? t`Done` : t`Reorder`}
            tone="tinted"
            fill
            onPress={() => setReordering(!reordering)}
          />
        </Row>
      ) : (
        <ProLock
          feature="areas"
          title={t`Changing your areas is part of Pro`}
          message={t`Give your areas your own names and colours, and have up to ${maxAreas} on the wheel.`}
        />
      )}
      <Section title={t`On your wheel`} aside={unlocked ? t`${count} of ${maxAreas}` : undefined}>
        {unlocked && (
          <AppText kind="hint">
            {count >= maxAreas
              ? refusalText("wheelFull")
              : t`Your wheel can have from ${minAreas} to ${maxAreas} areas, clockwise from the top.`}
          </AppText>
        )}
        <AreaList areas={wheel} onChoose={choose} reordering={unlocked && reordering} />
      </Section>
      {others.length > 0 && (
        <Section title={unlocked ? t({ message: "Inactive", context: "areas" }) : t`Kept for Pro`}>
          <AreaList areas={others} onChoose={choose} />
          <AppText kind="hint">{t`These are left out of new assessments. Their past scores and reflections are kept.`}</AppText>
        </Section>
      )}
      {open && (
        <AreaSheet area={open === "new" ? undefined : open} onClose={() => setOpen(undefined)} />
      )}
    </Page>
  );
}
