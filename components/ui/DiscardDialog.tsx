import type { ReactElement } from 'react';

import type { DiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';

import { Dialog } from './Dialog';

export function DiscardDialog({ guard }: { guard: DiscardGuard }): ReactElement | null {
  const { t } = useLocale();
  if (!guard.isAsking) return null;
  return (
    <Dialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      actions={[{ label: t('common.discard'), variant: 'danger', onPress: guard.discard }]}
      cancelLabel={t('common.keepEditing')}
      onCancel={guard.keepEditing}
    />
  );
}
