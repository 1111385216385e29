/** The tabs that have a check-in's pages, so that Back returns to where one was opened. */
export type CheckInTab = "wheel" | "summary";
