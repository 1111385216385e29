import type { Node } from "yoga-layout/load";

import type { DeviceSettings } from "../device";
import { type Box, isField, isModal, isSwitch, isText, textOf, type View } from "./view";

export type Viewport = Pick<DeviceSettings, "window" | "fontScale">;
/** Each view's box within its parent, by tag. */
export type Frames = Map<number, Box>;
export type LayOut = (root: View, screen: Viewport) => Frames | Promise<Frames>;

/** Takes a number, or a percentage or a keyword where the style allows one. */
type Setter = (node: Node, value: never) => void;

// Each list is in the order of Yoga's enum.
const EDGES = ["Left", "Top", "Right", "Bottom", "Start", "End", "Horizontal", "Vertical", ""];
const SPACED = ["space-between", "space-around", "space-evenly"];
const JUSTIFY = ["flex-start", "center", "flex-end", ...SPACED];
const ALIGN = ["auto", "flex-start", "center", "flex-end", "stretch", "baseline", ...SPACED];
const DIRECTIONS = ["column", "column-reverse", "row", "row-reverse"];

const STYLES: Record<string, Setter> = {
  flex: (node, value) => node.setFlex(value),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  flexBasis: (node, value) => node.setFlexBasis(value),
  width: (node, value) => node.setWidth(value),
  height: (node, value) => node.setHeight(value),
  minWidth: (node, value) => node.setMinWidth(value),
  minHeight: (node, value) => node.setMinHeight(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  aspectRatio: (node, value) => node.setAspectRatio(value),
  columnGap: (node, value) => node.setGap(0, value),
  rowGap: (node, value) => node.setGap(1, value),
  gap: (node, value) => node.setGap(2, value),
  flexDirection: (node, value) => node.setFlexDirection(DIRECTIONS.indexOf(value)),
  justifyContent: (node, value) => node.setJustifyContent(JUSTIFY.indexOf(value)),
  alignItems: (node, value) => node.setAlignItems(ALIGN.indexOf(value)),
  alignSelf: (node, value) => node.setAlignSelf(ALIGN.indexOf(value)),
  alignContent: (node, value) => node.setAlignContent(ALIGN.indexOf(value)),
  flexWrap: (node, value) => node.setFlexWrap(["nowrap", "wrap", "wrap-reverse"].indexOf(value)),
  display: (node, value) => node.setDisplay(["flex", "none", "contents"].indexOf(value)),
  overflow: (node, value) => node.setOverflow(["visible", "hidden", "scroll"].indexOf(value)),
  position: (node, value) => node.setPositionType(value === "absolute" ? 2 : 1),
};
EDGES.forEach((name, edge) => {
  STYLES[`margin${name}`] = (node, value) => node.setMargin(edge, value);
  STYLES[`padding${name}`] = (node, value) => node.setPadding(edge, value);
  STYLES[`border${name}Width`] = (node, value) => node.setBorder(edge, value);
  STYLES[name.toLowerCase() || "inset"] = (node, value) => {
    if (typeof value !== "boolean" && value !== "auto") node.setPosition(edge, value);
  };
});

/** An estimate, since no font is loaded: each character is half as wide as the type is tall. */
function textSize(view: View, room: number, fontScale: number): Pick<Box, "width" | "height"> {
  const { fontSize = 14, lineHeight, numberOfLines, maxFontSizeMultiplier, multiline } = view.props;
  const most =
    view.props.allowFontScaling === false ? 1 : Number(maxFontSizeMultiplier) || Infinity;
  const scale = Math.min(fontScale, most);
  const paragraphs = textOf(view).split("\n");
  const widths = paragraphs.map(({ length }) => (length * Number(fontSize) * scale) / 2);
  const width = Math.min(room, Math.max(...widths));
  const lines = widths.reduce((sum, one) => sum + (Math.ceil(one / (width + 0.5)) || 1), 0);
  const limit = isField(view) && !multiline ? 1 : Number(numberOfLines) || Infinity;
  const line = Number(lineHeight ?? Number(fontSize) * 1.2) * scale;
  return { width, height: Math.min(lines, limit) * line };
}

/** Lays views out with Yoga, as React Native does. */
export async function loadLayout(): Promise<(root: View, screen: Viewport) => Frames> {
  const yoga = await (await import("yoga-layout/load")).loadYoga();
  const config = yoga.Config.create();
  config.setErrata(yoga.ERRATA_ALL);
  config.setPointScaleFactor(3);

  return (root, { window, fontScale }) => {
    const nodes = new Map<number, Node>();
    const build = (view: View): Node => {
      const node = yoga.Node.create(config);
      nodes.set(view.tag, node);
      const props = view === root || isModal(view) ? { ...view.props, ...window } : view.props;
      for (const name in props) if (props[name] != null) STYLES[name]?.(node, props[name] as never);
      if (isText(view) || isField(view)) {
        node.setMeasureFunc((room, bound) => textSize(view, bound ? room : Infinity, fontScale));
      } else if (isSwitch(view)) {
        node.setMeasureFunc(() => ({ width: 51, height: 31 }));
      } else if (!view.kind.startsWith("RNSVG")) {
        view.children.forEach((child, index) => node.insertChild(build(child), index));
      }
      return node;
    };
    const top = build(root);
    top.calculateLayout(window.width, window.height, yoga.DIRECTION_LTR);
    const frames: Frames = new Map();
    for (const [tag, node] of nodes) {
      const { left: x, top: y, width, height } = node.getComputedLayout();
      frames.set(tag, { x, y, width, height });
    }
    top.freeRecursive();
    return frames;
  };
}
