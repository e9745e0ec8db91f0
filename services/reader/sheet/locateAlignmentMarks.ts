import { ALIGNMENT_MARKS } from '@/services/forms/geometry';
import { computeMedian } from '@/services/reader/quantiles';
import type { Point } from '@/types/forms';

import { averageAt, createSquareGrid, getPixelIndex, PIXELS_PER_MM, toIndexOffsets } from './sheetImage';

export interface Alignment {
  /** Per alignment mark, how far it lies from its nominal position in millimetres; null when it is not visible. */
  offsets: (Point | null)[];
  /** The median darkness of the marks: the level of solid print on this sheet. */
  printDarkness: number;
}

/** Curl moves a mark less than this; the nearest bubble centre is 8 mm away. */
const SEARCH_GRID = createSquareGrid(5, 1);
const SEARCH_OFFSETS = toIndexOffsets(SEARCH_GRID);
/** The inside of a 3 mm square. */
export const SQUARE_CORE_OFFSETS = toIndexOffsets(createSquareGrid(2 / 3, 2 / 3));
/** The paper around that square, close enough that a filled bubble covers some of it. */
const SURROUND_OFFSETS = toIndexOffsets(createSquareGrid(2, 2).filter(({ x, y }) => x !== 0 || y !== 0));
const CENTROID_GRID = createSquareGrid(7 / 3, 1 / PIXELS_PER_MM);
const CENTROID_OFFSETS = toIndexOffsets(CENTROID_GRID);
/** Below this fraction of the median contrast, the best match is not the mark. */
const MIN_RELATIVE_CONTRAST = 0.5;
/** Pulls the match towards the nominal position when a filled bubble nearby is darker than the print. */
const CONTRAST_LOSS_PER_MM = 0.08;

interface MarkMatch {
  offset: Point;
  darkness: number;
  contrast: number;
}

/** Returns the centre of the pixels around centerIndex that are darker than threshold, relative to it. */
function measureCentroid(darkness: Float32Array, centerIndex: number, threshold: number): Point {
  let weightSum = Number.EPSILON;
  let x = 0;
  let y = 0;
  for (let index = 0; index < CENTROID_OFFSETS.length; index++) {
    const weight = darkness[centerIndex + CENTROID_OFFSETS[index]] - threshold;
    if (weight <= 0) continue;
    weightSum += weight;
    x += weight * CENTROID_GRID[index].x;
    y += weight * CENTROID_GRID[index].y;
  }
  return { x: x / weightSum, y: y / weightSum };
}

function matchMark(darkness: Float32Array, mark: Point): MarkMatch {
  const nominalIndex = getPixelIndex(mark);
  let best = { searchIndex: 0, score: -Infinity, contrast: 0, darkness: 0 };
  SEARCH_GRID.forEach(({ x, y }, searchIndex) => {
    const pixelIndex = nominalIndex + SEARCH_OFFSETS[searchIndex];
    const coreDarkness = averageAt(darkness, pixelIndex, SQUARE_CORE_OFFSETS);
    if (coreDarkness < best.score) return;
    const contrast = coreDarkness - averageAt(darkness, pixelIndex, SURROUND_OFFSETS);
    const score = contrast * (1 - CONTRAST_LOSS_PER_MM * Math.sqrt(x * x + y * y));
    if (score > best.score) best = { searchIndex, score, contrast, darkness: coreDarkness };
  });

  const centroid = measureCentroid(
    darkness,
    nominalIndex + SEARCH_OFFSETS[best.searchIndex],
    best.darkness / 2,
  );
  const { x, y } = SEARCH_GRID[best.searchIndex];
  const offset = { x: x + centroid.x, y: y + centroid.y };
  return { offset, darkness: best.darkness, contrast: best.contrast };
}

/** Finds each alignment mark near its nominal position in the warped sheet. */
export function locateAlignmentMarks(darkness: Float32Array): Alignment {
  const matches = ALIGNMENT_MARKS.map((mark) => matchMark(darkness, mark));
  const minContrast = computeMedian(matches.map(({ contrast }) => contrast)) * MIN_RELATIVE_CONTRAST;
  return {
    offsets: matches.map(({ offset, contrast }) => (contrast > minContrast ? offset : null)),
    printDarkness: computeMedian(matches.map((match) => match.darkness)),
  };
}
