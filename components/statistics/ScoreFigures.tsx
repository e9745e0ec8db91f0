import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { useLocale } from '@/hooks/useLocale';
import { computePointsThousandths, isWeighted } from '@/services/statistics/computePoints';
import type { Score } from '@/types/results';
import type { Test } from '@/types/tests';

import { Figure } from './Figure';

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
