import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/kit/app-text";
import { Column } from "@/components/kit/flow";
import { Panel } from "@/components/kit/panel";
import { dayOf } from "@/lib/journal/dates";
import { checkInText } from "@/lib/journal/reflection/form";
import type { Reflection } from "@/lib/journal/schema";
import { hasText } from "@/lib/journal/schema/fields";
import { dateText } from "@/lib/language/dates";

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
      <AppText kind={heading ? "strong" : "figureSmall"} ink="soft" level={3}>
        {heading ?? dateText(dayOf(reflection))}
      </AppText>
      <Written label="Going well" text={reflection.goingWell} />
      <Written label="Want to change" text={reflection.toChange} />
      <AppText kind="hint">{checkInText(reflection)}</AppText>
      {children}
    </Panel>
  );
}

function Written({ label, text }: { label: string; text: string }): ReactElement | null {
  if (!hasText(text)) return null;
  return (
    <Column gap="none">
      <AppText kind="hint">{label}</AppText>
      <AppText kind="words" selectable>
        {text}
      </AppText>
    </Column>
  );
}
