import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { type Locale, useLocale } from '@/hooks/useLocale';
import { findSuccessor } from '@/services/results/activateResult';
import { isDuplicateOf } from '@/services/results/duplicateResults';
import type { ResultEdit } from '@/services/results/editResult';
import type { ResultDetails } from '@/services/results/resultDetails';

import { describeScore } from './resultText';

interface DeleteResultDialogProps {
  details: ResultDetails;
  onEdit(edit: ResultEdit): void;
  onClose(): void;
}

function describeConsequence(locale: Locale, { result, test, student, otherResults }: ResultDetails): string {
  const { t } = locale;
  if (!student) return t('results.delete.unassigned');
  const { name } = student;
  if (result.status !== 'active') return t('results.delete.inactive', { name });
  const successor = findSuccessor(otherResults.filter((other) => !isDuplicateOf(test, result, other)));
  if (!successor) return t('results.delete.onlyResult', { name });
  return t('results.delete.successor', {
    name,
    score: describeScore(locale, successor.score?.scoreHundredths),
  });
}

export function DeleteResultDialog({ details, onEdit, onClose }: DeleteResultDialogProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  function confirmDeletion(): void {
    onClose();
    onEdit({ kind: 'delete', resultId: details.result.id });
  }
  return (
    <Dialog
      title={t('results.delete.title')}
      message={describeConsequence(locale, details)}
      actions={[{ label: t('common.delete'), variant: 'danger', onPress: confirmDeletion }]}
      onCancel={onClose}
    />
  );
}
