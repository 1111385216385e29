import { Redirect } from "expo-router";
import type { ReactElement } from "react";

export default function StartRoute(): ReactElement {
  return <Redirect href="/wheel" />;
}
