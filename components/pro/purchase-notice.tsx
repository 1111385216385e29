import { t } from "@lingui/core/macro";
import { useFocusEffect, useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/kit/app-text";
import { themedStyles } from "@/components/kit/look";
import { useSpokenChanges } from "@/components/kit/use-spoken-changes";
import type { PurchaseStatus } from "@/lib/journal/pro/status";
import { purchaseStatusText } from "@/lib/language/pro";
import { CORNERS, GAPS } from "@/lib/look/scales";
import { forgetStoreReply, usePurchase, usePurchaseStatus } from "@/lib/state/purchase";

const forgetOnLeaving = (): (() => void) => forgetStoreReply;

/** Where the purchase stands. `fallback` shows when there is nothing else to say. */
export function PurchaseNotice({ fallback }: { fallback?: PurchaseStatus }): ReactElement | null {
  const styles = useStyles();
  const asking = usePurchase((state) => state.asking);
  const status = usePurchaseStatus() ?? fallback;
  const text = asking ? t`Waiting for the store…` : status && purchaseStatusText(status);
  useFocusEffect(forgetOnLeaving);
  // More stays mounted under the paywall, and must not say everything a second time.
  const shown = useIsFocused() ? text : undefined;
  useSpokenChanges(shown);
  if (!shown) return null;
  return (
    <View role="alert" style={styles.notice}>
      <AppText ink="strong" align="center">
        {shown}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((look) => ({
  notice: { padding: GAPS.loose, borderRadius: CORNERS.control, backgroundColor: look.well },
}));
