// The preview keeps its files in the browser's Cache API, so that they survive a reload.
export const CACHE_NAME = 'fourmark';
export const DATABASE_PATH = '/fourmark.db';
export const MEDIA_PATH_PREFIX = '/media/';

export async function readPersistentFiles(): Promise<Map<string, Uint8Array>> {
  const cache = await caches.open(CACHE_NAME);
  const files = new Map<string, Uint8Array>();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) files.set(new URL(request.url).pathname, new Uint8Array(await response.arrayBuffer()));
  }
  return files;
}

let lastWrite: Promise<unknown> = Promise.resolve();

/** Writes run in the order of the calls. bytes null deletes the file. */
export async function writePersistentFile(path: string, bytes: Uint8Array | null): Promise<void> {
  lastWrite = lastWrite.then(async () => {
    const cache = await caches.open(CACHE_NAME);
    return bytes ? cache.put(path, new Response(bytes.slice())) : cache.delete(path);
  });
  await lastWrite;
}
