import { undoEdit, type UndoRecord } from '@/services/results/undoableEdits';

import { useAppContext } from './useAppContext';
import { useLocale } from './useLocale';
import { showToast } from './useToast';

/** Returns a function that undoes an edit, or says why it cannot. */
export function useUndoEdit(): (record: UndoRecord) => Promise<void> {
  const context = useAppContext();
  const { t } = useLocale();
  return async (record) => {
    if (await undoEdit(context, record)) return;
    showToast({
      type: 'error',
      title: t('results.edit.undoExpired'),
      detail: t('results.edit.undoExpiredDetail'),
    });
  };
}
