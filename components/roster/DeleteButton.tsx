import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocale } from '@/hooks/useLocale';
import { showToast } from '@/hooks/useToast';
import type { DeletionImpact } from '@/services/roster/deletion';
import type { Database } from '@/types/database';

import { DeletionDialog } from './DeletionDialog';

interface DeleteButtonProps {
  label: string;
  record: { id: string; name: string };
  getImpact(database: Database, id: string): DeletionImpact;
  deleteRecord(database: Database, id: string): void;
}

/** Deletes a school, class or student after a dialog that counts what is deleted with it. */
export function DeleteButton({ label, record, getImpact, deleteRecord }: DeleteButtonProps): ReactElement {
  const { database } = useAppContext();
  const { t } = useLocale();
  const [impact, setImpact] = useState<DeletionImpact | null>(null);
  const deletion = useAction(() => {
    setImpact(null);
    deleteRecord(database, record.id);
    showToast({ title: t('roster.deletion.done', { name: record.name }) });
  });
  return (
    <>
      <Button
        label={label}
        variant="plainDanger"
        icon="trash-outline"
        isBusy={deletion.isBusy}
        onPress={() => setImpact(getImpact(database, record.id))}
      />
      {impact && (
        <DeletionDialog
          name={record.name}
          impact={impact}
          onConfirm={deletion.run}
          onCancel={() => setImpact(null)}
        />
      )}
    </>
  );
}
