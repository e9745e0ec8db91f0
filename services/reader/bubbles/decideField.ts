import type { BubbleFill } from './measureFill';

export interface FieldDecision {
  /** The filled bubbles, else the darkest partly filled one, else none. */
  markedIndexes: number[];
  isUncertain: boolean;
}

/** The specification's thresholds on the dark-pixel ratio. */
const FILLED_RATIO = 0.45;
const EMPTY_RATIO = 0.2;
/** In a field with no filled bubble, a trace of this strength may be a very light mark. */
const MIN_LONE_TRACE_STRENGTH = 0.15;
/** Beside a filled bubble, a weaker trace than this is an erasure. */
const MIN_RIVAL_TRACE_STRENGTH = 0.33;
/** A filled bubble that is weaker than this may be a poor erasure. */
const MIN_CLEAR_MARK_STRENGTH = 0.5;

/** Decides which bubbles of one field are marked, and whether a person should check. */
export function decideField(fills: BubbleFill[]): FieldDecision {
  const filledIndexes = fills.flatMap(({ darkPixelRatio }, index) =>
    darkPixelRatio >= FILLED_RATIO ? [index] : [],
  );
  const minTraceStrength = filledIndexes.length > 0 ? MIN_RIVAL_TRACE_STRENGTH : MIN_LONE_TRACE_STRENGTH;
  const isUncertain = fills.some(({ darkPixelRatio, strength }) =>
    darkPixelRatio >= FILLED_RATIO
      ? strength < MIN_CLEAR_MARK_STRENGTH
      : darkPixelRatio >= EMPTY_RATIO || strength >= minTraceStrength,
  );
  if (filledIndexes.length > 0) return { markedIndexes: filledIndexes, isUncertain };

  const ratios = fills.map(({ darkPixelRatio }) => darkPixelRatio);
  const highestRatio = Math.max(...ratios);
  return { markedIndexes: highestRatio >= EMPTY_RATIO ? [ratios.indexOf(highestRatio)] : [], isUncertain };
}
