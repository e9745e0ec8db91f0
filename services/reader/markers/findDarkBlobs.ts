import type { GrayFrame } from '@/types/reader';

import { BLACK_LEVEL_OFFSET, measureBlob, type DarkBlob } from './measureBlob';

/** The scan costs the same at every resolution, and hits each marker of a form a quarter of the frame wide. */
const GRID_SAMPLE_COUNT = 25_600;
/** A marker printed with low toner is still darker than this fraction of the paper beside it. */
const MAX_INK_TO_PAPER_RATIO = 0.8;
/** Smaller luminance steps are sensor noise in a dark area. */
const MIN_EDGE_STEP = 8;

/** A pixel much darker than the blob around it is a marker that a patch of desk or shadow encloses. */
function isPartOfBlob(blob: DarkBlob | null, y: number, level: number): boolean {
  if (blob === null || y >= blob.y + blob.radius) return false;
  return level + BLACK_LEVEL_OFFSET > (blob.inkLevel + BLACK_LEVEL_OFFSET) / 2;
}

/**
 * Finds compact dark regions. Each is measured against the paper directly beside it, not against a
 * regional threshold, so a marker next to a shadow edge does not merge with the shadow.
 */
export function findDarkBlobs(frame: GrayFrame): DarkBlob[] {
  const { width, height, bytesPerRow, pixels } = frame;
  const step = Math.max(2, Math.round(Math.sqrt((width * height) / GRID_SAMPLE_COUNT)));
  const blobs: DarkBlob[] = [];
  // Per pixel column, the last blob measured there.
  const lastBlobs = new Array<DarkBlob | null>(width).fill(null);

  for (let y = step; y < height - step; y += step) {
    const rowStart = y * bytesPerRow;
    let previous = 0;
    let beforePrevious = 0;
    for (let x = 0; x < width - step; x += step) {
      const level = pixels[rowStart + x];
      const paperLevel = previous > beforePrevious ? previous : beforePrevious;
      beforePrevious = previous;
      previous = level;
      if (level > paperLevel * MAX_INK_TO_PAPER_RATIO || paperLevel - level < MIN_EDGE_STEP) continue;
      const isOnBlurredEdge = pixels[rowStart + x + step] < level * MAX_INK_TO_PAPER_RATIO;
      if (isOnBlurredEdge || isPartOfBlob(lastBlobs[x], y, level)) continue;

      const blob = measureBlob(frame, x, y, paperLevel, step);
      if (!blob) continue;
      blobs.push(blob);
      lastBlobs.fill(blob, Math.max(0, blob.x - blob.radius), blob.x + blob.radius + 1);
    }
  }
  return blobs;
}
