import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { OwnWords } from "@/components/kit/own-words";
import { Panel } from "@/components/kit/panel";
import { isolated } from "@/lib/language/names";
import { notMedicalNotice } from "@/lib/language/notices";
import { useJournal } from "@/lib/state/journal-store";

/** Meets a hard month with what the user said helps. It names no state and gives no advice. */
export function GentlePanel(): ReactElement {
  return (
    <Panel>
      <AppText kind="subheading" level={2}>{t`Nothing has to be solved today`}</AppText>
      <Anchors />
      <ActionButton
        label={t`Breathe for a minute`}
        tone="tinted"
        onPress={() => router.navigate("/wheel/breathe")}
      />
      <AppText kind="hint" ink="soft">
        {notMedicalNotice()}
      </AppText>
    </Panel>
  );
}

function Anchors(): ReactElement | null {
  const anchors = useJournal((journal) => journal.anchors);
  const text = anchors.map((anchor) => isolated(anchor.text)).join(" · ");
  return text ? <OwnWords label={t`Your anchors`} text={text} /> : null;
}
