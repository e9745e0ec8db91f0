import { CORNER_MARKERS } from '@/services/forms/geometry';
import { drawFrame } from '@/test/support/sheets/drawPictures';

import { measureBrightness } from '../measureBrightness';

describe('measureBrightness', () => {
  it('measures only the area between corners', () => {
    const frame = drawFrame(240, 180, ({ x }) => (x < 120 ? 140 : 255));
    expect(measureBrightness(frame, CORNER_MARKERS)).toEqual({ paperLevel: 140, clippedRatio: 0 });
  });

  it('measures the bright areas of the frame when corners is null', () => {
    const frame = drawFrame(100, 100, ({ x }) => (x < 25 ? 255 : 30));
    expect(measureBrightness(frame, null)).toEqual({
      paperLevel: 255,
      clippedRatio: expect.closeTo(0.25, 1),
    });
  });
});
