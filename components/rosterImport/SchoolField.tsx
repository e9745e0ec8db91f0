import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { Field } from '@/components/ui/Field';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocale } from '@/hooks/useLocale';
import type { School } from '@/types/roster';

interface SchoolFieldProps {
  schools: School[];
  schoolId: string | undefined;
  error: string | undefined;
  onChange(schoolId: string): void;
}

export function SchoolField({ schools, schoolId, error, onChange }: SchoolFieldProps): ReactElement {
  const { t } = useLocale();
  return (
    <Field label={t('rosterImport.schoolLabel')} error={error}>
      <RowGroup>
        {schools.map(({ id, name }) => (
          <ActionRow key={id} title={name} isSelected={id === schoolId} onPress={() => onChange(id)} />
        ))}
      </RowGroup>
    </Field>
  );
}
