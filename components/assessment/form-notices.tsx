import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { DraftNotice } from "@/components/kit/draft-notice";
import { dayOf } from "@/lib/journal/dates";
import type { OpenForm } from "@/lib/state/assessment";
import { useLatestAssessment } from "@/lib/state/assessment-lookups";
import { useAllows } from "@/lib/state/journal-store";

/** What the user should know before they save. */
export function FormNotices({ form }: { form: OpenForm }): ReactElement {
  return (
    <>
      <DraftNotice draft={form.draft} />
      {form.kind === "earlier" && <EarlierNotice form={form} />}
    </>
  );
}

function EarlierNotice({ form }: { form: OpenForm }): ReactElement | null {
  const latest = useLatestAssessment();
  const hasHistory = useAllows("history");
  if (form.existing)
    return <AppText>{t`This day already has an assessment. Saving changes it.`}</AppText>;
  if (hasHistory || !latest || dayOf(latest) <= form.date) return null;
  return (
    <AppText>{t`This wheel will be kept, but you will need Pro to see it again, since it is not your latest.`}</AppText>
  );
}
