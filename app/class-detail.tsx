import { type ReactElement, useState } from 'react';

import { ClassTestList } from '@/components/roster/ClassTestList';
import { StudentList } from '@/components/roster/StudentList';
import { ClassRanking } from '@/components/statistics/ClassRanking';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { UnderlinedTabs } from '@/components/ui/UnderlinedTabs';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { getClass } from '@/services/roster/classes';
import { getSchool } from '@/services/roster/schools';
import type { ScreenProps } from '@/types/navigation';

const TABS = ['students', 'tests', 'ranking'] as const;

export function ClassDetailScreen({ navigation, route }: ScreenProps<'ClassDetail'>): ReactElement | null {
  const { classId } = route.params;
  const { t } = useLocale();
  const schoolClass = useQuery(getClass, classId);
  const school = useQuery(getSchool, schoolClass?.schoolId ?? null);
  const [tab, setTab] = useState<(typeof TABS)[number]>('students');
  useGoBackWhen(schoolClass === null);
  if (!schoolClass) return null;

  return (
    <Screen
      title={schoolClass.name}
      subtitle={school?.name}
      actions={
        <IconButton
          icon="create-outline"
          label={t('roster.class.editTitle')}
          onPress={() => navigation.navigate('ClassEdit', { schoolId: schoolClass.schoolId, classId })}
        />
      }
      toolbar={
        <UnderlinedTabs
          tabs={TABS.map((value) => ({ value, label: t(`roster.class.tabs.${value}`) }))}
          selectedValue={tab}
          onSelect={(value) => setTab(value)}
        />
      }
    >
      {tab === 'students' && <StudentList classId={classId} />}
      {tab === 'tests' && <ClassTestList classId={classId} />}
      {tab === 'ranking' && <ClassRanking classId={classId} />}
    </Screen>
  );
}
