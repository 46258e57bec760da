export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  /** Returns a [key, value] pair for each key that exists. */
  getItems(keys: readonly string[]): Promise<[string, string][]>;
  /** Atomic: the key holds either the previous value or the new one. */
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
}
