/** Returns a value from minimum up to maximum. */
export type Random = (minimum?: number, maximum?: number) => number;

// Jest's sandbox makes each access to a global slow, and a generator runs once per pixel.
const { imul } = Math;

/** A seeded linear congruential generator, so that a rendered frame is the same on every run. */
export function createRandom(seed: number): Random {
  let state = imul(seed + 1, 0x9e3779b1);
  return (minimum = 0, maximum = 1) => {
    state = (imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + ((maximum - minimum) * state) / 2 ** 32;
  };
}
