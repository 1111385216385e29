import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { Row } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { Section } from "@/components/kit/panel";
import { useWindowShape } from "@/components/kit/window-shape";
import { monthOf, yearOf } from "@/lib/journal/dates";
import { CLOSEST, type LivedMonth, livedYear } from "@/lib/journal/values/lived";
import { monthInitial } from "@/lib/language/dates";
import { describeLived } from "@/lib/language/values";
import { tinted } from "@/lib/look/colour";
import { CORNERS, GAPS } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

const LARGEST_RING = 30;

/** Twelve rings, filled as closely as the value was lived. With no answers, it shows only if it `invites`. */
export function LivedMonths({
  id,
  invites,
}: {
  id: string;
  invites: boolean;
}): ReactElement | null {
  const assessments = useJournal((journal) => journal.assessments);
  const [yearsBack, setYearsBack] = useState(0);
  const year = livedYear(assessments, id, useToday(), yearsBack);
  const title = t`How closely I lived it`;
  if (!year) {
    return invites ? (
      <Section title={title}>
        <AppText>{t`A check-in asks you this. Your answers will show here, month by month.`}</AppText>
      </Section>
    ) : null;
  }

  const { months, hasEarlier } = year;
  const years = [...new Set(months.map(({ month }) => yearOf(month)))];
  return (
    <Section
      title={title}
      aside={
        (hasEarlier || yearsBack > 0) && (
          <Row gap="none">
            <IconAction
              label={t`Earlier months`}
              icon="left"
              disabled={!hasEarlier}
              onPress={() => setYearsBack(yearsBack + 1)}
            />
            <IconAction
              label={t`Later months`}
              icon="right"
              disabled={yearsBack === 0}
              onPress={() => setYearsBack(yearsBack - 1)}
            />
          </Row>
        )
      }
    >
      <View accessible role="img" aria-label={describeLived(months)}>
        <LivedRings months={months} />
        <Row spread>
          {years.map((each) => (
            <AppText key={each} kind="hint">
              {each}
            </AppText>
          ))}
        </Row>
      </View>
    </Section>
  );
}

export function LivedRings({ months }: { months: readonly LivedMonth[] }): ReactElement {
  const size = Math.min(LARGEST_RING, 2 * Math.floor((useWindowShape().pageWidth / 12 - 5) / 2));
  return (
    <Row gap="none" spread>
      {months.map((month) => (
        <Month key={month.month} {...month} size={size} />
      ))}
    </Row>
  );
}

function Month({ month, closeness, size }: LivedMonth & { size: number }): ReactElement {
  const styles = useStyles();
  const filled = (size * (closeness ?? 0)) / CLOSEST;
  return (
    <View style={styles.month}>
      <View style={[styles.ring, !closeness && styles.unanswered, { width: size, height: size }]}>
        {filled > 0 && <View style={[styles.fill, { width: filled, height: filled }]} />}
      </View>
      <AppText kind="hint" maxFontSizeMultiplier={1.2}>
        {monthInitial(monthOf(month))}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((look) => ({
  month: { flexShrink: 1, alignItems: "center", gap: GAPS.tight },
  ring: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNERS.pill,
    borderWidth: 1,
    borderColor: tinted(look.ground, look.accent, 0.55),
  },
  unanswered: { borderStyle: "dashed", borderColor: tinted(look.ground, look.quiet, 0.45) },
  fill: { borderRadius: CORNERS.pill, backgroundColor: look.accent },
}));
