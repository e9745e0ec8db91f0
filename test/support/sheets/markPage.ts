import { GROUPS, OPTION_LETTERS } from '@/constants/answers';
import type { FormTemplate, Point } from '@/types/forms';
import type { SheetReading } from '@/types/reader';

import { createRandom, type Random } from './createRandom';
import type { Page } from './printPage';

export interface PencilMark extends Point {
  /** The fraction of light that the mark absorbs. */
  darkness: number;
  radiusMm?: number;
  /** How much the darkness varies between strokes, as a fraction of it. */
  texture?: number;
}

export type SheetContent = Pick<SheetReading, 'studentNumber' | 'group' | 'answers'>;

const STROKE_PITCH_MM = 0.9;

function drawMark(
  page: Page,
  { x, y, darkness, radiusMm = 2.2, texture = 0.25 }: PencilMark,
  random: Random,
): void {
  const { origin, pixelsPerMm, pixels, bytesPerRow } = page;
  const radius = Math.round(radiusMm * pixelsPerMm);
  const center =
    Math.round(origin.y + y * pixelsPerMm) * bytesPerRow + Math.round(origin.x + x * pixelsPerMm);
  const angle = random(0, Math.PI);
  for (let row = -radius; row <= radius; row++) {
    for (let column = -radius; column <= radius; column++) {
      if (Math.hypot(row, column) > radius) continue;
      const acrossStrokesMm = (column * Math.cos(angle) + row * Math.sin(angle)) / pixelsPerMm;
      const pressure = Math.sin((2 * Math.PI * acrossStrokesMm) / STROKE_PITCH_MM) + random(-1, 1);
      pixels[center + row * bytesPerRow + column] *=
        1 - Math.min(0.95, Math.max(0, darkness * (1 + texture * pressure)));
    }
  }
}

/** Returns a copy of page with marks drawn in pencil. */
export function markPage(page: Page, marks: PencilMark[]): Page {
  const markedPage = { ...page, pixels: page.pixels.slice() };
  const random = createRandom(marks.length);
  for (const mark of marks) drawMark(markedPage, mark, random);
  return markedPage;
}

/** Returns one mark per character of content that names a bubble; any other character leaves its field blank. */
export function listMarks(template: FormTemplate, content: SheetContent, darkness = 0.5): PencilMark[] {
  const bubbles = [
    ...template.studentNumberColumns.map((column, index) => column[Number(content.studentNumber[index])]),
    template.groupBubbles[GROUPS.findIndex((group) => group === content.group)],
    ...template.questionRows.map((row, index) => row[OPTION_LETTERS.indexOf(content.answers[index])]),
  ];
  return bubbles.filter(Boolean).map((bubble) => ({ ...bubble, darkness }));
}

/** Returns a random number, group and answers, about one answer in ten blank. */
export function createContent(template: FormTemplate, random: Random): SheetContent {
  const pickIndex = (count: number): number => Math.floor(random(0, count));
  return {
    studentNumber: template.studentNumberColumns.map((column) => pickIndex(column.length)).join(''),
    group: GROUPS[pickIndex(GROUPS.length)],
    answers: template.questionRows
      .map((row) => (random() < 0.1 ? '-' : OPTION_LETTERS[pickIndex(row.length)]))
      .join(''),
  };
}
