import type { ReactElement } from "react";

import { MissingPage } from "@/components/kit/missing-page";

export default function UnknownRoute(): ReactElement {
  return <MissingPage what="page" home="/wheel" homeLabel="Go to the wheel" />;
}
