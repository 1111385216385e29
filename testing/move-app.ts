import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { settle } from "./launch-app";

/** Sends the app to the background or brings it back, through the preset's own `AppState` mock. */
export async function moveApp(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listening = calls.filter(
    ([event], at) => event === "change" && results[at]?.value.remove.mock.calls.length === 0,
  );
  act(() => listening.forEach(([, listener]) => listener(state)));
  await settle();
}
