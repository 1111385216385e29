import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "./icon";
import { themedStyles } from "./look";

export function TickBox({ ticked }: { ticked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, ticked && styles.ticked]}>
      {ticked && <Icon name="check" ink="onAccent" size={16} />}
    </View>
  );
}

const useStyles = themedStyles((look) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    borderWidth: 2,
    borderColor: look.quiet,
  },
  ticked: { borderColor: look.accent, backgroundColor: look.accent },
}));
