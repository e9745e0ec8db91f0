import { type ReactElement, useState } from 'react';

import { AnswerList } from '@/components/results/AnswerList';
import { AnswerPicker } from '@/components/results/AnswerPicker';
import { AssignStudentSheet } from '@/components/results/AssignStudentSheet';
import { DeleteResultDialog } from '@/components/results/DeleteResultDialog';
import { GroupChoices } from '@/components/results/GroupChoices';
import { QuestionPicture } from '@/components/results/QuestionPicture';
import { ResultFooter } from '@/components/results/ResultFooter';
import { ResultNotices } from '@/components/results/ResultNotices';
import { ScoreCard } from '@/components/results/ScoreCard';
import { SheetImage } from '@/components/results/SheetImage';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { UnderlinedTabs } from '@/components/ui/UnderlinedTabs';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useResultEditor } from '@/hooks/useResultEditor';
import { listQuestionRows } from '@/services/results/questionRows';
import { findPictureKey, getResultDetails } from '@/services/results/resultDetails';
import type { ScreenProps } from '@/types/navigation';
import type { Group } from '@/types/tests';

const TABS = ['answers', 'sheet'] as const;

/** A number is the question whose picker is open. */
type Overlay = 'student' | 'group' | 'delete' | number | null;

export function ResultDetailScreen({ route }: ScreenProps<'ResultDetail'>): ReactElement | null {
  const { resultId } = route.params;
  const { t } = useLocale();
  const details = useQuery(getResultDetails, resultId);
  const { run: applyEdit } = useResultEditor();
  const [tab, setTab] = useState<(typeof TABS)[number]>('answers');
  const [overlay, setOverlay] = useState<Overlay>(null);
  useGoBackWhen(details === null);
  if (!details) return null;

  const { result, test, pictures } = details;
  const rows = listQuestionRows(test, result);
  const sheetPictureKey = findPictureKey(pictures, 'sheet');
  const closeOverlay = (): void => setOverlay(null);
  const pickers = { onChangeStudent: () => setOverlay('student'), onChangeGroup: () => setOverlay('group') };

  function setAnswer(questionNumber: number, answer: string): void {
    void applyEdit({ kind: 'answer', resultId, questionNumber, answer });
  }

  function setGroup(group: Group): void {
    closeOverlay();
    void applyEdit({ kind: 'group', resultId, group });
  }

  return (
    <Screen
      title={t('results.title')}
      subtitle={test.name}
      actions={
        <IconButton
          icon="trash-outline"
          label={t('results.delete.action')}
          onPress={() => setOverlay('delete')}
        />
      }
      toolbar={
        sheetPictureKey !== null && (
          <UnderlinedTabs
            tabs={TABS.map((value) => ({ value, label: t(`results.tabs.${value}`) }))}
            selectedValue={tab}
            onSelect={(value) => setTab(value)}
          />
        )
      }
    >
      {tab === 'sheet' && sheetPictureKey !== null ? (
        <ScrollContent>
          <SheetImage details={details} pictureKey={sheetPictureKey} />
        </ScrollContent>
      ) : (
        <AnswerList
          rows={rows}
          optionCount={test.optionCount}
          hint={
            result.group
              ? `${t('results.answers.keyHint')} ${t('results.answers.hint')}`
              : t('results.answers.hint')
          }
          onSelect={setAnswer}
          onOpen={setOverlay}
          header={
            <>
              <ResultNotices details={details} {...pickers} onOpenQuestion={setOverlay} onEdit={applyEdit} />
              <ScoreCard details={details} {...pickers} />
            </>
          }
          footer={<ResultFooter details={details} />}
        />
      )}
      {typeof overlay === 'number' && (
        <AnswerPicker
          row={rows[overlay - 1]}
          optionCount={test.optionCount}
          onSelect={setAnswer}
          onClose={closeOverlay}
        >
          <QuestionPicture test={test} pictures={pictures} questionNumber={overlay} />
        </AnswerPicker>
      )}
      {overlay === 'student' && (
        <AssignStudentSheet details={details} onEdit={applyEdit} onClose={closeOverlay} />
      )}
      {overlay === 'group' && (
        <BottomSheet title={t('results.chooseGroup')} onClose={closeOverlay}>
          <GroupChoices test={test} result={result} onSelect={setGroup} />
        </BottomSheet>
      )}
      {overlay === 'delete' && (
        <DeleteResultDialog details={details} onEdit={applyEdit} onClose={closeOverlay} />
      )}
    </Screen>
  );
}
