import { type ReactElement, useState } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { ReviewQueue } from '@/services/home/homeOverview';

/** Opens the only queue at once, and otherwise asks which. queues is not empty. */
export function ReviewNotice({ queues }: { queues: ReviewQueue[] }): ReactElement {
  const navigation = useStackNavigation();
  const { t, formatDate } = useLocale();
  const [isChoosing, setIsChoosing] = useState(false);
  const totalItemCount = queues.reduce((sum, { itemCount }) => sum + itemCount, 0);
  const hasOneQueue = queues.length === 1;

  function openQueue(testId: string): void {
    setIsChoosing(false);
    navigation.navigate('Review', { testId });
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="flag"
        title={t('home.reviewTitle', { count: totalItemCount })}
        message={hasOneQueue ? queues[0].testName : t('home.reviewInTests', { count: queues.length })}
        action={{ onPress: () => (hasOneQueue ? openQueue(queues[0].testId) : setIsChoosing(true)) }}
      />
      {isChoosing && (
        <BottomSheet title={t('home.chooseReviewTest')} onClose={() => setIsChoosing(false)}>
          <RowGroup>
            {queues.map(({ testId, testName, date, itemCount }) => (
              <ActionRow
                key={testId}
                title={testName}
                detail={`${formatDate(date)} · ${t('common.reviewCount', { count: itemCount })}`}
                onPress={() => openQueue(testId)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
