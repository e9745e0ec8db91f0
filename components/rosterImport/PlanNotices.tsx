import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import type { RosterImportPlan } from '@/types/rosterImport';

interface PlanNoticesProps {
  plan: RosterImportPlan;
  onAddLeadingZeros(): void;
  /** undefined when the leading zeros were not the user's choice. */
  onUndoLeadingZeros?(): void;
}

/** What the user should know before confirming the plan. */
export function PlanNotices({ plan, onAddLeadingZeros, onUndoLeadingZeros }: PlanNoticesProps): ReactElement {
  const { t } = useLocale();
  const { rows, rowCounts, classes, canAddLeadingZeros } = plan;
  const renameCount = rows.filter((row) => row.status === 'update' && row.renamesStudentWithResults).length;
  const mergedNames = new Set(classes.filter(({ isMerged }) => isMerged).map(({ name }) => name));
  return (
    <>
      {rowCounts.unchanged === rows.length && (
        <Notice
          tone="success"
          title={t('rosterImport.preview.upToDateTitle')}
          message={t('rosterImport.preview.upToDateMessage')}
        />
      )}
      {rowCounts.error > 0 && (
        <Notice
          tone="danger"
          title={t('rosterImport.preview.errorsTitle', { count: rowCounts.error })}
          message={t(`rosterImport.preview.${canAddLeadingZeros ? 'shortNumbersMessage' : 'errorsMessage'}`)}
        />
      )}
      {canAddLeadingZeros && (
        <Button
          label={t('rosterImport.preview.addLeadingZeros')}
          variant="secondary"
          icon="color-wand-outline"
          isCompact
          onPress={onAddLeadingZeros}
        />
      )}
      {plan.hasPaddedNumbers && (
        <Notice
          title={t('rosterImport.preview.paddedTitle')}
          message={t('rosterImport.preview.paddedMessage')}
          action={onUndoLeadingZeros && { label: t('common.undo'), onPress: onUndoLeadingZeros }}
        />
      )}
      {renameCount > 0 && (
        <Notice
          tone="warning"
          title={t('rosterImport.preview.renamesTitle', { count: renameCount })}
          message={t('rosterImport.preview.renamesMessage')}
        />
      )}
      {mergedNames.size > 0 && (
        <Notice
          tone="warning"
          title={t('rosterImport.preview.mergedTitle')}
          message={t('rosterImport.preview.mergedMessage', { classNames: [...mergedNames].join(', ') })}
        />
      )}
    </>
  );
}
