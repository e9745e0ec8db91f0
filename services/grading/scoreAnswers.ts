import { BLANK_ANSWER, CANCELLED_KEY } from '@/constants/answers';
import type { Outcome, Score } from '@/types/results';
import type { AnswerKey, PenaltyRule, TestDetails } from '@/types/tests';

const PENALTY_THOUSANDTHS: Record<PenaltyRule, number> = { none: 0, quarter: 250, third: 333 };

/** answer is one character of SheetMarks.answers, and keyEntry one entry of an AnswerKey. */
export function getOutcome(answer: string, keyEntry: string): Outcome {
  if (keyEntry === answer || keyEntry === CANCELLED_KEY) return 'correct';
  if (answer === BLANK_ANSWER) return 'blank';
  return keyEntry.length > 1 && keyEntry.includes(answer) ? 'correct' : 'wrong';
}

export function scoreAnswers(
  answers: string,
  key: AnswerKey,
  { usedQuestionCount, penaltyRule }: Pick<TestDetails, 'usedQuestionCount' | 'penaltyRule'>,
): Score {
  let correctCount = 0;
  let blankCount = 0;
  for (let index = 0; index < usedQuestionCount; index++) {
    const outcome = getOutcome(answers[index], key[index]);
    if (outcome === 'correct') correctCount += 1;
    else if (outcome === 'blank') blankCount += 1;
  }
  const wrongCount = usedQuestionCount - correctCount - blankCount;
  const netThousandths = correctCount * 1000 - wrongCount * PENALTY_THOUSANDTHS[penaltyRule];

  // net × 100 / usedQuestionCount in hundredths. Adding half the divisor rounds half up.
  const scoreHundredths = Math.floor((netThousandths * 20 + usedQuestionCount) / (2 * usedQuestionCount));
  return {
    correctCount,
    wrongCount,
    blankCount,
    netThousandths,
    scoreHundredths: Math.max(0, scoreHundredths),
  };
}
