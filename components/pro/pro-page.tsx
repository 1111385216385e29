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
    <EmptyState title={`${title} is part of Pro`} message={message}>
      <ActionButton label="Unlock with Pro" icon="lock" onPress={() => requirePro(feature)} />
    </EmptyState>
  );
}

/** The one gate for Pro screens: `children` with Pro, and otherwise a lock and the paywall. */
export function ProPage({ children, ...lock }: LockProps & { children: ReactNode }): ReactNode {
  usePaywallOnArrival(lock.feature);
  if (useAllows(lock.feature)) return children;
  return (
    <Page title={lock.title}>
      <ProLock {...lock} />
    </Page>
  );
}
