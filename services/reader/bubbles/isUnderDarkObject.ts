import { createRing } from '@/services/reader/sampling';
import { createSquareGrid, measureDistanceMm, toIndexOffsets } from '@/services/reader/sheet/sheetImage';

import type { BubbleSample } from './sampleBubbles';

const NEIGHBOR_OFFSETS = toIndexOffsets(createSquareGrid(1, 1));
const THICKNESS_OFFSETS = toIndexOffsets(createRing(1, 4));
/** The object is at least this dark, as a fraction of the bubble's interior. */
const MIN_RELATIVE_DARKNESS = 0.75;
/** Two overfilled bubbles that run into each other end sooner; a pen reaches this before the sheet's edge. */
const MAX_MARK_REACH_MM = 12;

/** Whether the pixel and those 1 mm from it are dark. Outlines and pencil strokes are too thin for that. */
function isSolid(darkness: Float32Array, pixelIndex: number, threshold: number): boolean {
  return (
    darkness[pixelIndex] > threshold &&
    THICKNESS_OFFSETS.every((offset) => darkness[pixelIndex + offset] > threshold)
  );
}

/** Tells a pen from a pencil mark of the same grey: flood-fills the dark area and checks how far it reaches. */
export function isUnderDarkObject(darkness: Float32Array, { center, meanDarkness }: BubbleSample): boolean {
  const threshold = meanDarkness * MIN_RELATIVE_DARKNESS;
  const pending = NEIGHBOR_OFFSETS.map((offset) => center + offset);
  const visited = new Set(pending);
  for (let pixelIndex = pending.pop(); pixelIndex !== undefined; pixelIndex = pending.pop()) {
    if (!isSolid(darkness, pixelIndex, threshold)) continue;
    if (measureDistanceMm(pixelIndex, center) > MAX_MARK_REACH_MM) return true;
    for (const offset of NEIGHBOR_OFFSETS) {
      if (visited.has(pixelIndex + offset)) continue;
      visited.add(pixelIndex + offset);
      pending.push(pixelIndex + offset);
    }
  }
  return false;
}
