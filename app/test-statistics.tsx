import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TestExportSheet } from '@/components/export/TestExportSheet';
import { ClassFilter } from '@/components/statistics/ClassFilter';
import { FrequencyPanel } from '@/components/statistics/FrequencyPanel';
import { RankingPanel } from '@/components/statistics/RankingPanel';
import { SummaryPanel } from '@/components/statistics/SummaryPanel';
import { TestGuide } from '@/components/statistics/TestGuide';
import { TestActionsSheet } from '@/components/tests/TestActionsSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { UnderlinedTabs } from '@/components/ui/UnderlinedTabs';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useTestStatistics } from '@/hooks/useTestStatistics';
import { getTemplateId } from '@/services/forms/templates';
import { getTestSummary } from '@/services/tests/testSummaries';
import type { ScreenProps } from '@/types/navigation';

const TABS = ['ranking', 'frequency', 'summary'] as const;
const PANELS = { ranking: RankingPanel, frequency: FrequencyPanel, summary: SummaryPanel };

type Tab = (typeof TABS)[number];

function joinNames(classes: { name: string }[]): string {
  return classes.map(({ name }) => name).join(', ');
}

export function TestStatisticsScreen({
  navigation,
  route,
}: ScreenProps<'TestStatistics'>): ReactElement | null {
  const { testId } = route.params;
  const { t, formatDate } = useLocale();
  const [selectedTab, setSelectedTab] = useState<Tab>('ranking');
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

  const Panel = PANELS[selectedTab];
  const panelHeader = (
    <>
      {classes.length > 1 && (
        <ClassFilter classes={classes} selectedClassId={classId} onSelect={setSelectedClassId} />
      )}
      {reviewItemCount > 0 && selectedTab !== 'frequency' && (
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
      subtitle={`${formatDate(test.date)} · ${joinNames(classes)}`}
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
      toolbar={
        hasResults && (
          <UnderlinedTabs<Tab>
            tabs={TABS.map((value) => ({ value, label: t(`statistics.tabs.${value}`) }))}
            selectedValue={selectedTab}
            onSelect={setSelectedTab}
          />
        )
      }
      footer={
        <Row isStretched>
          {hasResults && (
            <Button
              label={t('statistics.export')}
              icon="share-outline"
              variant="secondary"
              style={styles.footerButton}
              onPress={() => setOpenSheet('export')}
            />
          )}
          <Button
            label={t('statistics.scan')}
            icon="scan"
            style={styles.footerButton}
            onPress={() => navigation.navigate('Scan', { testId })}
          />
        </Row>
      }
    >
      {hasResults ? (
        <Panel test={test} statistics={statistics} header={panelHeader} />
      ) : (
        <TestGuide test={test} onOpenForm={openForm} />
      )}
      {openSheet === 'actions' && <TestActionsSheet testId={testId} onClose={closeSheet} />}
      {openSheet === 'export' && (
        <TestExportSheet
          testId={testId}
          classId={classId}
          classNames={joinNames(classes.filter(({ id }) => classId === null || id === classId))}
          reviewItemCount={reviewItemCount}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footerButton: { flexGrow: 1, flexShrink: 1 },
});
