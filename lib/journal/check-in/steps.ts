import { chosenInOrder, type ValueLists } from "../values/lookups";

export const CHECK_IN_STEPS = ["line", "reflection", "values", "focus"] as const;

export type CheckInStep = (typeof CHECK_IN_STEPS)[number];

const WITHOUT_VALUES = CHECK_IN_STEPS.filter((step) => step !== "values");

export function checkInSteps(journal: ValueLists): readonly CheckInStep[] {
  return chosenInOrder(journal).length > 0 ? CHECK_IN_STEPS : WITHOUT_VALUES;
}
