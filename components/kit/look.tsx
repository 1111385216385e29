import { createContext, type ReactElement, type ReactNode, use } from "react";
import { StyleSheet } from "react-native";

import { type Look, lookFor } from "@/lib/look/look";

const LookContext = createContext<Look>(lookFor("dawn", "light"));

export function LookProvider(props: { look: Look; children: ReactNode }): ReactElement {
  return <LookContext value={props.look}>{props.children}</LookContext>;
}

export function useLook(): Look {
  return use(LookContext);
}

/** Makes a hook for styles that depend on the look. Each sheet is built once for each look. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (look: Look) => Styles,
): () => Styles {
  const sheets = new Map<Look, Styles>();
  const sheetFor = (look: Look): Styles => {
    const sheet = sheets.get(look) ?? StyleSheet.create(build(look));
    sheets.set(look, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useLook());
  };
}
