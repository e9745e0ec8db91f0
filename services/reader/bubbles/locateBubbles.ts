import { BUBBLE_DIAMETER_MM, BUBBLE_PITCH_MM } from '@/services/forms/geometry';
import { computeMedian } from '@/services/reader/quantiles';
import { createRing } from '@/services/reader/sampling';
import type { PixelLocator } from '@/services/reader/sheet/createPixelLocator';
import {
  averageAt,
  createSquareGrid,
  PIXELS_PER_MM,
  toIndexOffsets,
} from '@/services/reader/sheet/sheetImage';
import type { Point } from '@/types/forms';

import { LABEL_OFFSETS } from './bubbleShapes';

/** The area between two columns of alignment marks, two rows high. It bends too little to need two shifts. */
const TILE_SIZE_MM = { width: 40, height: 2 * BUBBLE_PITCH_MM };
/** With the fine steps, these reach the 1 mm error that a fold leaves after interpolation. */
const COARSE_STEPS = toIndexOffsets(createSquareGrid(2 / PIXELS_PER_MM, 2 / PIXELS_PER_MM));
const FINE_STEPS = toIndexOffsets(createSquareGrid(1 / PIXELS_PER_MM, 1 / PIXELS_PER_MM));
const OUTLINE_OFFSETS = toIndexOffsets(createRing(BUBBLE_DIAMETER_MM / 2, 24));

/** Returns the step that puts the most print on the outlines around centers. */
function findBestStep(darkness: Float32Array, centers: number[], steps: number[]): number {
  let bestStep = 0;
  let bestScore = -Infinity;
  for (let stepIndex = 0; stepIndex < steps.length; stepIndex++) {
    let score = 0;
    for (let index = 0; index < centers.length; index++) {
      score += averageAt(darkness, centers[index] + steps[stepIndex], OUTLINE_OFFSETS);
    }
    if (score > bestScore) {
      bestScore = score;
      bestStep = steps[stepIndex];
    }
  }
  return bestStep;
}

/** Returns the shift that fits a tile to its outlines. Pencil would attract it, so only the lighter half counts. */
function findTileShift(darkness: Float32Array, centers: number[]): number {
  const levels = centers.map((center) => averageAt(darkness, center, LABEL_OFFSETS));
  const medianLevel = computeMedian(levels);
  const emptyCenters = centers.filter((_, index) => levels[index] <= medianLevel);
  const coarseStep = findBestStep(darkness, emptyCenters, COARSE_STEPS);
  return (
    coarseStep +
    findBestStep(
      darkness,
      emptyCenters.map((center) => center + coarseStep),
      FINE_STEPS,
    )
  );
}

/** Takes up to two fine steps, for the curl that remains within a tile. */
function fitBubble(darkness: Float32Array, center: number): number {
  const step = findBestStep(darkness, [center], FINE_STEPS);
  return step === 0 ? center : center + step + findBestStep(darkness, [center + step], FINE_STEPS);
}

function getTileKey({ x, y }: Point): string {
  return `${Math.floor(x / TILE_SIZE_MM.width)},${Math.floor(y / TILE_SIZE_MM.height)}`;
}

/** Returns the pixel index of each bubble's centre, fitted to the printed outlines by tile, then singly. */
export function locateBubbles(darkness: Float32Array, locatePixel: PixelLocator, bubbles: Point[]): number[] {
  const centers = bubbles.map(locatePixel);
  const tiles = new Map<string, number[]>();
  bubbles.forEach((bubble, bubbleIndex) => {
    const key = getTileKey(bubble);
    tiles.set(key, (tiles.get(key) ?? []).concat(bubbleIndex));
  });
  tiles.forEach((bubbleIndexes) => {
    const shift = findTileShift(
      darkness,
      bubbleIndexes.map((bubbleIndex) => centers[bubbleIndex]),
    );
    for (const bubbleIndex of bubbleIndexes) centers[bubbleIndex] += shift;
  });
  return centers.map((center) => fitBubble(darkness, center));
}
