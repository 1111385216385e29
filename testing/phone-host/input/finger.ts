import { scrollBy } from "./scrolling";
import type { RunningApp } from "../running-app";
import { nameOf } from "../views/accessibility";
import { contains, isScroller, isSwitch, type Point, type View } from "../views/view";

const SCROLL_SLOP = 10;

/** What of the system's keeps a touch at this point from the app. */
function systemCover({ device, keyboard }: RunningApp, point: Point): string | undefined {
  const { window, insets } = device.settings;
  if (!contains({ x: 0, y: 0, ...window }, point)) return "is outside the window";
  if (point.y >= keyboard.top) return "is covered by the keyboard";
  if (point.y < insets.top) return "is under the status bar";
  return point.y > window.height - insets.bottom ? "is under the home bar" : undefined;
}

/** Why a touch at this point would miss the view, or nothing if it would land. */
export function obstacle(app: RunningApp, view: View, point: Point): string | undefined {
  const { width, height } = app.tree.boxOf(view);
  if (width === 0 || height === 0) return "has no size";
  const cover = systemCover(app, point);
  if (cover) return cover;
  const hit = app.tree.hitTest(point);
  if (!hit || app.tree.lineage(view).slice(1).includes(hit)) return "takes no touch there";
  if (app.tree.lineage(hit).includes(view)) return undefined;
  return `is covered by ${hit.kind} "${String(hit.props.testID ?? nameOf(hit)).slice(0, 60)}"`;
}

/** One touch. JavaScript has it until a gesture or a scroll view takes it away. */
export class Finger {
  private readonly target: View;
  private readonly lineage: View[];
  private at: Point;
  private heldByScript = true;
  private scroller?: View;

  constructor(
    private readonly app: RunningApp,
    private readonly start: Point,
  ) {
    const cover = systemCover(app, start);
    if (cover) throw new Error(`The point ${start.x}, ${start.y} ${cover}.`);
    this.at = start;
    this.target = app.tree.hitTest(start) ?? app.tree.front;
    this.lineage = app.tree.lineage(this.target);
    app.gestures.begin(this.lineage, start);
    this.tell("topTouchStart");
  }

  moveTo(point: Point): void {
    const { app, at: from } = this;
    this.at = point;
    app.gestures.move(point);
    if (!app.gestures.isActive) this.scroller ??= this.startedScrolling();
    if (this.scroller) {
      app.gestures.cancelWaiting();
      scrollBy(app, this.scroller, { x: from.x - point.x, y: from.y - point.y });
    }
    this.tell(this.scroller || app.gestures.isActive ? "topTouchCancel" : "topTouchMove");
  }

  lift(): void {
    const { app, target } = this;
    if (app.gestures.end()) this.tell("topTouchCancel");
    const { value, on, disabled, enabled } = target.props;
    const flips = this.heldByScript && isSwitch(target) && !disabled && enabled !== false;
    this.tell("topTouchEnd");
    if (flips) app.fabric.send(target, "topChange", { value: !(value ?? on) });
    if (this.scroller) app.fabric.send(this.scroller, "topScrollEndDrag");
  }

  private startedScrolling(): View | undefined {
    const { tree, fabric } = this.app;
    if (fabric.blocksScrolling) return undefined;
    const scroller = this.lineage.filter(isScroller).find((view) => {
      const [port, content] = [tree.frameOf(view), tree.frameOf(view.children.at(-1) ?? view)];
      const axis = content.width > port.width ? "x" : "y";
      const moved = Math.abs(this.at[axis] - this.start[axis]);
      return view.props.scrollEnabled !== false && moved > SCROLL_SLOP;
    });
    if (scroller) fabric.send(scroller, "topScrollBeginDrag");
    return scroller;
  }

  private tell(type: string): void {
    if (!this.heldByScript) return;
    const { app, target, at } = this;
    this.heldByScript = type === "topTouchStart" || type === "topTouchMove";
    const box = app.tree.boxOf(target);
    const touch = {
      ...{ identifier: 0, target: target.tag, timestamp: app.loop.elapsed },
      ...{ pageX: at.x, pageY: at.y, locationX: at.x - box.x, locationY: at.y - box.y },
    };
    const touches = this.heldByScript ? [touch] : [];
    app.fabric.send(target, type, { ...touch, touches, changedTouches: [touch] });
  }
}
