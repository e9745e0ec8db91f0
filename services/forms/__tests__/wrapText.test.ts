import fc from 'fast-check';

import { wrapText } from '@/services/forms/artwork/wrapText';

describe('wrapText', () => {
  it('keeps a short text on one line', () => {
    expect(wrapText('Ayşe Yılmaz', 30, 2)).toEqual(['Ayşe Yılmaz']);
  });

  it('breaks at the space nearest to the middle', () => {
    expect(wrapText('Ayşe Nur Karaca Yılmaz Öztürk', 20, 2)).toEqual(['Ayşe Nur Karaca', 'Yılmaz Öztürk']);
  });

  it('breaks inside a word when no space is near the middle', () => {
    expect(wrapText('A bcdefghijk', 6, 2)).toEqual(['A bcde', 'fghijk']);
  });

  it('keeps every visible character within maxLineCount lines', () => {
    const text = fc.string({ unit: fc.constantFrom(...'aŞı 😀\n'), maxLength: 80, size: 'max' });
    fc.assert(
      fc.property(text, fc.integer({ min: 1, max: 3 }), (value, maxLineCount) => {
        const lines = wrapText(value, 8, maxLineCount);

        expect(lines.length).toBeLessThanOrEqual(maxLineCount);
        expect(lines.join('').replace(/\s/g, '')).toBe(value.replace(/\s/g, ''));
      }),
      { seed: 1 },
    );
  });
});
