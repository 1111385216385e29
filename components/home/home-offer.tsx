import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ResumeCard } from "@/components/check-in/resume-card";
import { ActionButton } from "@/components/kit/buttons";
import { OfferCard } from "@/components/kit/offer-card";
import { BackupOfferCard } from "@/components/safe/backup-offer-card";
import type { Offer } from "@/lib/journal/home/offer";
import { endingYear } from "@/lib/journal/home/timing";
import { useUnfinishedCheckIn } from "@/lib/state/check-in";
import { dismissOffer } from "@/lib/state/home";
import { useAllows } from "@/lib/state/journal-store";
import { useToday } from "@/lib/state/surroundings";

import { UnderWay } from "./unfinished-wheels";

export function HomeOffer({ offer }: { offer: Offer }): ReactElement {
  switch (offer) {
    case "checkIn":
      return <CheckInOffer title={t`Time for your monthly check-in`} />;
    case "welcome":
      return <CheckInOffer title={t`Welcome back`} text={t`Start from where you are today.`} />;
    case "resume":
      return <ResumeOffer />;
    case "compare":
      return <CompareOffer />;
    case "year":
      return <YearOffer />;
    case "values":
      return <ValuesOffer />;
    default:
      return <BackupOfferCard offer={offer} />;
  }
}

function CheckInOffer(words: { title: string; text?: string }): ReactElement {
  return (
    <OfferCard {...words} onDismiss={() => dismissOffer("checkIn")}>
      <ActionButton label={t`New assessment`} onPress={() => router.navigate("/wheel/assess")} />
      <UnderWay />
    </OfferCard>
  );
}

function ResumeOffer(): ReactElement | null {
  const place = useUnfinishedCheckIn();
  return place ? <ResumeCard place={place} /> : null;
}

function CompareOffer(): ReactElement {
  const dismiss = (): Promise<void> => dismissOffer("compare");
  const open = (): Promise<void> => {
    router.navigate("/wheel/compare");
    return dismiss();
  };
  return (
    <OfferCard
      title={t`There is now something to compare`}
      text={t`Pro lays your two wheels over each other.`}
      onDismiss={dismiss}
    >
      <ActionButton label={t`See what changed`} tone="tinted" icon="lock" onPress={open} />
    </OfferCard>
  );
}

function YearOffer(): ReactElement {
  const year = String(endingYear(useToday()));
  return (
    <OfferCard title={t`Look back on ${year}`} onDismiss={() => dismissOffer("year")}>
      <ActionButton
        label={t`Year in review`}
        tone="tinted"
        icon={useAllows("year") ? undefined : "lock"}
        onPress={() => router.navigate(`/summary/year?year=${year}`, { withAnchor: true })}
      />
    </OfferCard>
  );
}

function ValuesOffer(): ReactElement {
  return (
    <OfferCard title={t`What matters most to you?`} onDismiss={() => dismissOffer("values")}>
      <ActionButton
        label={t`Choose values`}
        tone="tinted"
        onPress={() => router.navigate("/values/choose", { withAnchor: true })}
      />
    </OfferCard>
  );
}
