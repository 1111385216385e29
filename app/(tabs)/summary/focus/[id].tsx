import type { ReactElement } from "react";

import { FocusPage } from "@/components/check-in/focus-page";
import { LinkedCheckIn } from "@/components/check-in/linked-check-in";

export default function FocusRoute(): ReactElement {
  return <LinkedCheckIn page={FocusPage} tab="summary" />;
}
