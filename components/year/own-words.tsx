import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { ActionButton } from "@/components/kit/buttons";
import { Column } from "@/components/kit/flow";
import { hasText } from "@/lib/journal/fields";
import { GAPS } from "@/lib/look/scales";

const FOLDS_FROM = 320;

/** Something the user wrote, under a small label. A long passage starts folded. */
export function OwnWords({ label, text = "" }: { label: string; text?: string }): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const long = text.length > FOLDS_FROM;
  return (
    <Column gap="none">
      <AppText kind="hint">{label}</AppText>
      {hasText(text) && (
        <AppText kind="words" numberOfLines={long && !unfolded ? 4 : undefined}>
          {text.trim()}
        </AppText>
      )}
      {long && (
        <ActionButton
          tone="plain"
          label={unfolded ? "Show less" : "Read all"}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          style={styles.fold}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ fold: { alignSelf: "flex-start", marginLeft: -GAPS.row } });
