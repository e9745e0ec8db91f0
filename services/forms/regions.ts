// Rectangles in form millimetres: the write-in boxes, and the areas that review pictures crop.
import type { FormTemplate, Rectangle } from '@/types/forms';

import { BUBBLE_PITCH_MM, CORNER_MARKER_SIZE_MM, FORM_HEIGHT_MM, FORM_WIDTH_MM } from './geometry';

const CROP_MARGIN_MM = 1.5;
/** From the centre of a row's first bubble to the left edge of a two-digit question number. */
const QUESTION_NUMBER_EXTENT_MM = 7.5;
const SHEET_MARGIN_MM = CORNER_MARKER_SIZE_MM / 2 + CROP_MARGIN_MM;

export const NAME_BOX_MM: Rectangle = { x: 5, y: 9.5, width: 66, height: 14 };
export const CLASS_BOX_MM: Rectangle = { x: 73, y: 9.5, width: 19, height: 14 };
export const DATE_BOX_MM: Rectangle = { x: 94, y: 9.5, width: 21, height: 14 };
/** The row of write-in boxes above the student number columns. */
export const NUMBER_BOXES_MM: Rectangle = { x: 5, y: 37.2, width: 30, height: 6.6 };

/** The handwritten name and the handwritten student number. */
export const IDENTITY_REGION_MM: Rectangle = {
  x: NAME_BOX_MM.x - CROP_MARGIN_MM,
  y: NAME_BOX_MM.y - CROP_MARGIN_MM,
  width: NAME_BOX_MM.width + 2 * CROP_MARGIN_MM,
  height: NUMBER_BOXES_MM.y + NUMBER_BOXES_MM.height - NAME_BOX_MM.y + 2 * CROP_MARGIN_MM,
};

/** The whole form with its corner markers. */
export const SHEET_REGION_MM: Rectangle = {
  x: -SHEET_MARGIN_MM,
  y: -SHEET_MARGIN_MM,
  width: FORM_WIDTH_MM + 2 * SHEET_MARGIN_MM,
  height: FORM_HEIGHT_MM + 2 * SHEET_MARGIN_MM,
};

/** Returns a question's row of bubbles with its printed number. questionNumber counts from 1. */
export function getQuestionRegion(template: FormTemplate, questionNumber: number): Rectangle {
  const row = template.questionRows[questionNumber - 1];
  if (!row) {
    throw new RangeError(`questionNumber is ${questionNumber}, expected 1 to ${template.questionCount}`);
  }
  const left = row[0].x - QUESTION_NUMBER_EXTENT_MM - CROP_MARGIN_MM;
  const right = row[row.length - 1].x + BUBBLE_PITCH_MM / 2 + CROP_MARGIN_MM;
  // The neighbouring rows' outlines begin 3.7 mm from this row's centre.
  const halfHeight = 3.5;
  return { x: left, y: row[0].y - halfHeight, width: right - left, height: 2 * halfHeight };
}
