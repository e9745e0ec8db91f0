import type { ReactElement } from 'react';

import { KeyEditor } from '@/components/answerKey/KeyEditor';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useQuery } from '@/hooks/useQuery';
import { getEditedTest } from '@/services/tests/getEditedTest';
import type { ScreenProps } from '@/types/navigation';

export function AnswerKeyScreen({ route: { params } }: ScreenProps<'AnswerKey'>): ReactElement | null {
  const editedTest = useQuery(getEditedTest, params.testId ?? null);
  const definition = params.details ? { ...params.details, keys: params.keys ?? {} } : editedTest.storedTest;
  useGoBackWhen(definition === null);

  return definition && <KeyEditor editedTest={editedTest} initialDefinition={definition} params={params} />;
}
