import { ALIGNMENT_MARKS } from '@/services/forms/geometry';
import { computeHomography, type Homography } from '@/services/reader/homography';
import { createRing, sampleForm } from '@/services/reader/sampling';
import type { Point } from '@/types/forms';
import type { Corners, GrayFrame } from '@/types/reader';

import type { Quadrilateral } from './listQuadrilaterals';

/** Bounds the time spent on a cluttered frame. */
const MAX_QUADRILATERAL_COUNT = 16;
/** Where to look for a mark, nearest first. Curl and folds move it; a moved mark is weaker evidence. */
const SEARCH_OFFSETS = [
  { x: 0, y: 0, weight: 1 },
  ...createRing(2, 6).map((offset) => ({ ...offset, weight: 0.8 })),
  ...createRing(4, 10).map((offset) => ({ ...offset, weight: 0.5 })),
];
/** From any point inside a mark, this distance along an axis is paper. */
const PAPER_PROBE_DISTANCE_MM = 3.5;
/** Blur leaves a small mark lighter than a corner marker. */
const MIN_MARK_TO_MARKER_DARKNESS = 0.35;
/** A wrong orientation loses more than this; a hand over a few marks loses less. */
const MAX_PENALTY = ALIGNMENT_MARKS.length * 0.45;
/** A wrong hypothesis does not come this close to a full match, so the search stops. */
const CONCLUSIVE_PENALTY = 1.5;

/** Returns the weight of the nearest offset from mark that is dark and has paper on all four sides. */
function matchMark(frame: GrayFrame, homography: Homography, mark: Point, maxInkRatio: number): number {
  for (let index = 0; index < SEARCH_OFFSETS.length; index++) {
    const offset = SEARCH_OFFSETS[index];
    const x = mark.x + offset.x;
    const y = mark.y + offset.y;
    const minPaperLevel = sampleForm(frame, homography, x, y) / maxInkRatio;
    if (
      minPaperLevel >= 0 &&
      sampleForm(frame, homography, x - PAPER_PROBE_DISTANCE_MM, y) > minPaperLevel &&
      sampleForm(frame, homography, x + PAPER_PROBE_DISTANCE_MM, y) > minPaperLevel &&
      sampleForm(frame, homography, x, y - PAPER_PROBE_DISTANCE_MM) > minPaperLevel &&
      sampleForm(frame, homography, x, y + PAPER_PROBE_DISTANCE_MM) > minPaperLevel
    ) {
      return offset.weight;
    }
  }
  return 0;
}

/** Sums the weight that the alignment marks lack, and stops once that reaches penaltyLimit. */
function measurePenalty(frame: GrayFrame, markers: Quadrilateral, penaltyLimit: number): number {
  const homography = computeHomography(markers);
  const markerDarkness = Math.min(...markers.map(({ darkness }) => darkness));
  const maxInkRatio = 1 - markerDarkness * MIN_MARK_TO_MARKER_DARKNESS;
  let penalty = 0;
  for (let index = 0; index < ALIGNMENT_MARKS.length && penalty < penaltyLimit; index++) {
    penalty += 1 - matchMark(frame, homography, ALIGNMENT_MARKS[index], maxInkRatio);
  }
  return penalty;
}

function listRotations([a, b, c, d]: Quadrilateral): Quadrilateral[] {
  return [
    [a, b, c, d],
    [c, d, a, b],
    [b, c, d, a],
    [d, a, b, c],
  ];
}

/** Returns the quadrilateral and rotation that best explain the alignment marks, or null when none does. */
export function chooseCorners(frame: GrayFrame, quadrilaterals: Quadrilateral[]): Corners | null {
  let bestMarkers: Quadrilateral | null = null;
  let bestPenalty = MAX_PENALTY;
  for (const markers of quadrilaterals.slice(0, MAX_QUADRILATERAL_COUNT).flatMap(listRotations)) {
    const penalty = measurePenalty(frame, markers, bestPenalty);
    if (penalty < bestPenalty) {
      bestMarkers = markers;
      bestPenalty = penalty;
    }
    if (bestPenalty <= CONCLUSIVE_PENALTY) break;
  }
  if (!bestMarkers) return null;
  const [topLeft, topRight, bottomRight, bottomLeft] = bestMarkers.map(({ x, y }) => ({ x, y }));
  return [topLeft, topRight, bottomRight, bottomLeft];
}
