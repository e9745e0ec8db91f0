// Form version 1. Printed sheets outlive app versions, so none of these values may change.
// Positions are centres, in millimetres from the centre of the top-left corner marker, y pointing down.
import type { Point } from '@/types/forms';

export const FORM_VERSION = 1;

export const PAGE_SIZE_MM = { width: 148, height: 210 };
/** The centre of the top-left corner marker, from the page's top-left corner. */
export const PAGE_ORIGIN_MM: Point = { x: 14, y: 15 };

export const FORM_WIDTH_MM = 120;
export const FORM_HEIGHT_MM = 180;
export const CORNER_MARKER_SIZE_MM = 7;
export const ALIGNMENT_MARK_SIZE_MM = 3;
export const TYPE_CODE_CELL_SIZE_MM = 3;
export const BUBBLE_DIAMETER_MM = 4.6;
export const BUBBLE_PITCH_MM = 6;

function createGrid(xPositions: number[], yPositions: number[]): Point[] {
  return yPositions.flatMap((y) => xPositions.map((x) => ({ x, y })));
}

/** Top-left, top-right, bottom-right, bottom-left. */
export const CORNER_MARKERS: Point[] = [
  { x: 0, y: 0 },
  { x: FORM_WIDTH_MM, y: 0 },
  { x: FORM_WIDTH_MM, y: FORM_HEIGHT_MM },
  { x: 0, y: FORM_HEIGHT_MM },
];

export const ALIGNMENT_MARKS: Point[] = [
  ...createGrid([0, 40, 80, 120], [30, 66, 102, 138]),
  ...createGrid([40, 80], [FORM_HEIGHT_MM]),
];

/** Row by row, most significant bit first. */
export const TYPE_CODE_CELLS: Point[] = createGrid([12.5, 17.5, 22.5, 27.5], [152, 157, 162, 167]);
