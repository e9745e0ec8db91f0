// Usage: npm run read:sheets -- FILE...
// Prints one JSON line per JPEG or PNG file, from the reader that the phone runs. docs/reader.md has the format.
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { decodeGrayFrame } from '@/dev/camera/decodeGrayFrame';
import { readSheet } from '@/services/reader/readSheet';
import type { GrayFrame, SkiaApi } from '@/types/reader';

import { loadNodeSkia } from './support/loadNodeSkia';

function readImageFile(skia: SkiaApi, path: string): object {
  let frame: GrayFrame;
  try {
    frame = decodeGrayFrame(skia, readFileSync(path));
  } catch (error) {
    console.error(`${path}: ${(error as Error).message}`);
    return { status: 'rejected', reason: 'unreadable_file', durationMs: 0 };
  }
  const startMs = performance.now();
  const outcome = readSheet(skia, frame);
  const durationMs = Number((performance.now() - startMs).toFixed(1));
  return outcome.status === 'read'
    ? { status: 'read', ...outcome.reading, durationMs }
    : { ...outcome, durationMs };
}

async function printReadings(paths: string[]): Promise<void> {
  const skia = await loadNodeSkia();
  for (const path of paths)
    console.log(JSON.stringify({ file: basename(path), ...readImageFile(skia, path) }));
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run read:sheets -- FILE...');
  process.exitCode = 2;
} else {
  void printReadings(paths);
}
