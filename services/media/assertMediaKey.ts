const MEDIA_KEY_PATTERN = /^[a-z]+\/[\w-]+\.[a-z]+$/;

/** A key is `directory/name.extension`, which cannot name a path outside the store. */
export function isMediaKey(key: string): boolean {
  return MEDIA_KEY_PATTERN.test(key);
}

export function assertMediaKey(key: string): void {
  if (!isMediaKey(key)) throw new Error(`key is "${key}", expected directory/name.extension`);
}
