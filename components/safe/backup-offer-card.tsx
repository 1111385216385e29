import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ExportButton } from "@/components/backup/export-button";
import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { OfferCard } from "@/components/kit/offer-card";
import { startAutomaticBackups } from "@/lib/state/backups/automatic-setup";
import { type BackupOffer, keepOnThisPhone } from "@/lib/state/backups/home-offer";
import { dismissOffer } from "@/lib/state/home";

import { TroubleCard } from "./trouble-card";

function openSafePage(): void {
  router.navigate("/wheel/safe");
}

/** Draws what `useBackupOffer` has for home. */
export function BackupOfferCard({ offer }: { offer: BackupOffer }): ReactElement {
  if (offer === "question") return <LostPhoneQuestion />;
  if (offer === "export") return <ExportOffer />;
  return (
    <TroubleCard>
      <ActionButton label={t`Keep it safe`} tone="outline" fill onPress={openSafePage} />
    </TroubleCard>
  );
}

function LostPhoneQuestion(): ReactElement {
  // The page says what came of it, and what the backup's place survives.
  const keepBackup = async (): Promise<void> => {
    if (await startAutomaticBackups()) openSafePage();
  };
  return (
    <OfferCard
      title={t`What if you lose this phone?`}
      text={t`There is no account, so only a backup can bring your journal back.`}
    >
      <Row wrap>
        <ActionButton label={t`Keep an encrypted backup`} tone="tinted" fill onPress={keepBackup} />
        <ActionButton
          label={t`Keep it on this phone only`}
          tone="outline"
          fill
          doubleTap="once"
          onPress={keepOnThisPhone}
        />
      </Row>
    </OfferCard>
  );
}

function ExportOffer(): ReactElement {
  return (
    <OfferCard
      title={t`Export a backup?`}
      text={t`Your latest check-ins are only on this phone.`}
      onDismiss={() => Promise.all([dismissOffer("export"), keepOnThisPhone()])}
    >
      <ExportButton tone="tinted" onStart={openSafePage} />
    </OfferCard>
  );
}
