import { TYPE_CODE_CELLS } from '@/services/forms/geometry';
import { FORM_TEMPLATES } from '@/services/forms/templates';
import { encodeTypeCode } from '@/services/forms/typeCode';
import { drawSheet, isInSquare } from '@/test/support/sheets/drawPictures';

import { findTemplate, isWellFormed, readTypeCode } from '../identifyTemplate';
import { getPixelIndex } from '../sheetImage';

describe('type code', () => {
  it('is read relative to printDarkness', () => {
    const typeCode = encodeTypeCode(3);
    const solidCells = TYPE_CODE_CELLS.filter((_, index) => typeCode[index] === '1');
    const darkness = drawSheet((position) =>
      solidCells.some((cell) => isInSquare(position, cell, 3)) ? 0.35 : 0.05,
    );
    expect(readTypeCode(darkness, getPixelIndex, 0.35)).toBe(typeCode);
  });

  it.each(FORM_TEMPLATES)('of $id matches no template with any one cell inverted', ({ templateNumber }) => {
    const cells = [...encodeTypeCode(templateNumber)];
    const damagedCodes = cells.map((_, damagedIndex) =>
      cells.map((cell, index) => (index === damagedIndex ? 1 - cell : cell)).join(''),
    );
    expect(damagedCodes.filter(findTemplate)).toEqual([]);
  });

  it('of a later template is well formed', () => {
    expect(isWellFormed(encodeTypeCode(200))).toBe(true);
  });
});
