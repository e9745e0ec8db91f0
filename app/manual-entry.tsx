import type { ReactElement } from 'react';

import { ManualEntryForm } from '@/components/results/ManualEntryForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { getTest } from '@/services/tests/getTest';
import type { ScreenProps } from '@/types/navigation';

export function ManualEntryScreen({ navigation, route }: ScreenProps<'ManualEntry'>): ReactElement | null {
  const { testId, studentId } = route.params;
  const { t } = useLocale();
  const test = useQuery(getTest, testId);
  useGoBackWhen(test === null);
  if (!test) return null;
  if (test.state === 'ready') return <ManualEntryForm test={test} initialStudentId={studentId} />;

  return (
    <Screen title={t('results.manualEntry.title')} subtitle={test.name}>
      <ScrollContent>
        <EmptyState
          icon="key-outline"
          title={t('results.manualEntry.draftTitle')}
          message={t('results.manualEntry.draftMessage')}
          action={{
            label: t('results.manualEntry.openKey'),
            onPress: () => navigation.replace('AnswerKey', { testId }),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
