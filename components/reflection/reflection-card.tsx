import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/kit/app-text";
import { Panel } from "@/components/kit/panel";
import { Quotation } from "@/components/kit/quotation";
import type { Reflection } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import { bodyText } from "@/lib/language/reflection";

interface ReflectionCardProps {
  reflection: Reflection;
  heading: string;
  /** Its actions. */
  children: ReactNode;
}

export function ReflectionCard({
  reflection,
  heading,
  children,
}: ReflectionCardProps): ReactElement {
  return (
    <Panel>
      <AppText kind="strong" ink="soft" level={3}>
        {heading}
      </AppText>
      <Written label={t`Going well`} text={reflection.goingWell} />
      <Written label={t`Want to change`} text={reflection.toChange} />
      <AppText kind="hint">{bodyText(reflection)}</AppText>
      {children}
    </Panel>
  );
}

function Written({ label, text }: { label: string; text: string }): ReactElement | null {
  if (!hasText(text)) return null;
  return (
    <Quotation label={label} selectable>
      {text}
    </Quotation>
  );
}
