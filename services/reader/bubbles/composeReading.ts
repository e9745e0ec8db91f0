import { BLANK_ANSWER, GROUPS, MULTIPLE_ANSWER, OPTION_LETTERS, UNREADABLE_MARK } from '@/constants/answers';
import type { TemplateId } from '@/types/forms';
import type { SheetReading } from '@/types/reader';

import type { SheetLevels } from './calibrateLevels';
import { decideField, type FieldDecision } from './decideField';
import { createFillMeter, type BubbleFill } from './measureFill';
import type { BubbleSample, SheetFields } from './sampleBubbles';

function formatDigit({ markedIndexes, isUncertain }: FieldDecision): string {
  return isUncertain || markedIndexes.length !== 1 ? UNREADABLE_MARK : String(markedIndexes[0]);
}

function formatGroup({ markedIndexes, isUncertain }: FieldDecision): string {
  if (isUncertain || markedIndexes.length > 1) return UNREADABLE_MARK;
  return markedIndexes.length === 0 ? BLANK_ANSWER : GROUPS[markedIndexes[0]];
}

function formatAnswer({ markedIndexes }: FieldDecision): string {
  if (markedIndexes.length > 1) return MULTIPLE_ANSWER;
  return markedIndexes.length === 0 ? BLANK_ANSWER : OPTION_LETTERS[markedIndexes[0]];
}

/** Decides every field. A hidden field is uncertain, whatever its bubbles show. */
export function composeReading(
  templateId: TemplateId,
  fields: SheetFields<BubbleSample>,
  levels: SheetLevels,
  hiddenFields: Set<BubbleSample[]>,
): SheetReading {
  function readField(
    field: BubbleSample[],
    measureFill: (bubble: BubbleSample) => BubbleFill,
  ): FieldDecision {
    const { markedIndexes, isUncertain } = decideField(field.map(measureFill));
    return { markedIndexes, isUncertain: isUncertain || hiddenFields.has(field) };
  }

  const measureIdentityFill = createFillMeter(levels.empty, levels.identityContrast);
  const measureAnswerFill = createFillMeter(levels.empty, levels.answerContrast);
  const questions = fields.questions.map((row) => readField(row, measureAnswerFill));
  return {
    templateId,
    studentNumber: fields.digits
      .map((column) => formatDigit(readField(column, measureIdentityFill)))
      .join(''),
    group: formatGroup(readField(fields.group, measureIdentityFill)),
    answers: questions.map(formatAnswer).join(''),
    uncertainQuestions: questions.flatMap(({ isUncertain }, index) => (isUncertain ? [index + 1] : [])),
  };
}
