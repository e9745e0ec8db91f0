import type { ReactElement } from 'react';

import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { GROUPS } from '@/constants/answers';
import { useLocale } from '@/hooks/useLocale';
import { toggleValue } from '@/services/tests/toggleValue';
import type { Group } from '@/types/tests';

import { LockableChip } from './LockableChip';

interface GroupsFieldProps {
  groups: Group[];
  lockedGroups: Group[];
  error?: string;
  onChange(groups: Group[]): void;
}

export function GroupsField({ groups, lockedGroups, error, onChange }: GroupsFieldProps): ReactElement {
  const { t } = useLocale();
  return (
    <Field
      label={t('tests.edit.groups')}
      hint={t(lockedGroups.length > 0 ? 'tests.edit.groupsLocked' : 'tests.edit.groupsHint')}
      error={error}
    >
      <Row isWrapping>
        {GROUPS.map((group) => (
          <LockableChip
            key={group}
            label={group}
            accessibilityLabel={t('common.group', { group })}
            isSelected={groups.includes(group)}
            isLocked={lockedGroups.includes(group)}
            onPress={() => onChange(toggleValue(groups, group))}
          />
        ))}
      </Row>
    </Field>
  );
}
