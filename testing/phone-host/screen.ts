import { Device } from "./device";
import { FRAME_MS } from "./event-loop";
import { Finger } from "./input/finger";
import { scrollBy } from "./input/scrolling";
import { Locator, matches, type Name } from "./locator";
import type { RunningApp } from "./running-app";
import {
  labelOf,
  nameOf,
  outline,
  plainText,
  roleOf,
  shownViews,
  spokenViews,
} from "./views/accessibility";
import { isScroller, isText, type Point, type View } from "./views/view";

export interface TouchOptions {
  /** How long the finger rests before it moves or lifts. */
  hold?: number;
  /** How long the app runs afterwards. */
  settle?: number;
}

/** Long enough for a save, and for a dialog to start taking touches. */
const SETTLE_MS = 700;
/** How far a dragging finger moves in a frame. */
const STRIDE = 6;
const CONTROLS = /^(button|link|tab|radio|checkbox|switch|slider|textbox)$/;

/** What a user can see and do on the phone's screen. */
export abstract class TouchScreen extends Device {
  abstract get app(): RunningApp;

  /** Runs the app for this long on the virtual clock, or until a condition holds. */
  async wait(milliseconds = SETTLE_MS, until?: () => boolean): Promise<void> {
    await this.app.loop.advance(milliseconds, until);
    this.expectNoProblems();
  }

  role(role: string, name?: Name): Locator {
    const fits = (view: View): boolean =>
      roleOf(view, this.app.tree) === role && matches(nameOf(view), name);
    return this.locate(name ? `${role} "${name}"` : role, fits, spokenViews);
  }

  label(label: Name): Locator {
    return this.locate(`label "${label}"`, (view) => matches(labelOf(view), label), spokenViews);
  }

  text(text: Name): Locator {
    const fits = (view: View): boolean => isText(view) && matches(plainText(view), text);
    return this.locate(`text "${text}"`, fits, shownViews);
  }

  testId(id: string): Locator {
    return this.locate(`test id "${id}"`, ({ props }) => props.testID === id, shownViews);
  }

  /** Everything that a user can operate. */
  controls(): Locator {
    const fits = (view: View): boolean => CONTROLS.test(roleOf(view, this.app.tree) ?? "");
    return this.locate("control", fits, spokenViews);
  }

  button = (name: Name): Locator => this.role("button", name);
  field = (name: Name): Locator => this.role("textbox", name);
  press = (name: Name): Promise<void> => this.button(name).tap();
  tab = (name: Name): Promise<void> => this.role("tab", name).tap();
  texts = (): string[] => shownViews(this.app.tree).filter(isText).map(plainText);
  outline = (): string => outline(this.app.tree);

  /** A finger through these points of the window, on whatever is there. One point is a tap. */
  async touch([start, ...rest]: Point[], { hold = 40, settle }: TouchOptions = {}): Promise<void> {
    if (!start) throw new Error("A touch needs a point.");
    const finger = new Finger(this.app, start);
    await this.wait(hold);
    let from = start;
    for (const to of rest) {
      const [across, down] = [to.x - from.x, to.y - from.y];
      const steps = Math.ceil(Math.hypot(across, down) / STRIDE);
      for (let step = 1; step <= steps; step++) {
        finger.moveTo({ x: from.x + (across * step) / steps, y: from.y + (down * step) / steps });
        await this.wait(FRAME_MS);
      }
      from = to;
    }
    finger.lift();
    await this.wait(settle);
  }

  /** Scrolls the page down by this much, or up if it is negative. Returns whether it moved. */
  async scroll(distance: number): Promise<boolean> {
    const scrollers = shownViews(this.app.tree).filter(isScroller);
    const moved = scrollers.some((view) => scrollBy(this.app, view, { x: 0, y: distance }));
    await this.wait(200);
    return moved;
  }

  get keyboardIsUp(): boolean {
    return this.app.keyboard.isUp;
  }

  async pressReturn(): Promise<void> {
    this.app.keyboard.pressReturn();
    await this.wait();
  }

  async hideKeyboard(): Promise<void> {
    this.app.keyboard.blur();
    await this.wait();
  }

  private locate(what: string, test: (view: View) => boolean, among: typeof shownViews): Locator {
    return new Locator(this, what, () => among(this.app.tree).filter(test));
  }
}
