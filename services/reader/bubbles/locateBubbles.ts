import { BUBBLE_PITCH_MM } from '@/services/forms/geometry';
import { computeMedian } from '@/services/reader/quantiles';
import type { PixelLocator } from '@/services/reader/sheet/createPixelLocator';
import {
  averageAt,
  createSquareGrid,
  PIXELS_PER_MM,
  toIndexOffsets,
} from '@/services/reader/sheet/sheetImage';
import type { Point } from '@/types/forms';

import { LABEL_OFFSETS, OUTLINE_OFFSETS } from './bubbleShapes';

/** The area between two columns of alignment marks, two rows high. It bends too little to need two shifts. */
const TILE_SIZE_MM = { width: 40, height: 2 * BUBBLE_PITCH_MM };
/** A fold between two rows of alignment marks leaves up to this error after interpolation. */
const SHIFT_OFFSETS = toIndexOffsets(createSquareGrid(1, 1 / PIXELS_PER_MM));
const SPARSE_OUTLINE_OFFSETS = OUTLINE_OFFSETS.filter((_, index) => index % 2 === 0);

/** Returns the shift that best fits the printed outlines. Pencil would attract it, so only the lighter half counts. */
function findOutlineShift(darkness: Float32Array, centers: number[]): number {
  const levels = centers.map((center) => averageAt(darkness, center, LABEL_OFFSETS));
  const medianLevel = computeMedian(levels);
  const outlines = centers
    .filter((_, index) => levels[index] <= medianLevel)
    .flatMap((center) => SPARSE_OUTLINE_OFFSETS.map((offset) => center + offset));
  const scores = SHIFT_OFFSETS.map((shift) => averageAt(darkness, shift, outlines));
  return SHIFT_OFFSETS[scores.indexOf(Math.max(...scores))];
}

function getTileKey({ x, y }: Point): string {
  return `${Math.floor(x / TILE_SIZE_MM.width)},${Math.floor(y / TILE_SIZE_MM.height)}`;
}

/** Returns the pixel index of each bubble's centre, fitted tile by tile to the printed outlines. */
export function locateBubbles(darkness: Float32Array, locatePixel: PixelLocator, bubbles: Point[]): number[] {
  const centers = bubbles.map(locatePixel);
  const tiles = new Map<string, number[]>();
  bubbles.forEach((bubble, bubbleIndex) => {
    const key = getTileKey(bubble);
    tiles.set(key, (tiles.get(key) ?? []).concat(bubbleIndex));
  });
  tiles.forEach((bubbleIndexes) => {
    const shift = findOutlineShift(
      darkness,
      bubbleIndexes.map((bubbleIndex) => centers[bubbleIndex]),
    );
    for (const bubbleIndex of bubbleIndexes) centers[bubbleIndex] += shift;
  });
  return centers;
}
