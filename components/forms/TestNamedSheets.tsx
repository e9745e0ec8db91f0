import type { ReactElement } from 'react';

import { useQuery } from '@/hooks/useQuery';
import { listTestSheetStudents } from '@/services/forms/sheetStudents';
import type { Test } from '@/types/tests';

import { NamedSheetsCard, type SheetLayout } from './NamedSheetsCard';
import { NoStudentsNotice } from './NoStudentsNotice';

export function TestNamedSheets({ test, ...layout }: SheetLayout & { test: Test }): ReactElement {
  const students = useQuery(listTestSheetStudents, test.id);
  if (students.length === 0) return <NoStudentsNotice classId={test.classIds[0]} />;
  return <NamedSheetsCard {...layout} students={students} testName={test.name} />;
}
