import * as v from "valibot";
import { useShallow } from "zustand/react/shallow";

import { localDateAt } from "@/lib/journal/dates";
import { type Dismissible, type Invitation, invitationIn } from "@/lib/journal/home/offer";

import { useBackupOffer } from "./backups/home-offer";
import { useUnfinishedCheckIn } from "./check-in";
import { deviceFact, readFact, storeFact, useFact } from "./device-facts";
import { useJournal } from "./journal-store";
import { useToday } from "./surroundings";

const DISMISSALS = deviceFact("dismissed-offers", v.record(v.string(), v.string()));

export function dismissOffer(offer: Dismissible): Promise<void> {
  return storeFact(DISMISSALS, { ...readFact(DISMISSALS), [offer]: localDateAt(new Date()) });
}

/** Only a part that waits for the whole journal may ask for the offers that need it. */
export function useInvitation(reads: "firstFrame" | "wholeJournal"): Invitation {
  return invitationIn({
    today: useToday(),
    journal: {
      assessments: useJournal(({ assessments }) => assessments),
      settings: useJournal(({ settings }) => settings),
    },
    laterLists: useJournal(
      useShallow((journal) => {
        if (reads === "firstFrame") return undefined;
        const { chosenValues, reviews, values } = journal;
        return { chosenValues, reviews, values };
      }),
    ),
    backup: useBackupOffer(),
    cutShort: useUnfinishedCheckIn() !== undefined,
    dismissals: useFact(DISMISSALS) ?? {},
  });
}
