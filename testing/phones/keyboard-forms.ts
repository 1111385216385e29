import type { Journal } from "@/lib/journal/schema";
import { testId } from "@/testing/journals";
import type { Name } from "@/testing/phone-host/locator";
import type { Phone } from "@/testing/phone-host/phone";
import { CROWDED_JOURNAL, pathsOf } from "@/testing/routes";

export interface Form {
  name: string;
  route: string;
  /** The buttons that lead to it. */
  through?: Name[];
}

export const JOURNAL: Journal = {
  ...CROWDED_JOURNAL,
  values: [...CROWDED_JOURNAL.values, { id: testId(500), word: "Sisu", custom: true }],
};

/** Every place where the user writes, as it opens in `JOURNAL`. */
export const FORMS: Form[] = [
  { name: "an area's reflection", route: "/wheel/area/[id]", through: ["Reflect"] },
  { name: "an area's 10", route: "/wheel/area/[id]", through: [/^What a 10 looks like/] },
  { name: "a new reflection", route: "/wheel/reflect" },
  { name: "the month in a line", route: "/wheel/check-in/[id]" },
  { name: "a focus", route: "/wheel/focus/[id]" },
  { name: "an earlier reflection", route: "/wheel/reflection/[id]" },
  { name: "a value's meaning", route: "/values/value/[id]", through: ["Edit"] },
  { name: "an own word", route: "/values/choose", through: ["Edit Sisu"] },
  { name: "a moment", route: "/values/value/[id]", through: ["Add a moment"] },
  { name: "an affirmation", route: "/more/affirmations", through: ["Add an affirmation"] },
  { name: "a new goal", route: "/compass/new-goal" },
  { name: "an edited goal", route: "/compass/edit-goal/[id]" },
  { name: "a new step", route: "/compass/goal/[id]" },
  { name: "an edited step", route: "/compass/goal/[id]", through: [/^Edit.* Tell one person/] },
  { name: "an anchor", route: "/compass", through: ["Add a place"] },
  { name: "a note", route: "/summary/note/[id]" },
  { name: "a review", route: "/summary", through: ["Save review"] },
  { name: "a year's closing form", route: "/summary/year?year=2026" },
  { name: "the closing chapter", route: "/summary/chapters?year=2026&page=closing" },
  { name: "a recovery key", route: "/more/safe", through: [/^Recovery key/, "Next"] },
  { name: "an area's name", route: "/more/areas", through: [/^Spirit/] },
];

/** Launches the app afresh and goes to the form. */
export async function launchAt(phone: Phone, { route, through = [] }: Form): Promise<void> {
  await phone.launch(pathsOf(route)[0]);
  for (const button of through) await phone.press(button);
}
