import type { ReactElement } from "react";

import { LinkedCheckIn } from "@/components/check-in/linked-check-in";
import { WordsPage } from "@/components/check-in/words-page";

export default function CheckInRoute(): ReactElement {
  return <LinkedCheckIn page={WordsPage} tab="summary" />;
}
