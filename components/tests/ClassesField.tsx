import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { SPACING } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { listSchools } from '@/services/roster/schools';
import type { TestLocks } from '@/services/tests/testLocks';
import { toggleValue } from '@/services/tests/toggleValue';
import type { SchoolClass } from '@/types/roster';
import type { TestDetails } from '@/types/tests';

import { LockableChip } from './LockableChip';

type ClassSelection = Pick<TestDetails, 'schoolId' | 'classIds'>;

interface ClassesFieldProps {
  classes: SchoolClass[];
  selection: ClassSelection;
  locks: TestLocks;
  error?: string;
  onChange(selection: ClassSelection): void;
}

/** Any number of the classes of one school. */
export function ClassesField({
  classes,
  selection,
  locks,
  error,
  onChange,
}: ClassesFieldProps): ReactElement {
  const { t, compareNames } = useLocale();
  const { schoolId, classIds } = selection;
  const schools = useQuery(listSchools).filter(({ id }) =>
    classes.some((schoolClass) => schoolClass.schoolId === id),
  );
  const schoolClasses = classes
    .filter((schoolClass) => schoolClass.schoolId === schoolId)
    .sort((first, second) => compareNames(first.name, second.name));
  const hint = locks.classIds.length > 0 ? t('tests.edit.classesLocked') : t('tests.edit.classesHint');

  return (
    <View style={styles.fields}>
      {schools.length > 1 && !locks.hasResults && (
        <Field label={t('tests.edit.school')}>
          <ChipScroller>
            {schools.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={id === schoolId}
                onPress={() => id !== schoolId && onChange({ schoolId: id, classIds: [] })}
              />
            ))}
          </ChipScroller>
        </Field>
      )}
      <Field label={t('tests.edit.classes')} hint={schoolClasses.length > 1 ? hint : undefined} error={error}>
        <Row isWrapping>
          {schoolClasses.map(({ id, name }) => (
            <LockableChip
              key={id}
              label={name}
              isSelected={classIds.includes(id)}
              isLocked={locks.classIds.includes(id)}
              onPress={() => onChange({ schoolId, classIds: toggleValue(classIds, id) })}
            />
          ))}
        </Row>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.medium },
});
