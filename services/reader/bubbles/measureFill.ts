import { measureContrast, MIN_MARK_CONTRAST, type EmptyBubbleModel } from './calibrateLevels';
import type { BubbleSample } from './sampleBubbles';

export interface BubbleFill {
  /** The fraction of the interior that is dark. The specification's thresholds apply to it. */
  darkPixelRatio: number;
  /** The bubble's contrast as a fraction of this student's usual mark. */
  strength: number;
  /** Whether there is pencil that could be a very light mark, or a ring drawn on the outline. */
  hasTrace: boolean;
}

/** A student's lightest mark can be 54% of their usual one, and must still count as dark. */
const DARK_PIXEL_STRENGTH = 0.45;
/** A pixel within this many standard deviations of an empty bubble's is label or noise. */
const NOISE_DEVIATIONS = 2;
const MIN_TRACE_STRENGTH = 0.15;
/** A ring darkens most sectors of the outline by this much; a neighbour's overfilled mark reaches only a few. */
const MIN_RING_CONTRAST = 0.04;

function isRinged({ outlineContrasts }: BubbleSample, empty: EmptyBubbleModel): boolean {
  // The first pixel is at the interior's edge, away from the label, so its deviation is the sensor's noise.
  const minExcess = Math.max(MIN_RING_CONTRAST, empty.pixelDeviations[0]);
  const darkSectors = outlineContrasts.filter(
    (contrast, index) => contrast > empty.outlineContrasts[index] + minExcess,
  );
  return darkSectors.length > outlineContrasts.length / 2;
}

/** Returns a function that measures a bubble against the sheet's empty bubbles and usual mark. */
export function createFillMeter(
  empty: EmptyBubbleModel,
  markContrast: number,
): (bubble: BubbleSample) => BubbleFill {
  const thresholds = empty.pixelMeans.map(
    (mean, index) =>
      mean +
      Math.max(
        (1 - mean) * markContrast * DARK_PIXEL_STRENGTH,
        empty.pixelDeviations[index] * NOISE_DEVIATIONS,
      ),
  );
  const pixelCount = thresholds.length;
  const minTraceContrast = Math.min(markContrast * MIN_TRACE_STRENGTH, MIN_MARK_CONTRAST);

  return (bubble) => {
    const { interior } = bubble;
    let darkPixelCount = 0;
    for (let index = 0; index < pixelCount; index++) {
      if (interior[index] > thresholds[index]) darkPixelCount++;
    }
    const contrast = measureContrast(bubble, empty);
    return {
      darkPixelRatio: darkPixelCount / pixelCount,
      strength: contrast / markContrast,
      hasTrace: contrast >= minTraceContrast || isRinged(bubble, empty),
    };
  };
}
