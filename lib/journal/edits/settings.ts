import type { Edit } from "./edit";
import type { Settings } from "../schema";
import { withDefaultAreas } from "../schema/blank";

export const finishOnboarding: Edit<void> = ({ settings, lifeAreas }) => ({
  changes: { settings: { ...settings, onboarded: true }, lifeAreas: withDefaultAreas(lifeAreas) },
});

type Preferences = Omit<Settings, "isPro" | "onboarded" | "schemaVersion">;

export const changePreferences: Edit<Partial<Preferences>> = ({ settings }, preferences) => ({
  changes: { settings: { ...settings, ...preferences } },
});

/** Records what the store confirmed. Losing Pro changes nothing else. */
export const recordEntitlement: Edit<boolean> = ({ settings }, isPro) => ({
  changes: settings.isPro === isPro ? {} : { settings: { ...settings, isPro } },
});
