/** Every method rejects when the platform's storage fails. */
export interface KeyValueStorage {
  /** One batched read. A key without a value is absent from the result. */
  readItems(keys: readonly string[]): Promise<Map<string, string>>;
  /** One batched write. */
  writeItems(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

/** An alias may contain only letters, digits, `.`, `-` and `_`. Values never leave this phone. */
export interface SecureStorage {
  readItem(alias: string): Promise<string | null>;
  writeItem(alias: string, value: string): Promise<void>;
  removeItem(alias: string): Promise<void>;
}
