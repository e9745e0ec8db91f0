import { GROUPS } from '@/constants/answers';
import { STUDENT_NUMBER_LENGTH } from '@/constants/limits';
import type { FormTemplate, OptionCount, Point, QuestionCount, TemplateId } from '@/types/forms';

import { BUBBLE_PITCH_MM } from './geometry';

const FIRST_DIGIT_BUBBLE: Point = { x: 8, y: 48 };
const FIRST_GROUP_BUBBLE: Point = { x: 11, y: 120 };
const FIRST_QUESTION_BUBBLE: Point = { x: 50, y: 36 };
const QUESTION_COLUMN_PITCH_MM = 40;
const QUESTION_BLOCK_PITCH_MM = 36;
const QUESTIONS_PER_BLOCK = 5;

function createBubbleRow(first: Point, bubbleCount: number): Point[] {
  return Array.from({ length: bubbleCount }, (_, index) => ({
    x: first.x + index * BUBBLE_PITCH_MM,
    y: first.y,
  }));
}

function createDigitColumn(first: Point): Point[] {
  return Array.from({ length: 10 }, (_, digit) => ({ x: first.x, y: first.y + digit * BUBBLE_PITCH_MM }));
}

function locateQuestionRow(questionIndex: number, rowsPerColumn: number): Point {
  const columnIndex = Math.floor(questionIndex / rowsPerColumn);
  const rowIndex = questionIndex % rowsPerColumn;
  const blockOffsetMm = Math.floor(rowIndex / QUESTIONS_PER_BLOCK) * QUESTION_BLOCK_PITCH_MM;
  return {
    x: FIRST_QUESTION_BUBBLE.x + columnIndex * QUESTION_COLUMN_PITCH_MM,
    y: FIRST_QUESTION_BUBBLE.y + blockOffsetMm + (rowIndex % QUESTIONS_PER_BLOCK) * BUBBLE_PITCH_MM,
  };
}

export function getTemplateId(questionCount: QuestionCount, optionCount: OptionCount): TemplateId {
  return `q${questionCount}-o${optionCount}`;
}

interface TemplateLayout extends Pick<FormTemplate, 'templateNumber' | 'questionCount' | 'optionCount'> {
  rowsPerColumn: number;
}

function createTemplate({ rowsPerColumn, ...identity }: TemplateLayout): FormTemplate {
  return {
    ...identity,
    id: getTemplateId(identity.questionCount, identity.optionCount),
    studentNumberColumns: createBubbleRow(FIRST_DIGIT_BUBBLE, STUDENT_NUMBER_LENGTH).map(createDigitColumn),
    groupBubbles: createBubbleRow(FIRST_GROUP_BUBBLE, GROUPS.length),
    questionRows: Array.from({ length: identity.questionCount }, (_, questionIndex) =>
      createBubbleRow(locateQuestionRow(questionIndex, rowsPerColumn), identity.optionCount),
    ),
  };
}

export const FORM_TEMPLATES: FormTemplate[] = [
  createTemplate({ templateNumber: 1, questionCount: 20, optionCount: 4, rowsPerColumn: 10 }),
  createTemplate({ templateNumber: 2, questionCount: 20, optionCount: 5, rowsPerColumn: 10 }),
  createTemplate({ templateNumber: 3, questionCount: 25, optionCount: 4, rowsPerColumn: 15 }),
  createTemplate({ templateNumber: 4, questionCount: 25, optionCount: 5, rowsPerColumn: 15 }),
  createTemplate({ templateNumber: 5, questionCount: 40, optionCount: 4, rowsPerColumn: 20 }),
  createTemplate({ templateNumber: 6, questionCount: 40, optionCount: 5, rowsPerColumn: 20 }),
];

export function getTemplate(templateId: TemplateId): FormTemplate {
  const template = FORM_TEMPLATES.find(({ id }) => id === templateId);
  if (!template) throw new Error(`templateId ${templateId} is not in FORM_TEMPLATES`);
  return template;
}
