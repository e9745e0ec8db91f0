import type { TFunction } from 'i18next';

import { BUBBLE_DIAMETER_MM, BUBBLE_PITCH_MM } from '@/services/forms/geometry';
import type { FormShape, FormTemplate, Point, PolylineShape, Rectangle } from '@/types/forms';

import { createBox, createBubble, createLabelledBox, createText, INK } from './shapes';

/** The areas between the alignment marks that a short form leaves without questions, from the top. */
const PANELS_MM: Rectangle[] = [
  { x: 43.5, y: 105.5, width: 71.5, height: 29 },
  { x: 43.5, y: 141.5, width: 71.5, height: 29 },
];
const INSTRUCTION_KEYS = ['pencil', 'oneBubble', 'erase', 'number', 'squares'] as const;
const SHORT_INSTRUCTION_CENTER: Point = { x: 20, y: 130 };
const CORRECT_EXAMPLE_CENTER: Point = { x: 9, y: 136 };
const INCORRECT_EXAMPLES_CENTER: Point = { x: 25, y: 136 };
const HATCH_POINT_COUNT = 12;

function createPencilStroke(center: Point, xOffsets: number[], yOffsets: number[]): PolylineShape {
  const points = xOffsets.map((xOffset, index) => ({ x: center.x + xOffset, y: center.y + yOffsets[index] }));
  return { kind: 'polyline', points, stroke: INK.dark, strokeWidth: 0.3 };
}

/** A zigzag represents the filled bubble, because the form may hold no solid shape besides its markers. */
function createHatching(center: Point): PolylineShape {
  const radius = BUBBLE_DIAMETER_MM / 2 - 0.2;
  const angles = Array.from({ length: HATCH_POINT_COUNT }, (_, index) => {
    const position = 2 * ((index + 0.5) / HATCH_POINT_COUNT) - 1;
    return (index % 2 === 0 ? 1 : -1) * Math.acos(position) + Math.PI / 6;
  });
  return createPencilStroke(
    center,
    angles.map((angle) => radius * Math.cos(angle)),
    angles.map((angle) => radius * Math.sin(angle)),
  );
}

function layoutMarkExamples(t: TFunction): FormShape[] {
  const cross = INCORRECT_EXAMPLES_CENTER;
  const tick = { ...cross, x: cross.x - BUBBLE_PITCH_MM };
  const dash = { ...cross, x: cross.x + BUBBLE_PITCH_MM };
  const createCaption = (text: string, { x, y }: Point): FormShape =>
    createText(text, { x, y: y + 4.8 }, { fontSize: 2.1, anchor: 'middle', fill: INK.dark });
  return [
    createText(t('printedForm.shortInstruction'), SHORT_INSTRUCTION_CENTER, {
      fontSize: 2.4,
      anchor: 'middle',
      fill: INK.dark,
    }),
    ...[CORRECT_EXAMPLE_CENTER, tick, cross, dash].map(createBubble),
    createHatching(CORRECT_EXAMPLE_CENTER),
    createPencilStroke(tick, [-1.2, -0.3, 1.3], [0, 1, -1.1]),
    createPencilStroke(cross, [-1.1, 1.1], [-1.1, 1.1]),
    createPencilStroke(cross, [-1.1, 1.1], [1.1, -1.1]),
    createPencilStroke(dash, [-1.3, 1.3], [0, 0]),
    createCaption(t('printedForm.correctMark'), CORRECT_EXAMPLE_CENTER),
    createCaption(t('printedForm.incorrectMarks'), cross),
  ];
}

function layoutInstructionPanel(panel: Rectangle, t: TFunction): FormShape[] {
  const x = panel.x + 3.5;
  return [
    createBox(panel),
    createText(
      t('printedForm.instructions.title'),
      { x, y: panel.y + 4.4 },
      { fontSize: 2.8, weight: 'bold' },
    ),
    ...INSTRUCTION_KEYS.map((key, index) =>
      createText(
        `•  ${t(`printedForm.instructions.${key}`)}`,
        { x, y: panel.y + 9.2 + index * 3.9 },
        { fontSize: 2.5, fill: INK.dark },
      ),
    ),
  ];
}

/** Every form shows example marks. Free panels hold the full instructions, then a box for notes. */
export function layoutInstructions(template: FormTemplate, t: TFunction): FormShape[] {
  const lastRowY = Math.max(...template.questionRows.map(([firstBubble]) => firstBubble.y));
  const [instructionPanel, notesPanel] = PANELS_MM.filter(({ y }) => y > lastRowY);
  return [
    ...layoutMarkExamples(t),
    ...(instructionPanel ? layoutInstructionPanel(instructionPanel, t) : []),
    ...(notesPanel ? createLabelledBox(notesPanel, t('printedForm.notes')) : []),
  ];
}
