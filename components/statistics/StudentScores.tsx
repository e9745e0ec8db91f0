import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { ScoreDisc } from '@/components/ui/ScoreDisc';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { computeMean } from '@/services/computeMean';
import { listStudentScores } from '@/services/statistics/listStudentScores';
import type { StudentScore } from '@/types/statistics';

import { ScoreChart } from './ScoreChart';

function ScoreOverview({ scores }: { scores: StudentScore[] }): ReactElement | null {
  const { t, formatDate, formatScore } = useLocale();
  const values = scores.flatMap(({ scoreHundredths }) => scoreHundredths ?? []);
  const dates = scores.filter(({ scoreHundredths }) => scoreHundredths !== null).map(({ date }) => date);
  if (values.length === 0) return null;

  return (
    <>
      <Row isStretched>
        <StatTile value={formatScore(computeMean(values))} label={t('statistics.summary.mean')} />
        <StatTile value={formatScore(Math.max(...values))} label={t('statistics.summary.highest')} />
        <StatTile value={String(values.length)} label={t('statistics.student.testsTaken')} />
      </Row>
      {values.length > 1 && (
        <Card>
          <Text role="heading" variant="rowTitle">
            {t('statistics.student.chartTitle')}
          </Text>
          <ScoreChart scoresHundredths={values} />
          <Row isWrapping style={styles.dates}>
            <Text variant="metadata" color="textSecondary" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
              {formatDate(dates[0])}
            </Text>
            <Text variant="metadata" color="textSecondary" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
              {formatDate(dates[dates.length - 1])}
            </Text>
          </Row>
        </Card>
      )}
    </>
  );
}

function ScoreRow({ score }: { score: StudentScore }): ReactElement {
  const navigation = useStackNavigation();
  const { t, formatDate, formatScore } = useLocale();
  const { resultId, scoreHundredths } = score;
  const scoreText =
    scoreHundredths === null
      ? t('common.groupMissing')
      : t('common.score', { score: formatScore(scoreHundredths) });
  return (
    <ListCard
      title={score.testName}
      metadata={`${formatDate(score.date)} · ${scoreText}`}
      leading={<ScoreDisc scoreHundredths={scoreHundredths} />}
      onPress={() => navigation.navigate('ResultDetail', { resultId })}
    >
      {score.isProvisional && <Badge label={t('common.provisional')} tone="warning" icon="flag" />}
    </ListCard>
  );
}

/** The children of a ScrollContent: the student's mean, scores over time and results, newest first. */
export function StudentScores({ studentId }: { studentId: string }): ReactElement {
  const { t } = useLocale();
  const scores = useQuery(listStudentScores, studentId);
  if (scores.length === 0) {
    return (
      <EmptyState
        icon="trending-up-outline"
        title={t('statistics.noScores.title')}
        message={t('statistics.student.emptyMessage')}
      />
    );
  }
  return (
    <>
      <ScoreOverview scores={scores} />
      <SectionHeader title={t('statistics.student.resultsTitle')} />
      {[...scores].reverse().map((score) => (
        <ScoreRow key={score.resultId} score={score} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  dates: { justifyContent: 'space-between', marginTop: -8, paddingLeft: 28 },
});
