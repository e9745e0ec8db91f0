import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type {
  AbsentEntry,
  PendingEntry,
  RankedEntry,
  RankingEntry,
  RankingStudent,
} from '@/types/statistics';
import type { Test } from '@/types/tests';

import { RankCard } from './RankCard';
import { ScoreFigures } from './ScoreFigures';
import { ScorePill } from './ScorePill';

interface RowProps<Entry> {
  test: Test;
  entry: Entry;
}

function describeStudent(test: Test, { number, className }: RankingStudent): string {
  return test.classIds.length > 1 && className ? `${number} · ${className}` : number;
}

function RankedRow({ test, entry: { rank, student, result } }: RowProps<RankedEntry>): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const groupLabel = test.groups.length > 1 ? ` · ${t('common.group', { group: result.group })}` : '';
  return (
    <RankCard
      rank={rank}
      name={student.name}
      metadata={describeStudent(test, student) + groupLabel}
      isProvisional={result.isProvisional}
      trailing={<ScorePill scoreHundredths={result.score.scoreHundredths} />}
      onPress={() => navigation.navigate('ResultDetail', { resultId: result.id })}
    >
      <ScoreFigures test={test} score={result.score} />
    </RankCard>
  );
}

function PendingRow({ test, entry: { student, result } }: RowProps<PendingEntry>): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  return (
    <RankCard
      rank={null}
      name={student?.name ?? t('common.unknownStudent')}
      metadata={student ? describeStudent(test, student) : result.rawNumber}
      trailing={<Icon name="chevron-forward" size={18} color="outline" />}
      onPress={() => navigation.navigate('ResultDetail', { resultId: result.id })}
    >
      {result.group === null && (
        <Row style={styles.underName}>
          <Badge label={t('common.groupMissing')} tone="warning" icon="flag" />
        </Row>
      )}
    </RankCard>
  );
}

function AbsentRow({ test, entry: { student } }: RowProps<AbsentEntry>): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  return (
    <RankCard
      rank={null}
      name={student.name}
      metadata={describeStudent(test, student)}
      trailing={<Badge label={t('statistics.ranking.absent')} />}
      onPress={() => navigation.navigate('ManualEntry', { testId: test.id, studentId: student.studentId })}
    >
      <Row style={styles.underName}>
        <Icon name="create-outline" size={16} color="primary" />
        <Text variant="metadataStrong" color="primary">
          {t('statistics.ranking.enterAnswers')}
        </Text>
      </Row>
    </RankCard>
  );
}

export function RankingRow({ test, entry }: RowProps<RankingEntry>): ReactElement {
  switch (entry.kind) {
    case 'ranked':
      return <RankedRow test={test} entry={entry} />;
    case 'pending':
      return <PendingRow test={test} entry={entry} />;
    case 'absent':
      return <AbsentRow test={test} entry={entry} />;
  }
}

const styles = StyleSheet.create({
  underName: { gap: 4, marginLeft: 50, marginTop: -4 },
});
