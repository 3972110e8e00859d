/** The part of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: string[]): Promise<void>;
};

export type Stored<T> = { name: string; value: T; text: string };

/** Values of one sort, each under a storage key of its own. */
export type Shelf<T> = {
  prefix: string;
  get(name: string): Promise<T | undefined>;
  /** Gives the stored length. */
  put(name: string, value: T): Promise<number>;
  remove(names: string[]): Promise<void>;
  /** Every value. One that is still as `earlier` has it is not parsed again, and stays the same object. */
  read(earlier?: Stored<T>[]): Promise<Stored<T>[]>;
  clear(): Promise<void>;
};

/** Android stores a larger value, and from then on fails every read that includes it. */
const MOST_BYTES = 2_000_000;

const isTooLarge = (text: string): boolean =>
  text.length * 3 > MOST_BYTES && new TextEncoder().encode(text).length > MOST_BYTES;

export function openShelf<T>(storage: KeyValueStorage, ...path: string[]): Shelf<T> {
  const prefix = ["placecard", ...path, ""].join("|");
  const keysOf = (names: string[]): string[] => names.map((name) => prefix + name);

  async function names(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }
  async function remove(unwanted: string[]): Promise<void> {
    if (unwanted.length > 0) await storage.multiRemove(keysOf(unwanted));
  }
  async function read(earlier: Stored<T>[] = []): Promise<Stored<T>[]> {
    const known = new Map(earlier.map((each) => [each.name, each]));
    const keys = keysOf(await names());
    const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
    return pairs.flatMap(([key, text]) => {
      if (!text) return [];
      const name = key.slice(prefix.length);
      const held = known.get(name);
      return held?.text === text ? held : { name, value: JSON.parse(text) as T, text };
    });
  }

  return {
    prefix,
    remove,
    async get(name) {
      const text = await storage.getItem(prefix + name);
      return text === null ? undefined : (JSON.parse(text) as T);
    },
    async put(name, value) {
      const text = JSON.stringify(value);
      if (isTooLarge(text)) throw new Error("The value is too large to store");
      await storage.setItem(prefix + name, text);
      return text.length;
    },
    read,
    clear: async () => remove(await names()),
  };
}

/** The same storage, for what exists nowhere else: when it is full, `makeRoom` runs and the write is tried again. */
export function makingRoom(
  storage: KeyValueStorage,
  makeRoom: () => Promise<void>,
): KeyValueStorage {
  return {
    ...storage,
    setItem: (key, value) =>
      storage.setItem(key, value).catch(async () => {
        await makeRoom();
        await storage.setItem(key, value);
      }),
  };
}
