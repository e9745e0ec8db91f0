// Decides when a frame is refused, and names the cause that the teacher can remove.
import { computeMean } from '@/services/computeMean';
import { FORM_HEIGHT_MM, FORM_WIDTH_MM, TYPE_CODE_CELLS } from '@/services/forms/geometry';
import type { Corners, FrameBrightness, RejectionReason } from '@/types/reader';

import type { EmptyBubbleModel } from './bubbles/calibrateLevels';
import { measureOutlineVisibility } from './bubbles/findHiddenBubbles';
import type { BubbleSample } from './bubbles/sampleBubbles';
import { computeAreaScale, computeHomography } from './homography';
import { computeMedian } from './quantiles';
import { CLIPPED_LEVEL } from './sampling';
import { getPaperLevel } from './sheet/estimatePaperLevels';
import { isWellFormed } from './sheet/identifyTemplate';
import { getPixelIndex } from './sheet/sheetImage';

export interface CaptureConditions extends FrameBrightness {
  /** Frame pixels per millimetre at the centre of the form. */
  resolution: number;
}

/** Below these, no read is attempted. A bubble is then under 7 pixels across, or its outline under 3 levels deep. */
const MIN_RESOLUTION = 1.5;
const MIN_PAPER_LEVEL = 20;
/** Below these a read can succeed, but they are the likely cause when it does not. */
const LOW_RESOLUTION = 2.2;
const LOW_PAPER_LEVEL = 60;
const LOW_OUTLINE_CONTRAST = 0.06;
/** Fainter outlines cannot show which bubbles are hidden. */
const MIN_OUTLINE_CONTRAST = 0.04;
/** Up to this fraction of the fields is flagged. With more, another frame is quicker than a review. */
const MAX_HIDDEN_FIELD_RATIO = 0.25;
/** Glare brightens the paper by at least this factor, and leaves at least this much of the outlines. */
const GLARE_BRIGHTNESS_FACTOR = 1.1;
const GLARE_OUTLINE_VISIBILITY = 0.15;

export function measureConditions(corners: Corners, brightness: FrameBrightness): CaptureConditions {
  const formCenter = { x: FORM_WIDTH_MM / 2, y: FORM_HEIGHT_MM / 2 };
  return { ...brightness, resolution: Math.sqrt(computeAreaScale(computeHomography(corners), formCenter)) };
}

export function explainMissingForm({ paperLevel }: FrameBrightness): RejectionReason {
  return paperLevel < MIN_PAPER_LEVEL ? 'too_dark' : 'no_form';
}

export function checkConditions({ resolution, paperLevel }: CaptureConditions): RejectionReason | null {
  if (paperLevel < MIN_PAPER_LEVEL) return 'too_dark';
  return resolution >= MIN_RESOLUTION ? null : 'too_far';
}

function findPoorCondition({ resolution, paperLevel }: CaptureConditions): RejectionReason | null {
  if (paperLevel >= CLIPPED_LEVEL) return 'glare';
  if (paperLevel < LOW_PAPER_LEVEL) return 'too_dark';
  return resolution < LOW_RESOLUTION ? 'too_far' : null;
}

/** A code that is intact or absent belongs to another form. A damaged one is ours, with something over it. */
export function explainUnknownCode(
  typeCode: string,
  paperLevels: Uint8Array,
  conditions: CaptureConditions,
): RejectionReason {
  if (isWellFormed(typeCode)) return 'unknown_form';
  const brightestLevel = Math.max(
    ...TYPE_CODE_CELLS.map((cell) => getPaperLevel(paperLevels, getPixelIndex(cell))),
  );
  if (brightestLevel >= CLIPPED_LEVEL && conditions.paperLevel < CLIPPED_LEVEL) return 'glare';
  return typeCode.includes('1') ? 'covered' : 'unknown_form';
}

export function checkSharpness(
  empty: EmptyBubbleModel,
  conditions: CaptureConditions,
): RejectionReason | null {
  if (computeMean(empty.outlineContrasts) >= MIN_OUTLINE_CONTRAST) return null;
  return findPoorCondition(conditions) ?? 'blurred';
}

export function checkVisibility(
  hiddenFieldRatio: number,
  hiddenBubbles: BubbleSample[],
  empty: EmptyBubbleModel,
  conditions: CaptureConditions,
): RejectionReason | null {
  if (hiddenFieldRatio <= MAX_HIDDEN_FIELD_RATIO) return null;

  const paperLevel = computeMedian(hiddenBubbles.map((bubble) => bubble.paperLevel));
  const visibility = computeMedian(hiddenBubbles.map((bubble) => measureOutlineVisibility(bubble, empty)));
  const isWashedOut =
    paperLevel > conditions.paperLevel * GLARE_BRIGHTNESS_FACTOR && visibility > GLARE_OUTLINE_VISIBILITY;
  if (isWashedOut || paperLevel >= CLIPPED_LEVEL) return 'glare';
  const isSharp = computeMean(empty.outlineContrasts) >= LOW_OUTLINE_CONTRAST;
  return findPoorCondition(conditions) ?? (isSharp ? 'covered' : 'blurred');
}
