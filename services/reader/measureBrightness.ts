import { FORM_HEIGHT_MM, FORM_WIDTH_MM } from '@/services/forms/geometry';
import type { Corners, FrameBrightness, GrayFrame } from '@/types/reader';

import { computeHomography } from './homography';
import { CLIPPED_LEVEL, sampleForm } from './sampling';

/** 23 does not divide the bubble pitch, so the grid does not lock on to the print. */
const GRID_SIZE = 23;
const SAMPLE_COUNT = GRID_SIZE * GRID_SIZE;
/** Print and pencil cover less than a third of a form. */
const FORM_PAPER_QUANTILE = 0.6;
/** Without a form, the brightest tenth of the frame stands for the paper. */
const FRAME_PAPER_QUANTILE = 0.9;

function getFrameCorners({ width, height }: GrayFrame): Corners {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

/** Measures the area between corners, or the whole frame when corners is null. */
export function measureBrightness(frame: GrayFrame, corners: Corners | null): FrameBrightness {
  const homography = computeHomography(corners ?? getFrameCorners(frame));
  const histogram = new Uint16Array(256);
  for (let row = 0.5; row < GRID_SIZE; row++) {
    const yMm = (row * FORM_HEIGHT_MM) / GRID_SIZE;
    for (let column = 0.5; column < GRID_SIZE; column++) {
      histogram[sampleForm(frame, homography, (column * FORM_WIDTH_MM) / GRID_SIZE, yMm)]++;
    }
  }

  const paperRank = SAMPLE_COUNT * (corners ? FORM_PAPER_QUANTILE : FRAME_PAPER_QUANTILE);
  let paperLevel = 0;
  for (let rank = histogram[0]; rank < paperRank; rank += histogram[paperLevel]) paperLevel++;
  const clippedCount = histogram.subarray(CLIPPED_LEVEL).reduce((sum, count) => sum + count, 0);
  return { paperLevel, clippedRatio: clippedCount / SAMPLE_COUNT };
}
