import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { openEarlierWheel } from "@/components/history/assessment-actions";
import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { themedStyles } from "@/components/kit/look";
import { Section } from "@/components/kit/panel";
import { Tap } from "@/components/kit/tap";
import { useWindowShape } from "@/components/kit/window-shape";
import { SharePosterButton } from "@/components/share/share-poster";
import { MiniWheel } from "@/components/wheel/mini-wheel";
import { type MonthFigures, monthFigures, type YearFigures } from "@/lib/journal/year/figures";
import { shortMonthName } from "@/lib/language/dates";
import { averageText } from "@/lib/language/figures";
import { monthSentence } from "@/lib/language/year";
import { CORNERS, GAPS } from "@/lib/look/scales";
import { useToday } from "@/lib/state/surroundings";

import { MonthSheet } from "./month-sheet";
import { useDayToAdd } from "./use-day-to-add";

/** Twelve small wheels. One opens at full size, and an empty month offers to add one. */
export function MonthWheels({ figures }: { figures: YearFigures }): ReactElement {
  const [opened, setOpened] = useState<number>();
  const months = monthFigures(figures);
  const today = useToday();
  const dayToAdd = useDayToAdd();
  const hasGap = months.some((month) => (dayToAdd(month) ?? today) < today);
  const shown = months.find(({ month, assessments }) => month === opened && assessments.length > 0);
  return (
    <Section title={t`Month by month`} aside={<SharePosterButton year={figures.year} />}>
      <Row wrap gap="none" align="top">
        {months.map((month) => (
          <MonthCell key={month.month} month={month} onOpen={() => setOpened(month.month)} />
        ))}
      </Row>
      {hasGap && <AppText kind="hint">{t`Add an earlier wheel to any month marked +.`}</AppText>}
      {shown && <MonthSheet month={shown} onClose={() => setOpened(undefined)} />}
    </Section>
  );
}

function MonthCell({ month, onOpen }: { month: MonthFigures; onOpen: () => void }): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const dayToAdd = useDayToAdd();
  const { hasRail, largeText } = useWindowShape();
  const cell = [styles.cell, hasRail ? styles.sixth : largeText ? styles.third : styles.quarter];
  const label = monthSentence(month, month.firstDay > today);
  if (month.assessments.length > 0) {
    return (
      <Tap aria-label={label} onPress={onOpen} style={cell}>
        <MonthFace {...month} />
      </Tap>
    );
  }
  const day = dayToAdd(month);
  if (!day) {
    return (
      <View accessible role="group" aria-label={label} style={cell}>
        <MonthFace {...month} />
      </View>
    );
  }
  const action = day === today ? t`New assessment` : t`Add an earlier wheel`;
  return (
    <Tap
      aria-label={`${label}. ${action}`}
      onPress={() => openEarlierWheel("summary", day)}
      style={cell}
    >
      <MonthFace {...month} canAdd />
    </Tap>
  );
}

function MonthFace(props: MonthFigures & { canAdd?: boolean }): ReactElement {
  const { month, slices, average, canAdd } = props;
  const styles = useStyles();
  const { hasColumns, largeText } = useWindowShape();
  const size = hasColumns ? 88 : 64;
  const Caption = largeText ? Column : Row;
  return (
    <>
      {slices.length > 0 ? (
        <MiniWheel slices={slices} size={size} />
      ) : (
        <View style={[styles.empty, canAdd && styles.open, { width: size, height: size }]}>
          {canAdd && <Icon name="plus" ink="accent" />}
        </View>
      )}
      <Caption gap="tight" style={styles.caption}>
        <AppText kind="hint">{shortMonthName(month)}</AppText>
        {average !== undefined && <AppText kind="figureSmall">{averageText(average)}</AppText>}
      </Caption>
    </>
  );
}

const useStyles = themedStyles((look) => ({
  cell: { alignItems: "center", gap: GAPS.tight, paddingVertical: GAPS.row },
  third: { width: "33.3%" },
  quarter: { width: "25%" },
  sixth: { width: "16.6%" },
  caption: { alignItems: "center" },
  empty: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNERS.pill,
    borderWidth: 1,
    borderColor: look.hairline,
  },
  open: { borderColor: look.tintLine },
}));
