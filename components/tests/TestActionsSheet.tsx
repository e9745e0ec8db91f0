import { type ReactElement, useState } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getTemplateId } from '@/services/forms/templates';
import { getTest } from '@/services/tests/getTest';

import { DeleteTestDialog } from './DeleteTestDialog';

interface TestActionsSheetProps {
  testId: string;
  onClose(): void;
}

/** The menu of a test. The screen that opens it closes itself when the test is deleted. */
export function TestActionsSheet({ testId, onClose }: TestActionsSheetProps): ReactElement | null {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const test = useQuery(getTest, testId);
  const [isDeleting, setIsDeleting] = useState(false);
  if (!test) return null;

  // iOS presents the dialog only when it replaces the sheet in the same render.
  if (isDeleting) return <DeleteTestDialog test={test} onClose={onClose} />;

  const templateId = getTemplateId(test.questionCount, test.optionCount);
  const closeBefore = (navigate: () => void) => (): void => {
    onClose();
    navigate();
  };
  return (
    <BottomSheet title={test.name} onClose={onClose}>
      <RowGroup>
        <ActionRow
          icon="create-outline"
          title={t('tests.actions.editDetails')}
          onPress={closeBefore(() => navigation.navigate('TestEdit', { testId }))}
        />
        <ActionRow
          icon="key-outline"
          title={t('tests.actions.answerKey')}
          onPress={closeBefore(() => navigation.navigate('AnswerKey', { testId }))}
        />
        <ActionRow
          icon="copy-outline"
          title={t('tests.actions.duplicate')}
          onPress={closeBefore(() => navigation.navigate('TestEdit', { sourceTestId: testId }))}
        />
      </RowGroup>
      <RowGroup>
        <ActionRow
          icon="print-outline"
          title={t('tests.actions.form')}
          onPress={closeBefore(() => navigation.navigate('FormDetail', { templateId, testId }))}
        />
        {test.state === 'ready' && (
          <ActionRow
            icon="keypad-outline"
            title={t('tests.actions.manualEntry')}
            onPress={closeBefore(() => navigation.navigate('ManualEntry', { testId }))}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ActionRow
          icon="trash-outline"
          isDestructive
          title={t('tests.actions.delete')}
          onPress={() => setIsDeleting(true)}
        />
      </RowGroup>
    </BottomSheet>
  );
}
