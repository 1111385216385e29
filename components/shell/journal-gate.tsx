import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";

import { BackupSheets } from "@/components/backup/backup-sheets";
import { FoundBackup } from "@/components/backup/found-backup";
import { RestoreOffer } from "@/components/backup/restore-offer";
import { ActionButton } from "@/components/kit/buttons";
import { InLanguage } from "@/components/kit/in-language";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { Onboarding } from "@/components/onboarding/onboarding";
import { reclaimJournal } from "@/lib/device/sole-window";
import { useBackupStatus } from "@/lib/state/backups/status";
import { useJournal, useJournalStore } from "@/lib/state/journal-store";
import { usePrompts } from "@/lib/state/prompts";

import { useServices } from "./use-services";

/** Shows the journal's screens once nothing stands before them. The import sheet outlives both. */
export function JournalGate({ children }: { children: ReactNode }): ReactElement {
  const page = usePageInFront();
  const isOpen = useJournalStore(({ phase }) => phase === "open");
  const isWaiting = usePrompts(({ waiting }) => waiting.length > 0);
  return (
    <>
      {page ? <InLanguage>{page}</InLanguage> : children}
      {isOpen && !page && <Services />}
      {isOpen && isWaiting && <BackupSheets />}
    </>
  );
}

function usePageInFront(): ReactElement | undefined {
  const phase = useJournalStore((state) => state.phase);
  const offer = useBackupStatus((status) => status.offer);
  const onboarded = useJournal(({ settings }) => settings.onboarded);
  if (phase === "elsewhere") return <OpenElsewhere />;
  if (phase === "tooNew") return <UpdateNeeded />;
  if (offer) return <RestoreOffer offer={offer} />;
  return onboarded ? undefined : (
    <FoundBackup>
      <Onboarding />
    </FoundBackup>
  );
}

function Services(): null {
  useServices();
  return null;
}

function OpenElsewhere(): ReactElement {
  return (
    <Page>
      <PageHeading
        title={t`Open in another tab`}
        lead={t`Your journal is open in one tab at a time, so that nothing you write is overwritten.`}
      />
      <ActionButton label={t`Use it here`} onPress={reclaimJournal} />
    </Page>
  );
}

function UpdateNeeded(): ReactElement {
  return (
    <Page>
      <PageHeading
        title={t`Update the app`}
        lead={t`Your journal was saved by a newer version of Wheel Life. It is still on this device, and this version will not change it.`}
      />
    </Page>
  );
}
