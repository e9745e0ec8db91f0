import { useState } from 'react';

import { describeEdit } from '@/services/results/describeEdit';
import type { ResultEdit } from '@/services/results/editResult';
import { applyUndoableEdit, type UndoRecord } from '@/services/results/undoableEdits';
import { listReviewItems, type ReviewItem } from '@/services/review/reviewQueue';

import { useAction } from './useAction';
import { useAppContext } from './useAppContext';
import { useLocale } from './useLocale';
import { useQuery } from './useQuery';
import { useUndoEdit } from './useUndoEdit';

interface ReviewStep {
  itemId: string;
  description: string;
  /** null for a skipped item. */
  undoRecord: UndoRecord | null;
}

export interface ReviewQueue {
  /** null when every item is resolved or skipped. */
  item: ReviewItem | null;
  resolvedCount: number;
  skippedCount: number;
  totalCount: number;
  /** Describes the step that undo reverses. null when there is none. */
  lastStepDescription: string | null;
  resolve(edit: ResultEdit): void;
  skip(): void;
  undo(): void;
  reviewSkipped(): void;
  /** Runs callback unless the tap is the second of a double tap, as every other step here does. */
  runOnce(callback: () => unknown): void;
}

export function useReviewQueue(testId: string): ReviewQueue {
  const context = useAppContext();
  const { t } = useLocale();
  const undoEdit = useUndoEdit();
  const items = useQuery(listReviewItems, testId);
  const [steps, setSteps] = useState<ReviewStep[]>([]);
  const [reopenedItemId, setReopenedItemId] = useState<string | null>(null);
  // One lock for all steps, since the second tap of a double tap lands on the next item's controls.
  const { run: runOnce } = useAction((callback: () => unknown) => callback());

  const resolvedSteps = steps.filter(({ undoRecord }) => undoRecord !== null);
  const skippedIds = new Set(
    steps.filter(({ undoRecord }) => undoRecord === null).map(({ itemId }) => itemId),
  );
  const pendingItems = items.filter(({ id }) => !skippedIds.has(id));
  const item = pendingItems.find(({ id }) => id === reopenedItemId) ?? pendingItems.at(0) ?? null;
  const lastStep = steps.at(-1);

  async function resolveItem(edit: ResultEdit): Promise<void> {
    if (!item) return;
    const undoRecord = await applyUndoableEdit(context, edit);
    setSteps([
      ...steps,
      { itemId: item.id, description: describeEdit(t, context.database, edit), undoRecord },
    ]);
  }

  function skipItem(): void {
    if (item) setSteps([...steps, { itemId: item.id, description: t('review.skipped'), undoRecord: null }]);
  }

  async function undoLastStep(): Promise<void> {
    if (!lastStep) return;
    setReopenedItemId(lastStep.itemId);
    if (lastStep.undoRecord) await undoEdit(lastStep.undoRecord);
    setSteps(steps.slice(0, -1));
  }

  return {
    item,
    resolvedCount: resolvedSteps.length,
    skippedCount: items.length - pendingItems.length,
    totalCount: resolvedSteps.length + items.length,
    lastStepDescription: lastStep?.description ?? null,
    resolve: (edit) => runOnce(() => resolveItem(edit)),
    skip: () => runOnce(skipItem),
    undo: () => runOnce(undoLastStep),
    reviewSkipped: () => runOnce(() => setSteps(resolvedSteps)),
    runOnce,
  };
}
