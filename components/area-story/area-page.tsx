import { plural, t } from "@lingui/core/macro";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { AreaGoals, type InAreaTab } from "@/components/compass/area-goals";
import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { DraftNotice } from "@/components/kit/draft-notice";
import { FirstFew } from "@/components/kit/first-few";
import { Column, SideBySide } from "@/components/kit/flow";
import { MissingPage } from "@/components/kit/missing-page";
import { Page } from "@/components/kit/page";
import { type FrameProps, goBack } from "@/components/kit/page-frame";
import { Panel, Section } from "@/components/kit/panel";
import { useWindowShape } from "@/components/kit/window-shape";
import { LastWantedChange } from "@/components/reflection/last-wanted-change";
import { ReflectionFields } from "@/components/reflection/reflection-fields";
import { SaveReflection } from "@/components/reflection/save-reflection";
import { areaEntries, type AreaEntry } from "@/lib/journal/history/area-story";
import { addReflection } from "@/lib/journal/reflection/edits";
import type { LifeArea } from "@/lib/journal/schema";
import { areaName } from "@/lib/language/names";
import { apply } from "@/lib/state/apply";
import { useLatestAssessment } from "@/lib/state/assessment-lookups";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { useDraftPart } from "@/lib/state/drafts/use-draft";
import { isUnsaved } from "@/lib/state/drafts/versions";
import { useJournal } from "@/lib/state/journal-store";
import { showMessage } from "@/lib/state/prompts";
import { useToday } from "@/lib/state/surroundings";
import { useArea } from "@/lib/state/use-areas";

import { AreaAnswers } from "./area-answers";
import { AreaScore } from "./area-score";
import { AreaTrend } from "./area-trend";
import { AreaVision, VisionField } from "./area-vision";
import { StoryEntry } from "./story-entry";

interface AreaProps extends InAreaTab {
  area: LifeArea;
}

/** The area that the link names: its story, or the form if there is none or the link says `write`. */
export function AreaPage({ tab }: InAreaTab): ReactElement {
  const { id, write } = useLocalSearchParams<{ id: string; write?: string }>();
  const area = useArea(id);
  const assessments = useJournal((journal) => journal.assessments);
  const reflections = useJournal((journal) => journal.reflections);
  if (!area) return <MissingPage title={t`This area isn't here`} />;
  if (write) return <WritingPage area={area} onSaved={() => goBack(`/${tab}/area/${id}`)} />;

  const entries = areaEntries({ assessments, reflections }, id);
  if (entries.length > 0) return <StoryPage area={area} tab={tab} entries={entries} />;
  return (
    <WritingPage area={area}>
      <AfterFirstFrame>
        <VisionField areaId={id} />
        <AreaTrend area={area} entries={entries} />
        <AreaAnswers areaId={id} />
        <AreaGoals areaId={id} tab={tab} />
      </AfterFirstFrame>
    </WritingPage>
  );
}

function StoryPage({ area, tab, entries }: AreaProps & { entries: AreaEntry[] }): ReactElement {
  const { id } = area;
  const draft = DRAFTS.reflection(id);
  const isBegun = useDraftPart(draft, (form) => form !== undefined && isUnsaved(draft, form));
  const reflect = (): void => router.push(`/${tab}/area/${id}?write=1`);
  const reflections = entries.filter(({ reflection }) => reflection).length;
  const today = useToday();
  return (
    <NamedPage
      area={area}
      wide
      action={<ActionButton label={t`Reflect`} doubleTap="once" onPress={reflect} />}
    >
      <SideBySide
        first={
          <>
            {isBegun && (
              <Panel>
                <DraftNotice draft={draft} />
                <ActionButton
                  label={t`Finish your reflection`}
                  tone="tinted"
                  doubleTap="once"
                  onPress={reflect}
                />
              </Panel>
            )}
            <AreaTrend area={area} entries={entries} withScore />
            <AreaVision area={area} />
          </>
        }
        second={
          <>
            <Section
              title={t`In your words`}
              aside={
                reflections > 0 &&
                plural(reflections, { one: "# reflection", other: "# reflections" })
              }
            >
              <Column gap="inset">
                <FirstFew items={entries}>
                  {(entry, at) => (
                    <StoryEntry
                      key={entry.id}
                      {...{ entry, area, tab }}
                      startsOpen={at === 0 && entry.day === today}
                    />
                  )}
                </FirstFew>
              </Column>
            </Section>
            <AfterFirstFrame>
              <AreaGoals areaId={id} tab={tab} />
              <AreaAnswers areaId={id} />
            </AfterFirstFrame>
          </>
        }
      />
    </NamedPage>
  );
}

interface WritingPageProps {
  area: LifeArea;
  onSaved?: () => void;
  /** Under the form. */
  children?: ReactNode;
}

function WritingPage({ area, onSaved, children }: WritingPageProps): ReactElement {
  const { id } = area;
  const score = useLatestAssessment()?.scores[id];
  const saved = (): void => {
    onSaved?.();
    showMessage(t`Reflection saved.`);
  };
  return (
    <NamedPage
      area={area}
      action={
        <SaveReflection
          draftId={id}
          save={(form) => apply(addReflection, { areaId: id, form })}
          onSaved={saved}
        />
      }
    >
      <Column gap="inset">
        <AreaScore area={area} />
        <LastWantedChange areaId={id} />
        <ReflectionFields draftId={id} score={score} />
      </Column>
      {children}
    </NamedPage>
  );
}

/** The bar has no room for a whole name in large text, so then the name stands under it. */
function NamedPage({
  area,
  children,
  ...frame
}: FrameProps & { area: LifeArea; children: ReactNode }): ReactElement {
  const { largeText } = useWindowShape();
  return (
    <Page title={largeText ? t`Area` : areaName(area)} {...frame}>
      {largeText && (
        <AppText kind="heading" level={2} maxFontSizeMultiplier={1.4}>
          {areaName(area)}
        </AppText>
      )}
      {children}
    </Page>
  );
}
