import type { ReactElement } from 'react';

import { DeleteButton } from '@/components/roster/DeleteButton';
import { NameForm } from '@/components/roster/NameForm';
import { useAppContext } from '@/hooks/useAppContext';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { deleteSchool, getSchoolDeletionImpact } from '@/services/roster/deletion';
import { createSchool, getSchool, renameSchool } from '@/services/roster/schools';
import type { ScreenProps } from '@/types/navigation';

export function SchoolEditScreen({ route }: ScreenProps<'SchoolEdit'>): ReactElement | null {
  const { schoolId = null } = route.params;
  const context = useAppContext();
  const { t } = useLocale();
  const school = useQuery(getSchool, schoolId);
  const isDeleted = schoolId !== null && school === null;
  useGoBackWhen(isDeleted);
  if (isDeleted) return null;

  return (
    <NameForm
      title={t(school ? 'roster.school.editTitle' : 'roster.school.addTitle')}
      label={t('roster.school.nameLabel')}
      hint={t('roster.school.nameHint')}
      storedName={school?.name}
      onSave={(name) =>
        school ? renameSchool(context.database, school.id, name) : createSchool(context, name)
      }
    >
      {school && (
        <DeleteButton
          label={t('roster.school.delete')}
          record={school}
          getImpact={getSchoolDeletionImpact}
          deleteRecord={deleteSchool}
        />
      )}
    </NameForm>
  );
}
