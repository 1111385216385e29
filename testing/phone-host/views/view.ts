export type Props = Record<string, unknown>;

/** A shadow node. Each commit clones those that changed, and the `tag` stays. */
export interface View {
  tag: number;
  kind: string;
  props: Props;
  children: View[];
  /** React's own handle, which events are addressed to. */
  handle?: unknown;
}

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export const isText = ({ kind }: View): boolean => kind === "RCTText";
export const isField = ({ kind }: View): boolean => kind.includes("TextInput");
export const isSwitch = ({ kind }: View): boolean => kind.endsWith("Switch");
export const isModal = ({ kind }: View): boolean => kind === "RCTModalHostView";
export const isScroller = ({ kind }: View): boolean => kind.endsWith("ScrollView");

export function textOf(view: View): string {
  if (typeof view.props.text === "string") return view.props.text;
  const parts = view.children.map(textOf).filter(Boolean);
  return parts.join(view.kind.endsWith("Text") ? "" : " ");
}

/** The children that a phone draws: a stack shows its top screen, and the tabs their active one. */
export function drawnChildren({ kind, children }: View): View[] {
  if (kind.startsWith("RNSVG")) return [];
  return (kind === "RNSScreenStack" ? children.slice(-1) : children).filter(
    (child) =>
      child.props.activityState !== 0 &&
      child.props.display !== "none" &&
      !(isModal(child) && child.props.visible === false),
  );
}

export function descendants(root: View, childrenOf = (view: View) => view.children): View[] {
  const found: View[] = [];
  const visit = (view: View): void => {
    found.push(view);
    childrenOf(view).forEach(visit);
  };
  visit(root);
  return found;
}

export function contains(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;
}
