import { types } from "node:util";

import { adopt } from "./realm";
import type { RunningApp } from "./running-app";

type Method = (this: unknown, ...args: unknown[]) => unknown;
type Class = new (...args: unknown[]) => object;

/** What the language and the bundler's helpers look for on any object. */
const PROBES = new Set(["then", "toJSON", "__esModule", "$$typeof"]);
const answeringByCallback = new WeakSet<object>();

/** For a method whose last argument is a callback that takes a list of errors and a result. */
export function byCallback<Work extends (...args: never[]) => Promise<unknown>>(work: Work): Work {
  answeringByCallback.add(work);
  return work;
}

/** Reports any member that the stand-in lacks. One that a phone lacks too is listed as `undefined`. */
export function strict<StandIn extends object>(
  app: RunningApp,
  name: string,
  standIn: StandIn,
  wrap?: (key: string, method: Method) => unknown,
): StandIn {
  const wrapped = new Map<string, unknown>();
  return new Proxy(standIn, {
    get(target, key, receiver) {
      const member: unknown = Reflect.get(target, key, receiver);
      if (typeof key !== "string" || PROBES.has(key) || key in Object.prototype) return member;
      if (!(key in target)) app.report(`${name}.${key} has no stand-in.`);
      if (!wrap) return member;
      if (typeof member !== "function") return adopt(app.realm, member);
      if (!wrapped.has(key)) wrapped.set(key, wrap(key, member as Method));
      return wrapped.get(key);
    },
  });
}

/** A stand-in as the app sees it: strict, with each call recorded and open to a fault. */
export function nativeModule(app: RunningApp, name: string, standIn: object): object {
  return strict(app, name, standIn, (key, member) =>
    /^[A-Z]/.test(key)
      ? nativeClass(app, key, member as unknown as Class)
      : nativeMethod(app, `${name}.${key}`, member).bind(standIn),
  );
}

function nativeClass(app: RunningApp, name: string, StandIn: Class): Class {
  class Shared extends StandIn {}
  const methods = strict(app, name, StandIn.prototype, (key, method) =>
    nativeMethod(app, `${name}.${key}`, method),
  );
  Object.setPrototypeOf(Shared.prototype, methods);
  return Shared;
}

function nativeMethod(app: RunningApp, name: string, method: Method): Method {
  const { device, loop, realm } = app;
  const call = (self: unknown, args: unknown[]): unknown => {
    if (loop.stopped) throw new Error("The app was killed");
    device.calls.push({ name, args });
    const fault = device.fault({ name, args });
    if (fault === "kill") app.kill();
    if (fault) throw new Error(`${name} failed`);
    return method.apply(self, args);
  };
  // The answer is a task of its own, as one from another thread would be.
  const answer = (self: unknown, args: unknown[], done: Method, failed: Method): void =>
    void (async () => call(self, args))().then(
      (result) => loop.later(() => done(adopt(realm, result))),
      (error) => loop.later(() => failed(adopt(realm, error))),
    );

  return function (...args) {
    if (answeringByCallback.has(method)) {
      const callback = args.pop() as Method;
      const failed: Method = (error) => callback([error]);
      return answer(this, args, (result) => callback(null, result), failed);
    }
    if (types.isAsyncFunction(method)) {
      return new realm.Promise((done, failed) => answer(this, args, done, failed));
    }
    try {
      return adopt(realm, call(this, args));
    } catch (error) {
      throw adopt(realm, error);
    }
  };
}
