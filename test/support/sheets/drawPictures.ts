// Small synthetic pictures for testing one reader stage at a time.
import {
  PIXELS_PER_MM,
  SHEET_HEIGHT,
  SHEET_REGION_MM,
  SHEET_WIDTH,
} from '@/services/reader/sheet/sheetImage';
import type { Point } from '@/types/forms';
import type { GrayFrame } from '@/types/reader';

// Jest's sandbox makes each access to a global slow, and these run once per pixel.
const { abs, floor, sqrt } = Math;

export function isInSquare(point: Point, center: Point, size: number): boolean {
  return abs(point.x - center.x) < size / 2 && abs(point.y - center.y) < size / 2;
}

export function measureDistance(first: Point, second: Point): number {
  return sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

/** getLevel receives each pixel's centre. */
export function drawFrame(width: number, height: number, getLevel: (pixel: Point) => number): GrayFrame {
  const pixels = new Uint8Array(width * height).map((_, index) =>
    getLevel({ x: (index % width) + 0.5, y: floor(index / width) + 0.5 }),
  );
  return { width, height, bytesPerRow: width, pixels };
}

/** Returns one value per pixel of the warped sheet. getValue receives form millimetres. */
export function drawSheet(getValue: (positionMm: Point) => number): Float32Array {
  return new Float32Array(SHEET_WIDTH * SHEET_HEIGHT).map((_, index) =>
    getValue({
      x: SHEET_REGION_MM.x + ((index % SHEET_WIDTH) + 0.5) / PIXELS_PER_MM,
      y: SHEET_REGION_MM.y + (floor(index / SHEET_WIDTH) + 0.5) / PIXELS_PER_MM,
    }),
  );
}
