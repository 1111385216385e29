import { constants, createContext, runInContext } from "node:vm";

/** The global object of one JavaScript runtime. */
export type Realm = typeof globalThis & Record<string, unknown>;

/** A bare V8 context, less the built-ins that Hermes lacks. */
export function createRealm(): Realm {
  const realm = createContext(constants.DONT_CONTEXTIFY) as Realm;
  const lacking: [object, string[]][] = [
    [realm, ["WebAssembly", "console"]],
    [realm.Array.prototype, ["toSorted"]],
    [realm.Object, ["groupBy"]],
    [realm.Map, ["groupBy"]],
    [realm.Intl, ["Segmenter", "PluralRules", "RelativeTimeFormat", "ListFormat", "DisplayNames"]],
    [realm.Intl, ["Locale"]],
  ];
  for (const [owner, names] of lacking) {
    for (const name of names) Reflect.deleteProperty(owner, name);
  }
  return realm;
}

/** Makes `Date` in the realm read this clock. */
export function setClock(realm: Realm, now: () => number): void {
  const install = `(now) => {
    const System = Date;
    globalThis.Date = function Date(...parts) {
      if (!new.target) return new System(now()).toString();
      return Reflect.construct(System, parts.length > 0 ? parts : [now()], new.target);
    };
    Object.assign(Date, { prototype: System.prototype, parse: System.parse, UTC: System.UTC, now });
    System.prototype.constructor = Date;
  }`;
  runInContext(install, realm)(now);
}

/** Copies the host's data into the realm, so that `instanceof` holds there. */
export function adopt(realm: Realm, value: unknown): unknown {
  if (!(value instanceof Object)) return value;
  if (value instanceof Uint8Array) return new realm.Uint8Array(value);
  if (value instanceof Error) return Object.assign(new realm.Error(value.message), value);
  if (Array.isArray(value)) return realm.Array.from(value, (item) => adopt(realm, item));
  if (Object.getPrototypeOf(value) !== Object.prototype) return value;
  const fields = Object.entries(value).map(([key, field]) => [key, adopt(realm, field)]);
  return realm.Object.fromEntries(fields);
}

const watchers = new WeakMap<object, (reason: unknown) => void>();
let listening = false;

/** Takes the realm's unhandled rejections. Any other still goes where it went before. */
export function watchRejections(realm: Realm, watcher: (reason: unknown) => void): void {
  watchers.set(realm.Promise.prototype, watcher);
  if (listening) return;
  listening = true;
  const others = process.listeners("unhandledRejection");
  process.removeAllListeners("unhandledRejection").on("unhandledRejection", (reason, promise) => {
    const own = watchers.get(Object.getPrototypeOf(promise));
    if (own) return own(reason);
    if (others.length === 0) throw reason;
    for (const other of others) other(reason, promise);
  });
}
