// The warped sheet is a fixed-size image, so a position is one pixel index and a shape is a list of index offsets.
import { ALIGNMENT_MARKS, FORM_HEIGHT_MM, FORM_WIDTH_MM } from '@/services/forms/geometry';
import type { Point, Rectangle } from '@/types/forms';

/** A bubble is 14 pixels across. The warp's time grows with the square of this value. */
export const PIXELS_PER_MM = 3;
/** Holds an outer alignment mark that curl has moved, and the paper around it. */
const MARGIN_MM = 9;
const TOP_MM = Math.min(...ALIGNMENT_MARKS.map(({ y }) => y)) - MARGIN_MM;
/** Puts whole millimetres, and so every bubble's centre, at the centre of a pixel. */
const HALF_PIXEL_MM = 0.5 / PIXELS_PER_MM;

/** The machine-read part of the form: everything from the first row of alignment marks down. */
export const SHEET_REGION_MM: Rectangle = {
  x: -MARGIN_MM - HALF_PIXEL_MM,
  y: TOP_MM - HALF_PIXEL_MM,
  width: FORM_WIDTH_MM + 2 * MARGIN_MM,
  height: FORM_HEIGHT_MM + MARGIN_MM - TOP_MM,
};
export const SHEET_WIDTH = SHEET_REGION_MM.width * PIXELS_PER_MM;
export const SHEET_HEIGHT = SHEET_REGION_MM.height * PIXELS_PER_MM;

/** Returns the index of the sheet pixel that contains a form position. */
export function getPixelIndex({ x, y }: Point): number {
  const column = ((x - SHEET_REGION_MM.x) * PIXELS_PER_MM) | 0;
  const row = ((y - SHEET_REGION_MM.y) * PIXELS_PER_MM) | 0;
  return row * SHEET_WIDTH + column;
}

/** Converts offsets in millimetres to differences between pixel indexes. */
export function toIndexOffsets(offsetsMm: Point[]): number[] {
  return offsetsMm.map(
    ({ x, y }) => Math.round(y * PIXELS_PER_MM) * SHEET_WIDTH + Math.round(x * PIXELS_PER_MM),
  );
}

/** Returns offsets every stepMm over a square centred on the origin. */
export function createSquareGrid(halfSizeMm: number, stepMm: number): Point[] {
  const stepCount = Math.round(halfSizeMm / stepMm);
  const positions = Array.from({ length: 2 * stepCount + 1 }, (_, index) => (index - stepCount) * stepMm);
  return positions.flatMap((y) => positions.map((x) => ({ x, y })));
}

export function averageAt(image: Float32Array, centerIndex: number, indexOffsets: number[]): number {
  const offsetCount = indexOffsets.length;
  let sum = 0;
  for (let index = 0; index < offsetCount; index++) sum += image[centerIndex + indexOffsets[index]];
  return sum / offsetCount;
}

export function measureDistanceMm(firstIndex: number, secondIndex: number): number {
  const columnCount = (firstIndex % SHEET_WIDTH) - (secondIndex % SHEET_WIDTH);
  const rowCount = (firstIndex - secondIndex - columnCount) / SHEET_WIDTH;
  return Math.sqrt(columnCount * columnCount + rowCount * rowCount) / PIXELS_PER_MM;
}
