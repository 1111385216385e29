import { plural, t } from "@lingui/core/macro";
import { useIsFocused } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";

import { AppText } from "@/components/kit/app-text";
import { Column, SideBySide } from "@/components/kit/flow";
import { Icon } from "@/components/kit/icon";
import { ListRow } from "@/components/kit/list-row";
import { Page } from "@/components/kit/page";
import { goBack } from "@/components/kit/page-frame";
import { Panel, Section } from "@/components/kit/panel";
import { PRO_FEATURES, type ProFeature } from "@/lib/journal/pro/plans";
import { proFeatureWords } from "@/lib/language/pro";
import { useJournal } from "@/lib/state/journal-store";
import { paywallClosed } from "@/lib/state/pro-gate";
import { usePurchase } from "@/lib/state/purchase";

import { ProExample } from "./pro-example";
import { ProOffer } from "./pro-offer";

/** These are worth as much as there is to look back on, so the paywall says how much that is. */
const LOOKING_BACK: readonly ProFeature[] = ["history", "compare", "year"];

/** Leads with the feature that was asked for, and closes itself once Pro is unlocked. */
export function Paywall({ feature }: { feature?: ProFeature }): ReactElement {
  const isPro = useJournal(({ settings }) => settings.isPro);
  const [cameWithPro] = useState(isPro);
  const settled = usePurchase((state) => !state.asking && !state.saving);
  const finished = useIsFocused() && isPro && !cameWithPro && settled;

  useEffect(() => paywallClosed, []);
  useEffect(() => {
    if (finished) goBack();
  }, [finished]);

  const owned = isPro && cameWithPro;
  const asked = owned ? undefined : feature;
  return (
    <Page title={t`Wheel Life Pro`} wide>
      <SideBySide
        first={
          <>
            <Opening feature={asked} owned={owned} />
            {!owned && <ProOffer />}
          </>
        }
        second={
          <>
            <Section title={asked ? t`Also in Pro` : t`In Pro`}>
              <Panel rows>
                {PRO_FEATURES.filter((other) => other !== asked).map((other) => (
                  <ListRow
                    key={other}
                    title={proFeatureWords(other).name}
                    hint={proFeatureWords(other).detail}
                    before={<Icon name="check" ink="accent" size={18} />}
                  />
                ))}
              </Panel>
            </Section>
            <Section title={t`Always free`}>
              <AppText>{t`Assessments, reflections, 5 values, 1-year goals, breathing, notes, reminders and backup. Without Pro, nothing you have written is deleted.`}</AppText>
            </Section>
          </>
        }
      />
    </Page>
  );
}

function Opening({ feature, owned }: { feature?: ProFeature; owned: boolean }): ReactElement {
  const saved = useJournal(({ assessments }) => assessments.length);
  const shown = feature ?? "history";
  const { headline, detail } = owned
    ? { headline: t`Pro is yours`, detail: t`Everything below is unlocked on this device.` }
    : feature
      ? proFeatureWords(feature)
      : {
          headline: t`Take the longer view`,
          detail: t`See what has changed over the months, and shape the wheel to your life.`,
        };
  return (
    <Column gap="loose">
      <Column gap="tight">
        {feature && (
          <AppText kind="caps" ink="accent">
            {proFeatureWords(feature).name}
          </AppText>
        )}
        <AppText kind="headline" level={2} maxFontSizeMultiplier={1.5}>
          {headline}
        </AppText>
        <AppText>{detail}</AppText>
      </Column>
      {!owned && (
        <>
          <ProExample feature={shown} />
          <Column gap="none">
            {saved > 0 && LOOKING_BACK.includes(shown) && (
              <AppText kind="subheading">
                {plural(saved, {
                  one: "# check-in of yours is waiting.",
                  other: "# of your check-ins are waiting.",
                })}
              </AppText>
            )}
            <AppText>{t`One purchase, yours to keep. No subscription.`}</AppText>
          </Column>
        </>
      )}
    </Column>
  );
}
