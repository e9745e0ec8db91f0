import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Disc } from '@/components/ui/Disc';
import { Field } from '@/components/ui/Field';
import { InitialsDisc } from '@/components/ui/InitialsDisc';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { useLocale } from '@/hooks/useLocale';
import type { Candidate } from '@/services/results/candidates';
import type { Group } from '@/types/tests';

interface ManualEntryFieldsProps {
  student: Candidate | null;
  group: Group | null;
  groups: Group[];
  studentError?: string;
  groupError?: string;
  onChangeStudent(): void;
  onSelectGroup(group: Group): void;
}

export function ManualEntryFields({
  student,
  group,
  groups,
  studentError,
  groupError,
  onChangeStudent,
  onSelectGroup,
}: ManualEntryFieldsProps): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <Field
        label={t('results.student')}
        hint={student?.resultId ? t('results.picker.hasResult') : undefined}
        error={studentError}
      >
        <ListCard
          title={student?.name ?? t('results.chooseStudent')}
          metadata={student ? `${student.number} · ${student.className}` : undefined}
          leading={student ? <InitialsDisc name={student.name} /> : <Disc icon="person-outline" />}
          onPress={onChangeStudent}
        />
      </Field>
      {groups.length > 1 && (
        <Field label={t('results.group')} error={groupError}>
          <Row role="radiogroup" aria-label={t('results.group')} isWrapping>
            {groups.map((choice) => (
              <Chip
                key={choice}
                label={choice}
                accessibilityLabel={t('common.group', { group: choice })}
                isSelected={choice === group}
                onPress={() => onSelectGroup(choice)}
              />
            ))}
          </Row>
        </Field>
      )}
    </>
  );
}
