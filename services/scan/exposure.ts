import { MAX_EXPOSURE_EV } from '@/constants/exposure';
import type { Clock } from '@/types/dependencies';
import type { FrameAnalysis } from '@/types/reader';

/** A camera needs several frames to apply a change. Steering sooner would overshoot. */
const SETTLING_TIME_MS = 400;
const TARGET_PAPER_LEVEL = 185;
const MIN_PAPER_LEVEL = 130;
const MAX_PAPER_LEVEL = 230;
/** A dark desk must not raise the exposure so far that the next sheet clips. */
const MIN_LEVEL_WITHOUT_FORM = 60;
const MAX_CLIPPED_RATIO = 0.02;
/** Above this, paperLevel no longer tells how much too bright the paper is. */
const SATURATED_CLIPPED_RATIO = 0.3;
const DARKENING_STEP_EV = 0.3;
const MAX_STEP_EV = 0.7;

/** Rounds exposureEv to a tenth, within the supported range. */
export function normalizeExposure(exposureEv: number): number {
  const clampedEv = Math.min(MAX_EXPOSURE_EV, Math.max(-MAX_EXPOSURE_EV, exposureEv));
  // Adding 0 turns −0 into 0.
  return Math.round(clampedEv * 10) / 10 + 0;
}

function computeExposureStep({ corners, brightness: { paperLevel, clippedRatio } }: FrameAnalysis): number {
  if (paperLevel < (corners ? MIN_PAPER_LEVEL : MIN_LEVEL_WITHOUT_FORM)) {
    return Math.min(MAX_STEP_EV, Math.log2(TARGET_PAPER_LEVEL / Math.max(paperLevel, 1)));
  }
  // Glare clips at any exposure. Following it below the target would alternate with the rule above.
  if (paperLevel <= TARGET_PAPER_LEVEL) return 0;
  if (clippedRatio > SATURATED_CLIPPED_RATIO) return -MAX_STEP_EV;
  return paperLevel > MAX_PAPER_LEVEL || clippedRatio > MAX_CLIPPED_RATIO ? -DARKENING_STEP_EV : 0;
}

/** Returns auto-light: a function from each frame's analysis to the exposure, in EV, for the next frames. */
export function createExposureController(clock: Clock): (analysis: FrameAnalysis) => number {
  let exposureEv = 0;
  let changedAt: number | null = null;
  return (analysis) => {
    const now = clock.now();
    changedAt ??= now;
    const nextExposureEv = normalizeExposure(exposureEv + computeExposureStep(analysis));
    if (nextExposureEv !== exposureEv && now - changedAt >= SETTLING_TIME_MS) {
      exposureEv = nextExposureEv;
      changedAt = now;
    }
    return exposureEv;
  };
}
