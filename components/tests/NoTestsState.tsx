import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { listClasses } from '@/services/roster/classes';
import { listSchools } from '@/services/roster/schools';

/** Leads to the first step that is missing: a school, a class or a test. */
export function NoTestsState(): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const [school] = useQuery(listSchools);
  const hasClass = useQuery(listClasses).length > 0;

  if (hasClass) {
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('tests.noTest.title')}
        message={t('tests.noTest.message')}
        action={{ label: t('tests.create'), icon: 'add', onPress: () => navigation.navigate('TestEdit', {}) }}
      />
    );
  }
  return (
    <EmptyState
      icon="people-outline"
      title={t('tests.noClass.title')}
      message={t(school ? 'tests.noClass.message' : 'tests.noClass.schoolMessage')}
      action={{
        label: t(school ? 'tests.noClass.addClass' : 'tests.noClass.addSchool'),
        icon: 'add',
        onPress: () =>
          school
            ? navigation.navigate('ClassEdit', { schoolId: school.id })
            : navigation.navigate('SchoolEdit', {}),
      }}
    />
  );
}
