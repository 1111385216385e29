import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { BackupSection } from "@/components/backup/backup-section";
import { AfterFirstFrame } from "@/components/kit/after-first-frame";
import { AppText } from "@/components/kit/app-text";
import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";
import { Section } from "@/components/kit/panel";
import { AppearanceSection } from "@/components/more/appearance-section";
import { JournalLinks } from "@/components/more/journal-links";
import { LanguageSection } from "@/components/more/language-section";
import { ProSection } from "@/components/pro/pro-section";
import { ReminderSection } from "@/components/reminder/reminder-section";
import { notMedicalNotice } from "@/lib/language/notices";

export default function MoreRoute(): ReactElement {
  return (
    <Page>
      <PageHeading title={t`More`} lead={t`Backup, Pro, your reminder and the app's look.`} />
      <JournalLinks />
      <BackupSection />
      <ProSection />
      <AfterFirstFrame>
        <ClosingSections />
      </AfterFirstFrame>
    </Page>
  );
}

/** A component of their own, so that the first frame does not load their modules. */
function ClosingSections(): ReactElement {
  return (
    <>
      <ReminderSection />
      <AppearanceSection />
      <LanguageSection />
      <Section title={t`Not medical advice`}>
        <AppText>{notMedicalNotice()}</AppText>
      </Section>
    </>
  );
}
