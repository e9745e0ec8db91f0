import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ClassFilter } from '@/components/statistics/ClassFilter';
import { RankingPanel } from '@/components/statistics/RankingPanel';
import { TestGuide } from '@/components/statistics/TestGuide';
import { TestActionsSheet } from '@/components/tests/TestActionsSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useTestStatistics } from '@/hooks/useTestStatistics';
import { getTemplateId } from '@/services/forms/templates';
import { getTestSummary } from '@/services/tests/testSummaries';
import type { ScreenProps } from '@/types/navigation';

export function TestStatisticsScreen({
  navigation,
  route,
}: ScreenProps<'TestStatistics'>): ReactElement | null {
  const { testId } = route.params;
  const { t, formatDate } = useLocale();
  const [selectedClassId, setSelectedClassId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'actions' | 'export' | null>(null);
  const state = useTestStatistics(testId, selectedClassId);
  const reviewItemCount = useQuery(getTestSummary, testId)?.reviewItemCount ?? 0;
  useGoBackWhen(state === null);
  if (!state) return null;

  const { test, classes, classId, hasResults, statistics } = state;
  const openForm = (): void =>
    navigation.navigate('FormDetail', {
      templateId: getTemplateId(test.questionCount, test.optionCount),
      testId,
    });
  const openReview = (): void => navigation.navigate('Review', { testId });
  const closeSheet = (): void => setOpenSheet(null);

  const panelHeader = (
    <>
      {classes.length > 1 && (
        <ClassFilter classes={classes} selectedClassId={classId} onSelect={setSelectedClassId} />
      )}
      {reviewItemCount > 0 && (
        <Notice
          tone="warning"
          icon="flag"
          title={t('common.reviewCount', { count: reviewItemCount })}
          action={{ onPress: openReview }}
        />
      )}
    </>
  );

  return (
    <Screen
      title={test.name}
      subtitle={`${formatDate(test.date)} · ${classes.map(({ name }) => name).join(', ')}`}
      actions={
        <>
          {hasResults && (
            <IconButton icon="print-outline" label={t('statistics.printForms')} onPress={openForm} />
          )}
          <IconButton
            icon="ellipsis-vertical"
            label={t('common.moreActions')}
            onPress={() => setOpenSheet('actions')}
          />
        </>
      }
      footer={
        test.state === 'ready' && (
          <Row isStretched>
            <Button
              label={t('statistics.scan')}
              icon="scan"
              style={styles.footerButton}
              onPress={() => navigation.navigate('Scan', { testId })}
            />
          </Row>
        )
      }
    >
      {hasResults ? (
        <RankingPanel test={test} statistics={statistics} header={panelHeader} />
      ) : (
        <TestGuide test={test} onOpenForm={openForm} />
      )}
      {openSheet === 'actions' && <TestActionsSheet testId={testId} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footerButton: { flexGrow: 1, flexShrink: 1 },
});
