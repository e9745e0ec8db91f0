import {
  CORNER_MARKER_SIZE_MM,
  CORNER_MARKERS,
  FORM_HEIGHT_MM,
  FORM_WIDTH_MM,
} from '@/services/forms/geometry';
import { computeAreaScale, computeCrossProduct, computeHomography } from '@/services/reader/homography';

import type { MarkerCandidate } from './traceOutline';

/** Four candidates in clockwise order. */
export type Quadrilateral = [MarkerCandidate, MarkerCandidate, MarkerCandidate, MarkerCandidate];

/** How far blur, ink spread and curl can move a marker's area from the area that the perspective predicts. */
const MAX_AREA_FACTOR = 2;
/** At a tilt of 45° and from close by, the near marker of a side has this many times the far one's area. */
const MAX_PERSPECTIVE_AREA_FACTOR = 6;
/** Side lengths in marker sizes, widened for foreshortening at a tilt of 45°. */
const MIN_SIDE_LENGTH = (FORM_WIDTH_MM / CORNER_MARKER_SIZE_MM) * 0.65;
const MAX_SIDE_LENGTH = (FORM_HEIGHT_MM / CORNER_MARKER_SIZE_MM) * 1.6;

function canShareSide(first: MarkerCandidate, second: MarkerCandidate): boolean {
  if (first.area > second.area * MAX_PERSPECTIVE_AREA_FACTOR) return false;
  if (second.area > first.area * MAX_PERSPECTIVE_AREA_FACTOR) return false;
  const markerSize = (first.area * second.area) ** 0.25;
  const sideLength = Math.hypot(first.x - second.x, first.y - second.y) / markerSize;
  return sideLength > MIN_SIDE_LENGTH && sideLength < MAX_SIDE_LENGTH;
}

/** Returns the largest factor by which a marker's area differs from what the quadrilateral predicts. */
function measureAreaError(quadrilateral: Quadrilateral): number {
  const homography = computeHomography(quadrilateral);
  let largestError = 1;
  for (let index = 0; index < quadrilateral.length && largestError < MAX_AREA_FACTOR; index++) {
    const expectedArea = computeAreaScale(homography, CORNER_MARKERS[index]) * CORNER_MARKER_SIZE_MM ** 2;
    const ratio = quadrilateral[index].area / Math.abs(expectedArea);
    largestError = Math.max(largestError, ratio, 1 / ratio);
  }
  return largestError;
}

/** Lists the convex quadrilaterals whose size fits the sizes of their markers, best fit first. */
export function listQuadrilaterals(candidates: MarkerCandidate[]): Quadrilateral[] {
  const neighbors = candidates.map((candidate) =>
    candidates.flatMap((other, index) => (canShareSide(candidate, other) ? [index] : [])),
  );
  const fits: { quadrilateral: Quadrilateral; areaError: number }[] = [];

  // Each quadrilateral starts at its lowest index, so it is listed once.
  candidates.forEach((a, firstIndex) => {
    const laterNeighbors = neighbors[firstIndex].filter((index) => index > firstIndex);
    for (const secondIndex of laterNeighbors) {
      for (const fourthIndex of laterNeighbors) {
        const b = candidates[secondIndex];
        const d = candidates[fourthIndex];
        if (computeCrossProduct(a, b, d) <= 0) continue;
        for (const thirdIndex of neighbors[secondIndex]) {
          if (thirdIndex <= firstIndex || !neighbors[fourthIndex].includes(thirdIndex)) continue;
          const c = candidates[thirdIndex];
          const isConvex =
            computeCrossProduct(b, c, a) > 0 &&
            computeCrossProduct(c, d, b) > 0 &&
            computeCrossProduct(d, a, c) > 0;
          if (!isConvex) continue;
          const quadrilateral: Quadrilateral = [a, b, c, d];
          const areaError = measureAreaError(quadrilateral);
          if (areaError < MAX_AREA_FACTOR) fits.push({ quadrilateral, areaError });
        }
      }
    }
  });
  return fits.sort((first, second) => first.areaError - second.areaError).map((fit) => fit.quadrilateral);
}
