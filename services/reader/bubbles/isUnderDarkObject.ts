import { computeQuantile } from '@/services/reader/quantiles';
import { createRing } from '@/services/reader/sampling';
import type { Sheet } from '@/services/reader/sheet/normalizeLighting';
import { createSquareGrid, measureDistanceMm, toIndexOffsets } from '@/services/reader/sheet/sheetImage';

import type { BubbleSample } from './sampleBubbles';

/** Spans the whole bubble, because the object may cover only one side of it. */
const SEED_OFFSETS = toIndexOffsets(createSquareGrid(2, 1));
/** The object's luminance is that of the darkest few seeds. */
const OBJECT_LEVEL_QUANTILE = 0.15;
const NEIGHBOR_OFFSETS = toIndexOffsets(createSquareGrid(1, 1));
/** An object is at least 2 mm wide. Outlines and pencil strokes are thinner. */
const THICKNESS_OFFSETS = toIndexOffsets(createRing(1, 4));
/** How far the object's shade may vary, as a fraction of its contrast in the bubble. */
const SHADE_TOLERANCE = 0.25;
/** Two overfilled bubbles that run into each other end sooner; a pen reaches this before the sheet's edge. */
const MAX_MARK_REACH_MM = 12;

/** Flood-fills the thick area in which isDark holds, and returns whether it extends further than a mark can. */
function exceedsMarkSize(center: number, isDark: (pixelIndex: number) => boolean): boolean {
  const pending = SEED_OFFSETS.map((offset) => center + offset);
  const visited = new Set(pending);
  while (pending.length > 0) {
    const pixelIndex = pending.pop() as number;
    if (!isDark(pixelIndex) || !THICKNESS_OFFSETS.every((offset) => isDark(pixelIndex + offset))) continue;
    if (measureDistanceMm(pixelIndex, center) > MAX_MARK_REACH_MM) return true;
    for (let index = 0; index < NEIGHBOR_OFFSETS.length; index++) {
      const neighbor = pixelIndex + NEIGHBOR_OFFSETS[index];
      if (visited.has(neighbor)) continue;
      visited.add(neighbor);
      pending.push(neighbor);
    }
  }
  return false;
}

/**
 * Tells a pen or a fingertip from a pencil mark of the same grey. An object wider than a bubble passes for
 * shaded paper and has no darkness, so the area also grows over pixels with the same luminance as the bubble.
 */
export function isUnderDarkObject(
  { darkness, rgba }: Sheet,
  { center, meanDarkness, paperLevel }: BubbleSample,
): boolean {
  const minDarkness = meanDarkness * (1 - SHADE_TOLERANCE);
  const level = computeQuantile(
    SEED_OFFSETS.map((offset) => rgba[(center + offset) * 4]),
    OBJECT_LEVEL_QUANTILE,
  );
  const minLevel = level - (paperLevel - level) * SHADE_TOLERANCE;
  const maxLevel = level + (paperLevel - level) * SHADE_TOLERANCE;
  return exceedsMarkSize(center, (pixelIndex) => {
    const pixelLevel = rgba[pixelIndex * 4];
    return darkness[pixelIndex] > minDarkness || (pixelLevel > minLevel && pixelLevel < maxLevel);
  });
}
