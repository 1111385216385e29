/** The eight default areas, in wheel order. */
export const DEFAULT_AREA_LOOKS = [
  { name: "Health", color: "#1FA172" },
  { name: "Career", color: "#4A8BEB" },
  { name: "Finances", color: "#B8860B" },
  { name: "Relationships", color: "#EB5585" },
  { name: "Family & Friends", color: "#E06C2B" },
  { name: "Personal Growth", color: "#689818" },
  { name: "Fun & Recreation", color: "#D15BC8" },
  { name: "Environment", color: "#1A9BB0" },
] as const;
