import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { HistogramBin } from '@/types/statistics';

import { DistributionBar } from './DistributionBar';

export function ScoreHistogram({ bins }: { bins: HistogramBin[] }): ReactElement {
  const { t } = useLocale();
  const counts = bins.map(({ count }) => count);
  const totalCount = counts.reduce((sum, count) => sum + count);
  const maxCount = Math.max(...counts);
  return (
    <Card>
      <Text role="heading" variant="rowTitle">
        {t('statistics.summary.histogram')}
      </Text>
      <View style={styles.bars}>
        {[...bins].reverse().map(({ minScore, maxScore, count }) => (
          <DistributionBar
            key={minScore}
            label={`${minScore}–${maxScore}`}
            count={count}
            ratio={count / totalCount}
            barRatio={count / maxCount}
            color="accent"
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 6 },
});
