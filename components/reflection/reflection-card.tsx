import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { UserText } from "@/components/kit/user-text";
import { dayOf } from "@/lib/journal/dates";
import type { Reflection } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import { dateText } from "@/lib/language/dates";
import { bodyText } from "@/lib/language/reflection";

interface ReflectionCardProps {
  reflection: Reflection;
  /** In place of its date. */
  heading?: string;
  /** Its actions. */
  children?: ReactNode;
}

export function ReflectionCard({
  reflection,
  heading,
  children,
}: ReflectionCardProps): ReactElement {
  return (
    <Panel>
      <AppText kind={heading ? "strong" : "small"} ink="soft" level={3}>
        {heading ?? dateText(dayOf(reflection))}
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
    <Column gap="none">
      <AppText kind="hint">{label}</AppText>
      <UserText selectable>{text}</UserText>
    </Column>
  );
}
