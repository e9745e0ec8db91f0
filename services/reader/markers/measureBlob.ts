import { sampleFrame } from '@/services/reader/sampling';
import type { GrayFrame } from '@/types/reader';

import { measureChords, type Disc } from './measureChords';

/** A compact dark region, in frame pixels. */
export interface DarkBlob extends Disc {
  inkLevel: number;
  paperLevel: number;
}

/** Keeps the threshold above the noise when the ink is at the sensor's black level. */
export const BLACK_LEVEL_OFFSET = 8;
/** In blob radii: past the blurred edge, and within a marker's clear margin. */
const PAPER_PROBE_DISTANCE = 2.5;
/** A first threshold that is off by this factor gives a wrong size. */
const MAX_THRESHOLD_ERROR = 1.4;

/** The geometric mean stays below paper that lies in a shadow on the blob's other side. */
function computeThreshold(inkLevel: number, paperLevel: number): number {
  return Math.sqrt((inkLevel + BLACK_LEVEL_OFFSET) * (paperLevel + BLACK_LEVEL_OFFSET)) - BLACK_LEVEL_OFFSET;
}

function measureLevels(frame: GrayFrame, { x, y, radius }: Disc, levelBefore: number): DarkBlob {
  const near = radius / 3;
  const far = radius * PAPER_PROBE_DISTANCE;
  const inkSum =
    sampleFrame(frame, x - near, y) +
    sampleFrame(frame, x + near, y) +
    sampleFrame(frame, x, y - near) +
    sampleFrame(frame, x, y + near);
  const sideLevel = Math.min(sampleFrame(frame, x - far, y), sampleFrame(frame, x + far, y));
  return { x, y, radius, inkLevel: inkSum / 4, paperLevel: Math.max(levelBefore, sideLevel) };
}

/** Measures the blob that starts at pixel (x, y), where the luminance has fallen from levelBefore. */
export function measureBlob(
  frame: GrayFrame,
  x: number,
  y: number,
  levelBefore: number,
  gridStep: number,
): DarkBlob | null {
  const firstThreshold = computeThreshold(frame.pixels[y * frame.bytesPerRow + x], levelBefore);
  const firstDisc = measureChords(frame, x, y, firstThreshold, gridStep);
  if (!firstDisc) return null;

  // The first pixel and the one before it may both have been on the blurred edge.
  const blob = measureLevels(frame, firstDisc, levelBefore);
  const threshold = computeThreshold(blob.inkLevel, blob.paperLevel);
  if (threshold < firstThreshold * MAX_THRESHOLD_ERROR && firstThreshold < threshold * MAX_THRESHOLD_ERROR)
    return blob;
  const disc = measureChords(frame, blob.x | 0, blob.y | 0, threshold, gridStep);
  return disc && measureLevels(frame, disc, blob.paperLevel);
}
