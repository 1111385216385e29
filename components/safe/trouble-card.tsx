import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { OfferCard } from "@/components/kit/offer-card";
import { dateText } from "@/lib/language/dates";
import { startAutomaticBackups } from "@/lib/state/backups/automatic-setup";
import { AUTOMATIC, readAutomatic } from "@/lib/state/backups/facts";
import { useFact } from "@/lib/state/device-facts";
import { showMessage } from "@/lib/state/prompts";

import { useSafetyWords } from "./use-safety-words";

async function mend(): Promise<void> {
  if (!(await startAutomaticBackups())) return;
  const { trouble, last } = readAutomatic();
  if (trouble || last) showMessage(trouble ? t`Still not backed up.` : t`Backed up today`);
}

/** Why automatic backups have stopped, and the way to mend that. */
export function TroubleCard({ children }: { children?: ReactNode }): ReactElement {
  const { title, detail } = useSafetyWords();
  const { trouble, last } = useFact(AUTOMATIC) ?? {};
  const date = last && dateText(last.day);
  const label =
    trouble === "key"
      ? t`Enter your key`
      : trouble === "folder"
        ? t`Choose a folder`
        : t`Try again`;
  return (
    <OfferCard title={title} text={[detail, date && t`Last backup: ${date}.`].join(" ").trim()}>
      <Row wrap>
        <ActionButton label={label} tone="tinted" fill onPress={mend} />
        {children}
      </Row>
    </OfferCard>
  );
}
