import { computeMean, computeMedian } from '@/services/reader/quantiles';

import type { SheetLevels } from './calibrateLevels';
import type { BubbleSample } from './sampleBubbles';

export interface Visibility {
  /** How much darker than the paper a typical printed outline is. */
  outlineContrast: number;
  /** The bubbles in which a mark could be missed or imitated. */
  hiddenBubbles: Set<BubbleSample>;
}

const MIN_RELATIVE_OUTLINE_CONTRAST = 0.4;
const MAX_DARK_SURROUND_COUNT = 2;

function measureOutlineContrast({ outline, surround }: BubbleSample): number {
  return computeMean(outline) - computeMean(surround);
}

function isCrossed(
  { surround, meanDarkness }: BubbleSample,
  { empty, answerContrast }: SheetLevels,
): boolean {
  if (meanDarkness < empty.meanDarkness + answerContrast * 0.3) return false;
  return surround.filter((darkness) => darkness > meanDarkness * 0.75).length > MAX_DARK_SURROUND_COUNT;
}

export function inspectVisibility(bubbles: BubbleSample[], levels: SheetLevels): Visibility {
  const contrasts = bubbles.map(measureOutlineContrast);
  const outlineContrast = computeMedian(contrasts);
  const hiddenBubbles = bubbles.filter(
    (bubble, index) =>
      contrasts[index] < outlineContrast * MIN_RELATIVE_OUTLINE_CONTRAST || isCrossed(bubble, levels),
  );
  return { outlineContrast, hiddenBubbles: new Set(hiddenBubbles) };
}
