import type { CollectionName, Journal } from "@/lib/journal/schema";

import { storageEntries } from "../journals";
import type { DeviceSettings, Os } from "./device";
import { answerPicker } from "./modules/date-picker";
import { linkTo } from "./modules/expo-core";
import { uninstallSecrets } from "./modules/secure-store";
import { announceSettings } from "./modules/settings";
import { RunningApp } from "./running-app";
import { TouchScreen } from "./screen";
import type { LayOut } from "./views/layout";
import { descendants, drawnChildren, isModal } from "./views/view";

type Settings = Partial<DeviceSettings> & { now?: string };

export interface Installation extends Settings {
  /** Leave it out for a fresh install. */
  journal?: Journal;
  /** More storage entries, or replacements. */
  storage?: Record<string, string>;
}

const LAUNCH_MS = 1500;

/** A phone that runs the app's real bundle. See docs/testing.md. */
export class Phone extends TouchScreen {
  private running?: RunningApp;

  constructor(
    os: Os,
    private readonly layOut: LayOut,
  ) {
    super(os);
  }

  get app(): RunningApp {
    if (!this.running) throw new Error("The app is not running.");
    return this.running;
  }

  get isRunning(): boolean {
    return this.running?.loop.stopped === false;
  }

  /** Installs the app afresh and launches it. */
  async open({ path, ...installation }: Installation & { path?: string } = {}): Promise<void> {
    await this.install(installation);
    await this.launch(path);
  }

  /** Replaces the app's storage and files, and does not launch it. */
  async install({ journal, storage, ...settings }: Installation = {}): Promise<void> {
    this.kill();
    this.storage.reset({ ...(journal && storageEntries(journal)), ...storage });
    this.files.reset();
    uninstallSecrets(this);
    await this.set(settings);
  }

  /** Starts the app on what is stored, by a link if there is a path. A running app is killed. */
  async launch(path?: string, settle = LAUNCH_MS, until?: () => boolean): Promise<void> {
    if (this.running) this.kill();
    this.running = new RunningApp(this, this.layOut, path ? linkTo(this, path) : null);
    await this.wait(settle, until);
  }

  /** Ends the app with no warning, and clears the faults of its storage and files. */
  kill(): void {
    this.running?.kill();
    this.running = undefined;
    this.storage.restart();
    this.files.restart();
  }

  /** Follows a link into the running app. */
  async goTo(path: string): Promise<void> {
    this.app.emit("url", { url: linkTo(this, path) });
    await this.wait();
  }

  /** Changes the phone's clock or settings, and tells a running app what a phone would. */
  async set({ now, ...changes }: Settings): Promise<void> {
    Object.assign(this.settings, changes);
    process.env.TZ = this.settings.timeZone;
    if (now) this.now = Date.parse(now);
    if (!this.running) return;
    announceSettings(this.running, changes);
    await this.wait();
  }

  /** iOS passes through "inactive" each way. Android has no such state, and only loses focus. */
  async moveTo(state: RunningApp["state"], settle?: number): Promise<void> {
    const { app, os } = this;
    if (os === "android") app.emit("appStateFocusChange", state === "active");
    else if (app.state !== "inactive" && app.state !== state) app.moveTo("inactive");
    await this.wait(0);
    if (state !== "inactive" && state !== app.state) app.moveTo(state);
    await this.wait(settle);
  }

  /** Android's Back, which first closes the keyboard. On iOS, a swipe from the edge. */
  async back(): Promise<void> {
    const { app, os } = this;
    const { front } = app.tree;
    if (os === "ios") {
      const screen = descendants(front, drawnChildren)
        .findLast(({ kind, children }) => kind === "RNSScreenStack" && children.length > 1)
        ?.children.at(-1);
      const event = screen?.props.preventNativeDismiss ? "NativeDismissCancelled" : "Dismissed";
      if (screen && screen.props.gestureEnabled !== false) {
        app.fabric.send(screen, `top${event}`, { dismissCount: 1 });
      }
    } else if (app.keyboard.isUp) app.keyboard.blur();
    else if (isModal(front)) app.fabric.send(front, "topRequestClose");
    else app.emit("hardwareBackPress");
    await this.wait();
  }

  /** Opens the date or time field with this label, and picks a local "2027-03-01T09:30". */
  async pickWhen(label: string, when: string): Promise<void> {
    await this.press(new RegExp(`^${label}: `));
    answerPicker(this.app, new Date(when));
    await this.wait();
    if (this.os === "ios") await this.press("Confirm");
  }

  /** A collection that is small enough to be plain JSON under its key. */
  stored<Name extends CollectionName>(name: Name): Journal[Name] {
    return JSON.parse(this.storage.values.get(`wheel-life:${name}`) ?? "[]");
  }
}
