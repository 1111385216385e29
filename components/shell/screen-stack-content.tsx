import type { ReactElement, ReactNode } from "react";

import { InLanguage } from "@/components/kit/in-language";

/** Goes round each screen of a stack. The tabs are a navigator, whose state must stay. */
export function screenLayout(screen: {
  route: { name: string };
  children: ReactNode;
}): ReactElement {
  if (screen.route.name === "(tabs)") return <>{screen.children}</>;
  return <InLanguage>{screen.children}</InLanguage>;
}
