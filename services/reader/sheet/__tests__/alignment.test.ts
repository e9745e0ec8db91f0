import { ALIGNMENT_MARKS } from '@/services/forms/geometry';
import { drawSheet, isInSquare, measureDistance } from '@/test/support/sheets/drawPictures';

import { createPixelLocator } from '../createPixelLocator';
import { locateAlignmentMarks } from '../locateAlignmentMarks';
import { getPixelIndex } from '../sheetImage';

const isOnMark = (position, marks) => marks.some((mark) => isInSquare(position, mark, 3));

describe('locateAlignmentMarks', () => {
  it('measures the offset of a moved mark', () => {
    const marks = ALIGNMENT_MARKS.map(({ x, y }, index) => (index === 5 ? { x: x + 3, y: y - 2 } : { x, y }));
    const { offsets } = locateAlignmentMarks(drawSheet((position) => (isOnMark(position, marks) ? 0.9 : 0)));
    expect(offsets[5]).toEqual({ x: expect.closeTo(3, 1), y: expect.closeTo(-2, 1) });
  });

  it('returns null for a covered mark', () => {
    const marks = ALIGNMENT_MARKS.slice(1);
    const { offsets } = locateAlignmentMarks(drawSheet((position) => (isOnMark(position, marks) ? 0.9 : 0)));
    expect(offsets[0]).toBeNull();
  });

  it('prefers a faint mark to a darker bubble near it', () => {
    const bubble = { x: 34, y: 66 };
    const darkness = drawSheet((position) => {
      if (measureDistance(position, bubble) < 2.3) return 0.8;
      return isOnMark(position, ALIGNMENT_MARKS) ? 0.4 : 0;
    });
    expect(locateAlignmentMarks(darkness).offsets[5].x).toBeCloseTo(0, 1);
  });
});

describe('createPixelLocator', () => {
  it('interpolates between two marks', () => {
    const locatePixel = createPixelLocator(ALIGNMENT_MARKS.map(({ x }) => ({ x: 0, y: x === 40 ? 2 : 0 })));
    expect(locatePixel({ x: 60, y: 66 })).toBe(getPixelIndex({ x: 60, y: 67 }));
  });

  it('gives a covered mark the offset of its neighbours', () => {
    const locatePixel = createPixelLocator(
      ALIGNMENT_MARKS.map((_, index) => (index === 5 ? null : { x: 2, y: 0 })),
    );
    expect(locatePixel(ALIGNMENT_MARKS[5])).toBe(getPixelIndex({ x: 42, y: 66 }));
  });
});
