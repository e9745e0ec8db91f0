import { describeEdit } from '@/services/results/describeEdit';
import type { ResultEdit } from '@/services/results/editResult';
import { getResult } from '@/services/results/resultQueries';
import { applyUndoableEdit } from '@/services/results/undoableEdits';

import { type Action, useAction } from './useAction';
import { useAppContext } from './useAppContext';
import { useLocale } from './useLocale';
import { showToast, useErrorToast } from './useToast';
import { useUndoEdit } from './useUndoEdit';

/** Applies an edit, and reports it in a toast with Undo, so that a stray tap never changes a grade unnoticed. */
export function useResultEditor(): Action<[ResultEdit]> {
  const context = useAppContext();
  const { t, formatScore } = useLocale();
  const undo = useUndoEdit();
  const showError = useErrorToast();
  const { database } = context;

  function getScoreText(resultId: string): string | undefined {
    const score = getResult(database, resultId)?.score;
    return score ? formatScore(score.scoreHundredths) : undefined;
  }

  return useAction(async (edit: ResultEdit) => {
    const previousScore = getScoreText(edit.resultId);
    const undoRecord = await applyUndoableEdit(context, edit);
    const score = getScoreText(edit.resultId);
    const hasScoreChanged = !!previousScore && !!score && previousScore !== score;
    showToast({
      title: describeEdit(t, database, edit),
      detail: hasScoreChanged ? t('results.edit.scoreChange', { previousScore, score }) : undefined,
      action: { label: t('common.undo'), onPress: () => undo(undoRecord).catch(showError) },
    });
  });
}
