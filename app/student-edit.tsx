import type { ReactElement } from 'react';

import { StudentForm } from '@/components/roster/StudentForm';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useQuery } from '@/hooks/useQuery';
import { getClass } from '@/services/roster/classes';
import { getStudent } from '@/services/roster/students';
import type { ScreenProps } from '@/types/navigation';

export function StudentEditScreen({ route }: ScreenProps<'StudentEdit'>): ReactElement | null {
  const { classId, studentId = null } = route.params;
  const schoolClass = useQuery(getClass, classId);
  const student = useQuery(getStudent, studentId);
  const isDeleted = schoolClass === null || (studentId !== null && student === null);
  useGoBackWhen(isDeleted);
  return isDeleted ? null : <StudentForm schoolClass={schoolClass} student={student} />;
}
