import { drawSheet, measureDistance } from '@/test/support/sheets/drawPictures';

import { normalizeLighting } from '../normalizeLighting';
import { getPixelIndex } from '../sheetImage';

const mark = { x: 60, y: 90 };

function normalizeMarkUnder(getIllumination) {
  const levels = drawSheet(
    (position) => getIllumination(position) * (measureDistance(position, mark) < 2.3 ? 0.5 : 1),
  );
  const rgba = new Uint8Array(levels.length * 4).map((_, index) => levels[index >> 2]);
  return normalizeLighting(rgba).darkness;
}

describe.each([
  ['even light', () => 200],
  ['dim light', () => 40],
  ['a gradient', ({ x }) => 100 + x],
  ['a diagonal shadow edge', ({ x, y }) => 140 + 60 * Math.tanh((x + y - 150) / 3)],
])('normalizeLighting under %s', (_, getIllumination) => {
  const darkness = normalizeMarkUnder(getIllumination);

  it('gives a mark that absorbs half of the light darkness 0.5', () => {
    expect(darkness[getPixelIndex(mark)]).toBeCloseTo(0.5, 1);
  });

  it('gives paper darkness 0', () => {
    expect(darkness[getPixelIndex({ x: 72, y: 78 })]).toBeCloseTo(0, 1);
  });
});
