import type { RunningApp } from "./running-app";

/** Modules by name. `null` is one that this phone does not have. */
export type Modules = Record<string, object | null>;

/**
 * The native side of a library, made afresh at each launch. Write `async` wherever the real method
 * returns a promise. A member with a capital is a class of shared objects.
 */
export type StandIn = (app: RunningApp) => { turbo?: Modules; expo?: Modules };

/** Methods whose effect nothing here can see. Their calls are still recorded. */
export function accepted(...names: string[]): Record<string, () => void> {
  return Object.fromEntries(names.map((name) => [name, () => undefined]));
}

/** Like `accepted`, for methods that return a promise. */
export function promised(...names: string[]): Record<string, () => Promise<void>> {
  return Object.fromEntries(names.map((name) => [name, async () => undefined]));
}

/** What `NativeEventEmitter` calls on a TurboModule. */
export const EMITS = accepted("addListener", "removeListeners");
