import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { press, settle } from "./launch-app";

/** Opens the `WhenField` with this label and picks `when`. Android's dialog confirms by itself. */
export async function pickWhen(label: string, when: Date): Promise<void> {
  await press(new RegExp(`^${label}: `));
  fireEvent(screen.getByTestId("picker"), "change", { type: "set" }, when);
  if (Platform.OS === "ios") await press("Confirm");
  await settle(500);
}
