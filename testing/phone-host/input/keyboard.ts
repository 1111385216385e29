import { FRAME_MS } from "../event-loop";
import type { RunningApp } from "../running-app";
import { textOf, type View } from "../views/view";

const SHARE_OF_WINDOW = 0.4;

/** The focus and the keyboard. The window keeps its size, as it does under edge-to-edge. */
export class Keyboard {
  isUp = false;
  private focused?: View;
  private changes = 0;

  constructor(private readonly app: RunningApp) {}

  get field(): View | undefined {
    return this.focused && this.app.tree.find(this.focused.tag);
  }

  /** Where the keyboard starts, or the window ends. */
  get top(): number {
    const { height } = this.app.device.settings.window;
    return this.isUp ? Math.round(height * (1 - SHARE_OF_WINDOW)) : height;
  }

  focus(field: View): void {
    if (field.tag === this.focused?.tag || field.props.editable === false) return;
    this.blur();
    this.focused = field;
    this.app.fabric.send(field, "topFocus");
    this.app.loop.later(() => this.follow(), FRAME_MS);
  }

  blur(field = this.focused): void {
    if (!field || field.tag !== this.focused?.tag) return;
    // A field that has been unmounted is told nothing.
    if (this.field) {
      this.app.fabric.send(field, "topEndEditing", { text: textOf(this.field) });
      this.app.fabric.send(field, "topBlur");
    }
    this.focused = undefined;
    this.app.loop.later(() => this.follow(), FRAME_MS);
  }

  setText(text: string): void {
    this.app.fabric.send(this.typedInto(), "topChange", { text, eventCount: ++this.changes });
  }

  pressReturn(): void {
    const field = this.typedInto();
    if (field.props.submitBehavior === "newline") return this.setText(`${textOf(field)}\n`);
    this.app.fabric.send(field, "topSubmitEditing", { text: textOf(field) });
    if (field.props.submitBehavior === "blurAndSubmit") this.blur();
  }

  private typedInto(): View {
    if (!this.field) throw new Error("No field has the focus.");
    return this.field;
  }

  /** Android says nothing as the focus moves between fields, and leaves out its navigation bar. */
  private follow(): void {
    const { os, settings } = this.app.device;
    const wasUp = this.isUp;
    this.isUp = this.focused !== undefined;
    if (wasUp === this.isUp && (os === "android" || !wasUp)) return;
    const { width, height } = settings.window;
    const covered = height - this.top - (os === "android" ? settings.insets.bottom : 0);
    const event = {
      endCoordinates: { screenX: 0, screenY: this.top, width, height: Math.max(0, covered) },
      duration: os === "ios" ? 250 : 0,
      easing: "keyboard",
    };
    for (const when of os === "ios" ? ["Will", "Did"] : ["Did"]) {
      this.app.emit(`keyboard${when}${this.isUp ? "Show" : "Hide"}`, event);
    }
  }
}
