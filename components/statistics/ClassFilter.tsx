import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { useLocale } from '@/hooks/useLocale';
import type { TestRecords } from '@/services/statistics/loadTestRecords';

interface ClassFilterProps {
  classes: TestRecords['classes'];
  /** null selects all classes. */
  selectedClassId: string | null;
  onSelect(classId: string | null): void;
}

export function ClassFilter({ classes, selectedClassId, onSelect }: ClassFilterProps): ReactElement {
  const { t } = useLocale();
  return (
    <ChipScroller>
      {[{ id: null, name: t('statistics.allClasses') }, ...classes].map(({ id, name }) => (
        <Chip
          key={id ?? 'all'}
          label={name}
          isSelected={id === selectedClassId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipScroller>
  );
}
