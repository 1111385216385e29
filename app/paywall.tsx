import { type ReactElement, useEffect } from "react";

import { AppText } from "@/components/kit/app-text";
import { Page } from "@/components/kit/page";
import { paywallClosed } from "@/lib/state/pro-gate";

export default function PaywallRoute(): ReactElement {
  useEffect(() => paywallClosed, []);
  return (
    <Page title="Wheel Life Pro">
      <AppText>Store unavailable, try later</AppText>
    </Page>
  );
}
