import { useState } from 'react';

import { toCalendarDate } from '@/services/calendarDate';
import { getTest } from '@/services/tests/getTest';
import { duplicateDefinition, getDefaultDefinition } from '@/services/tests/initialDefinitions';
import { createTestForm, parseTestForm, type TestForm } from '@/services/tests/testForm';
import type { StackParamList } from '@/types/navigation';
import type { Test, TestDefinition } from '@/types/tests';

import { useAppContext } from './useAppContext';
import { useLocale } from './useLocale';

const MAX_POINT_FRACTION_DIGITS = 6;

export interface TestFormState {
  form: TestForm;
  changeForm(changes: Partial<TestForm>): void;
  /** The form's values with the latest keys. Not validated. */
  definition: TestDefinition;
  hasChanges: boolean;
}

export function useTestForm(storedTest: Test | null, params: StackParamList['TestEdit']): TestFormState {
  const { database, clock } = useAppContext();
  const { t, formatNumber } = useLocale();
  const [initialDefinition] = useState(() => {
    if (storedTest) return storedTest;
    const today = toCalendarDate(new Date(clock.now()));
    const source = params.sourceTestId && getTest(database, params.sourceTestId);
    return source
      ? duplicateDefinition(source, today, t('tests.edit.copySuffix'))
      : getDefaultDefinition(database, today, params.classId);
  });
  const initialForm = createTestForm(initialDefinition, (point) =>
    formatNumber(point, MAX_POINT_FRACTION_DIGITS),
  );
  const [form, setForm] = useState(initialForm);

  return {
    form,
    changeForm: (changes) => setForm((previous) => ({ ...previous, ...changes })),
    definition: { ...parseTestForm(form), keys: params.keys ?? initialDefinition.keys },
    hasChanges: params.keys !== undefined || JSON.stringify(form) !== JSON.stringify(initialForm),
  };
}
