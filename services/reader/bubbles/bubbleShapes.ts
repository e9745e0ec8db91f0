// Pixel index offsets from a bubble's centre.
import { BUBBLE_DIAMETER_MM, BUBBLE_PITCH_MM } from '@/services/forms/geometry';
import { createSquareGrid, PIXELS_PER_MM, toIndexOffsets } from '@/services/reader/sheet/sheetImage';
import type { Point } from '@/types/forms';

/** Leaves room for the printed outline, its blur and a small position error. */
const INTERIOR_RADIUS_MM = 1.7;
/** The printed label lies within this radius. */
const LABEL_RADIUS_MM = 1;
const HALF_PITCH_MM = BUBBLE_PITCH_MM / 2;

/** Wider than the printed line, so that the line is inside it after blur or a small position error. */
const OUTLINE_BAND_MM = 0.5;
const SECTOR_COUNT = 8;

const CELL_PIXELS = createSquareGrid(HALF_PITCH_MM, 1 / PIXELS_PER_MM);
const OUTLINE_PIXELS = CELL_PIXELS.filter(
  ({ x, y }) => Math.abs(Math.hypot(x, y) - BUBBLE_DIAMETER_MM / 2) <= OUTLINE_BAND_MM / 2,
);

function createDisc(radiusMm: number): number[] {
  return toIndexOffsets(CELL_PIXELS.filter(({ x, y }) => Math.hypot(x, y) <= radiusMm));
}

function getSectorIndex({ x, y }: Point): number {
  return Math.round((Math.atan2(y, x) / (2 * Math.PI) + 1) * SECTOR_COUNT) % SECTOR_COUNT;
}

export const INTERIOR_OFFSETS = createDisc(INTERIOR_RADIUS_MM);
export const LABEL_OFFSETS = createDisc(LABEL_RADIUS_MM);
export const OUTLINE_SECTOR_OFFSETS = Array.from({ length: SECTOR_COUNT }, (_, sectorIndex) =>
  toIndexOffsets(OUTLINE_PIXELS.filter((pixel) => getSectorIndex(pixel) === sectorIndex)),
);

/** The paper around a bubble: the border of its cell, without the four points where neighbours nearly touch. */
export const SURROUND_OFFSETS = toIndexOffsets(
  createSquareGrid(HALF_PITCH_MM, HALF_PITCH_MM / 2).filter(({ x, y }) => Math.hypot(x, y) > HALF_PITCH_MM),
);
