import { endingYear, inSameMonth, isCheckInDue, isLongGap } from "./timing";
import { assessmentsSoFar, latestAssessment } from "../assessment/lookups";
import { isHardMonth } from "../check-in/lookups";
import { dayOf, yearOf } from "../dates";
import { allows } from "../pro/plans";
import type { Journal } from "../schema";
import { chosenInOrder } from "../values/lookups";
import { closingReview } from "../year/close-year";

/** These can be dismissed. A welcome is the check-in's offer in other words. */
export type Dismissible = "checkIn" | "export" | "compare" | "year" | "values";

/** The others stay until they are dealt with: a failed backup, a check-in cut short, the question. */
export type Offer = Dismissible | "welcome" | "trouble" | "resume" | "question";

const PRESSING: readonly Offer[] = ["trouble", "resume", "question", "checkIn", "welcome"];

/** Only these stand above the user's focus. */
export function isPressing(offer: Offer): boolean {
  return PRESSING.includes(offer);
}

/** The day on which each was last dismissed. */
export type Dismissals = Partial<Record<Dismissible, string>>;

export interface Situation {
  today: string;
  journal: Pick<Journal, "assessments" | "settings">;
  /** Missing at launch until they are read. Their offers come last, so they displace no other. */
  laterLists?: Pick<Journal, "chosenValues" | "reviews" | "values">;
  backup?: "trouble" | "question" | "export";
  /** The latest check-in was broken off, or left with something unsaved. */
  cutShort: boolean;
  dismissals: Dismissals;
}

export interface Invitation {
  offer?: Offer;
  /** A check-in is due, whether or not its offer was dismissed. */
  due: boolean;
  /** The way to a new assessment stands out. */
  loud: boolean;
  /** The present month is a hard one, in which nothing is suggested that needs a purchase. */
  gentle: boolean;
}

/** What home asks of the user today. After a dismissal, the next offer waits for tomorrow. */
export function invitationIn(situation: Situation): Invitation {
  const { today, journal, laterLists, backup, cutShort, dismissals } = situation;
  const latest = latestAssessment(journal, today);
  if (!latest) {
    return {
      offer: backup === "trouble" ? backup : undefined,
      due: true,
      loud: true,
      gentle: false,
    };
  }

  const isWanted = (offer: Dismissible): boolean => !inSameMonth(dismissals[offer] ?? "", today);
  const due = isCheckInDue(dayOf(latest), today, journal.settings);
  const loud = due && isWanted("checkIn");
  const gentle = !due && isHardMonth(latest);

  const choose = (): Offer | undefined => {
    if (backup === "trouble") return backup;
    if (cutShort && !due) return "resume";
    if (backup === "question") return backup;
    if (loud) return isLongGap(dayOf(latest), today) ? "welcome" : "checkIn";
    if (Object.values(dismissals).includes(today)) return undefined;
    if (backup === "export" && isWanted(backup)) return backup;

    const soFar = assessmentsSoFar(journal.assessments, today);
    const isFirstPair = soFar.length === 2 && !allows(journal.settings, "compare");
    if (isFirstPair && !gentle && !dismissals.compare) return "compare";
    if (!laterLists) return undefined;

    const year = endingYear(today);
    const isYearOpen =
      year !== undefined &&
      !closingReview(laterLists.reviews, year) &&
      soFar.findLast((assessment) => yearOf(dayOf(assessment)) === year);
    if (isYearOpen && isWanted("year") && (!gentle || allows(journal.settings, "year")))
      return "year";
    return chosenInOrder(laterLists).length === 0 && isWanted("values") ? "values" : undefined;
  };
  return { offer: choose(), due, loud, gentle };
}
