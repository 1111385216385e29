import { useNavigation } from "expo-router";

/** Screens left open in the other tabs were about the records of the journal that was replaced. */
export function useCloseOtherTabs(): () => void {
  const tabs = useNavigation("/(tabs)");
  return () => {
    const state = tabs.getState();
    const here = state?.routes[state.index];
    if (here) tabs.dispatch({ type: "RESET", payload: { index: 0, routes: [here] } });
  };
}
