import { ALIGNMENT_MARKS, CORNER_MARKERS } from '@/services/forms/geometry';
import { drawFrame, isInSquare } from '@/test/support/sheets/drawPictures';

import { chooseCorners } from '../chooseCorners';
import { listQuadrilaterals } from '../listQuadrilaterals';

// One pixel is one millimetre, with a margin of 10.
const toPixel = ({ x, y }) => ({ x: x + 10, y: y + 10 });
const toUpsideDownPixel = ({ x, y }) => ({ x: 130 - x, y: 190 - y });
const markers = CORNER_MARKERS.map((marker) => ({ ...toPixel(marker), area: 49, darkness: 0.9 }));

function drawMarks(marks) {
  return drawFrame(140, 200, (pixel) => (marks.some((mark) => isInSquare(pixel, mark, 3.5)) ? 20 : 200));
}

describe('listQuadrilaterals', () => {
  it('lists four markers once, clockwise', () => {
    expect(listQuadrilaterals([markers[0], markers[2], markers[3], markers[1]])).toEqual([markers]);
  });

  it('omits a quadrilateral with one marker of the wrong size', () => {
    expect(listQuadrilaterals([...markers.slice(1), { ...markers[0], area: 18 }])).toEqual([]);
  });
});

describe('chooseCorners', () => {
  it('takes the rotation from the alignment marks', () => {
    const frame = drawMarks(ALIGNMENT_MARKS.map(toUpsideDownPixel));
    expect(chooseCorners(frame, [markers])).toEqual(CORNER_MARKERS.map(toUpsideDownPixel));
  });

  it('prefers the printed marker to a square drawn near it', () => {
    const withDoodle = [{ ...markers[0], y: 24 }, ...markers.slice(1)];
    const frame = drawMarks(ALIGNMENT_MARKS.map(toPixel));
    expect(chooseCorners(frame, [withDoodle, markers])).toEqual(CORNER_MARKERS.map(toPixel));
  });

  it('returns null for four squares without alignment marks', () => {
    expect(chooseCorners(drawMarks([]), [markers])).toBeNull();
  });
});
