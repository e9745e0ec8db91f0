import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { showToast } from '@/hooks/useToast';
import { countActiveResults, deleteTest } from '@/services/tests/deleteTest';
import type { Test } from '@/types/tests';

export function DeleteTestDialog({ test, onClose }: { test: Test; onClose(): void }): ReactElement {
  const { database } = useAppContext();
  const { t } = useLocale();
  const resultCount = useQuery(countActiveResults, test.id);
  const deletion = useAction(() => {
    onClose();
    deleteTest(database, test.id);
    showToast({ title: t('tests.deletion.done') });
  });
  const keys = t('tests.deletion.keyCount', { count: test.groups.length });

  return (
    <Dialog
      title={t('tests.deletion.title', { name: test.name })}
      message={
        resultCount > 0
          ? t('tests.deletion.messageWithResults', {
              keys,
              results: t('common.resultCount', { count: resultCount }),
            })
          : t('tests.deletion.message', { keys })
      }
      actions={[
        { label: t('common.delete'), variant: 'danger', isBusy: deletion.isBusy, onPress: deletion.run },
      ]}
      onCancel={onClose}
    />
  );
}
