import { execFileSync } from 'node:child_process';

import { getFormTransforms } from '@/services/forms/pdf/pageLayout';
import type { FormsPerPage, Point } from '@/types/forms';
import type { GrayFrame } from '@/types/reader';

const MM_PER_INCH = 25.4;
const PGM_HEADER = /^P5\s(\d+)\s(\d+)\s255\s/;

/** Renders one page with poppler's pdftoppm. pageNumber counts from 1. */
export function rasterizePdf(pdf: Uint8Array, { dpi = 150, pageNumber = 1 } = {}): GrayFrame {
  const pgm = execFileSync('pdftoppm', ['-gray', '-r', `${dpi}`, '-f', `${pageNumber}`, '-singlefile', '-'], {
    input: pdf,
    maxBuffer: Infinity,
  });
  const header = PGM_HEADER.exec(pgm.toString('latin1', 0, 32));
  if (!header) throw new Error(`pdftoppm returned no PGM image for pageNumber ${pageNumber}`);
  const [width, height] = header.slice(1).map(Number);
  return { width, height, bytesPerRow: width, pixels: new Uint8Array(pgm.subarray(header[0].length)) };
}

/** Maps form millimetres to pixels of a page rasterized at dpi. slotIndex 1 is a 2-up page's lower form. */
export function mapFormPointToPixels(
  { x, y }: Point,
  { dpi = 150, formsPerPage = 1 as FormsPerPage, slotIndex = 0 } = {},
): Point {
  const [a, b, c, d, e, f] = getFormTransforms(formsPerPage)[slotIndex];
  const pixelsPerMm = dpi / MM_PER_INCH;
  return { x: (a * x + c * y + e) * pixelsPerMm, y: (b * x + d * y + f) * pixelsPerMm };
}
