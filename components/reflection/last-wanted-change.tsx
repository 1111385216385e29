import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { Panel, Section } from "@/components/kit/panel";
import { UserText } from "@/components/kit/user-text";
import { dayOf } from "@/lib/journal/dates";
import { reflectionsOn } from "@/lib/journal/reflection/lookups";
import { hasText } from "@/lib/journal/schema/fields";
import { dateText } from "@/lib/language/dates";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

/** What the user last wanted to change in this area, to answer in the new reflection. */
export function LastWantedChange({ areaId }: { areaId: string }): ReactElement | null {
  const today = useToday();
  const last = useJournal((journal) =>
    reflectionsOn(journal.reflections, areaId).findLast(({ toChange }) => hasText(toChange)),
  );
  if (!last) return null;
  return (
    <Panel featured>
      <Section title={t`Last time you wanted to change`} aside={dateText(dayOf(last), today)}>
        <UserText numberOfLines={8}>{last.toChange}</UserText>
      </Section>
    </Panel>
  );
}
