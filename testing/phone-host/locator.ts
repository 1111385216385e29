import { FRAME_MS } from "./event-loop";
import { obstacle } from "./input/finger";
import { scrollIntoView } from "./input/scrolling";
import type { TouchScreen, TouchOptions } from "./screen";
import { hasState, nameOf } from "./views/accessibility";
import { type Box, type Point, type Props, textOf, type View } from "./views/view";

/** A string matches the whole of a name. */
export type Name = string | RegExp;

const CENTRE: Point = { x: 0.5, y: 0.5 };
const RETRY_MS = 100;
const RETRIES = 20;

export function matches(text: string | undefined, name?: Name): boolean {
  if (text === undefined || name === undefined) return text !== undefined;
  return typeof name === "string" ? text === name : name.test(text);
}

/** A way to find views, which looks afresh each time it is used. */
export class Locator {
  constructor(
    readonly screen: TouchScreen,
    readonly description: string,
    readonly views: () => View[],
  ) {}

  /** A negative index counts from the end. */
  nth(index: number): Locator {
    const one = (): View[] => this.views().slice(index, index + 1 || undefined);
    return new Locator(this.screen, `${this.description} at ${index}`, one);
  }

  all(): Locator[] {
    return this.views().map((_, index) => this.nth(index));
  }

  inside(parent: Locator): Locator {
    return new Locator(this.screen, `${this.description} in ${parent.description}`, () => {
      const parents = new Set(parent.views());
      const { tree } = this.screen.app;
      return this.views().filter((view) => tree.lineage(view).some((step) => parents.has(step)));
    });
  }

  count = (): number => this.views().length;
  names = (): string[] => this.views().map(nameOf);
  name = (): string => nameOf(this.only());
  isChecked = (): boolean => hasState(this.only(), "checked");
  isSelected = (): boolean => hasState(this.only(), "selected");
  isDisabled = (): boolean => hasState(this.only(), "disabled");
  isFocused = (): boolean => this.screen.app.keyboard.field === this.only();
  hasReaderFocus = (): boolean => this.screen.app.fabric.readerFocus === this.only().tag;
  box = (): Box => this.screen.app.tree.boxOf(this.only());

  /** A field's text, or a slider's number. */
  value(): string | number {
    return Object(this.only().props.accessibilityValue).now ?? textOf(this.only());
  }

  /** The native props, with what animations have set. */
  props(): Props {
    const { props, tag } = this.only();
    return { ...props, ...this.screen.app.ui.animatedProps.get(tag) };
  }

  /** The point of the window at these shares of the view's width and height. */
  point(at = CENTRE): Point {
    const { x, y, width, height } = this.box();
    return { x: x + width * at.x, y: y + height * at.y };
  }

  /** Why a finger could not touch it where it now is, or nothing if one could. */
  obstacle(at = CENTRE): string | undefined {
    return obstacle(this.screen.app, this.only(), this.point(at));
  }

  /** Waits for it, scrolls to it, and fails unless a finger can then touch it. */
  async reach(at = CENTRE): Promise<Point> {
    for (let tries = 0; tries < RETRIES; tries++) {
      if (this.count() > 0) {
        scrollIntoView(this.screen.app, this.only());
        await this.screen.wait(0);
        if (!this.obstacle(at)) return this.point(at);
      }
      await this.screen.wait(RETRY_MS);
    }
    throw new Error(`"${this.name()}" ${this.obstacle(at)}.`);
  }

  /** Pages down a list until it has drawn this. */
  async scrollTo(): Promise<void> {
    while (this.count() === 0 && (await this.screen.scroll(500)));
    await this.reach();
  }

  async tap({ at, ...options }: TouchOptions & { at?: Point } = {}): Promise<void> {
    const point = await this.reach(at);
    if (this.isDisabled()) throw new Error(`${this.description} is disabled.`);
    await this.screen.touch([point], options);
  }

  /** The second tap lands on whatever is in that place by then. */
  async doubleTap(): Promise<void> {
    const point = await this.reach();
    await this.screen.touch([point], { settle: 80 });
    await this.screen.touch([point]);
  }

  /** Each point is in shares of the view's width and height. */
  async drag(from: Point, ...through: Point[]): Promise<void> {
    await this.reach(from);
    await this.screen.touch([from, ...through].map((at) => this.point(at)));
  }

  /** Replaces a field's text, as a paste does. Only a frame passes, so no autosave has run. */
  async fill(text: string): Promise<void> {
    await this.focus();
    this.screen.app.keyboard.setText(text);
    await this.screen.wait(FRAME_MS);
  }

  /** Adds to a field's text, a key at a time. */
  async type(text: string, pause = 120): Promise<void> {
    await this.focus();
    for (const key of text) {
      this.screen.app.keyboard.setText(textOf(this.only()) + key);
      await this.screen.wait(pause);
    }
  }

  /** Does what a screen reader would, such as "increment". */
  async act(actionName: string): Promise<void> {
    const offered = [this.only().props.accessibilityActions].flat();
    if (!offered.some((action) => Object(action).name === actionName)) {
      throw new Error(`${this.description} does not offer ${actionName}.`);
    }
    this.screen.app.fabric.send(this.only(), "topAccessibilityAction", { actionName });
    await this.screen.wait();
  }

  private async focus(): Promise<void> {
    if (this.count() === 0 || !this.isFocused()) await this.tap();
    if (!this.isFocused()) throw new Error(`${this.description} did not take the focus.`);
  }

  private only(): View {
    const [view, ...others] = this.views();
    if (view && others.length === 0) return view;
    const found = view ? `${others.length + 1} of` : "no";
    throw new Error(`Found ${found} ${this.description} in:\n${this.screen.outline()}`);
  }
}
