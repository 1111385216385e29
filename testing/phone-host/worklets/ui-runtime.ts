import { runInContext } from "node:vm";

import { strict } from "../native-calls";
import { adopt, createRealm, type Realm, setClock } from "../realm";
import type { RunningApp } from "../running-app";
import { accepted } from "../stand-in";
import { Serializer } from "./serializer";
import type { Props, View } from "../views/view";

type Work = (...args: unknown[]) => unknown;

const UI_RUNTIME_KIND = 2;

/** The second runtime, in which worklets run, and the native halves of Worklets and Reanimated. */
export class UiRuntime {
  /** What animations have set on each view, by tag. */
  readonly animatedProps = new Map<number, Props>();
  private readonly realm = createRealm();
  private readonly serializer: Serializer;
  private readonly listeners = new Map<number, { worklet: unknown; name: string; tag: number }>();
  private lastListener = 0;

  constructor(private readonly app: RunningApp) {
    const { realm } = this;
    const { loop, device } = app;
    this.serializer = new Serializer(app.realm, realm);
    setClock(realm, () => Math.floor(device.now));
    for (const [name, method] of Object.entries(this.serializer.methodsFor(realm))) {
      realm[`_${name}`] = method;
    }
    Object.assign(realm, {
      global: realm,
      _WORKLET: true,
      __DEV__: false,
      __RUNTIME_KIND: UI_RUNTIME_KIND,
      __RUNTIME_NAME: "UI",
      __workletsModuleProxy: this.worklets(realm),
      __nativeRequestAnimationFrame: (draw: Work) => loop.nextFrame(draw, "ui"),
      performance: { now: () => loop.elapsed },
      _getAnimationTimestamp: () => loop.elapsed,
      _toString: String,
      _maybeFlushUIUpdatesQueue: () => undefined,
      _updateProps: (changes: { shadowNodeWrapper: View; updates: Props }[]) => {
        for (const { shadowNodeWrapper: view, updates } of changes) {
          this.animatedProps.set(view.tag, { ...this.animatedProps.get(view.tag), ...updates });
        }
      },
    });
  }

  /** Gives a view's event to the worklets that listen for it. */
  send(viewTag: number, eventName: string, event: object): void {
    const { loop } = this.app;
    const payload = adopt(this.realm, { ...event, eventName });
    for (const { worklet, name, tag } of this.listeners.values()) {
      if (tag !== viewTag || name !== eventName) continue;
      this.schedule(() => this.unpacked<Work>(worklet)(loop.elapsed, payload));
    }
  }

  worklets(caller: Realm): object {
    const { app, serializer } = this;
    const runNow = (worklet: unknown): unknown => {
      const result = this.unpacked<Work>(worklet)();
      return serializer.isPacked(result) ? serializer.unpack(result, app.realm) : undefined;
    };
    return strict(app, "Worklets", {
      ...serializer.methodsFor(caller),
      ...accepted("setDynamicFeatureFlag", "getUIRuntimeHolder", "getUISchedulerHolder"),
      getStaticFeatureFlag: () => false,
      // Each unpacker comes as its code, its location and its source map.
      loadUnpackers: (...parts: string[]) =>
        parts
          .filter((_, at) => at % 3 === 0)
          .forEach((code) => runInContext(`(${code})`, this.realm).call({ __closure: {} })),
      runOnUISync: runNow,
      runOnRuntimeSyncWithId: (_: number, worklet: unknown) => runNow(worklet),
      scheduleOnUI: (batch: unknown) =>
        this.schedule(() => this.unpacked<Work[]>(batch).forEach((work) => app.guard(work))),
      scheduleOnRuntimeWithId: (_: number, work: unknown) => this.schedule(() => runNow(work)),
      scheduleOnRN: (work: unknown, args: unknown) =>
        void app.loop.later(() =>
          this.unpacked<Work>(work, app.realm)(...(this.unpacked<[]>(args, app.realm) ?? [])),
        ),
    });
  }

  reanimated(): object {
    return strict(this.app, "Reanimated", {
      ...accepted("setDynamicFeatureFlag", "markNodeAsRemovable", "unmarkNodeAsRemovable"),
      getStaticFeatureFlag: () => false,
      getSettledUpdates: () => [],
      registerEventHandler: (worklet: unknown, name: string, tag: number) => {
        this.listeners.set(++this.lastListener, { worklet, name, tag });
        return this.lastListener;
      },
      unregisterEventHandler: (id: number) => void this.listeners.delete(id),
    });
  }

  private unpacked<Value>(packed: unknown, realm = this.realm): Value {
    return this.serializer.unpack(packed, realm) as Value;
  }

  private schedule(work: () => unknown): void {
    const run = (): void => {
      work();
      (this.realm.__callMicrotasks as Work | undefined)?.();
    };
    this.app.loop.later(run, 0, { thread: "ui" });
  }
}
