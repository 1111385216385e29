import { DEFAULT_AREA_LOOKS } from "@/lib/content/areas";

import { type Journal, type LifeArea, SCHEMA_VERSION } from "./index";

export const DEFAULT_AREAS: readonly LifeArea[] = DEFAULT_AREA_LOOKS.map((look, order) => ({
  id: `00000000-0000-4000-8000-00000000000${order + 1}`,
  ...look,
  order,
  active: true,
  isDefault: true,
}));

/** A default area that was never renamed, whose name is the app's and not the user's. */
export function hasDefaultName({ id, name }: Pick<LifeArea, "id" | "name">): boolean {
  return DEFAULT_AREAS.some((area) => area.id === id && area.name === name);
}

/** The journal before onboarding. */
export const BLANK_JOURNAL: Journal = {
  settings: {
    themeMode: "system",
    palette: "dawn",
    reminderOn: false,
    reminderDay: 1,
    reminderTime: "19:00",
    onboarded: false,
    isPro: false,
    schemaVersion: SCHEMA_VERSION,
  },
  lifeAreas: [],
  assessments: [],
  questionAnswers: [],
  reflections: [],
  affirmations: [],
  values: [],
  chosenValues: [],
  matrixCells: [],
  anchors: [],
  goals: [],
  steps: [],
  notes: [],
  reviews: [],
};

/** Brings back default areas that were lost, since the free wheel is made of them. */
export function withDefaultAreas(areas: readonly LifeArea[]): readonly LifeArea[] {
  const short = DEFAULT_AREAS.length - areas.filter((area) => area.isDefault).length;
  const lost = DEFAULT_AREAS.filter(({ id }) => !areas.some((area) => area.id === id));
  return short > 0 && lost.length > 0 ? [...areas, ...lost.slice(0, short)] : areas;
}
