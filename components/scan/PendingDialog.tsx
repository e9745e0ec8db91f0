import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { useLocale } from '@/hooks/useLocale';
import type { PendingSheet } from '@/services/scan/scanSession';
import type { Score } from '@/types/results';

interface PendingDialogProps {
  pending: PendingSheet | null;
  onAccept(): void;
  onDiscard(): void;
}

/** The question that the shutter asks before it saves an empty sheet or replaces a result. */
export function PendingDialog({ pending, onAccept, onDiscard }: PendingDialogProps): ReactElement | null {
  const { t, formatScore } = useLocale();
  if (pending?.stage === 'askingEmpty') {
    return (
      <Dialog
        title={t('scan.empty.title')}
        message={t('scan.empty.message')}
        actions={[{ label: t('scan.empty.confirm'), onPress: onAccept }]}
        onCancel={onDiscard}
      />
    );
  }
  if (pending?.stage !== 'askingReplace') return null;

  const { student, earlierResult, grade } = pending.summary;
  const formatOptionalScore = (score?: Score | null): string =>
    score ? formatScore(score.scoreHundredths) : '–';
  return (
    <Dialog
      title={t('scan.replace.title')}
      message={t('scan.replace.message', { name: student?.name })}
      actions={[{ label: t('scan.replace.confirm'), onPress: onAccept }]}
      cancelLabel={t('scan.replace.cancel')}
      onCancel={onDiscard}
    >
      <Row isStretched>
        <StatTile label={t('scan.replace.earlier')} value={formatOptionalScore(earlierResult?.score)} />
        <StatTile label={t('scan.replace.current')} value={formatOptionalScore(grade.score)} />
      </Row>
    </Dialog>
  );
}
