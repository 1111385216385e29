import type { ReactElement } from "react";

import { BehindLock } from "@/components/kit/behind-lock";
import { PromptLayer } from "@/components/kit/prompt-layer";
import { TapShield } from "@/components/kit/tap-shield";
import { JournalGate } from "@/components/shell/journal-gate";
import { LaunchStart } from "@/components/shell/launch-start";
import { ScreenStack } from "@/components/shell/screen-stack";
import { StorageNotice } from "@/components/shell/storage-notice";
import { ThemedApp } from "@/components/shell/themed-app";
import { useLaunch } from "@/components/shell/use-launch";

export { CrashScreen as ErrorBoundary } from "@/components/backup/crash-screen";

export const unstable_settings = { anchor: "(tabs)" };

export default function AppFrame(): ReactElement {
  if (!useLaunch()) return <LaunchStart />;
  return (
    <ThemedApp>
      <BehindLock>
        <StorageNotice>
          <JournalGate>
            <ScreenStack />
          </JournalGate>
        </StorageNotice>
        <PromptLayer />
        <TapShield />
      </BehindLock>
    </ThemedApp>
  );
}
