import { type ReactElement, useState } from 'react';

import { ClassNamedSheets } from '@/components/forms/ClassNamedSheets';
import { FormCard } from '@/components/forms/FormCard';
import { FormsPerPageTiles } from '@/components/forms/FormsPerPageTiles';
import { TestNamedSheets } from '@/components/forms/TestNamedSheets';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useLocale } from '@/hooks/useLocale';
import { useMissingFormCleanup } from '@/hooks/useMissingFormCleanup';
import { useQuery } from '@/hooks/useQuery';
import { getTemplate } from '@/services/forms/templates';
import { getTest } from '@/services/tests/getTest';
import type { Database } from '@/types/database';
import type { FormsPerPage } from '@/types/forms';
import type { ScreenProps } from '@/types/navigation';
import type { Test } from '@/types/tests';

function getOptionalTest(database: Database, testId: string | null): Test | null {
  return testId === null ? null : getTest(database, testId);
}

export function FormDetailScreen({ route: { params } }: ScreenProps<'FormDetail'>): ReactElement {
  const { t } = useLocale();
  const test = useQuery(getOptionalTest, params.testId ?? null);
  const [formsPerPage, setFormsPerPage] = useState<FormsPerPage>(params.formsPerPage ?? 1);
  useGoBackWhen(params.testId !== undefined && test === null);
  useMissingFormCleanup();

  const layout = { template: getTemplate(params.templateId), formsPerPage };
  return (
    <Screen title={t('forms.detailTitle')} subtitle={test?.name}>
      <ScrollContent>
        <FormsPerPageTiles formsPerPage={formsPerPage} onSelect={setFormsPerPage} />
        <SectionHeader title={t('forms.blankTitle')} />
        <FormCard key={formsPerPage} {...layout} />
        <SectionHeader title={t('forms.named.title')} />
        <Text color="textSecondary">{t('forms.named.introduction')}</Text>
        {test ? <TestNamedSheets {...layout} test={test} /> : <ClassNamedSheets {...layout} />}
      </ScrollContent>
    </Screen>
  );
}
