import type { Realm } from "../realm";

/** Makes the value in one runtime. */
type Recipe = (realm: Realm) => unknown;
type Fields = Record<string, unknown>;

/** Calls one of the unpackers that react-native-worklets installs in each runtime. */
function unpacker(realm: Realm, name: string, ...args: unknown[]): unknown {
  return (realm[`__${name}Unpacker`] as (...args: unknown[]) => unknown)(...args);
}

/** Carries values between the two runtimes as the library's C++ does: as copies and source text. */
export class Serializer {
  private readonly recipes = new WeakMap<object, Recipe>();
  private readonly cells = new WeakMap<object, { packed: unknown }>();

  constructor(
    private readonly main: Realm,
    private readonly ui: Realm,
  ) {}

  isPacked(value: unknown): boolean {
    return this.recipes.has(Object(value));
  }

  unpack(packed: unknown, realm: Realm): unknown {
    if (packed === undefined) return undefined;
    const recipe = this.recipes.get(Object(packed));
    if (!recipe) throw new Error(`A worklet was given a ${typeof packed} that was not serialised.`);
    return recipe(realm);
  }

  /** The methods of the native module that make and read values, for one runtime. */
  methodsFor(caller: Realm): Fields {
    const same = (value: unknown): object => this.pack(() => value);
    const list = (items: unknown[], realm: Realm): unknown[] =>
      realm.Array.from(items, (item) => this.unpack(item, realm));
    const object = (fields: Fields, keepsIdentity = false): object => {
      const recipe: Recipe = (realm) => this.unpackFields(fields, realm);
      return this.pack(keepsIdentity ? once(recipe) : recipe);
    };
    const worklet = (fields: Fields): object =>
      this.pack(once((realm) => unpacker(realm, "value", this.unpackFields(fields, realm))));
    const read = (cell: object): unknown => this.unpack(this.cells.get(cell)?.packed, caller);
    return {
      createSerializableString: same,
      createSerializableNumber: same,
      createSerializableBoolean: same,
      createSerializableBigInt: same,
      createSerializableUndefined: same,
      createSerializableHostObject: same,
      createSerializableNull: () => same(null),
      createSerializableObject: object,
      createSerializableWorklet: worklet,
      createSerializableInitializer: worklet,
      createSerializableLEGACY: (fields: Fields) =>
        fields.__workletHash ? worklet(fields) : object(fields),
      createSerializableArray: (items: unknown[]) => this.pack((realm) => list(items, realm)),
      createSerializableSet: (items: unknown[]) =>
        this.pack((realm) => new realm.Set(list(items, realm))),
      createSerializableMap: (keys: unknown[], values: unknown[]) =>
        this.pack((realm) => {
          const unpacked = list(values, realm);
          return new realm.Map(list(keys, realm).map((key, at) => [key, unpacked[at]]));
        }),
      createSerializableRegExp: (source: string, flags: string) =>
        this.pack((realm) => new realm.RegExp(source, flags)),
      createSerializableNonWorkletFunction: this.remoteFunction,
      createShareable: this.shareable,
      createSynchronizable: this.synchronizable,
      synchronizableGetDirty: read,
      synchronizableGetBlocking: read,
      synchronizableSetBlocking: (cell: object, packed: unknown) =>
        void Object.assign(this.cells.get(cell) ?? {}, { packed }),
    };
  }

  private pack(recipe: Recipe, realm = this.main): object {
    const packed = Object.assign(new realm.Object(), { __serializableRef: true });
    this.recipes.set(packed, recipe);
    return packed;
  }

  private unpackFields(fields: Fields, realm: Realm): Fields {
    const unpacked = new realm.Object() as Fields;
    for (const key in fields) unpacked[key] = this.unpack(fields[key], realm);
    return unpacked;
  }

  /** The UI runtime cannot call it, only hand it back. */
  private remoteFunction = (original: () => void, name = original.name): object => {
    const recipe: Recipe = (realm) => {
      if (realm === this.main) return original;
      const token = unpacker(realm, "remoteFunction", name);
      this.recipes.set(Object(token), recipe);
      return token;
    };
    return this.pack(recipe);
  };

  /** Lives in the UI runtime, and the main one gets a way to reach it. */
  private shareable = (id: number, first: unknown, _: boolean, host: unknown, guest: unknown) => {
    const hosted = once((realm) =>
      unpacker(realm, "shareableHost", this.unpack(first, realm), this.unpack(host, realm)),
    );
    const recipe: Recipe = (realm) =>
      realm === this.ui
        ? hosted(realm)
        : unpacker(realm, "shareableGuest", id, this.pack(recipe), this.unpack(guest, realm));
    return this.pack(recipe);
  };

  /** One value that both runtimes read and write. */
  private synchronizable = (packed: unknown): object => {
    const cell = { packed };
    const handleIn = (owner: Realm): object => {
      const recipe: Recipe = (realm) => unpacker(realm, "synchronizable", handleIn(realm));
      const handle = this.pack(recipe, owner);
      this.cells.set(handle, cell);
      return handle;
    };
    return handleIn(this.main);
  };
}

function once(recipe: Recipe): Recipe {
  const made = new Map<Realm, unknown>();
  return (realm) => {
    if (!made.has(realm)) made.set(realm, recipe(realm));
    return made.get(realm);
  };
}
