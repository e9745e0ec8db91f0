import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import { useSaveTest } from '@/hooks/useSaveTest';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTestForm } from '@/hooks/useTestForm';
import type { EditedTest } from '@/services/tests/getEditedTest';
import { hasCompleteKeys, validateTestDetails } from '@/services/tests/testRules';
import type { StackParamList } from '@/types/navigation';
import type { SchoolClass } from '@/types/roster';

import { DeleteTestButton } from './DeleteTestButton';
import { TestFields } from './TestFields';
import { UnsavedTestDialog } from './UnsavedTestDialog';

interface TestEditorProps {
  editedTest: EditedTest;
  classes: SchoolClass[];
  params: StackParamList['TestEdit'];
}

export function TestEditor({ editedTest, classes, params }: TestEditorProps): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useLocale();
  const { storedTest, locks } = editedTest;
  const { form, changeForm, definition, hasChanges } = useTestForm(storedTest, params);
  // While Answer key is on top, it holds these changes and saves them.
  const isFocused = useIsFocused();
  const guard = useDiscardGuard(hasChanges && isFocused);
  const saving = useSaveTest(editedTest, guard);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldOffsetsRef = useRef<Record<string, number>>({});

  const errors = validateTestDetails(definition);
  const invalidFields = Object.keys(errors);
  const isValid = invalidFields.length === 0;
  const areKeysComplete = hasCompleteKeys(definition);

  function continueIfValid(proceed: () => unknown): void {
    Keyboard.dismiss();
    setAreErrorsShown(!isValid);
    if (isValid) {
      proceed();
      return;
    }
    const firstOffset = Math.min(...invalidFields.map((field) => fieldOffsetsRef.current[field] ?? 0));
    scrollViewRef.current?.scrollTo({ y: Math.max(0, firstOffset - SPACING.card), animated: false });
  }

  function openAnswerKey(): void {
    const { keys, ...details } = definition;
    continueIfValid(() => navigation.navigate('AnswerKey', { testId: params.testId, details, keys }));
  }

  // A duplicate passes through Answer key, so that a copied key is never used unseen.
  const footer =
    storedTest && areKeysComplete ? (
      <Row isStretched>
        <Button
          label={t('answerKey.title')}
          variant="secondary"
          style={styles.button}
          onPress={openAnswerKey}
        />
        <Button
          label={t('common.save')}
          isBusy={saving.isBusy}
          style={styles.button}
          onPress={() => continueIfValid(() => saving.run(definition))}
        />
      </Row>
    ) : (
      <Button label={t('tests.edit.next')} icon="key-outline" onPress={openAnswerKey} />
    );

  return (
    <Screen
      title={t(storedTest ? 'tests.edit.title' : 'tests.edit.newTitle')}
      actions={storedTest && <DeleteTestButton test={storedTest} />}
      footer={footer}
    >
      <ScrollContent ref={scrollViewRef} keyboardDismissMode="on-drag">
        <TestFields
          form={form}
          errors={areErrorsShown ? errors : {}}
          locks={locks}
          classes={classes}
          onChange={changeForm}
          onFieldLayout={(field, offset) => {
            fieldOffsetsRef.current[field] = offset;
          }}
        />
      </ScrollContent>
      <UnsavedTestDialog
        guard={guard}
        onSaveDraft={
          isValid && !areKeysComplete && !locks.hasResults ? () => saving.run(definition) : undefined
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
