import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { openCheckIn } from "@/components/history/check-in-actions";
import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { ListRow } from "@/components/kit/list-row";
import { themedStyles, useWindowShape } from "@/components/kit/look";
import { Panel, Section } from "@/components/kit/panel";
import { Sheet } from "@/components/kit/sheet";
import { Tap } from "@/components/kit/tap";
import { LifeWheel } from "@/components/wheel/life-wheel";
import { MiniWheel } from "@/components/wheel/mini-wheel";
import { monthOf, yearOf } from "@/lib/journal/dates";
import { type MonthFigures, monthFigures, type YearFigures } from "@/lib/journal/year/figures";
import { dateText, monthName } from "@/lib/language/dates";
import { averageText } from "@/lib/language/figures";
import { monthSentence } from "@/lib/language/year";
import { CORNERS, GAPS } from "@/lib/look/scales";
import { useToday } from "@/lib/state/surroundings";

/** Twelve small wheels. One that has a check-in opens at full size. */
export function MonthWheels({ figures }: { figures: YearFigures }): ReactElement {
  const styles = useStyles();
  const [opened, setOpened] = useState<number>();
  const { hasRail, largeText } = useWindowShape();
  const months = monthFigures(figures);
  const today = useToday();
  const monthsBegun = 12 * (yearOf(today) - figures.year) + monthOf(today);
  const shown = months.find(({ month, checkIns }) => month === opened && checkIns.length > 0);
  const cell = [styles.cell, hasRail ? styles.sixth : largeText ? styles.third : styles.quarter];
  return (
    <Section title="Month by month">
      <Row wrap gap="none" align="top">
        {months.map((month) =>
          month.checkIns.length > 0 ? (
            <Tap
              key={month.month}
              aria-label={monthSentence(month)}
              onPress={() => setOpened(month.month)}
              style={cell}
            >
              <MonthFace {...month} />
            </Tap>
          ) : (
            <View
              key={month.month}
              accessible
              role="group"
              aria-label={monthSentence(month, month.month > monthsBegun)}
              style={cell}
            >
              <MonthFace {...month} slices={[]} ahead={month.month > monthsBegun} />
            </View>
          ),
        )}
      </Row>
      {shown && (
        <MonthSheet month={shown} year={figures.year} onClose={() => setOpened(undefined)} />
      )}
    </Section>
  );
}

function MonthFace(props: MonthFigures & { ahead?: boolean }): ReactElement {
  const { month, slices, average, ahead } = props;
  const styles = useStyles();
  const size = useWindowShape().hasColumns ? 88 : 64;
  const Caption = useWindowShape().largeText ? Column : Row;
  return (
    <>
      {ahead ? (
        <View style={[styles.ahead, { width: size, height: size }]} />
      ) : (
        <MiniWheel slices={slices} size={size} />
      )}
      <Caption gap="tight" style={styles.caption}>
        <AppText kind="hint">{monthName(month).slice(0, 3)}</AppText>
        {average !== undefined && <AppText kind="figureSmall">{averageText(average)}</AppText>}
      </Caption>
    </>
  );
}

function MonthSheet(props: {
  month: MonthFigures;
  year: number;
  onClose: () => void;
}): ReactElement {
  const { month, year, onClose } = props;
  const size = Math.min(useWindowShape().pageWidth, 360);
  const open = (id: string): void => {
    onClose();
    openCheckIn("summary", id);
  };
  return (
    <Sheet title={`${monthName(month.month)} ${year}`} onClose={onClose}>
      <LifeWheel slices={month.slices} size={size} figures show={averageText} />
      <AppText align="center">{monthSentence(month)}</AppText>
      <Panel rows>
        {month.checkIns.map(({ item, day }) => (
          <ListRow
            key={item.id}
            title={`Check-in on ${dateText(day)}`}
            onPress={() => open(item.id)}
          />
        ))}
      </Panel>
    </Sheet>
  );
}

const useStyles = themedStyles((look) => ({
  cell: { alignItems: "center", gap: GAPS.tight, paddingVertical: GAPS.row },
  third: { width: "33.3%" },
  quarter: { width: "25%" },
  sixth: { width: "16.6%" },
  caption: { alignItems: "center" },
  ahead: { borderRadius: CORNERS.pill, borderWidth: 1, borderColor: look.hairline },
}));
