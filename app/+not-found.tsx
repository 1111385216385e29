import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";

import { MissingPage } from "@/components/kit/missing-page";

export default function UnknownRoute(): ReactElement {
  return <MissingPage title={t`This page isn't here`} />;
}
