import { computeMean } from '@/services/computeMean';
import { BUBBLE_PITCH_MM } from '@/services/forms/geometry';
import { computeMedian } from '@/services/reader/quantiles';
import { CLIPPED_LEVEL } from '@/services/reader/sampling';
import type { Sheet } from '@/services/reader/sheet/normalizeLighting';
import { measureDistanceMm } from '@/services/reader/sheet/sheetImage';

import { measureContrast, MIN_MARK_CONTRAST, type EmptyBubbleModel } from './calibrateLevels';
import { isUnderDarkObject } from './isUnderDarkObject';
import type { BubbleSample } from './sampleBubbles';

/** Glare that leaves this much of an outline's contrast leaves enough of a mark's to flag it. */
const MIN_OUTLINE_VISIBILITY = 0.45;
/** A quarter of an outline with less of its contrast than this is under something. */
const MIN_QUARTER_VISIBILITY = 0.25;
/** Curl can stretch one quarter out of place, and one covered quarter leaves most of a mark in view. */
const MAX_MISSING_QUARTER_COUNT = 1;
/** A loss of contrast within this many times the sheet's median variation is noise. */
const NOISE_FACTOR = 6;
/** An exposure that erases a light mark takes the light-grey label below this darkness first. */
const MIN_CLIPPED_LABEL_DARKNESS = 0.035;
/** Includes the diagonal neighbours. */
const NEIGHBOR_DISTANCE_MM = BUBBLE_PITCH_MM * 1.6;

/** Returns the fraction of a typical outline's contrast that bubble's outline has. */
export function measureOutlineVisibility(bubble: BubbleSample, empty: EmptyBubbleModel): number {
  return computeMean(bubble.outlineContrasts) / computeMean(empty.outlineContrasts);
}

/** Sums each sector with the next one. */
function listQuarters(sectors: number[]): number[] {
  return sectors.map((contrast, index) => contrast + sectors[(index + 1) % sectors.length]);
}

/** Returns, per quarter of the outline, the contrast below which that quarter counts as missing. */
function computeQuarterThresholds(bubbles: BubbleSample[], empty: EmptyBubbleModel): number[] {
  const expectedQuarters = listQuarters(empty.outlineContrasts);
  const variation = computeMedian(
    bubbles.map(({ outlineContrasts }) =>
      Math.abs(outlineContrasts[0] + outlineContrasts[1] - expectedQuarters[0]),
    ),
  );
  return expectedQuarters.map((expected) =>
    Math.min(expected * MIN_QUARTER_VISIBILITY, expected - variation * NOISE_FACTOR),
  );
}

function countMissingQuarters({ outlineContrasts }: BubbleSample, quarterThresholds: number[]): number {
  return listQuarters(outlineContrasts).filter((contrast, index) => contrast < quarterThresholds[index])
    .length;
}

function listOverexposedBubbles(field: BubbleSample[]): BubbleSample[] {
  const clippedBubbles = field.filter(({ paperLevel }) => paperLevel >= CLIPPED_LEVEL);
  if (clippedBubbles.length === 0) return [];
  const labelDarkness = computeMedian(field.map((bubble) => bubble.labelDarkness));
  return labelDarkness < MIN_CLIPPED_LABEL_DARKNESS ? clippedBubbles : [];
}

/** Returns the bubbles in which a finger, a pen, glare or clipping could hide a mark or imitate one. */
export function findHiddenBubbles(
  sheet: Sheet,
  fields: BubbleSample[][],
  empty: EmptyBubbleModel,
): BubbleSample[] {
  const bubbles = fields.flat();
  const quarterThresholds = computeQuarterThresholds(bubbles, empty);
  const overexposedBubbles = new Set(fields.flatMap(listOverexposedBubbles));
  return bubbles.filter((bubble) => {
    if (overexposedBubbles.has(bubble)) return true;
    if (measureOutlineVisibility(bubble, empty) < MIN_OUTLINE_VISIBILITY) return true;
    // Pencil spoils the fit to the outline, so only an empty bubble is checked quarter by quarter.
    return measureContrast(bubble, empty) > MIN_MARK_CONTRAST
      ? isUnderDarkObject(sheet, bubble)
      : countMissingQuarters(bubble, quarterThresholds) > MAX_MISSING_QUARTER_COUNT;
  });
}

/** Returns the fields with a bubble at or next to a hidden one, where the edge of the object may pass for a mark. */
export function findHiddenFields(
  fields: BubbleSample[][],
  hiddenBubbles: BubbleSample[],
): Set<BubbleSample[]> {
  const isNearHiddenBubble = ({ center }: BubbleSample): boolean =>
    hiddenBubbles.some((hidden) => measureDistanceMm(hidden.center, center) < NEIGHBOR_DISTANCE_MM);
  return new Set(fields.filter((field) => field.some(isNearHiddenBubble)));
}
