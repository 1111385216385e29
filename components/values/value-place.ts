/** A value, and the tab whose stack its page is on. Its links stay in that tab. */
export interface ValuePlace {
  id: string;
  tab: "values" | "summary" | "wheel";
}
