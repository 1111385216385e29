import { Fragment, type ReactElement, type ReactNode } from "react";

import { useLanguageKey } from "@/lib/state/language";

/** Mounts its children afresh when the language changes. A navigator inside would lose its state. */
export function InLanguage({ children }: { children: ReactNode }): ReactElement {
  return <Fragment key={useLanguageKey()}>{children}</Fragment>;
}
