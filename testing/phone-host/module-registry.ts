import { randomUUID } from "node:crypto";

import { STAND_INS } from "./modules";
import { nativeModule } from "./native-calls";
import type { RunningApp } from "./running-app";
import type { Modules } from "./stand-in";

type Listener = (...args: unknown[]) => void;

/** The emitter that expo-modules-core writes in C++. */
class ExpoEmitter {
  readonly #listeners = new Map<string, Set<Listener>>();

  addListener = (event: string, listener: Listener): { remove(): void } => {
    this.#listeners.set(event, (this.#listeners.get(event) ?? new Set<Listener>()).add(listener));
    return { remove: () => this.removeListener(event, listener) };
  };
  removeListener = (event: string, listener: Listener): void =>
    void this.#listeners.get(event)?.delete(listener);
  removeAllListeners = (event: string): void => void this.#listeners.delete(event);
  emit = (event: string, ...args: unknown[]): void =>
    [...(this.#listeners.get(event) ?? [])].forEach((listener) => listener(...args));
}

/** Gives the app its native modules, and returns the emitter of each Expo module. */
export function installModules(app: RunningApp): Map<string, ExpoEmitter> {
  const all = STAND_INS.map((standIn) => standIn(app));
  const turbo: Modules = Object.assign({}, ...all.map((one) => one.turbo));
  const expo: Modules = Object.assign({}, ...all.map((one) => one.expo));

  const emitters = new Map<string, ExpoEmitter>();
  for (const [name, standIn] of Object.entries(expo)) {
    if (!standIn) continue;
    const emitter = new ExpoEmitter();
    emitters.set(name, emitter);
    expo[name] = { ViewPrototypes: {}, ...standIn, ...emitter, __expo_module_name__: name };
  }

  const registry = (modules: Modules): object => {
    const made = new Map<string, object>();
    const find = (_: object, name: string | symbol): object | undefined => {
      if (typeof name !== "string" || name === "__esModule") return undefined;
      if (!(name in turbo || name in expo)) app.report(`The module ${name} has no stand-in.`);
      const standIn = modules[name];
      if (standIn && !made.has(name)) made.set(name, nativeModule(app, name, standIn));
      return made.get(name);
    };
    return new Proxy({}, { get: find });
  };

  Object.assign(app.realm, {
    nativeModuleProxy: registry(turbo),
    expo: {
      modules: registry(expo),
      EventEmitter: ExpoEmitter,
      NativeModule: class extends ExpoEmitter {},
      SharedObject: class extends ExpoEmitter {},
      SharedRef: class extends ExpoEmitter {},
      uuidv4: randomUUID,
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    },
  });
  return emitters;
}
