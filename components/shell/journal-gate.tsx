import type { ReactElement, ReactNode } from "react";

import { RestoreOffer } from "@/components/backup/restore-offer";
import { ActionButton } from "@/components/kit/buttons";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { reclaimJournal } from "@/lib/device/sole-window";
import { useJournal, useJournalStore } from "@/lib/state/journal-store";

import { Onboarding } from "./onboarding";
import { useServices } from "./use-services";

/** What must be settled before the journal's screens show. */
export function JournalGate({ children }: { children: ReactNode }): ReactNode {
  const elsewhere = useJournalStore((state) => state.phase === "elsewhere");
  const onboarded = useJournal(({ settings }) => settings.onboarded);
  if (elsewhere) return <OpenElsewhere />;
  return <RestoreOffer>{onboarded ? <InUse>{children}</InUse> : <Onboarding />}</RestoreOffer>;
}

function InUse({ children }: { children: ReactNode }): ReactNode {
  useServices();
  return children;
}

function OpenElsewhere(): ReactElement {
  return (
    <Page>
      <PageHeading
        title="Open in another tab"
        lead="Your journal is open in one tab at a time, so that nothing you write is overwritten."
      />
      <ActionButton label="Use it here" onPress={reclaimJournal} />
    </Page>
  );
}
