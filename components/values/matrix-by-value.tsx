import { t } from "@lingui/core/macro";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/kit/app-text";
import { ActionButton, IconAction } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import { Dot } from "@/components/kit/marks";
import { usePageColumn } from "@/components/kit/page-frame";
import { Panel } from "@/components/kit/panel";
import { Scroller } from "@/components/kit/scroller";
import { useWindowShape } from "@/components/kit/window-shape";
import { announce } from "@/lib/device/announce";
import type { Value } from "@/lib/journal/schema";
import { choiceOf } from "@/lib/journal/values/lookups";
import { matrixAreas } from "@/lib/journal/values/matrix";
import { areaName } from "@/lib/language/names";
import { glossText } from "@/lib/language/value-glosses";
import { valueWord } from "@/lib/language/value-words";
import { GAPS } from "@/lib/look/scales";
import { useJournal } from "@/lib/state/journal-store";

import { Excerpt } from "./excerpt";
import { MarkChoice } from "./mark-cell";
import { useJournalList } from "./use-values";

/** Below this window height the pinned meaning gives up lines to the areas. */
const TALL_WINDOW = 700;

interface MatrixByValueProps {
  values: Value[];
  value: Value;
  intro: ReactNode;
  /** To the value with this id, or with none to the whole grid. */
  onMove: (valueId: string | undefined) => void;
}

/** One value against every area, under its meaning, which stays in view. */
export function MatrixByValue({ values, value, intro, onMove }: MatrixByValueProps): ReactElement {
  const styles = useStyles();
  const areas = useJournalList(matrixAreas);
  const meaning = useJournal((journal) => choiceOf(journal, value.id)?.meaning.trim());
  const { height, largeText } = useWindowShape();
  const column = usePageColumn(false);
  const paddingBottom = GAPS.section + useSafeAreaInsets().bottom;
  const at = values.indexOf(value);
  const previous: Value | undefined = values[at - 1];
  const next: Value | undefined = values[at + 1];
  const word = valueWord(value);
  useEffect(() => announce(word), [word]);

  return (
    <Scroller
      topKey={value.id}
      contentContainerStyle={[column, { paddingBottom }]}
      // At large sizes a pinned card would leave no room for the areas.
      stickyHeaderIndices={largeText ? undefined : [1]}
    >
      <Column gap="loose">{intro}</Column>
      <View style={styles.pinned}>
        <Panel featured style={styles.card}>
          <Row gap="none">
            <AppText
              kind={largeText ? "subheading" : "heading"}
              ink="accent"
              level={2}
              fill
              style={styles.wrapping}
            >
              {word}
            </AppText>
            <IconAction
              label={t`Previous value`}
              icon="left"
              doubleTap="twice"
              disabled={!previous}
              onPress={() => onMove(previous?.id)}
            />
            <IconAction
              label={t`Next value`}
              icon="right"
              doubleTap="twice"
              disabled={!next}
              onPress={() => onMove(next?.id)}
              style={styles.last}
            />
          </Row>
          {meaning ? (
            <Excerpt text={meaning} lines={height < TALL_WINDOW && !largeText ? 2 : 4} />
          ) : (
            <AppText>{glossText(value.word)}</AppText>
          )}
        </Panel>
      </View>
      <Column gap="inset">
        <Column gap={largeText ? "inset" : "tight"}>
          {areas.map((area) => (
            <Column key={area.id} style={!largeText && styles.across}>
              <Row fill={!largeText} style={styles.wrapping}>
                <Dot colour={area.color} />
                <AppText kind="strong">{areaName(area)}</AppText>
              </Row>
              <MarkChoice value={value} area={area} />
            </Column>
          ))}
        </Column>
        <ActionButton
          label={next ? t`Next` : t`See the whole matrix`}
          doubleTap="once"
          onPress={() => onMove(next?.id)}
        />
      </Column>
    </Scroller>
  );
}

const useStyles = themedStyles((look) => ({
  pinned: { paddingVertical: GAPS.loose, backgroundColor: look.ground },
  card: { gap: 0, paddingTop: GAPS.row },
  wrapping: { paddingVertical: GAPS.tight },
  last: { marginRight: -GAPS.loose },
  across: { flexDirection: "row", alignItems: "center" },
}));
