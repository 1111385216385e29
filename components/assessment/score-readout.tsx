import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Row } from "@/components/kit/flow";
import { useWindowShape } from "@/components/kit/look";
import { scoreBand } from "@/lib/content/statements";
import type { LifeArea } from "@/lib/journal/schema";
import { ownTen } from "@/lib/language/assessment";
import { useAssessmentDraft, useDraftScore } from "@/lib/state/assessment";

/** Names the score under the finger. It keeps to two lines, so that nothing shifts beneath it. */
export function ScoreReadout({ areas }: { areas: readonly LifeArea[] }): ReactElement {
  const { largeText } = useWindowShape();
  const area = useAssessmentDraft((draft) => areas.find(({ id }) => id === draft.touchedId));
  // Large text has no room for both on a line, and each slider says the same in full.
  const shown = largeText ? undefined : area;
  const lines = largeText ? undefined : 1;
  return (
    <View>
      {shown ? (
        <Row gap="tight" style={styles.line}>
          <AppText kind="small" numberOfLines={1}>
            {shown.name}
          </AppText>
          <ScoreWords areaId={shown.id} />
        </Row>
      ) : (
        <AppText kind="small" align="center" numberOfLines={lines}>
          How satisfied are you with each area?
        </AppText>
      )}
      <AppText align="center" numberOfLines={lines}>
        {shown
          ? (ownTen(shown) ?? "How satisfied are you with it now?")
          : "Touch the wheel, or use the sliders."}
      </AppText>
    </View>
  );
}

/** Never shortened: a long name gives way to it. */
function ScoreWords({ areaId }: { areaId: string }): ReactElement {
  const score = useDraftScore(areaId);
  return (
    <AppText kind="small" style={styles.score}>
      {`· ${score} · ${scoreBand(score)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: "center" }, score: { flexShrink: 0 } });
