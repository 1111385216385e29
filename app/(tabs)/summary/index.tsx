import type { ReactElement } from "react";

import { Page } from "@/components/kit/page";
import { PageHeading } from "@/components/kit/page-frame";

export default function SummaryRoute(): ReactElement {
  return (
    <Page>
      <PageHeading title="Summary" />
    </Page>
  );
}
