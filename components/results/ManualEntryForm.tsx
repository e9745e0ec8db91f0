import { type ReactElement, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { BLANK_ANSWER } from '@/constants/answers';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { replaceAnswer } from '@/services/results/answers';
import { listQuestionRows } from '@/services/results/questionRows';
import { saveManualEntry } from '@/services/results/saveManualEntry';
import { rankCandidates } from '@/services/review/rankCandidates';
import type { Test } from '@/types/tests';

import { AnswerList } from './AnswerList';
import { AnswerPicker } from './AnswerPicker';
import { ManualEntryFields } from './ManualEntryFields';
import { describeScore } from './resultText';
import { StudentSearch } from './StudentSearch';

/** A number is the question whose picker is open. */
type Overlay = 'student' | 'replace' | number | null;

export function ManualEntryForm({
  test,
  initialStudentId,
}: {
  test: Test;
  initialStudentId?: string;
}): ReactElement {
  const context = useAppContext();
  const navigation = useStackNavigation();
  const locale = useLocale();
  const { t } = locale;
  const candidates = useQuery(rankCandidates, test.id, '');
  const [studentId, setStudentId] = useState(initialStudentId);
  const [group, setGroup] = useState(test.groups.length === 1 ? test.groups[0] : null);
  const [answers, setAnswers] = useState(BLANK_ANSWER.repeat(test.questionCount));
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [overlay, setOverlay] = useState<Overlay>(null);

  const student = candidates.find((candidate) => candidate.studentId === studentId) ?? null;
  // The key stays hidden while the teacher copies the sheet.
  const rows = listQuestionRows(test, { answers, group: null, uncertainQuestions: [] });
  const answeredCount = rows.filter(({ answer }) => answer !== BLANK_ANSWER).length;
  const studentError = areErrorsShown && !student ? t('results.manualEntry.studentRequired') : undefined;
  const groupError = areErrorsShown && !group ? t('results.manualEntry.groupRequired') : undefined;
  const error = studentError ?? groupError;
  const guard = useDiscardGuard(answeredCount > 0);
  const closeOverlay = (): void => setOverlay(null);
  const setAnswer = (questionNumber: number, answer: string): void =>
    setAnswers((current) => replaceAnswer(current, questionNumber, answer));

  const save = useAction((isReplacementConfirmed: boolean) => {
    if (!student || !group) {
      setAreErrorsShown(true);
    } else if (student.resultId !== null && !isReplacementConfirmed) {
      setOverlay('replace');
    } else {
      closeOverlay();
      const resultId = saveManualEntry(context, test.id, { studentId: student.studentId, group, answers });
      guard.allowLeaving();
      navigation.replace('ResultDetail', { resultId });
    }
  });

  return (
    <Screen
      title={t('results.manualEntry.title')}
      subtitle={test.name}
      footer={
        <>
          {/* It repeats the error, since the fields may be scrolled out of view. */}
          <Text variant="metadata" color={error ? 'danger' : 'textSecondary'} isCentered>
            {error ?? t('results.manualEntry.answeredCount', { answeredCount, questionCount: rows.length })}
          </Text>
          <Button
            label={t('results.manualEntry.save')}
            isBusy={save.isBusy}
            onPress={() => save.run(false)}
          />
        </>
      }
    >
      <AnswerList
        rows={rows}
        optionCount={test.optionCount}
        hint={t('results.manualEntry.hint')}
        onSelect={setAnswer}
        onOpen={setOverlay}
        header={
          <ManualEntryFields
            student={student}
            group={group}
            groups={test.groups}
            studentError={studentError}
            groupError={groupError}
            onChangeStudent={() => setOverlay('student')}
            onSelectGroup={setGroup}
          />
        }
      />
      {typeof overlay === 'number' && (
        <AnswerPicker
          row={rows[overlay - 1]}
          optionCount={test.optionCount}
          onSelect={setAnswer}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'student' && (
        <BottomSheet title={t('results.chooseStudent')} onClose={closeOverlay}>
          <StudentSearch
            candidates={candidates}
            classIds={test.classIds}
            onSelect={(candidate) => {
              setStudentId(candidate.studentId);
              closeOverlay();
            }}
            onClose={closeOverlay}
          />
        </BottomSheet>
      )}
      {overlay === 'replace' && student && (
        <Dialog
          title={t('results.manualEntry.replaceTitle')}
          message={t('results.manualEntry.replaceMessage', {
            name: student.name,
            score: describeScore(locale, student.scoreHundredths),
          })}
          actions={[
            { label: t('results.manualEntry.replace'), isBusy: save.isBusy, onPress: () => save.run(true) },
          ]}
          onCancel={closeOverlay}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
