import fc from 'fast-check';

import { createManualClock, FRAME_INTERVAL_MS } from '@/test/support/scriptedFrames';

import { createExposureController, normalizeExposure } from '../exposure';

const FRAME_COUNT = 100;

/** Runs auto-light against a simulated camera that applies each change latencyFrameCount frames late. */
function runClosedLoop({
  baseLevel,
  gamma = 2.2,
  latencyFrameCount = 2,
  stepEv = 0.1,
  glareRatio = 0,
  hasForm = true,
}) {
  const clock = createManualClock();
  const steerExposure = createExposureController(clock);
  const exposures = Array(latencyFrameCount + 1).fill(0);
  let paperLevel;
  for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) {
    const appliedEv = Math.round(exposures[frameIndex] / stepEv) * stepEv;
    const level = baseLevel * 2 ** (appliedEv / gamma);
    paperLevel = Math.min(255, level);
    const clippedRatio = Math.max(glareRatio, Math.min(1, (level - 235) / 40));
    exposures.push(steerExposure({ corners: hasForm ? [] : null, brightness: { paperLevel, clippedRatio } }));
    clock.advance(FRAME_INTERVAL_MS);
  }
  const steps = exposures.slice(1).map((exposureEv, index) => exposureEv - exposures[index]);
  return { exposureEv: exposures.at(-1), paperLevel, steps };
}

const cameraArbitrary = fc.record({
  baseLevel: fc.integer({ min: 10, max: 700 }),
  gamma: fc.constantFrom(1, 1.5, 2.2),
  latencyFrameCount: fc.integer({ min: 0, max: 3 }),
  stepEv: fc.constantFrom(0.1, 1 / 6, 1 / 3),
  glareRatio: fc.constantFrom(0, 0.1),
});

test('settles within 5 s for any light, response curve, latency and glare', () => {
  fc.assert(
    fc.property(cameraArbitrary, (camera) =>
      runClosedLoop(camera)
        .steps.slice(50)
        .every((step) => step === 0),
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('reverses its direction at most once', () => {
  fc.assert(
    fc.property(cameraArbitrary, (camera) => {
      const directions = runClosedLoop(camera).steps.map(Math.sign).filter(Boolean);
      return (
        directions.filter((direction, index) => index > 0 && direction !== directions[index - 1]).length <= 1
      );
    }),
    { seed: 2, numRuns: 500 },
  );
});

test.each([75, 110, 250, 400])('brings paper of level %d to between 130 and 230', (baseLevel) => {
  const { paperLevel } = runClosedLoop({ baseLevel });

  expect(paperLevel).toBeGreaterThanOrEqual(130);
  expect(paperLevel).toBeLessThanOrEqual(230);
});

test('darkens well-lit paper that has clipped highlights', () => {
  expect(runClosedLoop({ baseLevel: 215, glareRatio: 0.1 }).exposureEv).toBeLessThan(0);
});

test('does not brighten a dark desk between sheets', () => {
  expect(runClosedLoop({ baseLevel: 90, hasForm: false }).exposureEv).toBe(0);
});

test.each([
  [2.4, 2],
  [-7, -2],
  [0.96, 1],
  [-0.04, 0],
])('normalizeExposure(%d) is %d', (exposureEv, expected) => {
  expect(normalizeExposure(exposureEv)).toBe(expected);
});
