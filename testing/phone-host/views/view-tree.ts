import type { Frames, LayOut, Viewport } from "./layout";
import {
  type Box,
  contains,
  descendants,
  drawnChildren,
  isModal,
  isScroller,
  type Point,
  type View,
} from "./view";

const NOWHERE: Box = { x: 0, y: 0, width: 0, height: 0 };

/** The committed views, and where each one is in the window. */
export class ViewTree {
  root: View = { tag: 1, kind: "Root", props: {}, children: [] };
  commits = 0;
  /** How far each scroll view has scrolled, by tag. */
  readonly offsets = new Map<number, Point>();
  private frames: Frames = new Map();
  private laidOut?: View;
  private layingOut?: Promise<unknown>;
  private places?: Map<number, { view: View; parent?: View }>;

  constructor(
    private readonly screen: Viewport,
    private readonly layOut: LayOut,
  ) {}

  commit(children: View[]): void {
    this.root = { ...this.root, children };
    this.places = undefined;
    this.commits++;
  }

  /** Takes effect at once, unless the layout runs in another process. */
  async updateLayout(): Promise<void> {
    if (this.laidOut !== this.root) {
      this.laidOut = this.root;
      const frames = this.layOut(this.root, this.screen);
      if (frames instanceof Map) this.frames = frames;
      else this.layingOut = frames.then((ready) => (this.frames = ready));
    }
    await this.layingOut;
  }

  /** The view as it is now, or nothing if it has gone. */
  find(tag: number): View | undefined {
    return this.placeOf(tag)?.view;
  }

  /** The view, then its ancestors as far as its window: a modal or the root. */
  lineage({ tag }: View): View[] {
    const views: View[] = [];
    let view = this.find(tag);
    while (view) {
      views.push(view);
      view = isModal(view) ? undefined : this.placeOf(view.tag)?.parent;
    }
    return views;
  }

  /** The window that takes touches. */
  get front(): View {
    return descendants(this.root, drawnChildren).findLast(isModal) ?? this.root;
  }

  frameOf({ tag }: View): Box {
    return this.frames.get(tag) ?? NOWHERE;
  }

  offsetOf({ tag }: View): Point {
    return this.offsets.get(tag) ?? { x: 0, y: 0 };
  }

  boxOf(view: View): Box {
    void this.updateLayout();
    const box = { ...this.frameOf(view), x: 0, y: 0 };
    for (const step of this.lineage(view).slice(0, -1)) {
      const scrolled = step.tag === view.tag ? NOWHERE : this.offsetOf(step);
      box.x += this.frameOf(step).x - scrolled.x;
      box.y += this.frameOf(step).y - scrolled.y;
    }
    return box;
  }

  /** The view that a finger lands on at this point of `view`, which is the window at first. */
  hitTest(point: Point, view = this.front): View | undefined {
    const { pointerEvents, overflow } = view.props;
    const inside = contains({ ...this.frameOf(view), x: 0, y: 0 }, point);
    const clips = overflow === "hidden" || isScroller(view);
    if (pointerEvents === "none" || (clips && !inside)) return undefined;
    const layer = ({ props }: View): number => Number(props.zIndex ?? 0);
    const children = pointerEvents === "box-only" ? [] : drawnChildren(view);
    for (const child of children.sort((a, b) => layer(a) - layer(b)).reverse()) {
      const [{ x, y }, scrolled] = [this.frameOf(child), this.offsetOf(view)];
      const hit = this.hitTest({ x: point.x + scrolled.x - x, y: point.y + scrolled.y - y }, child);
      if (hit) return hit;
    }
    return inside && pointerEvents !== "box-none" ? view : undefined;
  }

  private placeOf(tag: number): { view: View; parent?: View } | undefined {
    if (!this.places) {
      this.places = new Map([[this.root.tag, { view: this.root }]]);
      for (const parent of descendants(this.root)) {
        for (const view of parent.children) this.places.set(view.tag, { view, parent });
      }
    }
    return this.places.get(tag);
  }
}
