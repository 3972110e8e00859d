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
  names(): Promise<string[]>;
  /** Every value, or the named ones. */
  read(names?: string[]): Promise<Stored<T>[]>;
  /** Every value. One that is still as `earlier` has it is not parsed again, and stays the same object. */
  readAgain(earlier: Stored<T>[]): Promise<Stored<T>[]>;
  clear(): Promise<void>;
};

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
  async function read(wanted?: string[], earlier: Stored<T>[] = []): Promise<Stored<T>[]> {
    const known = new Map(earlier.map((each) => [each.name, each]));
    const keys = keysOf(wanted ?? (await names()));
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
    names,
    remove,
    async get(name) {
      const text = await storage.getItem(prefix + name);
      return text === null ? undefined : (JSON.parse(text) as T);
    },
    async put(name, value) {
      const text = JSON.stringify(value);
      await storage.setItem(prefix + name, text);
      return text.length;
    },
    read,
    readAgain: (earlier) => read(undefined, earlier),
    clear: async () => remove(await names()),
  };
}
