import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { Dot } from "@/components/kit/marks";
import { OwnWords } from "@/components/kit/own-words";
import { Panel } from "@/components/kit/panel";
import { PillChoice } from "@/components/kit/pills";
import { UserText } from "@/components/kit/user-text";
import { useWindowShape } from "@/components/kit/window-shape";
import { mayOpenAssessment } from "@/lib/journal/assessment/lookups";
import { sayHowItWent } from "@/lib/journal/check-in/edits";
import type { Focused } from "@/lib/journal/check-in/lookups";
import { dayOf } from "@/lib/journal/dates";
import { OUTCOMES } from "@/lib/journal/schema/assessments";
import { TEXT_LIMITS } from "@/lib/journal/schema/fields";
import { dateText } from "@/lib/language/dates";
import { hopeText, outcomeText } from "@/lib/language/focus";
import { areaName } from "@/lib/language/names";
import { GAPS } from "@/lib/look/scales";
import { apply } from "@/lib/state/apply";
import { useLatestAssessment } from "@/lib/state/assessment-lookups";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";
import { useArea } from "@/lib/state/use-areas";

import type { CheckInTab } from "./check-in-tab";
import { FocusChecklist } from "./focus-checklist";

interface FocusCardProps {
  assessment: Focused;
  /** Where its links open. Without it, the card has none. */
  tab?: CheckInTab;
  /** Asks how it went. */
  looksBack?: boolean;
}

/** A focus with its steps to tick. Without Pro, an older one leaves out the hoped-for score. */
export function FocusCard({ assessment, tab, looksBack }: FocusCardProps): ReactElement {
  const { id, focus } = assessment;
  const area = useArea(focus.areaId);
  const isLatest = useLatestAssessment()?.id === id;
  const today = useToday();
  const showsHope = useJournal((journal) => mayOpenAssessment(journal, id, today));
  return (
    <Panel featured style={styles.card}>
      <Row>
        <AppText kind="caps" level={2} fill>
          {isLatest ? t`Your focus` : `${t`Your focus`} · ${dateText(dayOf(assessment), today)}`}
        </AppText>
        {tab && (
          <IconAction
            label={t`Edit focus`}
            icon="pencil"
            ink="quiet"
            onPress={() => router.navigate(`/${tab}/focus/${id}`)}
            style={styles.edit}
          />
        )}
      </Row>
      <Row wrap gap="none" style={styles.facts}>
        {area && (
          <Row style={styles.area}>
            <Dot colour={area.color} />
            <AppText kind="small">{areaName(area)}</AppText>
          </Row>
        )}
        {showsHope && focus.hopedScore !== undefined && (
          <AppText kind="hint">{hopeText(focus.hopedScore)}</AppText>
        )}
      </Row>
      <Want text={focus.want} />
      {looksBack && <HowItWent assessment={assessment} />}
      <FocusChecklist assessment={assessment} tab={tab} />
    </Panel>
  );
}

const LONG_WANT = 60;

function Want({ text }: { text: string }): ReactElement | null {
  const { largeText } = useWindowShape();
  if (text.length > TEXT_LIMITS.line) return <OwnWords text={text} />;
  const kind = largeText || text.length > LONG_WANT ? "subheading" : "heading";
  return text ? <UserText kind={kind}>{text}</UserText> : null;
}

function HowItWent({ assessment: { id, focus } }: { assessment: Focused }): ReactElement {
  return (
    <View style={styles.outcomes}>
      <PillChoice
        label={t`How did it go?`}
        options={OUTCOMES.map((value) => ({ value, label: outcomeText(value), doubleTap: "once" }))}
        value={focus.outcome}
        onChange={(picked) =>
          apply(sayHowItWent, { id, outcome: picked === focus.outcome ? undefined : picked })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAPS.tight },
  edit: { margin: -GAPS.loose, marginLeft: 0 },
  facts: { columnGap: GAPS.loose, marginVertical: 2 },
  area: { maxWidth: "100%" },
  outcomes: { marginTop: GAPS.row },
});
