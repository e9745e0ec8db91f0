import type { ReactElement } from 'react';

import { TestCard } from '@/components/tests/TestCard';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListContent } from '@/components/ui/ListContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listTestIds } from '@/services/tests/listTests';

export function ClassTestList({ classId }: { classId: string }): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const testIds = useQuery(listTestIds, classId, '');
  const createButton: ButtonProps = {
    label: t('roster.class.createTest'),
    icon: 'add-circle-outline',
    onPress: () => navigation.navigate('TestEdit', { classId }),
  };

  if (testIds.length === 0) {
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
      data={testIds}
      keyExtractor={(testId) => testId}
      renderItem={({ item }) => <TestCard testId={item} />}
      header={<Button {...createButton} variant="secondary" isCompact />}
    />
  );
}
