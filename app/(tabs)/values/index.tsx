import type { ReactElement } from "react";

import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";

export default function ValuesRoute(): ReactElement {
  return (
    <Page>
      <PageHeading title="Values" />
    </Page>
  );
}
