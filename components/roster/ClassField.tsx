import { type ReactElement, useState } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Field } from '@/components/ui/Field';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { listSchoolClasses } from '@/services/roster/classes';

interface ClassFieldProps {
  schoolId: string;
  classId: string;
  hint?: string;
  onChange(classId: string): void;
}

/** Chooses one of the school's classes. Renders nothing when the school has no other. */
export function ClassField({ schoolId, classId, hint, onChange }: ClassFieldProps): ReactElement | null {
  const { t, compareNames } = useLocale();
  const classes = useQuery(listSchoolClasses, schoolId);
  const [isChoosing, setIsChoosing] = useState(false);
  if (classes.length < 2) return null;

  return (
    <Field label={t('roster.student.classLabel')} hint={hint}>
      <RowGroup>
        <ActionRow
          title={classes.find(({ id }) => id === classId)?.name ?? ''}
          detail={t('roster.student.move')}
          icon="easel-outline"
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      {isChoosing && (
        <BottomSheet title={t('roster.student.move')} onClose={() => setIsChoosing(false)}>
          <RowGroup>
            {[...classes]
              .sort((first, second) => compareNames(first.name, second.name))
              .map(({ id, name }) => (
                <ActionRow
                  key={id}
                  title={name}
                  isSelected={id === classId}
                  onPress={() => {
                    setIsChoosing(false);
                    onChange(id);
                  }}
                />
              ))}
          </RowGroup>
        </BottomSheet>
      )}
    </Field>
  );
}
