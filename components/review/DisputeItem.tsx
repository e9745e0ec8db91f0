import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';

import { AssignStudentSheet } from '@/components/results/AssignStudentSheet';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { describeAnswer } from '@/services/results/describeEdit';
import { listDifferingQuestions } from '@/services/results/questionRows';
import { getResultDetails, type ResultDetails } from '@/services/results/resultDetails';
import type { ScanResult } from '@/types/results';
import type { Test } from '@/types/tests';

import { DisputedSheetCard } from './DisputedSheetCard';
import { ItemHeading } from './ItemHeading';
import type { ItemProps } from './itemProps';

/** A few differences suggest two scans of one paper, which the teacher can check. More suggest two papers. */
const MAX_LISTED_ANSWER_COUNT = 3;

function describeDifference(t: TFunction, test: Test, result: ScanResult, rival: ScanResult): string {
  const count = listDifferingQuestions(test, result, rival).length;
  if (count > 0) return t('review.dispute.differences', { count });
  return t(result.group === rival.group ? 'review.dispute.sameAnswers' : 'review.dispute.groupDiffers');
}

/** Describes the group and the answers of result that rival does not share. */
function listDifferingMarks(t: TFunction, test: Test, result: ScanResult, rival: ScanResult): string[] {
  const groupMarks =
    result.group && result.group !== rival.group ? [t('common.group', { group: result.group })] : [];
  const questionNumbers = listDifferingQuestions(test, result, rival);
  if (questionNumbers.length > MAX_LISTED_ANSWER_COUNT) return groupMarks;
  const answerMarks = questionNumbers.map((number) =>
    t('review.dispute.answer', { number, answer: describeAnswer(t, result.answers[number - 1]) }),
  );
  return [...groupMarks, ...answerMarks];
}

/** Sets the disputed result in details against the student's active result. */
export function DisputeItem({ details, onResolve }: ItemProps): ReactElement | null {
  const { t } = useLocale();
  const { test, result, student, otherResults } = details;
  const activeDetails = useQuery(
    getResultDetails,
    otherResults.find(({ status }) => status === 'active')?.id ?? '',
  );
  const [givenSheet, setGivenSheet] = useState<ResultDetails | null>(null);
  if (!student || !activeDetails) return null;

  const difference = describeDifference(t, test, result, activeDetails.result);
  const pairs = [
    { sheet: activeDetails, rival: details },
    { sheet: details, rival: activeDetails },
  ];
  return (
    <>
      <ItemHeading
        title={t('review.dispute.title', { number: student.number })}
        message={`${difference} ${t('review.dispute.message', { name: student.name })}`}
      />
      {pairs.map(({ sheet, rival }) => (
        <DisputedSheetCard
          key={sheet.result.id}
          details={sheet}
          differingMarks={listDifferingMarks(t, test, sheet.result, rival.result)}
          onKeep={() =>
            onResolve({ kind: 'keep', resultId: sheet.result.id, discardedResultId: rival.result.id })
          }
          onGive={() => setGivenSheet(sheet)}
        />
      ))}
      {givenSheet && (
        <AssignStudentSheet details={givenSheet} onEdit={onResolve} onClose={() => setGivenSheet(null)} />
      )}
    </>
  );
}
