import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Disc } from '@/components/ui/Disc';
import { ListCard } from '@/components/ui/ListCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { ScoreDisc } from '@/components/ui/ScoreDisc';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getTestSummary } from '@/services/tests/testSummaries';

/** Opens the test's statistics, or the answer key of a draft. */
export function TestCard({ testId }: { testId: string }): ReactElement | null {
  const navigation = useStackNavigation();
  const { t, formatDate, formatNames } = useLocale();
  const summary = useQuery(getTestSummary, testId);
  if (!summary) return null;

  const { scannedCount, enrolledCount, meanScoreHundredths, reviewItemCount } = summary;
  const isDraft = summary.state === 'draft';

  return (
    <ListCard
      title={summary.name}
      metadata={`${formatNames(summary.classNames)} · ${formatDate(summary.date)}`}
      leading={
        meanScoreHundredths === null ? (
          <Disc
            icon={isDraft ? 'create-outline' : 'document-text-outline'}
            tone={isDraft ? 'neutral' : 'primary'}
          />
        ) : (
          <ScoreDisc scoreHundredths={meanScoreHundredths} />
        )
      }
      onPress={() => navigation.navigate(isDraft ? 'AnswerKey' : 'TestStatistics', { testId })}
    >
      <View style={styles.status}>
        {isDraft ? (
          <Badge label={t('common.draft')} />
        ) : (
          <>
            <ProgressBar ratio={scannedCount / Math.max(enrolledCount, 1)} height={4} />
            <Row isWrapping style={styles.counts}>
              <Text variant="metadata" color="textSecondary">
                {t('common.scannedCount', { scanned: scannedCount, enrolled: enrolledCount })}
              </Text>
              {reviewItemCount > 0 && (
                <Badge
                  label={t('common.reviewCount', { count: reviewItemCount })}
                  tone="warning"
                  icon="flag"
                />
              )}
            </Row>
          </>
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  status: { gap: 6, marginTop: 6 },
  counts: { justifyContent: 'space-between', rowGap: 4 },
});
