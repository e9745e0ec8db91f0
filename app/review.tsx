import type { ReactElement } from 'react';

import { ReviewFooter, ReviewProgress } from '@/components/review/ReviewBars';
import { ReviewEnd } from '@/components/review/ReviewEnd';
import { ReviewItemView } from '@/components/review/ReviewItemView';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useReviewQueue } from '@/hooks/useReviewQueue';
import { getTest } from '@/services/tests/getTest';
import type { ScreenProps } from '@/types/navigation';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement | null {
  const { testId } = route.params;
  const { t } = useLocale();
  const test = useQuery(getTest, testId);
  const queue = useReviewQueue(testId);
  useGoBackWhen(test === null);
  if (!test) return null;

  const { item } = queue;
  return (
    <Screen
      title={t('review.title')}
      subtitle={test.name}
      toolbar={item && <ReviewProgress queue={queue} />}
      footer={queue.totalCount > 0 && <ReviewFooter queue={queue} />}
    >
      <ScrollContent key={item?.id}>
        {item ? <ReviewItemView item={item} onResolve={queue.resolve} /> : <ReviewEnd queue={queue} />}
      </ScrollContent>
    </Screen>
  );
}
