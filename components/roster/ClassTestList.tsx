import type { ReactElement } from 'react';

import { TestCard } from '@/components/tests/TestCard';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListContent } from '@/components/ui/ListContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listClassTests } from '@/services/roster/classTests';

export function ClassTestList({ classId }: { classId: string }): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const tests = useQuery(listClassTests, classId);
  const createButton: ButtonProps = {
    label: t('roster.class.createTest'),
    icon: 'add-circle-outline',
    onPress: () => navigation.navigate('TestEdit', { classId }),
  };

  if (tests.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="document-text-outline"
          title={t('roster.class.noTestsTitle')}
          message={t('roster.class.noTestsMessage')}
          action={createButton}
        />
      </ScrollContent>
    );
  }

  return (
    <ListContent
      data={tests}
      keyExtractor={(summary) => summary.id}
      renderItem={({ item }) => <TestCard summary={item} />}
      header={<Button {...createButton} variant="secondary" isCompact />}
    />
  );
}
