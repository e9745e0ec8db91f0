import { type ReactElement, useState } from 'react';

import { NoTestsState } from '@/components/tests/NoTestsState';
import { TestCard } from '@/components/tests/TestCard';
import { TestedClassFilter } from '@/components/tests/TestedClassFilter';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListContent } from '@/components/ui/ListContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listTestedClasses, listTestIds } from '@/services/tests/listTests';

const NO_FILTER = { classId: null as string | null, searchText: '' };

export function TestsScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const [filter, setFilter] = useState(NO_FILTER);
  const classes = useQuery(listTestedClasses);
  // The chosen class has no chip once it or its last test is deleted.
  const classId = classes.find(({ id }) => id === filter.classId)?.id ?? null;
  const testIds = useQuery(listTestIds, classId, filter.searchText);

  if (classes.length === 0) {
    return (
      <Screen title={t('common.tabs.Tests')}>
        <ScrollContent>
          <NoTestsState />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('common.tabs.Tests')}
      actions={
        <IconButton
          icon="add"
          color="onPrimary"
          background="primary"
          label={t('tests.create')}
          onPress={() => navigation.navigate('TestEdit', { classId: classId ?? undefined })}
        />
      }
    >
      <ListContent
        data={testIds}
        keyExtractor={(testId) => testId}
        renderItem={({ item }) => <TestCard testId={item} />}
        header={
          <>
            <SearchField
              placeholder={t('tests.search')}
              value={filter.searchText}
              onChangeText={(searchText) => setFilter({ classId, searchText })}
            />
            {classes.length > 1 && (
              <TestedClassFilter
                classes={classes}
                selectedClassId={classId}
                onSelect={(id) => setFilter({ ...filter, classId: id })}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={t('tests.noMatch.title')}
            message={t('tests.noMatch.message')}
            action={{
              label: t('tests.noMatch.action'),
              variant: 'secondary',
              onPress: () => setFilter(NO_FILTER),
            }}
          />
        }
      />
    </Screen>
  );
}
