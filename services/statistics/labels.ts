import type { TFunction } from 'i18next';

import { BLANK_ANSWER, MULTIPLE_ANSWER } from '@/constants/answers';
import type { DiscriminationVerdict, ReliabilityVerdict } from '@/types/statistics';

import { MIN_SHEET_COUNT } from './itemAnalysis';

export function getAnswerLabel(t: TFunction, answer: string): string {
  if (answer === BLANK_ANSWER) return t('common.blank');
  return answer === MULTIPLE_ANSWER ? t('statistics.frequency.multiple') : answer;
}

export function describeDiscrimination(t: TFunction, verdict: DiscriminationVerdict): string {
  return t(`statistics.discrimination.${verdict}`, { minSheetCount: MIN_SHEET_COUNT });
}

export function describeReliability(t: TFunction, verdict: ReliabilityVerdict): string {
  return t(`statistics.reliability.${verdict}`, { minSheetCount: MIN_SHEET_COUNT });
}
