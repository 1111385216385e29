import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { openingOf } from "@/lib/journal/text/opening";
import { GAPS } from "@/lib/look/scales";

import { AppText } from "./app-text";
import { ActionButton } from "./buttons";
import { Column } from "./flow";
import { UserText } from "./user-text";

/** Something the user wrote, under a small label. A long passage starts folded. */
export function OwnWords({ label, text = "" }: { label?: string; text?: string }): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const whole = text.trim();
  const opening = openingOf(whole);
  return (
    <Column gap="none">
      {label ? <AppText kind="hint">{label}</AppText> : null}
      {whole ? <UserText>{unfolded ? whole : opening}</UserText> : null}
      {opening !== whole && (
        <ActionButton
          tone="plain"
          label={unfolded ? t`Show less` : t`Read all`}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          style={styles.fold}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ fold: { alignSelf: "flex-start", marginLeft: -GAPS.row } });
