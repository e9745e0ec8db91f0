import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/hooks/useLocale';
import type { Test } from '@/types/tests';

import { DeleteTestDialog } from './DeleteTestDialog';

export function DeleteTestButton({ test }: { test: Test }): ReactElement {
  const { t } = useLocale();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('tests.actions.delete')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <DeleteTestDialog test={test} onClose={() => setIsAsking(false)} />}
    </>
  );
}
