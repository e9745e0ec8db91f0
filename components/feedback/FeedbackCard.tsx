import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import type { FeedbackItem } from '@/services/feedback/feedbackQueue';

const STATUS_BADGES = {
  queued: { tone: 'warning', icon: 'time-outline' },
  sent: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'danger', icon: 'close' },
} as const;

interface FeedbackCardProps {
  item: FeedbackItem;
  /** Why a queued item has not been sent. */
  queuedReason: string;
}

export function FeedbackCard({ item, queuedReason }: FeedbackCardProps): ReactElement {
  const { t, formatDateTime } = useLocale();
  const { status, category } = item;
  const metadata = [category && t(`feedback.categories.${category}`), formatDateTime(item.createdAt)];
  return (
    <Card style={styles.card}>
      <Row>
        <Text variant="metadata" color="textSecondary" style={styles.metadata}>
          {metadata.filter(Boolean).join(' · ')}
        </Text>
        <Badge label={t(`feedback.statuses.${status}`)} {...STATUS_BADGES[status]} />
      </Row>
      <Text selectable numberOfLines={status === 'failed' ? undefined : 4}>
        {item.message}
      </Text>
      {status === 'queued' && (
        <Text variant="metadata" color="textSecondary">
          {queuedReason}
        </Text>
      )}
      {status === 'failed' && (
        <Text variant="metadata" color="danger">
          {t('feedback.failureReason', { reason: item.failureReason })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  metadata: { flex: 1 },
});
