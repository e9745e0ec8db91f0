import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import type { SheetSummary } from '@/types/scan';

import { SummaryCard } from './SummaryCard';

interface UnsavedCardProps {
  summary: SheetSummary;
  failure: 'storageFull' | 'saveFailed';
  onRetry(): void;
  onDiscard(): void;
}

/** The card of a sheet whose save failed. It stays until the teacher retries or discards. */
export function UnsavedCard({ summary, failure, onRetry, onDiscard }: UnsavedCardProps): ReactElement {
  const { t } = useLocale();
  const message = t(`scan.card.${failure}`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <SummaryCard
      summary={summary}
      notice={<Notice tone="danger" title={message} />}
      actions={
        <>
          <Button
            label={t('scan.card.discard')}
            variant="neutral"
            isCompact
            onPress={onDiscard}
            style={styles.action}
          />
          <Button label={t('common.retry')} isCompact onPress={onRetry} style={styles.action} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
