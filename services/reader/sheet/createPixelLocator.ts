import { computeMean } from '@/services/computeMean';
import { ALIGNMENT_MARKS, CORNER_MARKERS } from '@/services/forms/geometry';
import type { Point } from '@/types/forms';

import { getPixelIndex } from './sheetImage';

/** Returns the index of the sheet pixel at which a form position appears. */
export type PixelLocator = (positionMm: Point) => number;

interface Anchor {
  position: Point;
  offset: Point;
}

function listDistinct(values: number[]): number[] {
  return Array.from(new Set(values)).sort((first, second) => first - second);
}

/** With the two bottom corner markers, the alignment marks form a full grid. */
const COLUMN_POSITIONS = listDistinct(ALIGNMENT_MARKS.map(({ x }) => x));
const ROW_POSITIONS = listDistinct(ALIGNMENT_MARKS.map(({ y }) => y));

/** Returns the offset measured at a grid node or, when its mark is hidden, the mean of the nearest ones. */
function estimateNodeOffset(anchors: Anchor[], x: number, y: number): Point {
  const distances = anchors.map(({ position }) => Math.abs(position.x - x) + Math.abs(position.y - y));
  const nearestDistance = Math.min(...distances);
  const nearest = anchors.filter((_, index) => distances[index] === nearestDistance);
  return {
    x: computeMean(nearest.map(({ offset }) => offset.x)),
    y: computeMean(nearest.map(({ offset }) => offset.y)),
  };
}

/** Returns the index of the grid interval that holds value; the outer intervals extend outward. */
function findInterval(positions: number[], value: number): number {
  let index = 0;
  while (index < positions.length - 2 && value > positions[index + 1]) index++;
  return index;
}

function interpolate(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Corrects curl and folds by interpolating the alignment marks' offsets bilinearly across the sheet. */
export function createPixelLocator(markOffsets: (Point | null)[]): PixelLocator {
  const anchors: Anchor[] = [
    ...CORNER_MARKERS.map((position) => ({ position, offset: { x: 0, y: 0 } })),
    ...markOffsets.flatMap((offset, index) => (offset ? [{ position: ALIGNMENT_MARKS[index], offset }] : [])),
  ];
  const nodes = ROW_POSITIONS.map((y) => COLUMN_POSITIONS.map((x) => estimateNodeOffset(anchors, x, y)));

  return ({ x, y }) => {
    const column = findInterval(COLUMN_POSITIONS, x);
    const row = findInterval(ROW_POSITIONS, y);
    const across = (x - COLUMN_POSITIONS[column]) / (COLUMN_POSITIONS[column + 1] - COLUMN_POSITIONS[column]);
    const down = (y - ROW_POSITIONS[row]) / (ROW_POSITIONS[row + 1] - ROW_POSITIONS[row]);
    const offset = interpolate(
      interpolate(nodes[row][column], nodes[row][column + 1], across),
      interpolate(nodes[row + 1][column], nodes[row + 1][column + 1], across),
      down,
    );
    return getPixelIndex({ x: x + offset.x, y: y + offset.y });
  };
}
