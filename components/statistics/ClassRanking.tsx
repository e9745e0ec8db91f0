import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClassExportSheet } from '@/components/export/ClassExportSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListContent } from '@/components/ui/ListContent';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { findLatestReadyTestId, getClassRanking } from '@/services/statistics/getClassRanking';
import type { ClassRankingEntry } from '@/types/statistics';

import { RankCard } from './RankCard';
import { ScorePill } from './ScorePill';

function EmptyRanking({ classId }: { classId: string }): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const testId = useQuery(findLatestReadyTestId, classId);
  const action = testId
    ? { label: t('statistics.classRanking.scan'), onPress: () => navigation.navigate('Scan', { testId }) }
    : {
        label: t('statistics.classRanking.createTest'),
        onPress: () => navigation.navigate('TestEdit', { classId }),
      };
  return (
    <ScrollContent>
      <EmptyState
        icon="podium-outline"
        title={t('statistics.classRanking.emptyTitle')}
        message={t('statistics.classRanking.emptyMessage')}
        action={action}
      />
    </ScrollContent>
  );
}

function ClassRankingRow({ entry }: { entry: ClassRankingEntry }): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const { studentId, meanScoreHundredths, takenTestCount } = entry;
  const takenTests =
    takenTestCount > 0
      ? t('common.testCount', { count: takenTestCount })
      : t('statistics.classRanking.noTests');
  return (
    <RankCard
      rank={entry.rank}
      name={entry.name}
      metadata={`${entry.number} · ${takenTests}`}
      isProvisional={entry.isProvisional}
      trailing={meanScoreHundredths !== null && <ScorePill scoreHundredths={meanScoreHundredths} />}
      onPress={() => navigation.navigate('StudentDetail', { studentId })}
    />
  );
}

/** The body of a class's Ranking tab. */
export function ClassRanking({ classId }: { classId: string }): ReactElement {
  const { t } = useLocale();
  const entries = useQuery(getClassRanking, classId);
  const [isExportOpen, setIsExportOpen] = useState(false);
  if (entries.every(({ rank }) => rank === null)) return <EmptyRanking classId={classId} />;

  return (
    <>
      <ListContent
        data={entries}
        keyExtractor={({ studentId }) => studentId}
        renderItem={({ item }) => <ClassRankingRow entry={item} />}
        header={
          <Row isWrapping>
            <View style={styles.titles}>
              <Text role="heading" variant="section">
                {t('statistics.classRanking.title')}
              </Text>
              <Text variant="metadata" color="textSecondary">
                {t('statistics.classRanking.detail')}
              </Text>
            </View>
            <Button
              label={t('statistics.export')}
              icon="share-outline"
              variant="secondary"
              isCompact
              onPress={() => setIsExportOpen(true)}
            />
          </Row>
        }
      />
      {isExportOpen && <ClassExportSheet classId={classId} onClose={() => setIsExportOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexBasis: 140 },
});
