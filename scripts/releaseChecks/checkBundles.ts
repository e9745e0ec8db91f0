// usage: checkBundles.ts EXPORT_DIRECTORY
// Fails when an `expo export --source-maps` of the phone entry holds development code or WebAssembly.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE =
  /^\/(dev|test|scripts|functions)\/|\/node_modules\/(sql\.js|canvaskit-wasm|@?firebase)\//;

interface PlatformMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const exportDirectory = process.argv[2];

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8'));
}

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformMetadata> }>('metadata.json');

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  assert(sources.includes('/app/App.tsx'), `the ${platform} source map does not list /app/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  assert.deepEqual(
    assets.filter(({ ext }) => ext === 'wasm'),
    [],
  );
  console.log(`${platform}: ${sources.length} modules and ${assets.length} assets, none for development`);
}
