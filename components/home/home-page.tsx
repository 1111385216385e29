import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useAssessmentPreload } from "@/components/assessment/preload";
import { FocusCard } from "@/components/check-in/focus-card";
import { GentlePanel } from "@/components/check-in/gentle-panel";
import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { ActionButton } from "@/components/kit/buttons";
import { Column, SideBySide } from "@/components/kit/flow";
import { Page } from "@/components/kit/page";
import { useWindowShape } from "@/components/kit/window-shape";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { presentFocus } from "@/lib/journal/check-in/lookups";
import { isPressing } from "@/lib/journal/home/offer";
import { useLatestWheel } from "@/lib/state/assessment-lookups";
import { useInvitation } from "@/lib/state/home";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { AheadNotice } from "./ahead-notice";
import { openArea } from "./area-rows";
import { AreaSections } from "./area-sections";
import { HomeActions } from "./home-actions";
import { HomeHeading } from "./home-heading";
import { HomeOffer } from "./home-offer";
import { ValueOfTheDay, YearsFocus } from "./own-words-cards";
import { useBegunOn } from "./unfinished-wheels";

const WHEEL_SIZES = { least: 300, most: 480 };
/** The height of the rest of the first screen, which is less where the page has two columns. */
const ROOM_AROUND = { narrow: 520, wide: 400 };

/**
 * The first frame is drawn from the settings, areas and assessments alone. Whatever needs more is
 * added below what already shows, so that nothing moves under the finger.
 */
export function HomePage(): ReactElement {
  const today = useToday();
  const { columnWidth, height, hasColumns } = useWindowShape();
  const { latest, previous, slices } = useLatestWheel();
  const focused = useJournal((journal) => presentFocus(journal, today));
  const invitation = useInvitation("firstFrame");
  const { offer, due, gentle } = invitation;
  const room = Math.max(WHEEL_SIZES.least, height - ROOM_AROUND[hasColumns ? "wide" : "narrow"]);
  const actions = <HomeActions invitation={invitation} />;
  const plan = (
    <>
      {offer && isPressing(offer) && <HomeOffer offer={offer} />}
      {focused && <FocusCard assessment={focused} tab="wheel" />}
      {latest && !focused && !due && !gentle && offer !== "resume" && (
        <ActionButton
          label={t`Choose a focus`}
          tone="outline"
          icon="plus"
          onPress={() => router.navigate(`/wheel/focus/${latest.id}`)}
        />
      )}
      {/* A focus that became a goal grows by that goal's next step. */}
      {focused?.focus.goalId ? <AfterFirstFrame>{actions}</AfterFirstFrame> : actions}
    </>
  );

  const first = (
    <>
      <Column gap="tight">
        <HomeHeading latest={latest} slices={slices} gentle={gentle} />
        <AheadNotice />
        <Column aria-hidden={slices.every(({ score }) => score === undefined)}>
          <LifeWheel
            slices={slices.map((slice) => ({ ...slice, earlier: undefined }))}
            size={Math.min(columnWidth, WHEEL_SIZES.most, room)}
            figures
            focusId={focused?.focus.areaId}
            onPressArea={openArea}
          />
        </Column>
      </Column>
      <Column gap="loose">
        {gentle ? (
          <AfterFirstFrame>
            <GentlePanel />
            {plan}
          </AfterFirstFrame>
        ) : (
          plan
        )}
        {!hasColumns && (
          <AfterFirstFrame>
            <LaterParts />
          </AfterFirstFrame>
        )}
      </Column>
    </>
  );
  const second = (
    <AfterFirstFrame>
      {hasColumns && <LaterParts />}
      <AreaSections slices={slices} previous={previous} />
    </AfterFirstFrame>
  );
  return (
    <Page wide topKey={latest?.scores}>
      <SideBySide first={first} second={second} />
    </Page>
  );
}

function LaterParts(): ReactElement {
  const { offer, loud } = useInvitation("wholeJournal");
  const isBegun = useBegunOn() !== undefined;
  return (
    <>
      {offer && !isPressing(offer) && <HomeOffer offer={offer} />}
      <YearsFocus />
      <ValueOfTheDay />
      {(loud || isBegun) && <AssessmentPreload />}
    </>
  );
}

/** Once loaded, Worklets runs a frame loop for good, so it waits until an assessment is likely. */
function AssessmentPreload(): null {
  useAssessmentPreload();
  return null;
}
