import { descendants, drawnChildren, isField, isSwitch, isText, textOf, type View } from "./view";
import type { ViewTree } from "./view-tree";

/** React Native's older names for roles. */
const ARIA_ROLES: Record<string, string> = {
  adjustable: "slider",
  header: "heading",
  image: "img",
};

/** Direction marks take no room, and nobody hears them. */
export function plainText(view: View): string {
  return textOf(view).replace(/[\u200e\u200f\u2066-\u2069]/g, "");
}

export function roleOf(view: View, tree: ViewTree): string | undefined {
  const role = view.props.role ?? view.props.accessibilityRole;
  if (isField(view)) return "textbox";
  // iOS has no trait for a tab. VoiceOver says "tab" of a button in a tab bar.
  const isTabBar = ({ props }: View): boolean => props.accessibilityRole === "tabbar";
  if (role === "button" && tree.lineage(view).some(isTabBar)) return "tab";
  return typeof role === "string" ? (ARIA_ROLES[role] ?? role) : undefined;
}

export function labelOf({ props }: View): string | undefined {
  return typeof props.accessibilityLabel === "string" ? props.accessibilityLabel : undefined;
}

export function nameOf(view: View): string {
  return labelOf(view) ?? plainText(view);
}

export function hasState(view: View, state: "checked" | "selected" | "disabled"): boolean {
  const { accessibilityState, value, on, editable } = view.props;
  if (state === "checked" && isSwitch(view)) return (value ?? on) === true;
  return Object(accessibilityState)[state] === true || (state === "disabled" && editable === false);
}

function frontLayer({ front }: ViewTree): View {
  const drawn = descendants(front, drawnChildren);
  return drawn.findLast(({ props }) => props.accessibilityViewIsModal) ?? front;
}

/** The views of the screen or dialog in front, scrolled into view or not. */
export function shownViews(tree: ViewTree): View[] {
  return descendants(frontLayer(tree), drawnChildren);
}

/** Those of `shownViews` that are not hidden from a screen reader. */
export function spokenViews(tree: ViewTree): View[] {
  const isSpoken = ({ props }: View): boolean =>
    !props.accessibilityElementsHidden && props.importantForAccessibility !== "no-hide-descendants";
  return descendants(frontLayer(tree), (view) => drawnChildren(view).filter(isSpoken));
}

/** The screen as lines of roles, names and text. */
export function outline(tree: ViewTree): string {
  const lines = shownViews(tree).flatMap((view) => {
    const role = roleOf(view, tree) ?? (isText(view) ? "text" : labelOf(view) && "label");
    return role ? [`${role}: ${nameOf(view).slice(0, 160)}`] : [];
  });
  return lines.join("\n");
}
