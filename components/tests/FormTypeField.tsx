import type { ReactElement } from 'react';

import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { Field } from '@/components/ui/Field';
import { OPTION_LETTERS } from '@/constants/answers';
import { useLocale } from '@/hooks/useLocale';
import { FORM_TEMPLATES } from '@/services/forms/templates';
import type { TestDetails } from '@/types/tests';

type FormType = Pick<TestDetails, 'questionCount' | 'optionCount'>;

const QUESTION_COUNTS = [...new Set(FORM_TEMPLATES.map(({ questionCount }) => questionCount))];
const OPTION_COUNTS = [...new Set(FORM_TEMPLATES.map(({ optionCount }) => optionCount))];

interface FormTypeFieldProps {
  formType: FormType;
  isLocked: boolean;
  onChange(changes: Partial<FormType>): void;
}

export function FormTypeField({ formType, isLocked, onChange }: FormTypeFieldProps): ReactElement {
  const { t } = useLocale();
  return (
    <Field label={t('tests.edit.formType')} hint={isLocked ? t('tests.edit.formTypeLocked') : undefined}>
      <ChoiceTiles
        label={t('tests.edit.questions')}
        choices={QUESTION_COUNTS.map((value) => ({
          value,
          label: String(value),
          detail: t('tests.edit.questions'),
        }))}
        selectedValue={formType.questionCount}
        isDisabled={isLocked}
        onSelect={(questionCount) => onChange({ questionCount })}
      />
      <ChoiceTiles
        label={t('tests.edit.options')}
        choices={OPTION_COUNTS.map((value) => ({
          value,
          label: Array.from(OPTION_LETTERS.slice(0, value)).join(' '),
          detail: t('tests.edit.optionCount', { optionCount: value }),
        }))}
        selectedValue={formType.optionCount}
        isDisabled={isLocked}
        onSelect={(optionCount) => onChange({ optionCount })}
      />
    </Field>
  );
}
