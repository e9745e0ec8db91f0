import { CORNER_MARKERS } from '@/services/forms/geometry';

import { computeAreaScale, computeHomography, invertHomography, projectPoint } from '../homography';

const corners = [
  { x: 130, y: 90 },
  { x: 560, y: 140 },
  { x: 690, y: 1010 },
  { x: 40, y: 930 },
];

function approximately({ x, y }) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

describe('homography', () => {
  it('projects the corner markers to corners', () => {
    const homography = computeHomography(corners);
    expect(CORNER_MARKERS.map((marker) => projectPoint(homography, marker))).toEqual(
      corners.map(approximately),
    );
  });

  it('projects corners to the corner markers when inverted', () => {
    const inverse = invertHomography(computeHomography(corners));
    expect(corners.map((corner) => projectPoint(inverse, corner))).toEqual(CORNER_MARKERS.map(approximately));
  });

  it('has area scale 9 at 3 pixels per millimetre', () => {
    const homography = computeHomography(CORNER_MARKERS.map(({ x, y }) => ({ x: 3 * x, y: 3 * y })));
    expect(computeAreaScale(homography, { x: 50, y: 50 })).toBeCloseTo(9);
  });
});
