/** Keys are relative paths such as `results/<id>.jpg`. */
export interface MediaStore {
  /** Stores all of bytes or nothing. Rejects with StorageFullError when there is no space. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when key is not stored. */
  get(key: string): Promise<Uint8Array | null>;
  /** Does nothing when key is not stored. */
  remove(key: string): Promise<void>;
  /** A URI that image and PDF views can load. It can change between launches: store the key. */
  url(key: string): string;
  listKeys(prefix: string): Promise<string[]>;
}
