import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import type { ReviewQueue } from '@/hooks/useReviewQueue';
import { useTheme } from '@/hooks/useTheme';

export function ReviewProgress({ queue }: { queue: ReviewQueue }): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocale();
  const passedCount = queue.resolvedCount + queue.skippedCount;
  return (
    <Row style={[styles.progress, { borderColor: colors.border }]}>
      <View style={styles.fill}>
        <ProgressBar ratio={passedCount / queue.totalCount} />
      </View>
      <Text variant="metadataStrong" color="textSecondary" isTabular aria-live="polite">
        {t('review.position', { position: passedCount + 1, total: queue.totalCount })}
      </Text>
    </Row>
  );
}

/** States the last step beside Undo, so that a slip is noticed. */
export function ReviewFooter({ queue }: { queue: ReviewQueue }): ReactElement {
  const { t } = useLocale();
  return (
    <>
      {queue.lastStepDescription !== null && (
        <Text variant="metadata" color="textSecondary" isCentered numberOfLines={2} aria-live="polite">
          {queue.lastStepDescription}
        </Text>
      )}
      <Row isStretched>
        <Button
          label={t('common.undo')}
          icon="arrow-undo-outline"
          variant="neutral"
          isCompact
          isDisabled={queue.lastStepDescription === null}
          onPress={queue.undo}
          style={styles.fill}
        />
        {queue.item && (
          <Button
            label={t('review.skip')}
            icon="play-skip-forward-outline"
            variant="neutral"
            isCompact
            onPress={queue.skip}
            style={styles.fill}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: 10,
    borderBottomWidth: 1,
  },
  fill: { flex: 1 },
});
