import type { BubbleFill } from './measureFill';

export interface FieldDecision {
  /** The filled bubbles, else the darkest partly filled one, else none. */
  markedIndexes: number[];
  isUncertain: boolean;
}

/** The specification's thresholds on the dark-pixel ratio. */
const FILLED_RATIO = 0.45;
const EMPTY_RATIO = 0.2;
/** Beside a filled bubble, a weaker trace than this is an erasure. */
const MIN_RIVAL_TRACE_STRENGTH = 0.33;
/** A filled bubble that is weaker than this may be a poor erasure. */
const MIN_CLEAR_MARK_STRENGTH = 0.5;

function isDoubtful({ darkPixelRatio, strength }: BubbleFill): boolean {
  if (darkPixelRatio >= FILLED_RATIO) return strength < MIN_CLEAR_MARK_STRENGTH;
  return darkPixelRatio >= EMPTY_RATIO || strength >= MIN_RIVAL_TRACE_STRENGTH;
}

/** Decides which bubbles of one field are marked, and whether a person should check. */
export function decideField(fills: BubbleFill[]): FieldDecision {
  const filledIndexes = fills.flatMap(({ darkPixelRatio }, index) =>
    darkPixelRatio >= FILLED_RATIO ? [index] : [],
  );
  if (filledIndexes.length > 0) return { markedIndexes: filledIndexes, isUncertain: fills.some(isDoubtful) };

  const ratios = fills.map(({ darkPixelRatio }) => darkPixelRatio);
  const highestRatio = Math.max(...ratios);
  if (highestRatio >= EMPTY_RATIO)
    return { markedIndexes: [ratios.indexOf(highestRatio)], isUncertain: true };
  return { markedIndexes: [], isUncertain: fills.some(({ hasTrace }) => hasTrace) };
}
