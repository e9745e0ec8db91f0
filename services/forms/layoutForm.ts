import type { TFunction } from 'i18next';

import { GROUPS, OPTION_LETTERS } from '@/constants/answers';
import { getTranslator } from '@/locales';
import type { FormShape, FormTemplate, Point, SheetStudent } from '@/types/forms';
import type { Language } from '@/types/language';

import { layoutInstructions } from './artwork/layoutInstructions';
import { layoutStudent } from './artwork/layoutStudent';
import {
  createBox,
  createLabelledBox,
  createLabelledBubbles,
  createSolidSquare,
  createText,
  INK,
  OUTLINE,
} from './artwork/shapes';
import {
  ALIGNMENT_MARK_SIZE_MM,
  ALIGNMENT_MARKS,
  BUBBLE_PITCH_MM,
  CORNER_MARKER_SIZE_MM,
  CORNER_MARKERS,
  FORM_HEIGHT_MM,
  FORM_VERSION,
  FORM_WIDTH_MM,
  TYPE_CODE_CELL_SIZE_MM,
  TYPE_CODE_CELLS,
} from './geometry';
import { CLASS_BOX_MM, DATE_BOX_MM, NAME_BOX_MM, NUMBER_BOXES_MM } from './regions';
import { encodeTypeCode } from './typeCode';

const DIGITS = '0123456789';
/** The header and the footer lie between the corner markers' clear zones. */
const HEADER_LEFT_MM = 7;
const HEADER_RIGHT_MM = FORM_WIDTH_MM - HEADER_LEFT_MM;

function layoutMarkers({ templateNumber }: FormTemplate): FormShape[] {
  const typeCode = encodeTypeCode(templateNumber);
  const solidCells = TYPE_CODE_CELLS.filter((_, bitIndex) => typeCode[bitIndex] === '1');
  return [
    ...CORNER_MARKERS.map((center) => createSolidSquare(center, CORNER_MARKER_SIZE_MM)),
    ...ALIGNMENT_MARKS.map((center) => createSolidSquare(center, ALIGNMENT_MARK_SIZE_MM)),
    ...solidCells.map((center) => createSolidSquare(center, TYPE_CODE_CELL_SIZE_MM)),
  ];
}

function layoutHeader({ questionCount, optionCount }: FormTemplate, t: TFunction): FormShape[] {
  const summary = t('printedForm.summary', { questionCount, lastOption: OPTION_LETTERS[optionCount - 1] });
  return [
    createText(t('printedForm.title'), { x: HEADER_LEFT_MM, y: 0 }, { fontSize: 5, weight: 'bold' }),
    createText(summary, { x: HEADER_RIGHT_MM, y: 0 }, { fontSize: 3.2, anchor: 'end', fill: INK.dark }),
    ...createLabelledBox(NAME_BOX_MM, t('printedForm.name')),
    ...createLabelledBox(CLASS_BOX_MM, t('printedForm.className')),
    ...createLabelledBox(DATE_BOX_MM, t('printedForm.date')),
  ];
}

function layoutFooter({ id }: FormTemplate, t: TFunction): FormShape[] {
  const y = FORM_HEIGHT_MM;
  return [
    createText(t('printedForm.brand'), { x: HEADER_LEFT_MM, y }, { fontSize: 3.2, weight: 'bold' }),
    createText(
      `${id} · v${FORM_VERSION}`,
      { x: HEADER_RIGHT_MM, y },
      { fontSize: 2.3, anchor: 'end', fill: INK.dark },
    ),
  ];
}

function createFieldTitle(text: string, fieldTop: number): FormShape {
  const center: Point = { x: NUMBER_BOXES_MM.x + NUMBER_BOXES_MM.width / 2, y: fieldTop - 2.8 };
  return createText(text, center, { fontSize: 2.7, weight: 'bold', anchor: 'middle' });
}

function layoutStudentNumberField({ studentNumberColumns }: FormTemplate, t: TFunction): FormShape[] {
  const { y: top, height } = NUMBER_BOXES_MM;
  const dividers = studentNumberColumns.slice(1).map(([firstBubble]): FormShape => {
    const x = firstBubble.x - BUBBLE_PITCH_MM / 2;
    return { kind: 'polyline', points: [top, top + height].map((y) => ({ x, y })), ...OUTLINE };
  });
  return [
    createFieldTitle(t('printedForm.studentNumber'), top),
    createBox(NUMBER_BOXES_MM),
    ...dividers,
    ...studentNumberColumns.flatMap((column) => createLabelledBubbles(column, DIGITS)),
  ];
}

function layoutGroupField({ groupBubbles }: FormTemplate, t: TFunction): FormShape[] {
  return [
    createFieldTitle(t('printedForm.group'), groupBubbles[0].y - BUBBLE_PITCH_MM / 2),
    ...createLabelledBubbles(groupBubbles, GROUPS),
  ];
}

function layoutQuestions({ questionRows }: FormTemplate): FormShape[] {
  return questionRows.flatMap((row, questionIndex) => [
    createText(
      String(questionIndex + 1),
      { x: row[0].x - 3.7, y: row[0].y },
      { fontSize: 2.8, anchor: 'end' },
    ),
    ...createLabelledBubbles(row, OPTION_LETTERS),
  ]);
}

/** Returns the line that a named sheet prints under its title. */
export function layoutTestName(testName: string): FormShape {
  const maxWidth = HEADER_RIGHT_MM - HEADER_LEFT_MM;
  return createText(testName, { x: HEADER_LEFT_MM, y: 5.8 }, { fontSize: 3, maxWidth });
}

/** Returns a sheet's artwork in painting order: the blank form, or with student a named sheet. */
export function layoutForm(template: FormTemplate, language: Language, student?: SheetStudent): FormShape[] {
  const t = getTranslator(language);
  return [
    ...layoutMarkers(template),
    ...layoutHeader(template, t),
    ...layoutStudentNumberField(template, t),
    ...layoutGroupField(template, t),
    ...layoutQuestions(template),
    ...layoutInstructions(template, t),
    ...layoutFooter(template, t),
    ...(student ? layoutStudent(template, student) : []),
  ];
}
