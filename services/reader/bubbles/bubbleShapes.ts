// Pixel index offsets from a bubble's centre.
import { BUBBLE_DIAMETER_MM, BUBBLE_PITCH_MM } from '@/services/forms/geometry';
import { createRing } from '@/services/reader/sampling';
import { createSquareGrid, PIXELS_PER_MM, toIndexOffsets } from '@/services/reader/sheet/sheetImage';

/** Leaves room for the printed outline, its blur and a small position error. */
const INTERIOR_RADIUS_MM = 1.7;
/** The printed label lies within this radius. */
const LABEL_RADIUS_MM = 1;
const HALF_PITCH_MM = BUBBLE_PITCH_MM / 2;

function createDisc(radiusMm: number): number[] {
  const square = createSquareGrid(radiusMm, 1 / PIXELS_PER_MM);
  return toIndexOffsets(square.filter(({ x, y }) => Math.hypot(x, y) <= radiusMm));
}

export const INTERIOR_OFFSETS = createDisc(INTERIOR_RADIUS_MM);
export const LABEL_OFFSETS = createDisc(LABEL_RADIUS_MM);
export const OUTLINE_OFFSETS = toIndexOffsets(createRing(BUBBLE_DIAMETER_MM / 2 - 0.05, 24));

/** The paper around a bubble: the border of its cell, without the four points where neighbours nearly touch. */
export const SURROUND_OFFSETS = toIndexOffsets(
  createSquareGrid(HALF_PITCH_MM, HALF_PITCH_MM / 2).filter(({ x, y }) => Math.hypot(x, y) > HALF_PITCH_MM),
);
