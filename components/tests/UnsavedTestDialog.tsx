import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import type { DiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';

interface UnsavedTestDialogProps {
  guard: DiscardGuard;
  /** Set it when the test can be stored as a draft. */
  onSaveDraft?(): void;
}

export function UnsavedTestDialog({ guard, onSaveDraft }: UnsavedTestDialogProps): ReactElement {
  const { t } = useLocale();
  if (!guard.isAsking || !onSaveDraft) return <DiscardDialog guard={guard} />;
  return (
    <Dialog
      title={t('tests.unsaved.title')}
      message={t('tests.unsaved.message')}
      actions={[
        { label: t('tests.saveDraft'), onPress: onSaveDraft },
        { label: t('common.discard'), variant: 'plainDanger', onPress: guard.discard },
      ]}
      cancelLabel={t('common.keepEditing')}
      onCancel={guard.keepEditing}
    />
  );
}
