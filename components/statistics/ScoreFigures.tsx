import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { computePointsThousandths, isWeighted } from '@/services/statistics/computePoints';
import type { Score } from '@/types/results';
import type { Test } from '@/types/tests';

function Figure({ label, value, color }: { label: string; value: string; color?: ColorName }): ReactElement {
  return (
    <Text variant="metadata" color="textSecondary">
      {label}{' '}
      <Text variant="metadataStrong" color={color}>
        {value}
      </Text>
    </Text>
  );
}

export function ScoreFigures({ test, score }: { test: Test; score: Score }): ReactElement {
  const { t, formatNet } = useLocale();
  return (
    <Row isWrapping style={styles.figures}>
      <Figure label={t('common.correct')} value={String(score.correctCount)} color="high" />
      <Figure label={t('common.wrong')} value={String(score.wrongCount)} color="low" />
      <Figure label={t('common.blank')} value={String(score.blankCount)} />
      <Figure label={t('common.net')} value={formatNet(score.netThousandths)} />
      {isWeighted(test) && (
        <Figure
          label={t('statistics.ranking.points')}
          value={formatNet(computePointsThousandths(test, score))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between', columnGap: 4, rowGap: 2 },
});
