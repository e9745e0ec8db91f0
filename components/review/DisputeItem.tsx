import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';

import { AssignStudentSheet } from '@/components/results/AssignStudentSheet';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { listDifferingQuestions } from '@/services/results/questionRows';
import { getResultDetails, type ResultDetails } from '@/services/results/resultDetails';
import type { ScanResult } from '@/types/results';

import { DisputedSheetCard } from './DisputedSheetCard';
import { ItemHeading } from './ItemHeading';
import type { ItemProps } from './itemProps';

function describeDifference(t: TFunction, { test, result }: ResultDetails, activeResult: ScanResult): string {
  const questionNumbers = listDifferingQuestions(test, result, activeResult);
  if (questionNumbers.length > 0) {
    return t('review.dispute.differences', {
      count: questionNumbers.length,
      questionNumbers: questionNumbers.join(', '),
    });
  }
  return t(
    result.group === activeResult.group ? 'review.dispute.sameAnswers' : 'review.dispute.groupDiffers',
  );
}

/** Sets the disputed result in details against the student's active result. */
export function DisputeItem({ details, onResolve }: ItemProps): ReactElement | null {
  const { t } = useLocale();
  const { student, otherResults } = details;
  const activeDetails = useQuery(
    getResultDetails,
    otherResults.find(({ status }) => status === 'active')?.id ?? '',
  );
  const [givenSheet, setGivenSheet] = useState<ResultDetails | null>(null);
  if (!student || !activeDetails) return null;

  const pairs = [
    { sheet: activeDetails, rival: details },
    { sheet: details, rival: activeDetails },
  ];
  return (
    <>
      <ItemHeading
        title={t('review.dispute.title', { number: student.number })}
        message={t('review.dispute.message', { name: student.name })}
      />
      {pairs.map(({ sheet, rival }) => (
        <DisputedSheetCard
          key={sheet.result.id}
          details={sheet}
          onKeep={() =>
            onResolve({ kind: 'keep', resultId: sheet.result.id, discardedResultId: rival.result.id })
          }
          onGive={() => setGivenSheet(sheet)}
        />
      ))}
      <Text variant="metadata" color="textSecondary">
        {describeDifference(t, details, activeDetails.result)}
      </Text>
      {givenSheet && (
        <AssignStudentSheet details={givenSheet} onEdit={onResolve} onClose={() => setGivenSheet(null)} />
      )}
    </>
  );
}
