import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListContent } from '@/components/ui/ListContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { RankingEntry, TestRanking } from '@/types/statistics';

import { HeadlineTiles } from './HeadlineTiles';
import type { PanelProps } from './panelProps';
import { RankingRow } from './RankingRow';

type ListItem = RankingEntry | { kind: 'pendingHeading' } | { kind: 'absentHeading' };

function createListItems({ ranked, pending, absent }: TestRanking): ListItem[] {
  const items: ListItem[] = [...ranked];
  if (pending.length > 0) items.push({ kind: 'pendingHeading' }, ...pending);
  if (absent.length > 0) items.push({ kind: 'absentHeading' }, ...absent);
  return items;
}

function getItemKey(item: ListItem): string {
  if ('result' in item) return item.result.id;
  return 'student' in item ? item.student.studentId : item.kind;
}

export function RankingPanel({ test, statistics, header }: PanelProps): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.kind) {
      case 'pendingHeading':
        return (
          <SectionHeader
            title={t('statistics.ranking.pendingTitle')}
            trailing={
              <Button
                label={t('statistics.ranking.review')}
                variant="plain"
                isCompact
                onPress={() => navigation.navigate('Review', { testId: test.id })}
              />
            }
          />
        );
      case 'absentHeading':
        return <SectionHeader title={t('statistics.ranking.absentTitle')} />;
      default:
        return <RankingRow test={test} entry={item} />;
    }
  }

  return (
    <ListContent
      data={createListItems(statistics.ranking)}
      keyExtractor={getItemKey}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      header={
        <>
          {header}
          <HeadlineTiles statistics={statistics} />
        </>
      }
    />
  );
}
