import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { getClass } from '@/services/roster/classes';
import { findStudentByNumber } from '@/services/roster/students';
import type { Student } from '@/types/roster';

/** Says which student of the school has number. */
export function NumberOwnerNotice({
  schoolId,
  number,
}: Pick<Student, 'schoolId' | 'number'>): ReactElement | null {
  const { t } = useLocale();
  const owner = useQuery(findStudentByNumber, schoolId, number);
  const ownerClass = useQuery(getClass, owner?.classId ?? null);
  if (!owner || !ownerClass) return null;
  return (
    <Notice
      tone="warning"
      icon="person-outline"
      message={t('roster.student.numberOwner', { number, name: owner.name, className: ownerClass.name })}
    />
  );
}
