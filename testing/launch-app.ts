import { act, cleanupAsync, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import type { Journal } from "@/lib/journal/schema";
import { useJournalStore } from "@/lib/state/journal-store";
import { dropWaitingSaves } from "@/lib/state/paced-saves";
import { usePrompts } from "@/lib/state/prompts";

import { storageEntries } from "./journals";
import { phoneStorage } from "./phone-storage";

type Drawn = ReturnType<typeof screen.toJSON> | string | Drawn[];

/** A phone refuses these, though a browser and the test renderer take them. */
function stringsOutsideText(drawn: Drawn): string[] {
  if (typeof drawn === "string") return [drawn];
  if (Array.isArray(drawn)) return drawn.flatMap(stringsOutsideText);
  return drawn?.type === "Text" ? [] : stringsOutsideText(drawn?.children ?? []);
}

/** Lets writes, effects and timers run. `renderRouter` has put the clock under Jest's control. */
export async function settle(milliseconds = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  expect(stringsOutsideText(screen.toJSON())).toEqual([]);
}

/** Starts the whole app on what is stored now. Saves that were still waiting are lost, as in a kill. */
export async function relaunchApp(path = "/wheel"): Promise<void> {
  dropWaitingSaves();
  await cleanupAsync();
  useJournalStore.setState(useJournalStore.getInitialState());
  usePrompts.setState(usePrompts.getInitialState(), true);
  renderRouter("./app", { initialUrl: path });
  await settle();
  await settle();
}

/** Starts the whole app on this journal, or as a fresh install. */
export async function launchApp(journal?: Journal, path?: string): Promise<void> {
  phoneStorage.reset(journal && storageEntries(journal));
  await relaunchApp(path);
}

export async function press(name: string | RegExp, role = "button"): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}
