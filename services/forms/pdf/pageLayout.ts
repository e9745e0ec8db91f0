import { PAGE_ORIGIN_MM, PAGE_SIZE_MM } from '@/services/forms/geometry';
import type { FormsPerPage } from '@/types/forms';

export const A4_SIZE_MM = { width: 210, height: 297 };

/** Maps (x, y) to (a·x + c·y + e, b·x + d·y + f). */
export type AffineTransform = [a: number, b: number, c: number, d: number, e: number, f: number];

/** Returns, for each form on an A4 page, its transform to millimetres from the page's top-left corner. */
export function getFormTransforms(formsPerPage: FormsPerPage): AffineTransform[] {
  if (formsPerPage === 1) {
    const scale = A4_SIZE_MM.height / PAGE_SIZE_MM.height;
    const left = (A4_SIZE_MM.width - PAGE_SIZE_MM.width * scale) / 2;
    return [[scale, 0, 0, scale, left + PAGE_ORIGIN_MM.x * scale, PAGE_ORIGIN_MM.y * scale]];
  }
  // Each half of the page holds one A5 form, rotated 90° anticlockwise.
  return [0.25, 0.75].map((centerRatio) => {
    const bottom = A4_SIZE_MM.height * centerRatio + PAGE_SIZE_MM.width / 2;
    return [0, -1, 1, 0, PAGE_ORIGIN_MM.y, bottom - PAGE_ORIGIN_MM.x];
  });
}
