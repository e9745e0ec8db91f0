// Pixel index offsets from a bubble's centre.
import { BUBBLE_DIAMETER_MM, BUBBLE_PITCH_MM } from '@/services/forms/geometry';
import { createSquareGrid, PIXELS_PER_MM, toIndexOffsets } from '@/services/reader/sheet/sheetImage';
import type { Point } from '@/types/forms';

/** Leaves room for the printed outline, its blur and a small position error. */
const INTERIOR_RADIUS_MM = 1.7;
/** The printed label lies within this radius. */
const LABEL_RADIUS_MM = 1;
const HALF_PITCH_MM = BUBBLE_PITCH_MM / 2;

/** Wider than the printed line, so that the line is inside it after blur, curl or a small position error. */
const OUTLINE_BAND_MM = 0.8;
const SECTOR_COUNT = 8;

const CELL_PIXELS = createSquareGrid(HALF_PITCH_MM, 1 / PIXELS_PER_MM);

function listPixels(innerRadiusMm: number, outerRadiusMm: number): Point[] {
  return CELL_PIXELS.filter(
    ({ x, y }) => Math.hypot(x, y) >= innerRadiusMm && Math.hypot(x, y) <= outerRadiusMm,
  );
}

function splitIntoSectors(pixels: Point[]): number[][] {
  const getSectorIndex = ({ x, y }: Point): number =>
    Math.round((Math.atan2(y, x) / (2 * Math.PI) + 1) * SECTOR_COUNT) % SECTOR_COUNT;
  return Array.from({ length: SECTOR_COUNT }, (_, sectorIndex) =>
    toIndexOffsets(pixels.filter((pixel) => getSectorIndex(pixel) === sectorIndex)),
  );
}

export const INTERIOR_OFFSETS = toIndexOffsets(listPixels(0, INTERIOR_RADIUS_MM));
export const LABEL_OFFSETS = toIndexOffsets(listPixels(0, LABEL_RADIUS_MM));
export const OUTLINE_SECTOR_OFFSETS = splitIntoSectors(
  listPixels((BUBBLE_DIAMETER_MM - OUTLINE_BAND_MM) / 2, (BUBBLE_DIAMETER_MM + OUTLINE_BAND_MM) / 2),
);
/** The paper between the label and the outline. */
export const INNER_SECTOR_OFFSETS = splitIntoSectors(listPixels(LABEL_RADIUS_MM, INTERIOR_RADIUS_MM));

/** A square millimetre at each corner of the bubble's cell, where the paper is farthest from any bubble. */
export const CORNER_OFFSETS = createSquareGrid(HALF_PITCH_MM, HALF_PITCH_MM)
  .filter(({ x, y }) => x !== 0 && y !== 0)
  .map((corner) =>
    toIndexOffsets(
      createSquareGrid(1 / PIXELS_PER_MM, 1 / PIXELS_PER_MM).map(({ x, y }) => ({
        x: corner.x + x,
        y: corner.y + y,
      })),
    ),
  );
