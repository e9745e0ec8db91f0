import type { ReactElement } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/hooks/useLocale';
import type { TestForm } from '@/services/tests/testForm';
import type { TestLocks } from '@/services/tests/testLocks';
import type { TestDetailErrors } from '@/services/tests/testRules';
import type { SchoolClass } from '@/types/roster';

import { ClassesField } from './ClassesField';
import { DateField } from './DateField';
import { FormTypeField } from './FormTypeField';
import { GroupsField } from './GroupsField';
import { PenaltyField } from './PenaltyField';

const MAX_POINT_TEXT_LENGTH = 7;

interface TestFieldsProps {
  form: TestForm;
  errors: TestDetailErrors;
  locks: TestLocks;
  classes: SchoolClass[];
  onChange(changes: Partial<TestForm>): void;
  /** Reports the vertical offset of each field that can be invalid. */
  onFieldLayout(field: keyof TestForm, offset: number): void;
}

export function TestFields({
  form,
  errors,
  locks,
  classes,
  onChange,
  onFieldLayout,
}: TestFieldsProps): ReactElement {
  const { t } = useLocale();
  const getError = (field: keyof TestForm): string | undefined =>
    errors[field] && t(`validation.${errors[field]}`);
  const reportLayout = (field: keyof TestForm) => (event: LayoutChangeEvent) =>
    onFieldLayout(field, event.nativeEvent.layout.y);

  return (
    <>
      <View onLayout={reportLayout('name')}>
        <TextField
          label={t('tests.edit.name')}
          placeholder={t('tests.edit.namePlaceholder')}
          error={getError('name')}
          value={form.name}
          autoCapitalize="sentences"
          enterKeyHint="done"
          onChangeText={(name) => onChange({ name })}
        />
      </View>
      <View onLayout={reportLayout('classIds')}>
        <ClassesField
          classes={classes}
          selection={form}
          locks={locks}
          error={getError('classIds')}
          onChange={onChange}
        />
      </View>
      <DateField date={form.date} onChange={(date) => onChange({ date })} />
      <FormTypeField formType={form} isLocked={locks.hasResults} onChange={onChange} />
      <View onLayout={reportLayout('groups')}>
        <GroupsField
          groups={form.groups}
          lockedGroups={locks.groups}
          error={getError('groups')}
          onChange={(groups) => onChange({ groups })}
        />
      </View>
      <PenaltyField
        label={t('tests.edit.penalty')}
        hint={t(`tests.edit.penaltyHint.${form.penaltyRule}`)}
        penaltyRule={form.penaltyRule}
        onChange={(penaltyRule) => onChange({ penaltyRule })}
      />
      <View onLayout={reportLayout('usedQuestionCount')}>
        <TextField
          label={t('tests.edit.usedQuestionCount')}
          placeholder={t('tests.edit.allQuestions', { questionCount: form.questionCount })}
          hint={t('tests.edit.usedQuestionCountHint')}
          error={getError('usedQuestionCount')}
          value={form.usedQuestionCount}
          inputMode="numeric"
          maxLength={2}
          onChangeText={(usedQuestionCount) => onChange({ usedQuestionCount })}
        />
      </View>
      <View onLayout={reportLayout('pointPerQuestion')}>
        <TextField
          label={t('tests.edit.pointPerQuestion')}
          hint={t('tests.edit.pointPerQuestionHint')}
          error={getError('pointPerQuestion')}
          value={form.pointPerQuestion}
          inputMode="decimal"
          maxLength={MAX_POINT_TEXT_LENGTH}
          selectTextOnFocus
          onChangeText={(pointPerQuestion) => onChange({ pointPerQuestion })}
        />
      </View>
    </>
  );
}
