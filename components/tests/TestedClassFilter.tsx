import type { ReactElement } from 'react';

import { ClassFilter } from '@/components/statistics/ClassFilter';
import { useLocale } from '@/hooks/useLocale';
import type { TestedClass } from '@/services/tests/listTests';

interface TestedClassFilterProps {
  classes: TestedClass[];
  /** null selects all classes. */
  selectedClassId: string | null;
  onSelect(classId: string | null): void;
}

/** Adds the school to a class name that several schools use. */
export function TestedClassFilter({ classes, ...filterProps }: TestedClassFilterProps): ReactElement {
  const { compareNames } = useLocale();
  const labelledClasses = classes
    .map(({ id, name, schoolName }) => {
      const isNameShared = classes.some((other) => other.id !== id && other.name === name);
      return { id, name: isNameShared ? `${name} · ${schoolName}` : name };
    })
    .sort((first, second) => compareNames(first.name, second.name));
  return <ClassFilter classes={labelledClasses} {...filterProps} />;
}
