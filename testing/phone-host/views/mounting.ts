import { scrollTo } from "../input/scrolling";
import type { RunningApp } from "../running-app";
import { descendants, drawnChildren, isField, isModal, type View } from "./view";

/** Tells the app what native views would as they appear, move and go. */
export class Mounting {
  private mounted?: View;
  /** The last report of each kind to each view. */
  private readonly told = new Map<string, string>();
  private readonly focusedOnce = new Set<number>();

  constructor(private readonly app: RunningApp) {}

  async catchUp(): Promise<void> {
    const { tree, keyboard } = this.app;
    if (this.mounted === tree.root) return;
    this.mounted = tree.root;
    await tree.updateLayout();
    for (const view of descendants(tree.root)) this.mount(view);

    const fields = descendants(tree.root, drawnChildren).filter(isField);
    if (!fields.some(({ tag }) => tag === keyboard.field?.tag)) keyboard.blur();
    for (const field of fields) {
      if (field.props.autoFocus && !this.focusedOnce.has(field.tag)) keyboard.focus(field);
      this.focusedOnce.add(field.tag);
    }
  }

  private mount(view: View): void {
    const { app } = this;
    const { insets, window } = app.device.settings;
    const layout = app.tree.frameOf(view);
    if (view.props.onLayout) this.tell(view, "layout", "topLayout", { layout });
    if (view.kind === "RNCSafeAreaProvider") {
      this.tell(view, "insets", "topInsetsChange", { insets, frame: { x: 0, y: 0, ...window } });
    } else if (isModal(view)) {
      this.tell(view, "shown", view.props.visible === false ? "topDismiss" : "topShow");
    } else if (isField(view)) {
      const contentSize = { width: layout.width, height: layout.height };
      this.tell(view, "size", "topContentSizeChange", { contentSize });
    } else if (app.tree.offsets.has(view.tag)) {
      // Its content may have shrunk.
      scrollTo(app, view, app.tree.offsetOf(view));
    } else if (view.kind.includes("Image") && /"https?:/.test(JSON.stringify(view.props))) {
      app.report("The app used the network: it shows a remote image.");
    }
  }

  private tell(view: View, topic: string, type: string, event?: object): void {
    const [key, news] = [`${view.tag} ${topic}`, JSON.stringify([type, event])];
    if (this.told.get(key) !== news) this.app.fabric.send(view, type, event);
    this.told.set(key, news);
  }
}
