import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useLocale } from '@/hooks/useLocale';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { Test } from '@/types/tests';

/** Leads to the next step of a test that has no results. */
export function TestGuide({ test, onOpenForm }: { test: Test; onOpenForm(): void }): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const { id: testId, questionCount, optionCount } = test;

  return (
    <ScrollContent>
      <EmptyState
        icon="scan-outline"
        title={t('statistics.start.title')}
        message={t('statistics.start.message')}
      />
      <RowGroup>
        <ActionRow
          icon="print-outline"
          title={t('statistics.printForms')}
          detail={t('common.formType', { questionCount, optionCount })}
          onPress={onOpenForm}
        />
        <ActionRow
          icon="create-outline"
          title={t('statistics.start.manualEntry')}
          detail={t('statistics.start.manualEntryDetail')}
          onPress={() => navigation.navigate('ManualEntry', { testId })}
        />
      </RowGroup>
    </ScrollContent>
  );
}
