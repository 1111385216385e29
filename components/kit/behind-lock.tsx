import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLocked } from "@/lib/device/lock-status";
import { startLock, useAppLock } from "@/lib/state/app-lock";

import { LockScreen } from "./lock-screen";

interface BehindLockProps {
  /** A dialog is a window of its own, which the app's lock screen may not cover. */
  inDialog?: boolean;
  children: ReactNode;
}

/**
 * Goes round all that a window shows. Nothing in it is mounted before an unlock. A later lock only
 * hides it, so that typing and the place on the page are kept.
 */
export function BehindLock({ inDialog = false, children }: BehindLockProps): ReactElement {
  const locked = useIsLocked();
  const covered = useAppLock((lock) => lock.covered);
  const isOpen = useAppLock(({ setting }) => setting !== undefined) && !locked;
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setHasOpened(true);
  // The screens may have crashed before the launch could start it.
  useEffect(() => void startLock(), []);
  return (
    <>
      <View collapsable={false} aria-hidden={locked} style={locked ? styles.hidden : styles.shown}>
        {hasOpened && children}
      </View>
      {(locked || covered) && <LockScreen locked={locked} inDialog={inDialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  // Not `display: "none"`, which would take the native views and any open dialog with it.
  hidden: { flex: 1, opacity: 0, pointerEvents: "none" },
});
