import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocale } from '@/hooks/useLocale';
import type { School, SchoolClass } from '@/types/roster';

interface ClassPickerSheetProps {
  schools: School[];
  classes: SchoolClass[];
  selectedClassId?: string;
  onSelect(classId: string): void;
  onClose(): void;
}

export function ClassPickerSheet({
  schools,
  classes,
  selectedClassId,
  onSelect,
  onClose,
}: ClassPickerSheetProps): ReactElement {
  const { t, compareNames } = useLocale();
  const compareByName = (first: School, second: School): number => compareNames(first.name, second.name);
  const schoolsWithClasses = schools.filter(({ id }) => classes.some(({ schoolId }) => schoolId === id));
  return (
    <BottomSheet title={t('forms.named.chooseClass')} onClose={onClose}>
      {schoolsWithClasses.sort(compareByName).map((school) => (
        <RowGroup key={school.id} title={school.name}>
          {classes
            .filter(({ schoolId }) => schoolId === school.id)
            .sort(compareByName)
            .map(({ id, name }) => (
              <ActionRow
                key={id}
                title={name}
                isSelected={id === selectedClassId}
                onPress={() => onSelect(id)}
              />
            ))}
        </RowGroup>
      ))}
    </BottomSheet>
  );
}
