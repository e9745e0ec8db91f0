import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from '@/components/ui/Row';
import { useLocale } from '@/hooks/useLocale';
import { computePointsThousandths, isWeighted } from '@/services/statistics/computePoints';
import type { Score } from '@/types/results';
import type { Test } from '@/types/tests';

import { Figure } from './Figure';

// Aligns the figures from row to row. It grows with the text, so that large text wraps into two columns.
const COLUMN_WIDTH_PERCENT = 21;

export function ScoreFigures({ test, score }: { test: Test; score: Score }): ReactElement {
  const { t, formatNet } = useLocale();
  const { fontScale } = useWindowDimensions();
  const column = { minWidth: `${COLUMN_WIDTH_PERCENT * Math.min(fontScale, 2)}%` } as const;
  return (
    <Row isWrapping style={styles.figures}>
      <Figure label={t('common.correct')} value={String(score.correctCount)} color="high" style={column} />
      <Figure label={t('common.wrong')} value={String(score.wrongCount)} color="low" style={column} />
      <Figure label={t('common.blank')} value={String(score.blankCount)} style={column} />
      <Figure label={t('common.net')} value={formatNet(score.netThousandths)} style={[column, styles.net]} />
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
  net: { textAlign: 'right' },
  points: { width: '100%', textAlign: 'right' },
});
