import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/kit/buttons";
import { Column, Row } from "@/components/kit/flow";
import type { Invitation } from "@/lib/journal/home/offer";
import { useAllows, useJournal } from "@/lib/state/journal-store";

import { UnderWay, UnfinishedEarlier } from "./unfinished-wheels";

export function HomeActions({
  invitation: { offer, loud },
}: {
  invitation: Invitation;
}): ReactElement {
  const rated = useJournal(({ assessments }) => assessments.length > 0);
  const isInOffer = offer === "checkIn" || offer === "welcome";
  return (
    <Column>
      <Row wrap>
        {!isInOffer && (
          <ActionButton
            label={rated ? t`New assessment` : t`Rate my areas`}
            tone={loud ? "solid" : "tinted"}
            onPress={() => router.navigate("/wheel/assess")}
            style={styles.button}
          />
        )}
        {rated && (
          <Row wrap style={styles.pair}>
            <ProLink label={t`History`} feature="history" />
            <ProLink label={t`Compare`} feature="compare" />
          </Row>
        )}
      </Row>
      {!isInOffer && <UnderWay />}
      <UnfinishedEarlier />
    </Column>
  );
}

function ProLink({
  label,
  feature,
}: {
  label: string;
  feature: "history" | "compare";
}): ReactElement {
  return (
    <ActionButton
      label={label}
      tone="tinted"
      icon={useAllows(feature) ? undefined : "lock"}
      onPress={() => router.navigate(`/wheel/${feature}`)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Narrow enough for all three, with their locks, on one line of a usual phone.
  button: { flexGrow: 1, paddingHorizontal: 10 },
  pair: { flexGrow: 1, maxWidth: "100%" },
});
