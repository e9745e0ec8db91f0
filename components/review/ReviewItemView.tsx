import type { ReactElement } from 'react';

import { useQuery } from '@/hooks/useQuery';
import type { ResultEdit } from '@/services/results/editResult';
import { getResultDetails } from '@/services/results/resultDetails';
import type { ReviewItem } from '@/services/review/reviewQueue';

import { DisputeItem } from './DisputeItem';
import { GroupItem } from './GroupItem';
import { QuestionItem } from './QuestionItem';
import { StudentItem } from './StudentItem';

interface ReviewItemViewProps {
  item: ReviewItem;
  onResolve(edit: ResultEdit): void;
}

export function ReviewItemView({ item, onResolve }: ReviewItemViewProps): ReactElement | null {
  const details = useQuery(getResultDetails, item.resultId);
  if (!details) return null;
  switch (item.kind) {
    case 'question':
      return <QuestionItem details={details} questionNumber={item.questionNumber} onResolve={onResolve} />;
    case 'student':
      return <StudentItem details={details} onResolve={onResolve} />;
    case 'group':
      return <GroupItem details={details} onResolve={onResolve} />;
    case 'dispute':
      return <DisputeItem details={details} onResolve={onResolve} />;
  }
}
