import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { useLocale } from '@/hooks/useLocale';
import type { TestedClass } from '@/services/tests/listTests';

interface ClassFilterProps {
  classes: TestedClass[];
  /** null selects all classes. */
  selectedClassId: string | null;
  onSelect(classId: string | null): void;
}

export function ClassFilter({ classes, selectedClassId, onSelect }: ClassFilterProps): ReactElement {
  const { t, compareNames } = useLocale();
  const chips = classes
    .map(({ id, name, schoolName }) => {
      const isNameShared = classes.some((other) => other.id !== id && other.name === name);
      return { id, label: isNameShared ? `${name} · ${schoolName}` : name };
    })
    .sort((first, second) => compareNames(first.label, second.label));

  return (
    <ChipScroller>
      {[{ id: null, label: t('tests.allClasses') }, ...chips].map(({ id, label }) => (
        <Chip
          key={id ?? 'all'}
          label={label}
          isSelected={id === selectedClassId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipScroller>
  );
}
