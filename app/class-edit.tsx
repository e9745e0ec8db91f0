import type { ReactElement } from 'react';

import { DeleteButton } from '@/components/roster/DeleteButton';
import { NameForm } from '@/components/roster/NameForm';
import { useAppContext } from '@/hooks/useAppContext';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { createClass, getClass, renameClass } from '@/services/roster/classes';
import { deleteClass, getClassDeletionImpact } from '@/services/roster/deletion';
import { getSchool } from '@/services/roster/schools';
import type { ScreenProps } from '@/types/navigation';

export function ClassEditScreen({ route }: ScreenProps<'ClassEdit'>): ReactElement | null {
  const { schoolId, classId = null } = route.params;
  const context = useAppContext();
  const { t } = useLocale();
  const school = useQuery(getSchool, schoolId);
  const schoolClass = useQuery(getClass, classId);
  const isDeleted = classId !== null && schoolClass === null;
  useGoBackWhen(isDeleted);
  if (isDeleted) return null;

  return (
    <NameForm
      title={t(schoolClass ? 'roster.class.editTitle' : 'roster.class.addTitle')}
      subtitle={school?.name}
      label={t('roster.class.nameLabel')}
      hint={t('roster.class.nameHint')}
      storedName={schoolClass?.name}
      onSave={(name) =>
        schoolClass
          ? renameClass(context.database, schoolClass.id, name)
          : createClass(context, schoolId, name)
      }
    >
      {schoolClass && (
        <DeleteButton
          label={t('roster.class.delete')}
          record={schoolClass}
          getImpact={getClassDeletionImpact}
          deleteRecord={deleteClass}
        />
      )}
    </NameForm>
  );
}
