import type { Locale } from '@/hooks/useLocale';
import type { ResultDetails } from '@/services/results/resultDetails';
import type { Score } from '@/types/results';

export function describeScore(
  { t, formatScore }: Locale,
  scoreHundredths: number | null | undefined,
): string {
  return typeof scoreHundredths === 'number'
    ? t('common.score', { score: formatScore(scoreHundredths) })
    : t('common.noScore');
}

export function describeCounts({ t }: Locale, { correctCount, wrongCount, blankCount }: Score): string {
  return t('results.counts', { correctCount, wrongCount, blankCount });
}

/** Returns the student's number and class, and the number on the sheet where it differs. */
export function describeIdentity({ t }: Locale, { result, student, className }: ResultDetails): string {
  const markedNumber =
    student?.number !== result.rawNumber && t('results.markedNumber', { number: result.rawNumber });
  return [student?.number, className, markedNumber].filter(Boolean).join(' · ');
}
