import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { IconAction } from "@/components/kit/buttons";
import { ChoiceSheet } from "@/components/kit/choice-sheet";
import { Row } from "@/components/kit/flow";
import { PillChoice } from "@/components/kit/pills";
import { useWindowShape } from "@/components/kit/window-shape";
import { yearsToOffer } from "@/lib/journal/year/by-year";
import { useJournal } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { useYearSource } from "./use-year-source";

interface YearChoiceProps {
  year: number;
  onChoose: (year: number) => void;
}

/** The year in large, its neighbours as pills, and the rest of a long journal behind a button. */
export function YearChoice({ year, onChoose }: YearChoiceProps): ReactElement {
  const [listing, setListing] = useState(false);
  const values = useJournal((journal) => journal.values);
  const reviews = useJournal((journal) => journal.reviews);
  const years = yearsToOffer({ ...useYearSource(), values, reviews }, year, useToday());
  const options = years.map((value) => ({ value, label: String(value) }));
  const count = useWindowShape().hasRail ? 5 : 3;
  const start = Math.max(0, Math.min(years.indexOf(year) - (count - 1) / 2, years.length - count));
  return (
    <Row spread wrap gap="tight">
      <AppText kind="display" ink="accent" level={2} maxFontSizeMultiplier={1.3}>
        {year}
      </AppText>
      {years.length > 1 && (
        <Row gap="none" wrap style={styles.pills}>
          <View style={styles.pills}>
            <PillChoice
              label={t`Year`}
              options={options.slice(start, start + count)}
              value={year}
              onChange={onChoose}
            />
          </View>
          {years.length > count && (
            <IconAction label={t`All years`} icon="down" onPress={() => setListing(true)} />
          )}
        </Row>
      )}
      {listing && (
        <ChoiceSheet
          label={t`All years`}
          options={options}
          value={year}
          onChange={onChoose}
          onClose={() => setListing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ pills: { maxWidth: "100%" } });
