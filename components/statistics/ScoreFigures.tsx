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
      <Figure
        label={t('common.correct')}
        value={String(score.correctCount)}
        color="high"
        style={styles.count}
      />
      <Figure label={t('common.wrong')} value={String(score.wrongCount)} color="low" style={styles.count} />
      <Figure label={t('common.blank')} value={String(score.blankCount)} style={styles.count} />
      <Figure label={t('common.net')} value={formatNet(score.netThousandths)} style={styles.net} />
      {isWeighted(test) && (
        <Figure
          label={t('statistics.ranking.points')}
          value={formatNet(computePointsThousandths(test, score))}
          style={styles.points}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between', gap: 2 },
  // The minimum widths align the figures from row to row, and still let large text wrap.
  count: { minWidth: '21%' },
  net: { minWidth: '21%', textAlign: 'right' },
  points: { width: '100%', textAlign: 'right' },
});
