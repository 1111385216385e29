import { bundleFor } from "./bundle";
import type { Device } from "./device";
import { EventLoop } from "./event-loop";
import { installGlobals } from "./globals";
import { Gestures } from "./input/gestures";
import { Keyboard } from "./input/keyboard";
import { installModules } from "./module-registry";
import { adopt, createRealm, watchRejections } from "./realm";
import { Fabric } from "./views/fabric";
import type { LayOut } from "./views/layout";
import { Mounting } from "./views/mounting";
import { ViewTree } from "./views/view-tree";
import { UiRuntime } from "./worklets/ui-runtime";

const describe = (error: unknown): string => String(Object(error).stack ?? error);

/** One run of the app, from its launch until it is killed. */
export class RunningApp {
  readonly realm = createRealm();
  readonly loop: EventLoop = new EventLoop(this);
  readonly keyboard: Keyboard = new Keyboard(this);
  readonly gestures: Gestures = new Gestures(this);
  readonly tree: ViewTree;
  readonly fabric: Fabric;
  readonly ui: UiRuntime;
  state: "active" | "inactive" | "background" = "active";
  private readonly mounting: Mounting = new Mounting(this);
  private readonly emitters: ReturnType<typeof installModules>;

  constructor(
    readonly device: Device,
    layOut: LayOut,
    /** The link that opened the app. */
    readonly url: string | null,
  ) {
    this.tree = new ViewTree(device.settings, layOut);
    this.fabric = new Fabric(this);
    this.ui = new UiRuntime(this);
    installGlobals(this);
    this.emitters = installModules(this);
    watchRejections(this.realm, (why) => this.report(`Unhandled rejection: ${describe(why)}`));
    const { script } = bundleFor(device.os);
    this.loop.later(() => {
      script.runInContext(this.realm);
      const start = { rootTag: 1, initialProps: {}, fabric: true };
      this.callGlobal("RN$AppRegistry", "runApplication", "main", start);
    });
  }

  /** Nothing of the app runs after this, and it is given no warning. */
  kill(): void {
    this.loop.stopped = true;
  }

  report(problem: string): void {
    if (!this.loop.stopped) this.device.problems.push(problem);
  }

  guard(work: () => unknown): void {
    try {
      work();
    } catch (error) {
      this.report(`The app threw: ${describe(error)}`);
    }
  }

  afterTask(): Promise<void> {
    return this.mounting.catchUp();
  }

  /** Sends an event as a TurboModule does. */
  emit(event: string, payload?: unknown): void {
    this.loop.later(() => this.callGlobal("__rctDeviceEventEmitter", "emit", event, payload));
  }

  /** Sends an event from an Expo module. */
  emitFrom(module: string, event: string, payload?: unknown): void {
    this.loop.later(() => this.emitters.get(module)?.emit(event, adopt(this.realm, payload)));
  }

  moveTo(state: RunningApp["state"]): void {
    this.state = state;
    this.loop.paused = state === "background";
    this.emit("appStateDidChange", { app_state: state });
  }

  private callGlobal(name: string, method: string, ...args: unknown[]): void {
    Object(this.realm[name])[method](...args.map((arg) => adopt(this.realm, arg)));
  }
}
