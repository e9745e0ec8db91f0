import { GROUPS, OPTION_LETTERS, UNREADABLE_MARK } from '@/constants/answers';
import { createRandom } from '@/dev/sample/createRandom';
import { NAME_BOX_MM, NUMBER_BOXES_MM } from '@/services/forms/regions';
import { getTemplate } from '@/services/forms/templates';
import type { FormShape, Point, TextShape } from '@/types/forms';

import type { SampleSheet } from './sampleSheets';

const PENCIL = '#4A4A4A';
const STROKE_COUNT = 9;

function layoutFilledBubble({ x, y }: Point, random: () => number): FormShape[] {
  const radius = 1.85 + 0.2 * random();
  const angle = 0.5 + 0.5 * random();
  const points = Array.from({ length: STROKE_COUNT }, (_, index) => {
    const across = radius * ((2 * (index + 0.5)) / STROKE_COUNT - 1);
    const along = Math.sqrt(radius ** 2 - across ** 2) * (index % 2 === 0 ? 1 : -1);
    return {
      x: x + across * Math.cos(angle) - along * Math.sin(angle),
      y: y + across * Math.sin(angle) + along * Math.cos(angle),
    };
  });
  return [
    { kind: 'circle', x, y, radius, fill: '#626262' },
    { kind: 'polyline', points, stroke: PENCIL, strokeWidth: 0.6 },
  ];
}

function layoutTick({ x, y }: Point): FormShape[] {
  const points = [
    { x: x - 1.4, y: y - 0.1 },
    { x: x - 0.4, y: y + 1.2 },
    { x: x + 1.9, y: y - 2 },
  ];
  return [{ kind: 'polyline', points, stroke: PENCIL, strokeWidth: 0.6 }];
}

function layoutHandwriting(text: string, position: Point, anchor: TextShape['anchor']): FormShape {
  return { kind: 'text', text, ...position, fontSize: 4.4, weight: 'regular', anchor, fill: PENCIL };
}

/** Returns what a student adds to the blank form. */
export function layoutPencilMarks({ reading, name }: SampleSheet): FormShape[] {
  const { studentNumberColumns, groupBubbles, questionRows } = getTemplate(reading.templateId);
  const random = createRandom(name.length);
  const digitShapes = [...reading.studentNumber].flatMap((digit, columnIndex) => {
    if (digit === UNREADABLE_MARK) return [];
    const bubble = studentNumberColumns[columnIndex][Number(digit)];
    const baseline = { x: bubble.x, y: NUMBER_BOXES_MM.y + 4.9 };
    return [layoutHandwriting(digit, baseline, 'middle'), ...layoutFilledBubble(bubble, random)];
  });
  const answerShapes = questionRows.flatMap((row, questionIndex) => {
    const bubble = row[OPTION_LETTERS.indexOf(reading.answers[questionIndex])];
    if (!bubble) return [];
    const isUncertain = reading.uncertainQuestions.includes(questionIndex + 1);
    return isUncertain ? layoutTick(bubble) : layoutFilledBubble(bubble, random);
  });
  return [
    layoutHandwriting(name, { x: NAME_BOX_MM.x + 4, y: NAME_BOX_MM.y + 10.5 }, 'start'),
    ...layoutFilledBubble(groupBubbles[GROUPS.findIndex((group) => group === reading.group)], random),
    ...digitShapes,
    ...answerShapes,
  ];
}
