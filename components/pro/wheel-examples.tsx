import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TrendChart } from "@/components/area-story/trend-chart";
import { NamedScore } from "@/components/history/score-list";
import { AppText } from "@/components/kit/app-text";
import { Column, Row } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { ChangePill } from "@/components/kit/marks";
import { useWindowShape } from "@/components/kit/window-shape";
import { MiniWheel } from "@/components/wheel/mini-wheel";
import { Wedge, WheelArt } from "@/components/wheel/wheel-art";
import { EXAMPLE_AREAS, EXAMPLE_MONTHS } from "@/lib/content/pro-examples";
import { firstDayOfMonth } from "@/lib/journal/dates";
import { DEFAULT_AREAS } from "@/lib/journal/schema/blank";
import { changeIn } from "@/lib/journal/wheel/figures";
import type { Slice } from "@/lib/journal/wheel/slices";
import { shortMonthName } from "@/lib/language/dates";
import { areaName } from "@/lib/language/names";
import { wordText } from "@/lib/language/value-words";
import { AREA_COLOURS } from "@/lib/look/palettes";
import { CORNERS, GAPS } from "@/lib/look/scales";

export interface ExampleProps {
  width: number;
}

const RELATIONSHIPS = 3;

function wheelOf(month: number, earlier?: number): Slice[] {
  return DEFAULT_AREAS.map((area, at) => ({
    ...area,
    score: Number(EXAMPLE_MONTHS[month]?.[at]),
    earlier: earlier === undefined ? undefined : Number(EXAMPLE_MONTHS[earlier]?.[at]),
  }));
}

const dayIn = (month: number): string => firstDayOfMonth(2000 * 12 + month);

export function HistoryExample({ width }: ExampleProps): ReactElement | null {
  const area = wheelOf(11)[RELATIONSHIPS];
  if (!area) return null;
  return (
    <>
      <NamedScore area={area} score={area.score} />
      <TrendChart
        points={EXAMPLE_MONTHS.map((scores, at) => ({
          day: dayIn(at),
          score: Number(scores[RELATIONSHIPS]),
        }))}
        marked={[0, 3, 11].map(dayIn)}
        colour={area.color}
        width={width}
        height={124}
      />
    </>
  );
}

export function CompareExample({ width }: ExampleProps): ReactElement {
  const slices = wheelOf(11, 0);
  const size = Math.min(180, width / 2);
  return (
    <Beside
      picture={
        <View style={{ width: size, height: size, margin: -GAPS.loose }}>
          <WheelArt slices={slices} size={size}>
            {slices.map(({ id, color, score }, index) => (
              <Wedge
                key={id}
                {...{ index, size, color, score }}
                count={slices.length}
                focused={false}
              />
            ))}
          </WheelArt>
        </View>
      }
    >
      {slices.slice(0, 4).map((slice) => (
        <Row key={slice.id} gap="tight">
          <AppText kind="small" ink="soft" fill>
            {areaName(slice)}
          </AppText>
          <ChangePill change={changeIn(slice) ?? 0} />
        </Row>
      ))}
    </Beside>
  );
}

export function YearExample({ width }: ExampleProps): ReactElement {
  return (
    <Row wrap gap="none" style={layout.months}>
      {EXAMPLE_MONTHS.map((_, month) => (
        <View key={month} style={layout.month}>
          <MiniWheel slices={wheelOf(month)} size={Math.min(64, width / 6 - 6)} />
          <AppText kind="hint" maxFontSizeMultiplier={1}>
            {shortMonthName(month + 1)}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

export function AreasExample({ width }: ExampleProps): ReactElement {
  const added = EXAMPLE_AREAS.map((word, at) => ({
    id: word,
    name: wordText(word),
    color: AREA_COLOURS[DEFAULT_AREAS.length + at]?.color ?? "",
    score: Number(EXAMPLE_MONTHS[0]?.[at]),
  }));
  return (
    <Beside
      picture={
        <MiniWheel slices={[...wheelOf(11), ...added]} size={Math.min(140, 0.4 * width)} ghosts />
      }
    >
      {added.map((area) => (
        <NamedScore key={area.id} area={area} score={area.score} />
      ))}
    </Beside>
  );
}

export function PdfExample(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.paper}>
      <Beside picture={<MiniWheel slices={wheelOf(11)} size={96} ghosts />}>
        {[t`Values`, t`Goals`].map((heading) => (
          <Column key={heading} gap="tight">
            <AppText kind="small" ink="accent">
              {heading}
            </AppText>
            <View style={styles.writing} />
            <View style={styles.writing} />
            <View style={[styles.writing, layout.lastLine]} />
          </Column>
        ))}
      </Beside>
    </View>
  );
}

function Beside({ picture, children }: { picture: ReactNode; children: ReactNode }): ReactElement {
  const { largeText } = useWindowShape();
  const Parts = largeText ? Column : Row;
  return (
    <Parts gap="inset">
      {picture}
      <Column fill={!largeText}>{children}</Column>
    </Parts>
  );
}

const layout = StyleSheet.create({
  months: { rowGap: GAPS.row },
  month: { width: "16.6%", alignItems: "center" },
  lastLine: { width: "60%" },
});

const useStyles = themedStyles((look) => ({
  paper: { padding: GAPS.loose, borderRadius: CORNERS.small / 2, backgroundColor: look.ground },
  writing: { height: 4, borderRadius: 2, backgroundColor: look.tintLine },
}));
