import { Platform } from "react-native";

import { readFact, storeFact, useFact } from "../device-facts";
import { currentJournal, useJournal } from "../journal-store";
import { AUTOMATIC, LOST_PHONE_ANSWER } from "./facts";

export type BackupOffer = "trouble" | "question" | "export";

const CHECK_INS_BETWEEN_OFFERS = 3;

/** What backups have for home. It reads nothing that home's first frame lacks. */
export function useBackupOffer(): BackupOffer | undefined {
  const automatic = useFact(AUTOMATIC);
  const answer = useFact(LOST_PHONE_ANSWER);
  const checkIns = useJournal(({ assessments }) => assessments.length);
  if (Platform.OS === "web") return undefined;
  if (automatic?.on) return automatic.trouble && "trouble";
  if (!answer) return checkIns > 0 ? "question" : undefined;
  return checkIns - answer.since >= CHECK_INS_BETWEEN_OFFERS ? "export" : undefined;
}

/** Answers home's question, and counts check-ins from here. */
export function keepOnThisPhone(): Promise<void> {
  return storeFact(LOST_PHONE_ANSWER, { since: currentJournal().assessments.length });
}

/** Moves the start of the count, for someone who has answered. */
export async function countCheckInsFrom(start: (since: number) => number): Promise<void> {
  const answer = readFact(LOST_PHONE_ANSWER);
  if (answer) await storeFact(LOST_PHONE_ANSWER, { ...answer, since: start(answer.since) });
}
