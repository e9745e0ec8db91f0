import type { TestDetails } from '@/types/tests';

/** TestDetails while it is edited, with its numbers as typed. */
export interface TestForm extends Omit<TestDetails, 'usedQuestionCount' | 'pointPerQuestion'> {
  /** Empty for all of the form's questions. */
  usedQuestionCount: string;
  pointPerQuestion: string;
}

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Accepts a decimal point or a decimal comma. Returns NaN for any other text, such as "1e3" or "0x10". */
function parseDecimal(text: string): number {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

export function createTestForm(details: TestDetails, formatPoint: (point: number) => string): TestForm {
  const { schoolId, classIds, name, date, questionCount, optionCount, groups, penaltyRule } = details;
  return {
    schoolId,
    classIds: [...classIds].sort(),
    name,
    date,
    questionCount,
    optionCount,
    groups,
    penaltyRule,
    usedQuestionCount: details.usedQuestionCount === questionCount ? '' : String(details.usedQuestionCount),
    pointPerQuestion: formatPoint(details.pointPerQuestion),
  };
}

/** The result is not validated: pass it to validateTestDetails. */
export function parseTestForm(form: TestForm): TestDetails {
  return {
    ...form,
    usedQuestionCount:
      form.usedQuestionCount.trim() === '' ? form.questionCount : parseDecimal(form.usedQuestionCount),
    pointPerQuestion: parseDecimal(form.pointPerQuestion),
  };
}
