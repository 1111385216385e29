import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { MissingPage } from "@/components/kit/missing-page";
import { Page } from "@/components/kit/page";
import { EmptyState } from "@/components/kit/panel";
import { ProLock, usePaywallOnArrival } from "@/components/pro/pro-page";
import type { Occasion } from "@/lib/journal/assessment/form";
import { isRatableDay, occasionNeedsPro } from "@/lib/journal/assessment/limits";
import { refusalText } from "@/lib/language/refusals";
import { useAssessmentForm } from "@/lib/state/assessment";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { AssessmentPage } from "./assessment-page";

/** Opens the form that a link asks for, or says why not. */
export function AssessmentScreen({ occasion }: { occasion: Occasion }): ReactElement {
  const today = useToday();
  const form = useAssessmentForm(occasion);
  const locked = useJournal((journal) => occasionNeedsPro(journal, occasion, today));
  if (!form) return <MissingPage title={t`This assessment isn't here`} />;
  if (form.kind === "earlier" && !isRatableDay(form.date, today)) return <NoSuchDay />;
  if (locked) return <Locked correcting={form.kind === "correction"} />;
  return <AssessmentPage form={form} />;
}

function NoSuchDay(): ReactElement {
  return (
    <Page title={t`Earlier wheel`}>
      <EmptyState title={t`That day can't be rated`} message={refusalText("dayOutOfRange")}>
        <ActionButton
          label={t`Start from today`}
          onPress={() => router.setParams({ date: undefined })}
        />
      </EmptyState>
    </Page>
  );
}

function Locked({ correcting }: { correcting: boolean }): ReactElement {
  usePaywallOnArrival("history");
  return (
    <Page title={correcting ? t`Correction` : t`Earlier wheel`}>
      <ProLock
        feature="history"
        title={
          correcting
            ? t`Correcting an older assessment is part of Pro`
            : t`A wheel this far back is part of Pro`
        }
        message={t`Your older assessments are all kept. With Pro you can see them, correct them and add to them.`}
      />
    </Page>
  );
}
