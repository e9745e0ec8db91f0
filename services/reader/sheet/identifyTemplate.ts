import { TYPE_CODE_CELLS } from '@/services/forms/geometry';
import { FORM_TEMPLATES } from '@/services/forms/templates';
import { encodeTypeCode } from '@/services/forms/typeCode';
import type { FormTemplate } from '@/types/forms';

import type { PixelLocator } from './createPixelLocator';
import { SQUARE_CORE_OFFSETS } from './locateAlignmentMarks';
import { averageAt } from './sheetImage';

/** Returns the type code's cells, `1` for a cell that is at least half as dark as the sheet's print. */
export function readTypeCode(
  darkness: Float32Array,
  locatePixel: PixelLocator,
  printDarkness: number,
): string {
  return TYPE_CODE_CELLS.map((cell) =>
    averageAt(darkness, locatePixel(cell), SQUARE_CORE_OFFSETS) > printDarkness / 2 ? '1' : '0',
  ).join('');
}

/** Whether typeCode has a valid checksum, as the code of a later form version would. */
export function isWellFormed(typeCode: string): boolean {
  return encodeTypeCode(parseInt(typeCode.slice(0, TYPE_CODE_CELLS.length / 2), 2)) === typeCode;
}

/** All 16 bits must match, so one misread cell gives no template instead of another one. */
export function findTemplate(typeCode: string): FormTemplate | undefined {
  return FORM_TEMPLATES.find(({ templateNumber }) => encodeTypeCode(templateNumber) === typeCode);
}
