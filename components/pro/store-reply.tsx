import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { themedStyles } from "@/components/kit/look";
import { useSpokenChanges } from "@/components/kit/use-spoken-changes";
import { CORNERS, GAPS } from "@/lib/look/scales";
import { askStore } from "@/lib/state/purchase";

type Ask = (occasion: "buy" | "restore") => Promise<void>;

/** The store's last reply to this screen's buttons, and the way to ask it again. */
export function useStoreReply(): [reply: string | undefined, ask: Ask] {
  const [reply, setReply] = useState<string>();
  const ask: Ask = async (occasion) => {
    setReply(undefined);
    setReply(await askStore(occasion));
  };
  useSpokenChanges(reply);
  return [reply, ask];
}

/** Stays beside the buttons, because "pending" is too much to read in a passing message. */
export function StoreReply({ text }: { text: string | undefined }): ReactElement | null {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View role="alert" style={styles.reply}>
      <AppText ink="strong" align="center">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((look) => ({
  reply: { padding: GAPS.loose, borderRadius: CORNERS.control, backgroundColor: look.well },
}));
