import type { RunningApp } from "../running-app";
import { isScroller, type Point, type View } from "../views/view";

/** Scrolls as near to `wanted` as the content allows. Returns whether anything moved. */
export function scrollTo({ tree, fabric }: RunningApp, scroller: View, wanted: Point): boolean {
  const frame = tree.frameOf(scroller);
  const content = tree.frameOf(scroller.children.at(-1) ?? scroller);
  const before = tree.offsetOf(scroller);
  const contentOffset = {
    x: Math.max(0, Math.min(wanted.x, content.width - frame.width)),
    y: Math.max(0, Math.min(wanted.y, content.height - frame.height)),
  };
  if (contentOffset.x === before.x && contentOffset.y === before.y) return false;
  tree.offsets.set(scroller.tag, contentOffset);
  fabric.send(scroller, "topScroll", {
    contentOffset,
    contentInset: { top: 0, right: 0, bottom: 0, left: 0 },
    contentSize: { width: content.width, height: content.height },
    layoutMeasurement: { width: frame.width, height: frame.height },
    zoomScale: 1,
  });
  return true;
}

/** As a finger would, so a locked scroll view stays put. */
export function scrollBy(app: RunningApp, scroller: View, by: Point): boolean {
  const { x, y } = app.tree.offsetOf(scroller);
  if (scroller.props.scrollEnabled === false) return false;
  return scrollTo(app, scroller, { x: x + by.x, y: y + by.y });
}

/** Centres the view in each scroll view that cuts off any of it. */
export function scrollIntoView(app: RunningApp, view: View): void {
  const { tree, keyboard, device } = app;
  const { insets, window } = device.settings;
  const shift = (start: number, size: number, from: number, to: number): number =>
    start >= from && start + size <= to ? 0 : start + size / 2 - (from + to) / 2;
  for (const scroller of tree.lineage(view).slice(1).filter(isScroller)) {
    const [box, port] = [tree.boxOf(view), tree.boxOf(scroller)];
    const bottom = Math.min(port.y + port.height, keyboard.top, window.height - insets.bottom);
    scrollBy(app, scroller, {
      x: shift(box.x, box.width, port.x, port.x + port.width),
      y: shift(box.y, box.height, Math.max(port.y, insets.top), bottom),
    });
  }
}
