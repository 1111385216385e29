import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { Row } from "@/components/kit/flow";
import { themedStyles } from "@/components/kit/look";
import type { Pair } from "@/lib/journal/compare/pairs";
import { sideName } from "@/lib/language/compare";

/** A side's name with the wheel's key before it: dashes for the earlier, a solid for the later. */
export function SideName({ side, date }: { side: keyof Pair; date?: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.name}>
      {side === "earlier" ? (
        <View style={styles.dashes}>
          <View style={styles.dash} />
          <View style={styles.dash} />
        </View>
      ) : (
        <View style={styles.solid} />
      )}
      <AppText kind="small" ink="soft">
        {date ? `${sideName(side)} · ${date}` : sideName(side)}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles((look) => ({
  name: { gap: 6 },
  dashes: { flexDirection: "row", gap: 2 },
  dash: { width: 5, height: 2, backgroundColor: look.strong },
  solid: { width: 9, height: 9, borderRadius: 2, backgroundColor: look.soft },
}));
