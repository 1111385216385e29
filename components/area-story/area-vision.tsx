import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { DraftNotice } from "@/components/kit/draft-notice";
import { Column, Row } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { Panel } from "@/components/kit/panel";
import { TextField } from "@/components/kit/text-field";
import { UserText } from "@/components/kit/user-text";
import { writeVision } from "@/lib/journal/reflection/edits";
import type { LifeArea } from "@/lib/journal/schema";
import { openingOf } from "@/lib/journal/text/opening";
import { apply } from "@/lib/state/apply";
import { DRAFTS } from "@/lib/state/draft-kinds";
import { readDraft } from "@/lib/state/drafts/draft";
import { useAutosave } from "@/lib/state/drafts/use-draft";
import { offeredVersions } from "@/lib/state/drafts/versions";

/** The area's 10, to read. A touch brings the field, as does a draft of it that is not saved. */
export function AreaVision({ area }: { area: LifeArea }): ReactElement {
  const draft = DRAFTS.vision(area.id);
  const [touched, setTouched] = useState(false);
  const [hadDraft] = useState(
    () => readDraft(draft) !== undefined || offeredVersions(draft).length > 0,
  );
  if (touched || hadDraft) return <VisionField areaId={area.id} autoFocus={touched} />;
  const vision = area.vision?.trim();
  return (
    <Panel featured={Boolean(vision)} accessibilityHint={t`Edit`} onPress={() => setTouched(true)}>
      <Row>
        <Column gap="none" fill>
          <AppText kind={vision ? "hint" : "body"}>{t`What a 10 looks like for me`}</AppText>
          {vision ? <UserText>{openingOf(vision)}</UserText> : null}
        </Column>
        <Icon name={vision ? "pencil" : "plus"} ink="quiet" size={18} />
      </Row>
    </Panel>
  );
}

export function VisionField({
  areaId,
  autoFocus,
}: {
  areaId: string;
  autoFocus?: boolean;
}): ReactElement {
  const draft = DRAFTS.vision(areaId);
  const vision = useAutosave(draft, (text) => apply(writeVision, { areaId, vision: text }));
  return (
    <Column>
      <TextField
        label={t`What a 10 looks like for me`}
        placeholder={t`Optional. Saved as you type, and shown when you rate.`}
        multiline
        lines={2}
        autoFocus={autoFocus}
        {...vision}
      />
      <DraftNotice draft={draft} />
    </Column>
  );
}
