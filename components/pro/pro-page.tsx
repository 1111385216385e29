import { t } from "@lingui/core/macro";
import { useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";

import { ActionButton } from "@/components/kit/buttons";
import { Page } from "@/components/kit/page";
import { EmptyState } from "@/components/kit/panel";
import type { ProFeature } from "@/lib/journal/pro/plans";
import { useAllows } from "@/lib/state/journal-store";
import { requirePro } from "@/lib/state/pro-gate";

interface LockProps {
  feature: ProFeature;
  /** A whole sentence, such as "The matrix is part of Pro". */
  title: string;
  /** What is waiting behind the lock. */
  message: string;
}

/** Opens the paywall once, on arrival. Dismissing it leaves the user on the screen beneath. */
export function usePaywallOnArrival(feature: ProFeature): void {
  const focused = useIsFocused();
  const asked = useRef(false);
  useEffect(() => {
    if (!focused || asked.current) return;
    // A browser records this screen first. Two moves in one turn would share a history entry.
    const opening = setTimeout(() => {
      asked.current = true;
      void requirePro(feature);
    });
    return () => clearTimeout(opening);
  }, [feature, focused]);
}

export function ProLock({ feature, title, message }: LockProps): ReactElement {
  return (
    <EmptyState title={title} message={message}>
      <ActionButton label={t`Unlock with Pro`} icon="lock" onPress={() => requirePro(feature)} />
    </EmptyState>
  );
}

interface ProPageProps extends Omit<LockProps, "title"> {
  /** The page's own title. */
  title: string;
  children: ReactNode;
}

/** The one gate for Pro screens: `children` with Pro, and otherwise a lock and the paywall. */
export function ProPage({ feature, title, message, children }: ProPageProps): ReactNode {
  usePaywallOnArrival(feature);
  if (useAllows(feature)) return children;
  return (
    <Page title={title}>
      <ProLock feature={feature} title={lockTitle(feature)} message={message} />
    </Page>
  );
}

function lockTitle(feature: ProFeature): string {
  if (feature === "history") return t`History is part of Pro`;
  if (feature === "compare") return t`Compare is part of Pro`;
  return feature === "year" ? t`Year in review is part of Pro` : t`This is part of Pro`;
}
