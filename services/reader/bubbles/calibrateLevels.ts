import { computeMean } from '@/services/computeMean';
import { computeMedian } from '@/services/reader/quantiles';

import { listFields, type BubbleSample, type SheetFields } from './sampleBubbles';

/** What an empty bubble looks like on this sheet, in this light and focus. */
export interface EmptyBubbleModel {
  meanDarkness: number;
  /** Per interior pixel. Both are highest at the centre, where the printed labels are. */
  pixelMeans: Float32Array;
  pixelDeviations: Float32Array;
  /** Per sector of the outline. Motion blur fades some sectors more than others. */
  outlineContrasts: number[];
}

export interface SheetLevels {
  empty: EmptyBubbleModel;
  /** The contrast of this student's usual mark. */
  answerContrast: number;
  /** The same for the number and the group. */
  identityContrast: number;
}

/** Labels differ by less than this darkness. Most bubbles are empty, so the median bubble is. */
const EMPTY_DARKNESS_RANGE = 0.04;
/** In photographs of real sheets, empty bubbles stay under a contrast of 0.05 and marks reach 0.12 or more. */
export const MIN_MARK_CONTRAST = 0.08;
/** The median contrast of real pencil marks. */
const TYPICAL_MARK_CONTRAST = 0.48;

function modelEmptyBubble(bubbles: BubbleSample[]): EmptyBubbleModel {
  const maxDarkness = computeMedian(bubbles.map(({ meanDarkness }) => meanDarkness)) + EMPTY_DARKNESS_RANGE;
  const emptyBubbles = bubbles.filter(({ meanDarkness }) => meanDarkness <= maxDarkness);
  const pixelCount = bubbles[0].interior.length;
  const sums = new Float32Array(pixelCount);
  const squareSums = new Float32Array(pixelCount);
  for (const { interior } of emptyBubbles) {
    for (let index = 0; index < pixelCount; index++) {
      const darkness = interior[index];
      sums[index] += darkness;
      squareSums[index] += darkness * darkness;
    }
  }
  const pixelMeans = sums.map((sum) => sum / emptyBubbles.length);
  const pixelDeviations = squareSums.map((squareSum, index) =>
    Math.sqrt(Math.max(0, squareSum / emptyBubbles.length - pixelMeans[index] ** 2)),
  );
  const outlineContrasts = bubbles[0].outlineContrasts.map((_, sectorIndex) =>
    computeMean(emptyBubbles.map((bubble) => bubble.outlineContrasts[sectorIndex])),
  );
  return { meanDarkness: computeMean(pixelMeans), pixelMeans, pixelDeviations, outlineContrasts };
}

/** Returns the fraction of an empty bubble's light that the pencil in bubble absorbs. */
export function measureContrast(bubble: BubbleSample, empty: EmptyBubbleModel): number {
  return (bubble.meanDarkness - empty.meanDarkness) / (1 - empty.meanDarkness);
}

/** Returns the contrast of the darkest bubble of each field that holds a mark. */
function listMarkContrasts(fields: BubbleSample[][], empty: EmptyBubbleModel): number[] {
  return fields
    .map((field) => Math.max(...field.map((bubble) => measureContrast(bubble, empty))))
    .filter((contrast) => contrast >= MIN_MARK_CONTRAST);
}

/**
 * Measures this sheet's empty and filled bubbles. A named sheet has its number printed in solid black, so
 * the number can lower the level expected of an answer but never raise it.
 */
export function calibrateLevels(fields: SheetFields<BubbleSample>): SheetLevels {
  const empty = modelEmptyBubble(listFields(fields).flat());
  const numberContrast = computeMedian(listMarkContrasts(fields.digits, empty)) || TYPICAL_MARK_CONTRAST;
  // Two votes for the prior keep a lone erasure on a blank sheet from being its own reference.
  const prior = Math.min(numberContrast, TYPICAL_MARK_CONTRAST);
  const answerContrast = computeMedian([prior, prior, ...listMarkContrasts(fields.questions, empty)]);
  return { empty, answerContrast, identityContrast: Math.min(answerContrast, numberContrast) };
}
