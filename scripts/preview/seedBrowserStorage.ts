import type { Page } from 'playwright-core';

import { CACHE_NAME, DATABASE_PATH, MEDIA_PATH_PREFIX } from '@/dev/browser/persistentFiles';
import { exportSqlJsDatabase } from '@/dev/fakes/createSqlJsConnection';
import { createNodeStorage, type NodeStorage } from '@/scripts/support/createNodeStorage';

export type Seed = (storage: NodeStorage) => unknown;

/** Runs seed on Node, and returns the preview's persistent files by path. */
export async function createSeedFiles(seed: Seed): Promise<Map<string, Uint8Array>> {
  const storage = await createNodeStorage();
  await seed(storage);
  const files = new Map([...storage.mediaFiles].map(([key, bytes]) => [MEDIA_PATH_PREFIX + key, bytes]));
  files.set(DATABASE_PATH, exportSqlJsDatabase(storage.sqlite));
  storage.sqlite.close();
  return files;
}

/** Stores files where the preview at origin looks for them at launch. */
export async function seedBrowserStorage(
  page: Page,
  origin: string,
  files: Map<string, Uint8Array>,
): Promise<void> {
  await page.route(`${origin}/seed/**`, (route) => {
    const bytes = files.get(new URL(route.request().url()).pathname.slice('/seed'.length));
    return bytes
      ? route.fulfill({ body: Buffer.from(bytes) })
      : route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' });
  });
  await page.goto(`${origin}/seed/`);
  await page.evaluate(
    async ({ cacheName, paths }) => {
      const cache = await caches.open(cacheName);
      for (const path of paths) await cache.put(path, await fetch(`/seed${path}`));
    },
    { cacheName: CACHE_NAME, paths: [...files.keys()] },
  );
  await page.unrouteAll();
}
