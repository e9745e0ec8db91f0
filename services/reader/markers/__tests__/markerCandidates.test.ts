import { drawFrame, isInSquare } from '@/test/support/sheets/drawPictures';

import { findDarkBlobs } from '../findDarkBlobs';
import { selectMarkerCandidates } from '../selectMarkerCandidates';

const center = { x: 60, y: 50 };

function drawPicture(getLevel) {
  return drawFrame(120, 100, getLevel);
}

function findCandidates(frame) {
  return selectMarkerCandidates(frame, findDarkBlobs(frame));
}

describe('findDarkBlobs', () => {
  it('measures a square once', () => {
    const frame = drawPicture((pixel) => (isInSquare(pixel, center, 12) ? 20 : 200));
    expect(findDarkBlobs(frame)).toMatchObject([{ radius: 6, inkLevel: 20, paperLevel: 200 }]);
  });

  it.each([
    ['a thin line', ({ x }) => (Math.abs(x - 60) < 2 ? 20 : 200)],
    ['a shadow edge', ({ x }) => (x > 60 ? 80 : 200)],
    ['a square cut off by the frame', (pixel) => (isInSquare(pixel, { x: 60, y: 97 }, 12) ? 20 : 200)],
  ])('ignores %s', (_, getLevel) => {
    expect(findDarkBlobs(drawPicture(getLevel))).toEqual([]);
  });
});

describe('selectMarkerCandidates', () => {
  it.each([
    ['in black', (pixel) => (isInSquare(pixel, center, 12) ? 20 : 200)],
    ['in low toner', (pixel) => (isInSquare(pixel, center, 12) ? 130 : 200)],
    ['half in a shadow', (pixel) => (isInSquare(pixel, center, 12) ? 20 : 200) * (pixel.y > 50 ? 0.35 : 1)],
    ['rotated by 45°', ({ x, y }) => (Math.abs(x - center.x) + Math.abs(y - center.y) < 8.5 ? 20 : 200)],
  ])('locates a square %s', (_, getLevel) => {
    const [candidate] = findCandidates(drawPicture(getLevel));
    expect(candidate).toMatchObject({ x: expect.closeTo(center.x, 0), y: expect.closeTo(center.y, 0) });
    expect(candidate.area / 144).toBeCloseTo(1, 0);
  });

  it('ranks an isolated square above the larger keys of a keyboard', () => {
    const isKey = ({ x, y }) => y > 100 && x % 20 < 15 && y % 20 < 15;
    const frame = drawFrame(200, 240, (pixel) => (isKey(pixel) || isInSquare(pixel, center, 12) ? 20 : 200));
    expect(findCandidates(frame)[0].y).toBeCloseTo(center.y, 0);
  });
});
