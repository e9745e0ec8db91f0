import { CLASS_BOX_MM, NAME_BOX_MM, NUMBER_BOXES_MM } from '@/services/forms/regions';
import type { FormShape, FormTemplate, Rectangle, SheetStudent } from '@/types/forms';

import { createBubble, createText, INK } from './shapes';
import { wrapText } from './wrapText';

const BOX_PADDING_MM = 2;
/** The font size for one, two and three lines. */
const FONT_SIZES_MM = [4, 3.1, 2.3];
const LINE_HEIGHT_RATIO = 1.25;
const AVERAGE_CHARACTER_WIDTH_MM = 1.9;

function layoutBoxValue(box: Rectangle, value: string, maxLineCount: number): FormShape[] {
  const maxWidth = box.width - 2 * BOX_PADDING_MM;
  const lines = wrapText(value, maxWidth / AVERAGE_CHARACTER_WIDTH_MM, maxLineCount);
  const fontSize = FONT_SIZES_MM[lines.length - 1];
  // The box's label occupies its top.
  const centerY = box.y + box.height * 0.62;
  return lines.map((line, lineIndex) => {
    const y = centerY + (lineIndex - (lines.length - 1) / 2) * fontSize * LINE_HEIGHT_RATIO;
    return createText(line, { x: box.x + BOX_PADDING_MM, y }, { fontSize, maxWidth });
  });
}

function layoutStudentNumber({ studentNumberColumns }: FormTemplate, number: string): FormShape[] {
  if (number.length !== studentNumberColumns.length || /\D/.test(number)) {
    throw new RangeError(`student.number is "${number}", expected ${studentNumberColumns.length} digits`);
  }
  const boxCenterY = NUMBER_BOXES_MM.y + NUMBER_BOXES_MM.height / 2;
  return [...number].flatMap((digit, columnIndex) => {
    const bubble = studentNumberColumns[columnIndex][Number(digit)];
    return [
      createText(digit, { x: bubble.x, y: boxCenterY }, { fontSize: 4, anchor: 'middle' }),
      { ...createBubble(bubble), fill: INK.dark },
    ];
  });
}

/** Returns what a named sheet adds to the blank form. */
export function layoutStudent(template: FormTemplate, student: SheetStudent): FormShape[] {
  return [
    ...layoutBoxValue(NAME_BOX_MM, student.name, 2),
    ...layoutBoxValue(CLASS_BOX_MM, student.className, 3),
    ...layoutStudentNumber(template, student.number),
  ];
}
