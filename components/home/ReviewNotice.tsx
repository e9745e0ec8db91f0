import { type ReactElement, useState } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listReviewQueues, type ReviewTotals } from '@/services/home/reviewQueues';
import type { TestSummary } from '@/services/tests/testSummaries';

/** Opens the only queue at once, and otherwise asks which. */
export function ReviewNotice({ totals }: { totals: ReviewTotals }): ReactElement {
  const navigation = useStackNavigation();
  const { database } = useAppContext();
  const { t, formatDate, formatNames } = useLocale();
  const [offeredQueues, setOfferedQueues] = useState<TestSummary[] | null>(null);

  function openQueue(testId: string): void {
    setOfferedQueues(null);
    navigation.navigate('Review', { testId });
  }

  function chooseQueue(): void {
    const queues = listReviewQueues(database);
    if (queues.length === 1) openQueue(queues[0].id);
    else setOfferedQueues(queues);
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="flag"
        title={t('home.reviewTitle', { count: totals.itemCount })}
        message={t('home.reviewInTests', { count: totals.testCount })}
        action={{ onPress: chooseQueue }}
      />
      {offeredQueues && (
        <BottomSheet title={t('home.chooseReviewTest')} onClose={() => setOfferedQueues(null)}>
          <RowGroup>
            {offeredQueues.map(({ id, name, classNames, date, reviewItemCount }) => (
              <ActionRow
                key={id}
                title={name}
                detail={[
                  formatNames(classNames),
                  formatDate(date),
                  t('common.reviewCount', { count: reviewItemCount }),
                ].join(' · ')}
                onPress={() => openQueue(id)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
