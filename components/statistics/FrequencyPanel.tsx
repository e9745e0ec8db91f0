import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListContent } from '@/components/ui/ListContent';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { needsKeyCheck } from '@/services/statistics/itemAnalysis';

import type { PanelProps } from './panelProps';
import { QuestionCard } from './QuestionCard';

export function FrequencyPanel({ test, statistics: { groups }, header }: PanelProps): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const [selectedGroup, setSelectedGroup] = useState(groups.find(({ sheetCount }) => sheetCount > 0)?.group);
  const { group, sheetCount, questions } = groups.find((item) => item.group === selectedGroup) ?? groups[0];
  const flaggedNumbers = questions
    .filter(({ discrimination }) => needsKeyCheck(discrimination))
    .map(({ questionNumber }) => questionNumber);

  function openKey(questionNumber: number): void {
    navigation.navigate('AnswerKey', { testId: test.id, group, questionNumber });
  }

  return (
    <ListContent
      data={sheetCount > 0 ? questions : []}
      keyExtractor={({ questionNumber }) => String(questionNumber)}
      renderItem={({ item }) => (
        <QuestionCard question={item} onOpenKey={() => openKey(item.questionNumber)} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="bar-chart-outline"
          title={t('statistics.frequency.emptyTitle', { group })}
          message={t('statistics.frequency.emptyMessage')}
        />
      }
      header={
        <>
          {header}
          {groups.length > 1 && (
            <ChipScroller>
              {groups.map((item) => (
                <Chip
                  key={item.group}
                  label={t('common.group', { group: item.group })}
                  isSelected={item.group === group}
                  onPress={() => setSelectedGroup(item.group)}
                />
              ))}
            </ChipScroller>
          )}
          {flaggedNumbers.length > 0 && (
            <Notice
              tone="warning"
              icon="key-outline"
              title={t('statistics.frequency.checkKey', {
                count: flaggedNumbers.length,
                questionNumbers: flaggedNumbers.join(', '),
              })}
              action={{ onPress: () => openKey(flaggedNumbers[0]) }}
            />
          )}
          {sheetCount > 0 && (
            <Text variant="metadata" color="textSecondary">
              {t('statistics.frequency.sheetCount', { count: sheetCount })}.{' '}
              {t('statistics.frequency.explanation')}
            </Text>
          )}
        </>
      }
    />
  );
}
