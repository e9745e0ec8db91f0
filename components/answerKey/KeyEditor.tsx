import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { SheetCapture } from '@/components/scan/SheetCapture';
import { DeleteTestButton } from '@/components/tests/DeleteTestButton';
import { UnsavedTestDialog } from '@/components/tests/UnsavedTestDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useAnswerKeys } from '@/hooks/useAnswerKeys';
import { useKeyExit } from '@/hooks/useKeyExit';
import { useLocale } from '@/hooks/useLocale';
import { useSaveTest } from '@/hooks/useSaveTest';
import { getTemplateId } from '@/services/forms/templates';
import type { EditedTest } from '@/services/tests/getEditedTest';
import { findMissingKeys } from '@/services/tests/testRules';
import type { StackParamList } from '@/types/navigation';
import type { SheetReading } from '@/types/reader';
import type { AnswerKey, Group, TestDefinition } from '@/types/tests';

import { KeyFooter } from './KeyFooter';
import { KeyGrid, type KeyGridTarget } from './KeyGrid';
import { KeyGroupTabs } from './KeyGroupTabs';
import { KeyIntroduction } from './KeyIntroduction';
import { QuestionSheet } from './QuestionSheet';
import { ScannedKeySheet } from './ScannedKeySheet';

interface KeyEditorProps {
  editedTest: EditedTest;
  initialDefinition: TestDefinition;
  params: StackParamList['AnswerKey'];
}

export function KeyEditor({ editedTest, initialDefinition, params }: KeyEditorProps): ReactElement {
  const { t } = useLocale();
  const { storedTest, locks } = editedTest;
  const { groups } = initialDefinition;
  const answerKeys = useAnswerKeys(initialDefinition);
  const [isCapturing, setIsCapturing] = useState(false);
  const [reading, setReading] = useState<SheetReading | null>(null);
  // While the camera is open, going back closes only the camera.
  usePreventRemove(isCapturing, () => setIsCapturing(false));
  const { guard, openDetails } = useKeyExit(params, answerKeys.keys, answerKeys.hasChanges && !isCapturing);
  const saving = useSaveTest(editedTest, guard);
  const definition = { ...initialDefinition, keys: answerKeys.keys };
  const missingKeys = findMissingKeys(definition);

  const [target, setTarget] = useState<KeyGridTarget>(() =>
    params.group && groups.includes(params.group)
      ? { group: params.group, questionNumber: params.questionNumber }
      : { group: missingKeys[0]?.group ?? groups[0], questionNumber: params.questionNumber },
  );
  const [wasSaveRefused, setWasSaveRefused] = useState(false);
  const [openQuestionNumber, setOpenQuestionNumber] = useState<number | null>(null);
  const { group } = target;

  function saveIfComplete(): void {
    if (missingKeys.length === 0) {
      void saving.run(definition);
      return;
    }
    setWasSaveRefused(true);
    setTarget(missingKeys[0]);
  }

  function applyScannedKey(scannedGroup: Group, key: AnswerKey): void {
    setReading(null);
    answerKeys.setKey(scannedGroup, key);
    const [firstSkipped] = findMissingKeys({
      ...definition,
      groups: [scannedGroup],
      keys: { [scannedGroup]: key },
    });
    setTarget(firstSkipped ?? { group: scannedGroup });
  }

  if (isCapturing) {
    return (
      <SheetCapture
        templateId={getTemplateId(definition.questionCount, definition.optionCount)}
        title={t('answerKey.scan.title')}
        onRead={(sheetReading) => {
          setReading(sheetReading);
          setIsCapturing(false);
        }}
        onClose={() => setIsCapturing(false)}
      />
    );
  }

  const saveDraft = missingKeys.length > 0 && !locks.hasResults ? () => saving.run(definition) : undefined;
  // A draft opens here and has no statistics screen, whose menu offers these actions for a ready test.
  const draftActions = storedTest?.state === 'draft' && !params.details && (
    <>
      <IconButton icon="create-outline" label={t('tests.actions.editDetails')} onPress={openDetails} />
      <DeleteTestButton test={storedTest} />
    </>
  );

  return (
    <Screen
      title={t('answerKey.title')}
      subtitle={definition.name}
      actions={draftActions}
      toolbar={
        groups.length > 1 && (
          <KeyGroupTabs
            definition={definition}
            missingKeys={missingKeys}
            selectedGroup={group}
            onSelect={(selectedGroup) => setTarget({ group: selectedGroup })}
          />
        )
      }
      footer={
        <KeyFooter
          definition={definition}
          missingKeys={missingKeys}
          wasSaveRefused={wasSaveRefused}
          isBusy={saving.isBusy}
          onSave={saveIfComplete}
          onSaveDraft={saveDraft}
        />
      }
    >
      <KeyGrid
        definition={definition}
        target={target}
        areMissingKeysMarked={wasSaveRefused}
        header={<KeyIntroduction hasResults={locks.hasResults} onScan={() => setIsCapturing(true)} />}
        onSelect={answerKeys.setEntry}
        onOpenQuestion={setOpenQuestionNumber}
      />
      {openQuestionNumber !== null && (
        <QuestionSheet
          definition={definition}
          position={{ group, questionNumber: openQuestionNumber }}
          onChange={(entry) => answerKeys.setEntry(group, openQuestionNumber, entry)}
          onClose={() => setOpenQuestionNumber(null)}
        />
      )}
      {reading && (
        <ScannedKeySheet
          definition={definition}
          openGroup={group}
          reading={reading}
          onConfirm={applyScannedKey}
          onRescan={() => {
            setReading(null);
            setIsCapturing(true);
          }}
          onClose={() => setReading(null)}
        />
      )}
      <UnsavedTestDialog guard={guard} onSaveDraft={saveDraft} />
    </Screen>
  );
}
