import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/hooks/useLocale';
import type { ReviewQueue } from '@/hooks/useReviewQueue';
import { useStackNavigation } from '@/hooks/useStackNavigation';

/** Shown when no item is pending. */
export function ReviewEnd({ queue }: { queue: ReviewQueue }): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const close = (): void => queue.runOnce(() => navigation.goBack());

  if (queue.skippedCount > 0) {
    return (
      <EmptyState
        icon="flag"
        tone="warning"
        title={t('review.finished.skippedTitle', { count: queue.skippedCount })}
        message={t('review.finished.skippedMessage')}
        action={{ label: t('review.finished.reviewSkipped'), onPress: queue.reviewSkipped }}
      >
        <Button label={t('review.finished.later')} variant="plain" onPress={close} />
      </EmptyState>
    );
  }
  const hasResolvedItems = queue.resolvedCount > 0;
  return (
    <EmptyState
      icon="checkmark"
      tone="success"
      title={t(hasResolvedItems ? 'review.finished.title' : 'review.finished.emptyTitle')}
      message={t(hasResolvedItems ? 'review.finished.message' : 'review.finished.emptyMessage')}
      action={{ label: t('common.done'), onPress: close }}
    />
  );
}
