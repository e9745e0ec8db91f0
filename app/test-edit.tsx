import type { ReactElement } from 'react';

import { NoTestsState } from '@/components/tests/NoTestsState';
import { TestEditor } from '@/components/tests/TestEditor';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { listClasses } from '@/services/roster/classes';
import { getEditedTest } from '@/services/tests/getEditedTest';
import type { ScreenProps } from '@/types/navigation';

export function TestEditScreen({ route: { params } }: ScreenProps<'TestEdit'>): ReactElement | null {
  const { t } = useLocale();
  const editedTest = useQuery(getEditedTest, params.testId ?? null);
  const classes = useQuery(listClasses);
  const isDeleted = params.testId !== undefined && editedTest.storedTest === null;
  useGoBackWhen(isDeleted);

  if (isDeleted) return null;
  if (classes.length === 0) {
    return (
      <Screen title={t('tests.edit.newTitle')}>
        <ScrollContent>
          <NoTestsState />
        </ScrollContent>
      </Screen>
    );
  }
  return <TestEditor editedTest={editedTest} classes={classes} params={params} />;
}
